import { View } from 'react-native';
import { createThemedStyles } from '../theme/createThemedStyles';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../theme/metrics';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  selectedValue: Value | null;
  onChange(value: Value): void;
}

/** A single choice among a few short options. They wrap when they do not fit. */
export function SegmentedControl<Value>({
  label,
  options,
  selectedValue,
  onChange,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => {
        const isSelected = option.value === selectedValue;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.option, isSelected && styles.selectedOption]}
          >
            <AppText
              variant={isSelected ? 'bodyStrong' : 'body'}
              color={isSelected ? 'surface' : 'text'}
              align="center"
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  group: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 2,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  option: {
    flexGrow: 1,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.card - 3,
  },
  selectedOption: { backgroundColor: colors.successText },
}));
