import { observer } from 'mobx-react-lite';
import { useIsScreenActive } from '../hooks/useIsScreenActive';
import { useSharedResource } from '../hooks/useSharedResource';
import { useStores } from '../hooks/useStores';
import type { CameraViewProps } from '../services/CameraViewProps';

/**
 * The rear camera, open only while its screen is active. An open session owns
 * the torch, so the steady light and SOS are applied through it.
 */
export const CameraPreview = observer(function CameraPreview(
  props: Pick<CameraViewProps, 'ref' | 'onError'>,
) {
  const { services, torch } = useStores();
  const isActive = useIsScreenActive();
  useSharedResource(torch.cameraSession);

  return (
    <services.CameraView
      {...props}
      isActive={isActive}
      isTorchOn={torch.isLit}
    />
  );
});
