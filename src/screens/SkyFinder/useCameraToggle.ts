import { useCallback, useState } from 'react';
import { showToast } from '../../components/ToastHost';
import { useStores } from '../../hooks/useStores';
import { useTheme } from '../../theme/theme';
import { logError } from '../../utils/logError';

export interface CameraToggle {
  isOn: boolean;
  setIsEnabled(isEnabled: boolean): void;
  handleError(error: Error): void;
}

/** The camera starts off in the night theme, because its image is not red. Call it from an observer. */
export function useCameraToggle(): CameraToggle {
  const { permissions } = useStores();
  const [isEnabled, setIsEnabled] = useState(useTheme().name !== 'night');

  const handleError = useCallback((error: Error) => {
    logError('Sky Finder camera session', error);
    showToast('The camera did not start. Showing a plain sky.', 'warning');
    setIsEnabled(false);
  }, []);

  return {
    isOn: isEnabled && permissions.getStatus('camera') === 'granted',
    setIsEnabled,
    handleError,
  };
}
