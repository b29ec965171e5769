import Animated from 'react-native-reanimated';
import { useHoldGesture } from '../../hooks/useHoldGesture';
import { useStores } from '../../hooks/useStores';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { BUTTON_HEIGHT, RADIUS, SPACING } from '../../theme/metrics';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { showToast } from '../ToastHost';
import { Touchable } from '../Touchable';

export function HoldToStopButton() {
  const styles = useStyles();
  const { sos } = useStores();
  const { touchableProps, fillStyle } = useHoldGesture({
    actionLabel: 'Stop SOS',
    onComplete: () => sos.stopSignal(),
    onTap: () => showToast('Keep holding to stop SOS.', 'neutral'),
  });
  return (
    <Touchable
      aria-label="Hold to stop"
      style={styles.button}
      {...touchableProps}
    >
      <Animated.View style={[styles.fill, fillStyle]} />
      <Icon name="gesture-tap-hold" />
      <AppText variant="button">Hold to stop</AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    minHeight: BUTTON_HEIGHT + SPACING.sm,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  fill: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    backgroundColor: colors.border,
  },
}));
