import { useState } from 'react';
import { Button } from '../../../components/Button';
import { ConfirmSheet } from '../../../components/sheets/ConfirmSheet';
import { useStores } from '../../../hooks/useStores';

/** The region list needs Pro, so this is how a lapsed subscriber frees the storage. */
export function DeleteMapsButton() {
  const { regions } = useStores();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <Button
        label="Delete all offline maps"
        icon="trash-can-outline"
        variant="secondary"
        onPress={() => setIsSheetVisible(true)}
      />
      <ConfirmSheet
        title="Delete all offline maps?"
        message="You will have no map without a signal until you download them again. Trips and waypoints are kept."
        confirmLabel="Delete maps"
        isDestructive
        isVisible={isSheetVisible}
        onConfirm={() => regions.deleteAllRegions()}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
