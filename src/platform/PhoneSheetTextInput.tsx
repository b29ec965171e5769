import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import type { TextInputProps } from 'react-native';

/**
 * Metro loads an import at its first use. Using this one only while rendering
 * keeps Reanimated and its runtime out of a headless launch.
 */
export function PhoneSheetTextInput(props: TextInputProps) {
  return <BottomSheetTextInput {...props} />;
}
