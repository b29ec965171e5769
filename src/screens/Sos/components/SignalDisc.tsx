import { observer } from 'mobx-react-lite';
import { StyleSheet } from 'react-native';
import { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { AppText } from '../../../components/AppText';
import { RingedDisc } from '../../../components/RingedDisc';
import { Touchable } from '../../../components/Touchable';
import { useStores } from '../../../hooks/useStores';
import { formatTimer } from '../../../utils/timeFormat';

/** The start button. While the signal runs, its rings follow the pulses. */
export const SignalDisc = observer(function SignalDisc() {
  const { sos } = useStores();
  const ringScale = sos.isRunning && !sos.isPulseOn ? 0.92 : 1;
  const ringStyle = useAnimatedStyle(() => ({
    transform: [{ scale: withTiming(ringScale, { duration: 120 }) }],
  }));

  const disc = (
    <RingedDisc color="danger" ringStyle={ringStyle}>
      <AppText variant="display" color="onDanger">
        SOS
      </AppText>
      <AppText color="onDanger">
        {sos.isRunning
          ? `Signalling · ${formatTimer(sos.elapsedMs)}`
          : 'Tap to start'}
      </AppText>
    </RingedDisc>
  );

  return sos.isRunning ? (
    disc
  ) : (
    <Touchable
      aria-label="Start SOS"
      onPress={() => sos.startSignal()}
      style={styles.button}
    >
      {disc}
    </Touchable>
  );
});

const styles = StyleSheet.create({ button: { alignSelf: 'center' } });
