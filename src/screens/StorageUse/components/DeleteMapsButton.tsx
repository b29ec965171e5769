import { DeleteButton } from '../../../components/DeleteButton';
import { useStores } from '../../../hooks/useStores';

/** The region list needs Pro, so this is how a lapsed subscriber frees the storage. */
export function DeleteMapsButton() {
  const { regions } = useStores();
  return (
    <DeleteButton
      label="Delete all offline maps"
      variant="secondary"
      title="Delete all offline maps?"
      message="You will have no map without a signal until you download them again. Trips and waypoints are kept."
      confirmLabel="Delete maps"
      onConfirm={() => regions.deleteAllRegions()}
    />
  );
}
