import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import type { Tone } from '../theme/colors';
import { createThemedStyles } from '../theme/createThemedStyles';
import { RADIUS, SPACING } from '../theme/metrics';
import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconBadge } from './IconBadge';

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

function ToastMessage({ message, tone }: { message: string; tone: Tone }) {
  const styles = useStyles();
  return (
    <View style={styles.toast}>
      <IconBadge icon={TONE_ICONS[tone]} tone={tone} size={32} />
      <AppText variant="bodyStrong" style={styles.message}>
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
  return (
    <Toast
      type="message"
      config={TOAST_CONFIG}
      topOffset={insets.top + SPACING.xs}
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
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: `0 4px 16px ${colors.shadow}`,
  },
  message: { flexShrink: 1 },
}));
