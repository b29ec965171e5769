import { observer } from 'mobx-react-lite';
import { View } from 'react-native';
import { Banner } from '../../../components/Banner';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { useLocationNotice } from '../../../components/permissions/useLocationNotice';
import { usePermissionNotice } from '../../../components/permissions/usePermissionNotice';
import { useSharedResource } from '../../../hooks/useSharedResource';
import { useStores } from '../../../hooks/useStores';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { RADIUS, SPACING } from '../../../theme/metrics';
import { AlarmAudibilityBanner } from './AlarmAudibilityBanner';
import { SchedulingFailureBanner } from './SchedulingFailureBanner';

const ALARM_PERMISSION_REASONS = {
  android: 'Without this, the alarm can be late.',
  ios: 'Without this, Silent mode mutes the alarm.',
};

/** Everything that could delay or mute the alarm or lose the position, with its remedy. */
export const AlarmWarnings = observer(function AlarmWarnings() {
  const styles = useStyles();
  const { audio, permissions, services } = useStores();
  const notices = [
    usePermissionNotice(
      'notifications',
      'Without them, the alarm only sounds with the app open.',
    ),
    usePermissionNotice(
      'alarm',
      ALARM_PERMISSION_REASONS[services.device.platform],
    ),
    useLocationNotice('Without it, no last known position is saved.'),
  ].flatMap((notice) => (notice?.action ? notice : []));
  const hasNoAlarmKit = permissions.getStatus('alarm') === 'unavailable';
  const needsInAppSound =
    hasNoAlarmKit || permissions.getStatus('notifications') === 'denied';
  useSharedResource(audio.volumeMonitor);

  return (
    <>
      <SchedulingFailureBanner />
      <AlarmAudibilityBanner />
      {notices.length > 0 && (
        <View style={styles.list}>
          {notices.map(({ icon, title, message, action }) => (
            <ListRow
              key={title}
              title={title}
              detail={message}
              leading={<Icon name={icon} color="warningText" />}
              onPress={action?.onPress}
            />
          ))}
        </View>
      )}
      {needsInAppSound && audio.isVolumeLow && (
        <Banner
          icon="volume-low"
          title="Turn the volume up"
          message="With the app open, the alarm plays at the media volume, which is low."
        />
      )}
      {hasNoAlarmKit && (
        <Banner
          icon="volume-off"
          title="Keep Silent mode off"
          message="Before iOS 26, it mutes the alarm unless the app is open."
        />
      )}
    </>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  list: {
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.card,
    backgroundColor: colors.warningSurface,
  },
}));
