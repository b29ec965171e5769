import { useState } from 'react';
import { Button } from '../../../components/Button';
import { ConfirmSheet } from '../../../components/sheets/ConfirmSheet';
import { useStores } from '../../../hooks/useStores';

export function DeleteMedicalIdButton() {
  const { medicalId } = useStores();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        label="Delete Medical ID"
        icon="delete-outline"
        variant="text"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        title="Delete your Medical ID?"
        message="It is removed from this phone, the lock screen and the widget. This cannot be undone."
        confirmLabel="Delete"
        isDestructive
        isVisible={isConfirming}
        onConfirm={() => medicalId.deleteRecord()}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
