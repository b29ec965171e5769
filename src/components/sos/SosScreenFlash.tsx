import { observer } from 'mobx-react-lite';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStores } from '../../hooks/useStores';
import { SPACING } from '../../theme/metrics';
import { SCREEN_LIGHT_COLORS } from '../../theme/screenLightColors';
import { Button } from '../Button';
import { Overlay } from '../layout/Overlay';
import { HoldToStopButton } from './HoldToStopButton';

const FlashingView = observer(function FlashingView({
  onPause,
}: {
  onPause(): void;
}) {
  const { sos } = useStores();
  const insets = useSafeAreaInsets();
  return (
    <View
      role="group"
      aria-label="SOS screen flash"
      style={[
        styles.flash,
        sos.isPulseOn && styles.litFlash,
        { paddingBottom: insets.bottom + SPACING.lg },
      ]}
    >
      <Button
        label="Pause the flash to use the app"
        icon="pause"
        variant="secondary"
        onPress={onPause}
      />
      <HoldToStopButton />
    </View>
  );
});

/** Flashes the whole screen when the torch cannot send the signal. */
export const SosScreenFlash = observer(function SosScreenFlash() {
  const { sos } = useStores();
  const pauseFlash = () => sos.setScreenFlashPaused(true);

  if (!sos.needsScreenFlash || sos.isScreenFlashPaused) {
    return null;
  }
  return (
    <Overlay label="SOS is flashing" onRequestClose={pauseFlash}>
      <FlashingView onPause={pauseFlash} />
    </Overlay>
  );
});

const styles = StyleSheet.create({
  flash: {
    flex: 1,
    justifyContent: 'flex-end',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    backgroundColor: SCREEN_LIGHT_COLORS.off,
  },
  litFlash: { backgroundColor: SCREEN_LIGHT_COLORS.background },
});
