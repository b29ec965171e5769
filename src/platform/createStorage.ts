import {
  DocumentDirectoryPath,
  LibraryDirectoryPath,
  mkdir,
} from '@dr.pogodin/react-native-fs';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import type { KeyValueStorage } from '../services/KeyValueStorage';
import { logError } from '../utils/logError';

const DATABASE_NAME = 'backbearing';

export function createStorage(): KeyValueStorage {
  // Android's manifest turns backup off.
  if (Platform.OS === 'ios') {
    excludeFromBackup(`${LibraryDirectoryPath}/Application Support`);
    excludeFromBackup(DocumentDirectoryPath);
  }
  return createAsyncStorage(DATABASE_NAME);
}

function excludeFromBackup(directory: string): void {
  mkdir(directory, { NSURLIsExcludedFromBackupKey: true }).catch(
    (error: unknown) => logError(`Excluding ${directory} from backup`, error),
  );
}
