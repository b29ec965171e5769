import { observer } from 'mobx-react-lite';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { describeCue } from '../../../components/metronome/describeCue';
import { useBeatStyle } from '../../../components/metronome/useBeatStyle';
import { RingedDisc } from '../../../components/RingedDisc';
import { Touchable } from '../../../components/Touchable';
import { useStores } from '../../../hooks/useStores';
import { ICON_SIZE } from '../../../theme/metrics';

const CUE_COLORS = {
  compression: { background: 'danger', foreground: 'onDanger' },
  breath: { background: 'successText', foreground: 'surface' },
} as const;

export const BeatDisc = observer(function BeatDisc() {
  const { metronome } = useStores();
  const { cue } = metronome;
  const beatStyle = useBeatStyle(cue);

  if (cue === null) {
    return (
      <Touchable
        aria-label="Start metronome"
        onPress={() => metronome.startBeat()}
        style={styles.button}
      >
        <RingedDisc color="danger">
          <Icon name="heart-pulse" size={ICON_SIZE.huge} color="onDanger" />
          <AppText variant="title" color="onDanger">
            Tap to start
          </AppText>
        </RingedDisc>
      </Touchable>
    );
  }
  const { command, value, unit } = describeCue(cue);
  const { background, foreground } = CUE_COLORS[cue.action];
  return (
    <RingedDisc color={background} discStyle={beatStyle}>
      <AppText variant="heading" color={foreground}>
        {command}
      </AppText>
      <AppText variant="display" color={foreground}>
        {value}
      </AppText>
      <AppText color={foreground}>{unit}</AppText>
    </RingedDisc>
  );
});

const styles = StyleSheet.create({ button: { alignSelf: 'center' } });
