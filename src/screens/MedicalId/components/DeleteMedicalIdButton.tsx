import { DeleteButton } from '../../../components/DeleteButton';
import { useStores } from '../../../hooks/useStores';

export function DeleteMedicalIdButton() {
  const { medicalId } = useStores();
  return (
    <DeleteButton
      label="Delete Medical ID"
      variant="text"
      title="Delete your Medical ID?"
      message="It is removed from this phone, the lock screen and the widget. This cannot be undone."
      confirmLabel="Delete"
      onConfirm={() => medicalId.deleteRecord()}
    />
  );
}
