import { useStores } from '../../hooks/useStores';
import { Button } from '../Button';
import { runExport } from '../runExport';

interface ExportTripButtonProps {
  tripId: string;
  variant: 'primary' | 'secondary';
}

export function ExportTripButton({ tripId, variant }: ExportTripButtonProps) {
  const { trips } = useStores();
  return (
    <Button
      label="Export GPX"
      icon="export-variant"
      variant={variant}
      onPress={() => runExport('trip', () => trips.exportTrip(tripId))}
    />
  );
}
