import {
  BackupError,
  type BackupErrorReason,
} from '../../storage/backup/BackupError';

interface ErrorText {
  title: string;
  message: string;
}

const ERROR_TEXTS: Record<BackupErrorReason, ErrorText> = {
  notBackup: {
    title: 'This is not a backup',
    message:
      'Choose a file whose name starts with "Backbearing backup". For a GPX file, use Import GPX in Topo Maps.',
  },
  newerVersion: {
    title: 'Update Backbearing first',
    message: 'This backup was made by a newer version of the app.',
  },
  truncated: {
    title: 'This backup is cut short',
    message:
      'Nothing was restored. Copy or download the file again, or export a new one.',
  },
  damaged: {
    title: 'This backup is damaged',
    message: 'Nothing was restored. Try another copy, or export a new one.',
  },
  insufficientSpace: {
    title: 'Not enough storage for this file',
    message:
      'Restoring needs free space of twice its size. Check that it is the right file, or free some storage.',
  },
};

export function describeRestoreError(error: unknown): ErrorText {
  if (error instanceof BackupError) {
    return ERROR_TEXTS[error.reason];
  }
  return {
    title: 'Could not open the file',
    message:
      'If it is in cloud storage, download it to this phone, then try again.',
  };
}
