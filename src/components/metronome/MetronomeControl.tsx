import { observer } from 'mobx-react-lite';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';
import { METRONOME_BEATS_PER_MINUTE } from '../../domain/sounds/sounds';
import { useStores } from '../../hooks/useStores';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../theme/metrics';
import { formatTimer } from '../../utils/timeFormat';
import { AppText } from '../AppText';
import { Figure } from '../Figure';
import { Icon } from '../Icon';
import { SoundNotice } from '../SoundNotice';
import { Touchable } from '../Touchable';
import { describeCue } from './describeCue';
import { useBeatStyle } from './useBeatStyle';

const BEAT_ICON_SIZE = 34;

/** The metronome inside a CPR step. */
export const MetronomeControl = observer(function MetronomeControl() {
  const styles = useStyles();
  const { metronome } = useStores();
  const { cue, isRunning } = metronome;
  const beatStyle = useBeatStyle(cue);
  const description = cue && describeCue(cue);
  const rate = `${METRONOME_BEATS_PER_MINUTE} a minute`;

  return (
    <>
      <View style={styles.card}>
        <Animated.View style={beatStyle}>
          <Icon
            name={description?.icon ?? 'heart-pulse'}
            size={BEAT_ICON_SIZE}
            color="dangerText"
          />
        </Animated.View>
        <View style={styles.text}>
          {description ? (
            <Figure value={description.value} unit={description.unit} />
          ) : (
            <AppText variant="heading">Follow the beat</AppText>
          )}
          <AppText variant="caption" color="textMuted">
            {isRunning
              ? `${rate} · ${formatTimer(metronome.elapsedMs)} elapsed`
              : rate}
          </AppText>
        </View>
        <Touchable
          aria-label={isRunning ? 'Stop metronome' : 'Start metronome'}
          onPress={() =>
            isRunning ? metronome.stopBeat() : metronome.startBeat()
          }
          style={styles.button}
        >
          <Icon name={isRunning ? 'stop' : 'play'} color="onDanger" />
        </Touchable>
      </View>
      {isRunning && <SoundNotice />}
    </>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
    borderRadius: RADIUS.card,
    backgroundColor: colors.dangerSurface,
  },
  text: { flex: 1 },
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    backgroundColor: colors.danger,
  },
}));
