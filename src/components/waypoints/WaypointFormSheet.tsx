import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { DEFAULT_WAYPOINT_ICON } from '../../data/waypointIcons';
import type { LatLon } from '../../domain/geodesy/LatLon';
import { useStores } from '../../hooks/useStores';
import { nameSchema } from '../../storage/records/fields';
import type { Waypoint } from '../../storage/records/waypoint';
import { Button } from '../Button';
import { CoordinateField } from '../position/CoordinateField';
import { useCoordinateInput } from '../position/useCoordinateInput';
import { FormSheet } from '../sheets/FormSheet';
import type { SheetVisibilityProps } from '../sheets/Sheet';
import { TextField } from '../TextField';
import { showToast } from '../ToastHost';
import { WaypointIconPicker } from './WaypointIconPicker';

export type WaypointDraft = LatLon &
  Partial<Pick<Waypoint, 'name' | 'icon' | 'elevationM'>>;

interface WaypointFormSheetProps extends SheetVisibilityProps {
  /** The initial values of a new waypoint. Without it, the user types the coordinates. */
  draft?: WaypointDraft | null;
  /** The waypoint to edit. */
  waypoint?: Waypoint;
}

const WaypointForm = observer(function WaypointForm({
  draft,
  waypoint,
  onClose,
}: WaypointFormSheetProps) {
  const { waypoints } = useStores();
  const [initialValues] = useState(waypoint ?? draft ?? undefined);
  const [name, setName] = useState(initialValues?.name ?? '');
  const [icon, setIcon] = useState(
    initialValues?.icon ?? DEFAULT_WAYPOINT_ICON.id,
  );
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const coordinateInput = useCoordinateInput(initialValues);
  const { position } = coordinateInput;
  const nameResult = nameSchema.safeParse(name);
  const nameError = nameResult.error?.issues[0]?.message;
  const missingPositionError =
    hasSubmitted && position === null ? 'Enter the coordinates.' : null;

  async function handleSave(): Promise<void> {
    setHasSubmitted(true);
    if (!nameResult.success || position === null) {
      return;
    }
    const isAtInitialPosition =
      position.lat === initialValues?.lat && position.lon === initialValues.lon;
    const fields = {
      ...position,
      name: nameResult.data,
      icon,
      elevationM: isAtInitialPosition
        ? (initialValues.elevationM ?? null)
        : null,
    };
    const didSave = await (waypoint
      ? waypoints.updateWaypoint(waypoint, fields)
      : waypoints.addWaypoint(fields));
    if (didSave) {
      showToast('Waypoint saved');
    } else {
      showToast(
        'Not saved yet. Free some storage and keep the app open.',
        'danger',
      );
    }
    onClose();
  }

  return (
    <>
      <TextField
        label="Name"
        value={name}
        errorMessage={hasSubmitted || name !== '' ? nameError : null}
        returnKeyType="done"
        onChangeText={setName}
      />
      <CoordinateField
        input={{
          ...coordinateInput,
          errorMessage: coordinateInput.errorMessage ?? missingPositionError,
        }}
      />
      <WaypointIconPicker selectedIconId={icon} onChange={setIcon} />
      <Button label="Save waypoint" onPress={handleSave} />
    </>
  );
});

export function WaypointFormSheet(props: WaypointFormSheetProps) {
  return (
    <FormSheet
      title={props.waypoint ? 'Edit waypoint' : 'New waypoint'}
      isVisible={props.isVisible}
      onClose={props.onClose}
    >
      <WaypointForm {...props} />
    </FormSheet>
  );
}
