import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { SectionLabel } from '../../../components/SectionLabel';

export function NoteSection({ note }: { note: string }) {
  return (
    <View>
      <SectionLabel>Route and party</SectionLabel>
      <AppText selectable>{note}</AppText>
    </View>
  );
}
