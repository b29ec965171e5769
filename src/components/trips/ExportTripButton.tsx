import { useStores } from '../../hooks/useStores';
import { logError } from '../../utils/logError';
import { Button } from '../Button';
import { showToast } from '../ToastHost';

interface ExportTripButtonProps {
  tripId: string;
  variant: 'primary' | 'secondary';
}

export function ExportTripButton({ tripId, variant }: ExportTripButtonProps) {
  const { trips } = useStores();

  async function handlePress(): Promise<void> {
    try {
      await trips.exportTrip(tripId);
    } catch (error) {
      logError(`Exporting trip ${tripId}`, error);
      showToast(
        'Could not export the trip. Check that the phone has free storage, then try again.',
        'danger',
      );
    }
  }

  return (
    <Button
      label="Export GPX"
      icon="export-variant"
      variant={variant}
      onPress={handlePress}
    />
  );
}
