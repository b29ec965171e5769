import type { CameraPhotoOutput } from 'react-native-vision-camera';
import { runAndDispose } from '../images/runAndDispose';
import { saveTemporaryJpeg } from '../images/saveTemporaryJpeg';

/** Returns the path of a temporary file. On Android `toImageAsync` rotates the pixels. */
export async function captureUprightJpeg(
  output: CameraPhotoOutput,
): Promise<string> {
  const photo = await output.capturePhoto({ flashMode: 'off' }, {});
  const image = await runAndDispose(photo, () => photo.toImageAsync());
  return runAndDispose(image, () => saveTemporaryJpeg(image));
}
