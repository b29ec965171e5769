import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import type { IconName } from '../../../components/Icon';
import { IconBadge } from '../../../components/IconBadge';
import { ListRow } from '../../../components/ListRow';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useAsyncPress } from '../../../hooks/useAsyncPress';
import { useIsCompactLayout } from '../../../hooks/useIsCompactLayout';
import { useStores } from '../../../hooks/useStores';
import { openRoute } from '../../../navigation/openRoute';
import type {
  CheckId,
  CheckStatus,
  ReadinessCheck,
  Remedy,
} from '../../../stores/readiness/ReadinessCheck';
import type { Tone } from '../../../theme/colors';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { RADIUS, SPACING } from '../../../theme/metrics';

const CHECK_LABELS: Record<CheckId, { title: string; icon: IconName }> = {
  location: { title: 'Precise location', icon: 'crosshairs-gps' },
  map: { title: 'Offline map', icon: 'map-outline' },
  forecast: { title: 'Forecast', icon: 'weather-partly-cloudy' },
  notifications: { title: 'Notifications', icon: 'bell-outline' },
  alarm: { title: 'Alarms', icon: 'alarm' },
  checkIn: { title: 'Check-in', icon: 'timer-check-outline' },
  medicalId: { title: 'Medical ID', icon: 'card-account-details-outline' },
  battery: { title: 'Battery', icon: 'battery-70' },
  subscription: { title: 'Pro', icon: 'check-decagram-outline' },
};

const STATUS_TONES: Record<CheckStatus, Tone> = {
  passed: 'success',
  failed: 'warning',
  pending: 'neutral',
  skipped: 'neutral',
};

export function CheckRow({ id, status, detail, remedy }: ReadinessCheck) {
  const styles = useStyles();
  const { alarmAudibility, permissions } = useStores();
  const navigation = useAppNavigation();
  const hasRoomForLabel = !useIsCompactLayout();
  const { title, icon } = CHECK_LABELS[id];
  const { handlePress } = useAsyncPress(
    title,
    () => remedy && applyRemedy(remedy),
  );

  function applyRemedy(action: Remedy): Promise<void> | void {
    switch (action.type) {
      case 'openRoute':
        return openRoute(navigation, action.route);
      case 'requestPermission':
        return permissions.requestPermission(action.permission);
      case 'enableLocationServices':
        return permissions.openSettings('locationServices');
      case 'fixAlarmAudibility':
        return alarmAudibility.fixProblem();
    }
  }

  return (
    <ListRow
      title={title}
      detail={detail}
      leading={<IconBadge icon={icon} tone={STATUS_TONES[status]} />}
      trailing={
        remedy && status === 'failed' && hasRoomForLabel ? (
          <View style={styles.remedy}>
            <AppText variant="captionStrong" color="onAccent" align="center">
              {remedy.label}
            </AppText>
          </View>
        ) : undefined
      }
      onPress={remedy && (() => void handlePress())}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  remedy: {
    minWidth: 64,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.round,
    backgroundColor: colors.accent,
  },
}));
