import { errorCodes, isErrorWithCode } from '@react-native-documents/picker';

export function isPickerCancellation(error: unknown): boolean {
  return isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED;
}
