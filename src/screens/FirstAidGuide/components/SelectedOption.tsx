import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Touchable } from '../../../components/Touchable';
import { MIN_TOUCH_SIZE, SPACING } from '../../../theme/metrics';

interface SelectedOptionProps {
  label: string;
  onChange(): void;
}

/** Stays above every step, so that a wrong region or age is noticed. */
export function SelectedOption({ label, onChange }: SelectedOptionProps) {
  return (
    <Touchable
      aria-label={`Change from ${label}`}
      onPress={onChange}
      style={styles.row}
    >
      <AppText variant="bodyStrong" numberOfLines={2} style={styles.label}>
        {label}
      </AppText>
      <AppText variant="bodyStrong" color="accentText">
        Change
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    flexShrink: 1,
  },
  label: { flexShrink: 1 },
});
