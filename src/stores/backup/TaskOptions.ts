export interface TaskOptions {
  /** Stops the task and rejects its promise. */
  signal?: AbortSignal;
  /** `progress` is from 0 to 1. */
  onProgress?(progress: number): void;
}

export function assertNotAborted(signal: AbortSignal | undefined): void {
  if (signal?.aborted) {
    throw new Error('The task was aborted');
  }
}
