import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { Trip } from '../../storage/records/trip';
import { Button } from '../Button';

export function RetraceButton({ trip }: { trip: Trip }) {
  const navigation = useAppNavigation();
  return (
    <Button
      label="Retrace"
      icon="arrow-u-left-top"
      variant="secondary"
      isDisabled={trip.pointCount === 0}
      onPress={() => navigation.navigate('Retrace', { tripId: trip.id })}
    />
  );
}
