import { Button } from '../../../components/Button';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useStores } from '../../../hooks/useStores';

export function SilenceButton() {
  const { checkIn } = useStores();
  const navigation = useAppNavigation();

  function handlePress(): Promise<void> {
    // `OverdueAlarmLayer` closes with the alarm, and the position must stay on screen.
    navigation.navigate('CheckIn');
    return checkIn.acknowledgeAlarm();
  }

  return (
    <Button
      label="Silence alarm"
      icon="bell-off-outline"
      onPress={handlePress}
    />
  );
}
