import { observer } from 'mobx-react-lite';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { useWaypointOffset } from '../../../components/waypoints/useWaypointOffset';
import { WaypointBadge } from '../../../components/waypoints/WaypointBadge';
import type { AnchorDraft } from '../../../stores/AnchorStore';

interface DestinationRowProps {
  /** An anchor or a waypoint. */
  destination: AnchorDraft;
  isActive?: boolean;
  onPress(): void;
}

export const DestinationRow = observer(function DestinationRow({
  destination,
  isActive,
  onPress,
}: DestinationRowProps) {
  const offset = useWaypointOffset(destination);
  const details = [
    offset?.distance.text,
    offset?.bearing && `${offset.bearing} true`,
  ];
  return (
    <ListRow
      role={isActive === undefined ? 'button' : 'radio'}
      aria-checked={isActive}
      title={destination.name}
      detail={details.filter(Boolean).join(' · ')}
      leading={<WaypointBadge iconId={destination.icon} />}
      trailing={isActive ? <Icon name="check" color="successText" /> : null}
      onPress={onPress}
    />
  );
});
