import { read, unlink } from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import { launchImageLibrary } from 'react-native-image-picker';
import { Images } from 'react-native-nitro-image';
import type { PhotoPicker } from '../../services/PhotoPicker';
import { logError } from '../../utils/logError';
import { readExifRotationDeg } from './readExifRotationDeg';
import { runAndDispose } from './runAndDispose';
import { MAX_PHOTO_SIDE_PX, saveTemporaryJpeg } from './saveTemporaryJpeg';

/** A quality below 1 makes the picker re-encode the file with no tag but the orientation. */
const PICKER_QUALITY = 0.9;
const HEADER_SIZE_BYTES = 4096;

/** iOS applies the EXIF orientation when it resizes. Android's decoder ignores it. */
async function readPendingRotationDeg(path: string): Promise<number> {
  if (Platform.OS === 'ios') {
    return 0;
  }
  const header = atob(await read(path, HEADER_SIZE_BYTES, 0, 'base64'));
  return readExifRotationDeg(
    Uint8Array.from(header, (character) => character.charCodeAt(0)),
  );
}

async function saveUprightCopy(path: string): Promise<string> {
  const rotationDeg = await readPendingRotationDeg(path);
  const image = await Images.loadFromFileAsync(path);
  const uprightImage =
    rotationDeg === 0
      ? image
      : await runAndDispose(image, () => image.rotateAsync(rotationDeg));
  return runAndDispose(uprightImage, () => saveTemporaryJpeg(uprightImage));
}

/** The system photo picker, which needs no permission. */
export const phonePhotoPicker: PhotoPicker = {
  async pickPhoto() {
    const { didCancel, errorCode, errorMessage, assets } =
      await launchImageLibrary({
        mediaType: 'photo',
        assetRepresentationMode: 'compatible',
        maxWidth: MAX_PHOTO_SIDE_PX,
        maxHeight: MAX_PHOTO_SIDE_PX,
        quality: PICKER_QUALITY,
      });
    if (didCancel) {
      return null;
    }
    const uri = assets?.[0]?.uri;
    if (uri === undefined) {
      throw new Error(
        `launchImageLibrary returned no photo: errorCode=${errorCode}, errorMessage=${errorMessage}`,
      );
    }
    // The picker's own temporary copy, not the file in the user's library.
    const path = decodeURIComponent(uri.replace('file://', ''));
    try {
      return await saveUprightCopy(path);
    } finally {
      unlink(path).catch((error: unknown) =>
        logError(`Deleting ${path}`, error),
      );
    }
  },
};
