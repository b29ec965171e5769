/**
 * Frees the native memory of `resource` without waiting for garbage collection.
 * On Android a resize to the same size shares its source's bitmap, so finish
 * using a resized image inside `operation`.
 */
export async function runAndDispose<Result>(
  resource: { dispose(): void },
  operation: () => Promise<Result>,
): Promise<Result> {
  try {
    return await operation();
  } finally {
    resource.dispose();
  }
}
