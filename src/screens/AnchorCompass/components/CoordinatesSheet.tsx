import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { Button } from '../../../components/Button';
import { CoordinateField } from '../../../components/position/CoordinateField';
import { useCoordinateInput } from '../../../components/position/useCoordinateInput';
import { FormSheet } from '../../../components/sheets/FormSheet';
import type { SheetVisibilityProps } from '../../../components/sheets/Sheet';
import { DEFAULT_WAYPOINT_ICON } from '../../../data/waypointIcons';
import { useStores } from '../../../hooks/useStores';
import type { NamedPosition } from '../../../navigation/routes';
import { nameSchema } from '../../../storage/records/fields';
import { AnchorNameField } from './AnchorNameField';
import { reportAnchorSave } from './reportAnchorSave';

interface CoordinatesSheetProps extends SheetVisibilityProps {
  /** The initial values. Without it, the user types the coordinates. */
  target?: NamedPosition;
}

const CoordinatesForm = observer(function CoordinatesForm({
  target,
  onClose,
}: CoordinatesSheetProps) {
  const { anchors } = useStores();
  const [name, setName] = useState(
    () => target?.name ?? anchors.suggestName('Destination'),
  );
  const input = useCoordinateInput(target);
  const isNameValid = nameSchema.safeParse(name).success;
  const { position } = input;

  async function handleSave(): Promise<void> {
    if (position === null) {
      return;
    }
    const isAtTarget =
      position.lat === target?.lat && position.lon === target.lon;
    reportAnchorSave(
      await anchors.addAnchor({
        ...position,
        name,
        icon: DEFAULT_WAYPOINT_ICON.id,
        elevationM: isAtTarget ? target.elevationM : null,
      }),
    );
    onClose();
  }

  return (
    <>
      <CoordinateField input={input} />
      <AnchorNameField name={name} onChange={setName} />
      <Button
        label="Set anchor"
        isDisabled={position === null || !isNameValid}
        onPress={handleSave}
      />
    </>
  );
});

export function CoordinatesSheet(props: CoordinatesSheetProps) {
  return (
    <FormSheet
      title="New anchor"
      isVisible={props.isVisible}
      onClose={props.onClose}
    >
      <CoordinatesForm {...props} />
    </FormSheet>
  );
}
