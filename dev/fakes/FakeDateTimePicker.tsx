import dayjs from 'dayjs';
import { useState } from 'react';
import { Button } from '../../src/components/Button';
import { Sheet } from '../../src/components/sheets/Sheet';
import { TextField } from '../../src/components/TextField';
import type { DateTimePickerProps } from '../../src/services/DateTimePickerProps';

function DateTimeForm({ mode, initialTimeMs, onConfirm }: DateTimePickerProps) {
  const pattern = mode === 'date' ? 'YYYY-MM-DD' : 'YYYY-MM-DD HH:mm';
  const [text, setText] = useState(dayjs(initialTimeMs).format(pattern));
  const date = dayjs(text);

  return (
    <>
      <TextField
        label={mode === 'date' ? 'Date' : 'Date and time'}
        hint={pattern}
        value={text}
        onChangeText={setText}
      />
      <Button
        label="Confirm"
        isDisabled={!date.isValid()}
        onPress={() => onConfirm(date.valueOf())}
      />
    </>
  );
}

/** Replaces the system dialog with a text field. */
export function FakeDateTimePicker(props: DateTimePickerProps) {
  return (
    <Sheet
      title="System date picker"
      isVisible={props.isVisible}
      onClose={props.onCancel}
    >
      <DateTimeForm {...props} />
    </Sheet>
  );
}
