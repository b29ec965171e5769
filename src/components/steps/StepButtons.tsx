import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { SPACING } from '../../theme/metrics';
import { Button, type ButtonAction } from '../Button';

interface StepButtonsProps {
  steps: readonly { title: string; text: string }[];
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
  const hasRoomForTitle = !useIsCompactLayout();

  function showStep(index: number): void {
    const step = steps[index];
    if (step) {
      // A screen reader's focus stays on the button.
      AccessibilityInfo.announceForAccessibility(`${step.title}. ${step.text}`);
      onStepChange(index);
    }
  }

  const nextStep = steps[stepIndex + 1];
  const forwardAction = nextStep
    ? {
        label: hasRoomForTitle ? `Next: ${nextStep.title}` : 'Next',
        onPress: () => showStep(stepIndex + 1),
      }
    : finalAction;

  return (
    <View style={styles.row}>
      <Button
        label="Back"
        variant="secondary"
        isDisabled={stepIndex === 0}
        onPress={() => showStep(stepIndex - 1)}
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
