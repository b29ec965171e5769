export type BackupErrorReason =
  'notBackup' | 'newerVersion' | 'truncated' | 'damaged' | 'insufficientSpace';

export class BackupError extends Error {
  constructor(
    readonly reason: BackupErrorReason,
    message: string,
  ) {
    super(message);
  }
}
