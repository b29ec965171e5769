import { TextField } from '../../../components/TextField';
import { nameSchema } from '../../../storage/records/fields';

interface AnchorNameFieldProps {
  name: string;
  onChange(name: string): void;
}

export function AnchorNameField({ name, onChange }: AnchorNameFieldProps) {
  return (
    <TextField
      label="Name"
      value={name}
      errorMessage={nameSchema.safeParse(name).error?.issues[0]?.message}
      selectTextOnFocus
      returnKeyType="done"
      onChangeText={onChange}
    />
  );
}
