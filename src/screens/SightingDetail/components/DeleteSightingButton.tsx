import { useState } from 'react';
import { IconButton } from '../../../components/IconButton';
import { ConfirmSheet } from '../../../components/sheets/ConfirmSheet';
import { showToast } from '../../../components/ToastHost';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useStores } from '../../../hooks/useStores';

export function DeleteSightingButton({ sightingId }: { sightingId: string }) {
  const { sightings } = useStores();
  const navigation = useAppNavigation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  async function handleDelete(): Promise<void> {
    navigation.goBack();
    await sightings.deleteSighting(sightingId);
    showToast('Sighting deleted');
  }

  return (
    <>
      <IconButton
        icon="trash-can-outline"
        label="Delete"
        onPress={() => setIsSheetVisible(true)}
      />
      <ConfirmSheet
        isDestructive
        title="Delete this sighting?"
        message="Its photo and location will be removed from Backbearing. This cannot be undone."
        confirmLabel="Delete sighting"
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        onConfirm={handleDelete}
      />
    </>
  );
}
