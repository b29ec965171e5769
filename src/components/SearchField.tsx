import { TextInput, View } from 'react-native';
import { createThemedStyles } from '../theme/createThemedStyles';
import { BUTTON_HEIGHT, RADIUS, SPACING } from '../theme/metrics';
import { useTheme } from '../theme/theme';
import { getTextStyle } from '../theme/typography';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

const MAX_QUERY_LENGTH = 100;

interface SearchFieldProps {
  label: string;
  placeholder: string;
  value: string;
  onChangeText(text: string): void;
  autoFocus?: boolean;
}

export function SearchField({ label, ...inputProps }: SearchFieldProps) {
  const styles = useStyles();
  const { colors, fontScale, isDark } = useTheme();
  return (
    <View style={styles.field}>
      <Icon name="magnify" color="textMuted" />
      <TextInput
        role="searchbox"
        aria-label={label}
        allowFontScaling={false}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        keyboardAppearance={isDark ? 'dark' : 'light'}
        maxLength={MAX_QUERY_LENGTH}
        placeholderTextColor={colors.textMuted}
        selectionColor={colors.accent}
        style={[getTextStyle('body', fontScale), styles.input]}
        {...inputProps}
      />
      {inputProps.value !== '' && (
        <IconButton
          icon="close"
          label="Clear search"
          color="textMuted"
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.md,
    borderRadius: RADIUS.card,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: BUTTON_HEIGHT,
    paddingHorizontal: SPACING.sm,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
