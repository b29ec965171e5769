import { observer } from 'mobx-react-lite';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBackButton } from '../../hooks/useBackButton';
import { useStores } from '../../hooks/useStores';
import { SPACING } from '../../theme/metrics';
import { SCREEN_LIGHT_COLORS } from '../../theme/screenLightColors';
import { Button } from '../Button';
import { HoldToStopButton } from './HoldToStopButton';

/** Flashes the whole screen when the torch cannot send the signal. */
export const SosScreenFlash = observer(function SosScreenFlash() {
  const { sos } = useStores();
  const insets = useSafeAreaInsets();
  const isVisible = sos.needsScreenFlash && !sos.isScreenFlashPaused;
  const pauseFlash = () => sos.setScreenFlashPaused(true);

  useBackButton(isVisible, pauseFlash);

  if (!isVisible) {
    return null;
  }
  return (
    <View
      role="dialog"
      aria-modal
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
        onPress={pauseFlash}
      />
      <HoldToStopButton />
    </View>
  );
});

const styles = StyleSheet.create({
  flash: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'flex-end',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    backgroundColor: SCREEN_LIGHT_COLORS.off,
  },
  litFlash: { backgroundColor: SCREEN_LIGHT_COLORS.background },
});
