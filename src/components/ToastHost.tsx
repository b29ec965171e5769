import { AccessibilityInfo, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import type { Tone } from '../theme/colors';
import { createThemedStyles } from '../theme/createThemedStyles';
import { RADIUS, SPACING } from '../theme/metrics';
import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconBadge } from './IconBadge';

/** Keeps a toast under the header, so that the back button stays in reach. */
const HEADER_CLEARANCE = 60;

const TONE_ICONS: Record<Tone, IconName> = {
  neutral: 'information-outline',
  success: 'check',
  warning: 'alert-outline',
  danger: 'alert-circle-outline',
};

export function showToast(message: string, tone: Tone = 'success'): void {
  AccessibilityInfo.announceForAccessibility(message);
  Toast.show({
    type: 'message',
    props: { message, tone },
    visibilityTime: tone === 'success' ? 2500 : 6000,
  });
}

export function hideToast(): void {
  Toast.hide();
}

function ToastMessage({ message, tone }: { message: string; tone: Tone }) {
  const styles = useStyles();
  return (
    <View style={styles.toast}>
      <IconBadge icon={TONE_ICONS[tone]} tone={tone} size={32} />
      <AppText
        variant="bodyStrong"
        color="backgroundTop"
        style={styles.message}
      >
        {message}
      </AppText>
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = {
  message: ({ props }) => (props.message ? <ToastMessage {...props} /> : null),
};

export function ToastHost() {
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  return (
    <Toast
      type="message"
      config={TOAST_CONFIG}
      animationConfig={
        isMotionReduced ? { type: 'timing', duration: 0 } : undefined
      }
      topOffset={insets.top + HEADER_CLEARANCE}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  toast: {
    maxWidth: '92%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.card,
    backgroundColor: colors.text,
    boxShadow: `0 4px 16px ${colors.shadow}`,
  },
  message: { flexShrink: 1 },
}));
