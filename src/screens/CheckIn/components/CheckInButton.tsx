import { Button } from '../../../components/Button';
import { showToast } from '../../../components/ToastHost';
import { useStores } from '../../../hooks/useStores';

export function CheckInButton() {
  const { checkIn, services } = useStores();

  async function handlePress(): Promise<void> {
    await checkIn.resolveCheckIn();
    services.device.vibrate('confirmation');
    showToast('Checked in. Welcome back.');
  }

  return (
    <Button
      label="Check in"
      icon="check-circle-outline"
      variant="success"
      onPress={handlePress}
    />
  );
}
