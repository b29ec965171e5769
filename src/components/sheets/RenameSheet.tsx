import { useState } from 'react';
import { nameSchema } from '../../storage/records/fields';
import { Button } from '../Button';
import { TextField } from '../TextField';
import { FormSheet } from './FormSheet';
import type { SheetVisibilityProps } from './Sheet';

interface RenameSheetProps extends SheetVisibilityProps {
  title: string;
  initialName: string;
  saveLabel?: string;
  onSave(name: string): unknown;
}

function RenameForm({
  initialName,
  saveLabel = 'Save',
  onSave,
  onClose,
}: RenameSheetProps) {
  const [text, setText] = useState(initialName);
  const result = nameSchema.safeParse(text);

  async function handleSave(): Promise<void> {
    if (result.success) {
      await onSave(result.data);
      onClose();
    }
  }

  return (
    <>
      <TextField
        label="Name"
        value={text}
        errorMessage={result.error?.issues[0]?.message}
        selectTextOnFocus
        returnKeyType="done"
        onChangeText={setText}
        onSubmitEditing={() => void handleSave()}
      />
      <Button
        label={saveLabel}
        isDisabled={!result.success}
        onPress={handleSave}
      />
    </>
  );
}

export function RenameSheet(props: RenameSheetProps) {
  return (
    <FormSheet
      title={props.title}
      isVisible={props.isVisible}
      onClose={props.onClose}
    >
      <RenameForm {...props} />
    </FormSheet>
  );
}
