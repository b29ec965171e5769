import { useState } from 'react';
import { Button } from './Button';
import { ConfirmSheet, type ConfirmSheetProps } from './sheets/ConfirmSheet';

interface DeleteButtonProps extends Pick<
  ConfirmSheetProps,
  'title' | 'message' | 'confirmLabel' | 'onConfirm'
> {
  label: string;
  variant: 'secondary' | 'text';
}

/** Asks in a sheet before it calls `onConfirm`. */
export function DeleteButton({
  label,
  variant,
  ...sheetProps
}: DeleteButtonProps) {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <Button
        label={label}
        icon="trash-can-outline"
        variant={variant}
        onPress={() => setIsSheetVisible(true)}
      />
      <ConfirmSheet
        {...sheetProps}
        isDestructive
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
