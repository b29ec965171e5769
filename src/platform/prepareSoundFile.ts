import {
  copyFileRes,
  DocumentDirectoryPath,
  exists,
  MainBundlePath,
  moveFile,
} from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import type { SoundName } from '../domain/sounds/sounds';
import { SerialQueue } from '../utils/SerialQueue';

const copyQueue = new SerialQueue();
const preparedPaths = new Set<string>();

/** Returns a path that the player can open. It cannot read an Android resource. */
export async function prepareSoundFile(sound: SoundName): Promise<string> {
  const fileName = `${sound}.wav`;
  if (Platform.OS === 'ios') {
    return `${MainBundlePath}/${fileName}`;
  }
  const path = `${DocumentDirectoryPath}/${fileName}`;
  await copyQueue.enqueue(async () => {
    if (!preparedPaths.has(path)) {
      await copyResource(fileName, path);
      preparedPaths.add(path);
    }
  });
  return path;
}

/** With storage full, the complete copy from an earlier launch stays in use. */
async function copyResource(fileName: string, path: string): Promise<void> {
  const temporaryPath = `${path}.tmp`;
  try {
    await copyFileRes(fileName, temporaryPath);
    await moveFile(temporaryPath, path);
  } catch (error) {
    if (!(await exists(path))) {
      throw error;
    }
  }
}
