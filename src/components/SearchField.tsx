import { TextInput, View } from 'react-native';
import { useTextInputTheme } from '../hooks/useTextInputTheme';
import { createThemedStyles } from '../theme/createThemedStyles';
import { RADIUS, SPACING } from '../theme/metrics';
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
  const { themeProps, textStyle } = useTextInputTheme('body');
  return (
    <View style={styles.field}>
      <Icon name="magnify" color="textMuted" />
      <TextInput
        role="searchbox"
        aria-label={label}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={MAX_QUERY_LENGTH}
        style={[textStyle, styles.input]}
        {...themeProps}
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
  input: { flex: 1, minWidth: 0, padding: SPACING.sm },
}));
