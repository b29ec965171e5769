import { createContext, useState } from 'react';
import { ConfirmSheet } from './ConfirmSheet';
import { Sheet, type SheetProps } from './Sheet';

/** A `TextField` calls this on every change of its text. */
export const ReportEditContext = createContext<(() => void) | null>(null);

type FormSheetProps = Omit<SheetProps, 'onRequestClose'>;

function VisibleFormSheet({ title, onClose, children }: FormSheetProps) {
  const [hasEdits, setHasEdits] = useState(false);
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Sheet
        isVisible
        title={title}
        onClose={onClose}
        onRequestClose={() => (hasEdits ? setIsConfirming(true) : onClose())}
      >
        <ReportEditContext value={() => setHasEdits(true)}>
          {children}
        </ReportEditContext>
      </Sheet>
      <ConfirmSheet
        title="Discard changes?"
        message="What you typed has not been saved."
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        isDestructive
        isVisible={isConfirming}
        onConfirm={onClose}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}

/** A sheet that asks before its close button or the back button discards typed text. */
export function FormSheet(props: FormSheetProps) {
  return props.isVisible ? <VisibleFormSheet {...props} /> : null;
}
