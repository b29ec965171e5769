import { AppText } from '../AppText';
import { Button } from '../Button';
import { Sheet, type SheetVisibilityProps } from './Sheet';

export interface ConfirmSheetProps extends SheetVisibilityProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** The sheet closes once a returned promise resolves. */
  onConfirm(): unknown;
}

export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive,
  onConfirm,
  ...sheetProps
}: ConfirmSheetProps) {
  async function handleConfirm(): Promise<void> {
    await onConfirm();
    sheetProps.onClose();
  }

  return (
    <Sheet {...sheetProps}>
      <AppText>{message}</AppText>
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        onPress={handleConfirm}
      />
      <Button
        label={cancelLabel}
        variant="secondary"
        onPress={sheetProps.onClose}
      />
    </Sheet>
  );
}
