import { observer } from 'mobx-react-lite';
import { AppText } from '../../../components/AppText';
import { IconBadge } from '../../../components/IconBadge';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { WaypointBadge } from '../../../components/waypoints/WaypointBadge';
import { useStores } from '../../../hooks/useStores';
import type { Anchor } from '../../../storage/records/anchor';
import { useTheme } from '../../../theme/theme';

interface ActiveAnchorCardProps {
  anchor: Anchor | null;
  onPress(): void;
}

export const ActiveAnchorCard = observer(function ActiveAnchorCard({
  anchor,
  onPress,
}: ActiveAnchorCardProps) {
  const { preferences, time } = useStores();
  const { isLargeText } = useTheme();
  const detail = anchor
    ? `Pinned ${preferences.formatter.formatDateTime(Date.parse(anchor.createdAt), time.coarseNowMs)}`
    : 'Pick a destination';

  return (
    <ListCard>
      <ListRow
        title={anchor?.name ?? 'No anchor'}
        detail={isLargeText ? undefined : detail}
        leading={
          anchor ? (
            <WaypointBadge iconId={anchor.icon} />
          ) : (
            <IconBadge icon="anchor" tone="neutral" />
          )
        }
        trailing={
          isLargeText ? undefined : (
            <AppText variant="bodyStrong" color="accentText">
              {anchor ? 'Change' : 'Choose'}
            </AppText>
          )
        }
        onPress={onPress}
      />
    </ListCard>
  );
});
