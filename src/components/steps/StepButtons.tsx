import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';
import { Button, type ButtonAction } from '../Button';

interface StepButtonsProps {
  steps: readonly { title: string }[];
  stepIndex: number;
  onStepChange(stepIndex: number): void;
  /** Replaces Next on the last step. */
  finalAction: ButtonAction;
}

export function StepButtons({
  steps,
  stepIndex,
  onStepChange,
  finalAction,
}: StepButtonsProps) {
  const { isLargeText } = useTheme();
  const nextStep = steps[stepIndex + 1];
  const forwardAction = nextStep
    ? {
        label: isLargeText ? 'Next' : `Next: ${nextStep.title}`,
        onPress: () => onStepChange(stepIndex + 1),
      }
    : finalAction;

  return (
    <View style={styles.row}>
      <Button
        label="Back"
        variant="secondary"
        isDisabled={stepIndex === 0}
        onPress={() => onStepChange(stepIndex - 1)}
        style={styles.backButton}
      />
      <Button {...forwardAction} style={styles.forwardButton} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  backButton: { minWidth: '26%' },
  forwardButton: { flex: 1 },
});
