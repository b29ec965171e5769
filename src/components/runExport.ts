import { logError } from '../utils/logError';
import { showToast } from './ToastHost';

/** Runs `exportFile`, and tells the user if it fails. `subject` is lower case: "route". */
export async function runExport(
  subject: string,
  exportFile: () => Promise<void>,
): Promise<void> {
  try {
    await exportFile();
  } catch (error) {
    logError(`Exporting the ${subject}`, error);
    showToast(
      `Could not export the ${subject}. Check that the phone has free storage, then try again.`,
      'danger',
    );
  }
}
