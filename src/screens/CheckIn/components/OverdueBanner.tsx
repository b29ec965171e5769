import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { ALARM_TITLE } from '../../../domain/checkIn/alarmSchedule';
import { useStores } from '../../../hooks/useStores';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { FontScaleLimit } from '../../../theme/FontScaleLimit';
import { SPACING } from '../../../theme/metrics';

/** Larger text would take too much height from the emergency screen above. */
const MAX_BANNER_FONT_SCALE = 1.25;

export function OverdueBanner() {
  const styles = useStyles();
  const { checkIn } = useStores();
  return (
    <View role="alert" aria-live="assertive" style={styles.banner}>
      <FontScaleLimit maxFontScale={MAX_BANNER_FONT_SCALE}>
        <Icon name="timer-alert-outline" color="onDanger" />
        <AppText variant="bodyStrong" color="onDanger" style={styles.title}>
          {ALARM_TITLE}
        </AppText>
        <Button
          label="Silence"
          icon="bell-off-outline"
          variant="secondary"
          onPress={() => checkIn.acknowledgeAlarm()}
        />
      </FontScaleLimit>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    backgroundColor: colors.danger,
  },
  title: { flex: 1 },
}));
