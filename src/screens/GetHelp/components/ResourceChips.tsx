import { observer } from 'mobx-react-lite';
import { Chip, ChipRow } from '../../../components/Chip';
import { useStores } from '../../../hooks/useStores';
import { formatPercentage } from '../../../utils/numbers';

/** The daylight and the battery that are left. */
export const ResourceChips = observer(function ResourceChips() {
  const { alerts, device } = useStores();
  const daylight = alerts.activeAlerts.find(({ kind }) => kind === 'daylight');
  return (
    <ChipRow>
      {daylight && <Chip icon="weather-sunset" label={daylight.title} />}
      {device.battery && (
        <Chip
          icon={
            device.isBatteryLow ? 'battery-alert-variant-outline' : 'battery-70'
          }
          label={`Battery ${formatPercentage(device.battery.level)}`}
          tone={device.isBatteryLow ? 'danger' : 'neutral'}
        />
      )}
    </ChipRow>
  );
});
