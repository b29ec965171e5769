import { useContext, useState } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { useStores } from '../hooks/useStores';
import { createThemedStyles } from '../theme/createThemedStyles';
import { BUTTON_HEIGHT, RADIUS, SPACING } from '../theme/metrics';
import { useTheme } from '../theme/theme';
import { getTextStyle, type TextVariant } from '../theme/typography';
import { AppText } from './AppText';
import { IsInSheetContext } from './sheets/Sheet';

interface TextFieldProps extends Omit<
  TextInputProps,
  'style' | 'onFocus' | 'onBlur'
> {
  label: string;
  hint?: string;
  errorMessage?: string | null;
  variant?: TextVariant;
}

export function TextField({
  label,
  hint,
  errorMessage,
  variant = 'body',
  ...inputProps
}: TextFieldProps) {
  const styles = useStyles();
  const { colors, fontScale, isDark } = useTheme();
  const { SheetTextInput } = useStores().services;
  const Input = useContext(IsInSheetContext) ? SheetTextInput : TextInput;
  const [isFocused, setIsFocused] = useState(false);
  const message = errorMessage ?? hint;

  return (
    <View style={styles.field}>
      <AppText variant="label" color="textMuted" aria-hidden>
        {label}
      </AppText>
      <Input
        aria-label={label}
        allowFontScaling={false}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        placeholderTextColor={colors.textMuted}
        selectionColor={colors.accent}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          getTextStyle(variant, fontScale),
          styles.input,
          inputProps.multiline && styles.multilineInput,
          isFocused && styles.focusedInput,
          Boolean(errorMessage) && styles.invalidInput,
        ]}
        {...inputProps}
      />
      {message ? (
        <AppText
          variant="caption"
          color={errorMessage ? 'dangerText' : 'textMuted'}
          aria-live="polite"
        >
          {message}
        </AppText>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: { gap: SPACING.xs },
  input: {
    minHeight: BUTTON_HEIGHT,
    padding: SPACING.md,
    borderRadius: RADIUS.card,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multilineInput: { minHeight: 92, textAlignVertical: 'top' },
  focusedInput: { borderColor: colors.accentText },
  invalidInput: { borderColor: colors.dangerText },
}));
