import { observer } from 'mobx-react-lite';
import { useEffect } from 'react';
import { Pressable, StatusBar, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStores } from '../../hooks/useStores';
import { SPACING } from '../../theme/metrics';
import { SCREEN_LIGHT_COLORS } from '../../theme/screenLightColors';
import { AppText } from '../AppText';
import { Overlay } from './Overlay';

/** The steady light of a phone with no torch. */
export const ScreenLight = observer(function ScreenLight() {
  const { torch, device } = useStores();
  const insets = useSafeAreaInsets();
  const isOn = torch.isScreenLightOn;
  const turnLightOff = () => torch.setSteadyLight(false);

  useEffect(
    () => (isOn ? device.keepAwake.acquire() : undefined),
    [isOn, device],
  );

  if (!isOn) {
    return null;
  }
  return (
    <Overlay label="Screen light" onRequestClose={turnLightOff}>
      <StatusBar barStyle="dark-content" />
      <Pressable
        role="button"
        style={[styles.light, { paddingBottom: insets.bottom + SPACING.xl }]}
        onPress={turnLightOff}
      >
        <AppText variant="bodyStrong" style={styles.text}>
          Tap anywhere to turn off
        </AppText>
        <AppText variant="caption" style={styles.text}>
          This phone has no torch. Turn up the screen brightness for more light.
        </AppText>
      </Pressable>
    </Overlay>
  );
});

const styles = StyleSheet.create({
  light: {
    flex: 1,
    justifyContent: 'flex-end',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.xl,
    backgroundColor: SCREEN_LIGHT_COLORS.background,
  },
  text: { textAlign: 'center', color: SCREEN_LIGHT_COLORS.text },
});
