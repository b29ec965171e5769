import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { Banner, type Notice } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { useLocationNotice } from '../../../components/permissions/useLocationNotice';
import { FixChips } from '../../../components/position/FixChips';
import { FormSheet } from '../../../components/sheets/FormSheet';
import type { SheetVisibilityProps } from '../../../components/sheets/Sheet';
import { WaypointIconPicker } from '../../../components/waypoints/WaypointIconPicker';
import {
  DEFAULT_WAYPOINT_ICON,
  getWaypointIcon,
} from '../../../data/waypointIcons';
import { formatFixAge } from '../../../domain/coordinates/positionText';
import type { LocationFix } from '../../../domain/geodesy/LocationFix';
import { assessFix } from '../../../domain/guidance/assessFix';
import { useStores } from '../../../hooks/useStores';
import { nameSchema } from '../../../storage/records/fields';
import type { Formatter } from '../../../utils/Formatter';
import { AnchorNameField } from './AnchorNameField';
import { reportAnchorSave } from './reportAnchorSave';

function createFixWarning(
  fix: LocationFix,
  nowMs: number,
  formatter: Formatter,
): Notice | null {
  switch (assessFix(fix, nowMs)) {
    case 'stale':
      return {
        icon: 'clock-alert-outline',
        title: `Old position · ${formatFixAge(fix, nowMs)}`,
        message:
          'The anchor would mark where you were then. Wait under open sky for GPS.',
      };
    case 'poor':
      return {
        icon: 'crosshairs-question',
        title: `The anchor could be ${formatter.formatDistance(fix.accuracyM).text} off`,
        message: 'Wait a moment under open sky for a better position.',
      };
    case 'good':
      return null;
  }
}

/** Pins the newest fix, so that waiting with the form open improves the anchor. */
const PinForm = observer(function PinForm({
  onClose,
}: Pick<SheetVisibilityProps, 'onClose'>) {
  const { anchors, location, preferences, services, time } = useStores();
  const [icon, setIcon] = useState(DEFAULT_WAYPOINT_ICON.id);
  const [typedName, setTypedName] = useState<string | null>(null);
  const locationNotice = useLocationNotice(
    'Backbearing uses GPS to pin where you are.',
  );
  const name = typedName ?? anchors.suggestName(getWaypointIcon(icon).label);
  const isNameValid = nameSchema.safeParse(name).success;
  const fix = location.lastFix;
  const warning =
    fix && createFixWarning(fix, time.nowMs, preferences.formatter);
  const notice = warning
    ? { ...warning, action: locationNotice?.action }
    : locationNotice;

  async function handlePin(): Promise<void> {
    if (fix !== null) {
      reportAnchorSave(
        await anchors.addAnchor({
          name,
          icon,
          lat: fix.lat,
          lon: fix.lon,
          elevationM: fix.altM,
        }),
      );
      services.device.vibrate('confirmation');
      onClose();
    }
  }

  return (
    <>
      {notice && <Banner {...notice} />}
      {fix && !notice && <FixChips fix={fix} />}
      <AnchorNameField name={name} onChange={setTypedName} />
      <WaypointIconPicker selectedIconId={icon} onChange={setIcon} />
      <Button
        label={warning ? 'Pin anyway' : 'Pin anchor'}
        variant={warning ? 'secondary' : 'primary'}
        isDisabled={fix === null || !isNameValid}
        onPress={handlePin}
      />
    </>
  );
});

export function PinSheet(props: SheetVisibilityProps) {
  return (
    <FormSheet title="Pin this spot" {...props}>
      <PinForm onClose={props.onClose} />
    </FormSheet>
  );
}
