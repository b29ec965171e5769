import { View } from 'react-native';
import { createThemedStyles } from '../theme/createThemedStyles';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../theme/metrics';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly { value: Value; label: string; icon?: IconName }[];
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
        const color = isSelected ? 'surface' : 'text';
        const textVariant = isSelected ? 'bodyStrong' : 'body';
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[
              styles.option,
              option.icon && styles.iconOption,
              isSelected && styles.selectedOption,
            ]}
          >
            {option.icon && <Icon name={option.icon} color={color} />}
            <AppText
              variant={option.icon ? 'captionStrong' : textVariant}
              color={color}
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

const useStyles = createThemedStyles(({ colors, isLargeText }) => ({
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
  iconOption: {
    flexBasis: isLargeText ? '33%' : 'auto',
    alignItems: 'center',
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.sm,
  },
  selectedOption: { backgroundColor: colors.successText },
}));
