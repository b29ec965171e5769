import { createFakeCameraView } from '../../fakes/FakeCameraView';
import { BrowserPhotoPicker } from './BrowserPhotoPicker';

/** The shutter opens the browser's file dialog, unless a scenario has set `photoPath`. */
export function createBrowserCameraView() {
  const CameraView = createFakeCameraView();
  const { hardware } = CameraView;
  hardware.photoPath = '';
  hardware.capturePhoto = async () => {
    const dataUri =
      hardware.photoPath || (await new BrowserPhotoPicker().pickPhoto());
    if (dataUri === null) {
      throw new Error('The file dialog of capturePhoto was cancelled');
    }
    return dataUri;
  };
  return CameraView;
}
