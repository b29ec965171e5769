import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { SectionLabel } from '../../../components/SectionLabel';
import { MAX_GRACE_MIN } from '../../../domain/checkIn/checkIn';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { RADIUS } from '../../../theme/metrics';

const GRACE_STEPS_MIN = [0, 5, 10, 15, 30, 45, 60, 90, MAX_GRACE_MIN];

interface GraceStepperProps {
  graceMin: number;
  alarmTime: string;
  onChange(graceMin: number): void;
}

export function GraceStepper({
  graceMin,
  alarmTime,
  onChange,
}: GraceStepperProps) {
  const styles = useStyles();
  const shorterMin = GRACE_STEPS_MIN.findLast((stepMin) => stepMin < graceMin);
  const longerMin = GRACE_STEPS_MIN.find((stepMin) => stepMin > graceMin);
  return (
    <Card style={styles.card}>
      <View aria-live="polite" style={styles.text}>
        <SectionLabel>Grace period</SectionLabel>
        <AppText variant="figure">{graceMin} min</AppText>
        <AppText variant="caption" color="textMuted">
          Alarm {alarmTime}
        </AppText>
      </View>
      <View style={styles.buttons}>
        <IconButton
          icon="minus"
          label="Shorter grace period"
          isDisabled={shorterMin === undefined}
          onPress={() => onChange(shorterMin ?? graceMin)}
        />
        <IconButton
          icon="plus"
          label="Longer grace period"
          isDisabled={longerMin === undefined}
          onPress={() => onChange(longerMin ?? graceMin)}
        />
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1 },
  buttons: {
    flexDirection: 'row',
    borderRadius: RADIUS.round,
    backgroundColor: colors.surfaceMuted,
  },
}));
