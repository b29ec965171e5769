import { observer } from 'mobx-react-lite';
import { StyleSheet, View } from 'react-native';
import { Chip, ChipRow } from '../../../components/Chip';
import { Icon, type IconName } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { MAX_ACCURACY_M } from '../../../domain/geodesy/LocationFix';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useIsNarrowWindow } from '../../../hooks/useIsNarrowWindow';
import { useStores } from '../../../hooks/useStores';
import type { AppStores } from '../../../stores/AppStores';
import type { LocationStatus } from '../../../stores/location/LocationStore';
import { MIN_TOUCH_SIZE, SPACING } from '../../../theme/metrics';
import { formatPercentage } from '../../../utils/numbers';

const LOCATION_LABELS: Record<LocationStatus, string> = {
  notAsked: 'Set up GPS',
  denied: 'GPS not allowed',
  approximate: 'GPS approximate',
  servicesOff: 'GPS off',
  searching: 'Finding GPS',
  stale: 'GPS stale',
  live: 'GPS',
};

function getBatteryIcon({
  battery,
  isBatteryLow,
}: AppStores['device']): IconName {
  if (battery === null) {
    return 'battery-unknown';
  }
  if (battery.isCharging) {
    return 'battery-charging';
  }
  if (isBatteryLow) {
    return 'battery-alert-variant-outline';
  }
  if (battery.level >= 0.9) {
    return 'battery';
  }
  return battery.level >= 0.55 ? 'battery-70' : 'battery-40';
}

export const StatusStrip = observer(function StatusStrip() {
  const { device, location, preferences } = useStores();
  const navigation = useAppNavigation();
  const isNarrowWindow = useIsNarrowWindow();
  const liveFix = location.status === 'live' ? location.lastFix : null;
  const gpsLabel = liveFix
    ? `GPS ${preferences.formatter.formatAccuracy(liveFix.accuracyM)}`
    : LOCATION_LABELS[location.status];
  const batteryLevel = device.battery
    ? formatPercentage(device.battery.level)
    : 'Unknown';
  const batteryLabel = preferences.settings.batterySaverOn
    ? `${batteryLevel} · Saver`
    : batteryLevel;
  const networkIcon = device.isOnline ? 'cloud-outline' : 'cloud-off-outline';
  const networkLabel = device.isOnline ? 'Online' : 'Offline';

  return (
    <Touchable
      aria-label={`Ready to go: ${gpsLabel}, battery ${batteryLabel}, ${networkLabel}`}
      onPress={() => navigation.navigate('Readiness')}
      style={styles.strip}
    >
      <View style={styles.chips}>
        <ChipRow>
          <Chip
            icon={liveFix ? 'crosshairs-gps' : 'crosshairs-question'}
            label={gpsLabel}
            tone={
              liveFix && liveFix.accuracyM <= MAX_ACCURACY_M
                ? 'success'
                : 'warning'
            }
          />
          <Chip
            icon={getBatteryIcon(device)}
            label={batteryLabel}
            tone={device.isBatteryLow ? 'danger' : 'neutral'}
          />
          <Chip
            icon={isNarrowWindow ? undefined : networkIcon}
            label={networkLabel}
          />
        </ChipRow>
      </View>
      <Icon name="chevron-right" color="textMuted" />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  strip: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: SPACING.sm,
    marginBottom: -SPACING.md,
  },
  chips: { flex: 1 },
});
