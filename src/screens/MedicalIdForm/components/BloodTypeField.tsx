import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { SectionLabel } from '../../../components/SectionLabel';
import { Touchable } from '../../../components/Touchable';
import { BLOOD_TYPES } from '../../../domain/medicalId/medicalId';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../../theme/metrics';

interface BloodTypeFieldProps {
  bloodType: string;
  onChange(bloodType: string): void;
}

export function BloodTypeField({ bloodType, onChange }: BloodTypeFieldProps) {
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <SectionLabel>Blood type</SectionLabel>
      <View role="radiogroup" aria-label="Blood type" style={styles.grid}>
        {[...BLOOD_TYPES, ''].map((option) => {
          const label = option === '' ? 'Not sure' : option;
          const isSelected = option === bloodType;
          return (
            <Touchable
              key={option}
              role="radio"
              aria-label={label
                .replace('+', ' positive')
                .replace('−', ' negative')}
              aria-checked={isSelected}
              onPress={() => onChange(option)}
              style={[styles.option, isSelected && styles.selectedOption]}
            >
              <AppText
                variant="bodyStrong"
                color={isSelected ? 'surface' : 'text'}
              >
                {label}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: { gap: SPACING.xs },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
  option: {
    flexGrow: 1,
    // Four options fit in a row.
    flexBasis: '22%',
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedOption: {
    borderColor: colors.successText,
    backgroundColor: colors.successText,
  },
}));
