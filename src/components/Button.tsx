import {
  ActivityIndicator,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useAsyncPress } from '../hooks/useAsyncPress';
import type { ColorName } from '../theme/colors';
import { BUTTON_HEIGHT, RADIUS, SPACING } from '../theme/metrics';
import { useTheme } from '../theme/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface VariantColors {
  foreground: ColorName;
  background?: ColorName;
  border?: ColorName;
}

const VARIANT_COLORS = {
  primary: { foreground: 'onAccent', background: 'accent' },
  secondary: { foreground: 'text', background: 'surface', border: 'border' },
  success: { foreground: 'surface', background: 'successText' },
  danger: { foreground: 'onDanger', background: 'danger' },
  text: { foreground: 'accentText' },
} satisfies Record<string, VariantColors>;

export interface ButtonAction {
  label: string;
  icon?: IconName;
  /** While a returned promise is pending, the button shows a spinner and ignores presses. */
  onPress(): unknown;
}

interface ButtonProps extends ButtonAction {
  variant?: keyof typeof VARIANT_COLORS;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  icon,
  onPress,
  variant = 'primary',
  isDisabled,
  style,
}: ButtonProps) {
  const { colors, isLargeText } = useTheme();
  const { foreground, background, border }: VariantColors =
    VARIANT_COLORS[variant];
  const { isBusy, handlePress } = useAsyncPress(label, onPress);

  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={() => void handlePress()}
      style={[
        styles.button,
        background && { backgroundColor: colors[background] },
        border && { borderWidth: 1, borderColor: colors[border] },
        style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {!isBusy && !isLargeText && icon && (
        <Icon name={icon} color={foreground} />
      )}
      <AppText
        variant="button"
        color={foreground}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: BUTTON_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.card,
  },
  label: { flexShrink: 1 },
});
