import { useContext, useState } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { useStores } from '../hooks/useStores';
import { useTextInputTheme } from '../hooks/useTextInputTheme';
import { createThemedStyles } from '../theme/createThemedStyles';
import { RADIUS, SPACING } from '../theme/metrics';
import type { TextVariant } from '../theme/typography';
import { AppText } from './AppText';
import { ReportEditContext } from './sheets/FormSheet';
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
  onChangeText,
  ...inputProps
}: TextFieldProps) {
  const styles = useStyles();
  const { themeProps, textStyle } = useTextInputTheme(variant);
  const { SheetTextInput } = useStores().services;
  const Input = useContext(IsInSheetContext) ? SheetTextInput : TextInput;
  const reportEdit = useContext(ReportEditContext);
  const [isFocused, setIsFocused] = useState(false);
  const message = errorMessage ?? hint;

  return (
    <View style={styles.field}>
      <AppText variant="label" color="textMuted" aria-hidden>
        {label}
      </AppText>
      <Input
        aria-label={label}
        accessibilityHint={message}
        // A multiline field grows instead, so that iOS scrolls the screen to its cursor.
        scrollEnabled={false}
        onChangeText={(text) => {
          reportEdit?.();
          onChangeText?.(text);
        }}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          textStyle,
          styles.input,
          inputProps.multiline && styles.multilineInput,
          isFocused && styles.focusedInput,
          Boolean(errorMessage) && styles.invalidInput,
        ]}
        {...themeProps}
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
    padding: SPACING.md,
    borderRadius: RADIUS.card,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  multilineInput: { minHeight: 92, textAlignVertical: 'top' },
  focusedInput: { borderColor: colors.accentText },
  invalidInput: { borderColor: colors.dangerText },
}));
