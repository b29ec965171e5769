import { useRef, useState } from 'react';
import { showToast } from '../components/ToastHost';
import { logError } from '../utils/logError';

/** Ignores presses while a promise from `onPress` is pending, and reports its rejection. */
export function useAsyncPress(
  label: string,
  onPress: () => unknown,
): { isBusy: boolean; handlePress(): Promise<void> } {
  const [isBusy, setIsBusy] = useState(false);
  // State alone would admit a second tap that arrives before the next render.
  const isBusyRef = useRef(false);

  async function handlePress(): Promise<void> {
    if (isBusyRef.current) {
      return;
    }
    const result = onPress();
    if (!(result instanceof Promise)) {
      return;
    }
    isBusyRef.current = true;
    setIsBusy(true);
    try {
      await result;
    } catch (error) {
      logError(`onPress of button "${label}"`, error);
      showToast('That did not work. Try again.', 'danger');
    } finally {
      isBusyRef.current = false;
      setIsBusy(false);
    }
  }

  return { isBusy, handlePress };
}
