import { showToast } from '../../../components/ToastHost';

/** The database retries a failed write, and the anchor works from memory meanwhile. */
export function reportAnchorSave(didSave: boolean): void {
  if (!didSave) {
    showToast(
      'The anchor is not saved yet. Free some storage and keep the app open.',
      'danger',
    );
  }
}
