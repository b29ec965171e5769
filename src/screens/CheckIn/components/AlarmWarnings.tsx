import { observer } from 'mobx-react-lite';
import { View } from 'react-native';
import { Banner } from '../../../components/Banner';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { useLocationNotice } from '../../../components/permissions/useLocationNotice';
import { usePermissionNotice } from '../../../components/permissions/usePermissionNotice';
import { useStores } from '../../../hooks/useStores';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { RADIUS, SPACING } from '../../../theme/metrics';

const ALARM_PERMISSION_REASONS = {
  android: 'Without this, the alarm can be late.',
  ios: 'Without this, Silent mode mutes the alarm.',
};

/** Everything that could delay or mute the alarm or lose the position, with its remedy. */
export const AlarmWarnings = observer(function AlarmWarnings() {
  const styles = useStyles();
  const { checkIn, permissions, services } = useStores();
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
  // iOS refuses to schedule without the permission, which has its own row.
  const hasFailed =
    checkIn.hasSchedulingFailed &&
    permissions.getStatus('notifications') === 'granted';

  return (
    <>
      {hasFailed && (
        <Banner
          tone="danger"
          icon="alarm-off"
          title={
            checkIn.running
              ? 'Could not set the alarm'
              : 'Could not cancel the alarm'
          }
          message={
            checkIn.running
              ? 'Until this works, it may only sound with the app open.'
              : 'Until this works, it may still sound.'
          }
          action={{
            label: 'Try again',
            onPress: () => checkIn.refreshAlarms(),
          }}
        />
      )}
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
      {permissions.getStatus('alarm') === 'unavailable' && (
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
