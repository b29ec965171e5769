import { observer } from 'mobx-react-lite';
import { View } from 'react-native';
import { SOS_PULSES } from '../../../domain/sosPattern/sosPattern';
import { useStores } from '../../../hooks/useStores';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { RADIUS } from '../../../theme/metrics';

const POINTS_PER_MS = 0.05;
const PULSE_HEIGHT = 10;
const STRIP_WIDTH =
  Math.max(...SOS_PULSES.map((pulse) => pulse.startMs + pulse.durationMs)) *
  POINTS_PER_MS;

/** The dots and dashes to scale, with the current one highlighted. */
export const MorseStrip = observer(function MorseStrip() {
  const styles = useStyles();
  const { sos } = useStores();
  return (
    <View aria-hidden style={styles.strip}>
      {SOS_PULSES.map(({ startMs, durationMs }, index) => (
        <View
          key={startMs}
          style={[
            styles.pulse,
            index <= sos.pulseIndex && styles.sentPulse,
            index === sos.pulseIndex && sos.isPulseOn && styles.currentPulse,
            {
              left: startMs * POINTS_PER_MS,
              width: durationMs * POINTS_PER_MS,
            },
          ]}
        />
      ))}
    </View>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  strip: { width: STRIP_WIDTH, height: PULSE_HEIGHT, alignSelf: 'center' },
  pulse: {
    position: 'absolute',
    height: PULSE_HEIGHT,
    borderRadius: RADIUS.round,
    backgroundColor: colors.border,
  },
  sentPulse: { backgroundColor: colors.text },
  currentPulse: { backgroundColor: colors.accent },
}));
