import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { useStores } from '../../hooks/useStores';
import { Button } from '../Button';
import { runExport } from '../runExport';

interface ExportTripButtonProps {
  tripId: string;
  variant: 'primary' | 'secondary';
}

export function ExportTripButton({ tripId, variant }: ExportTripButtonProps) {
  const { trips } = useStores();
  const isNarrowWindow = useIsNarrowWindow();
  return (
    <Button
      label={isNarrowWindow ? 'Export' : 'Export GPX'}
      icon="export-variant"
      variant={variant}
      onPress={() => runExport('trip', () => trips.exportTrip(tripId))}
    />
  );
}
