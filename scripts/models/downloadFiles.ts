import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

const DEFAULT_TIMEOUT_MS = 120_000;

export interface RemoteFile {
  remoteName: string;
  localName: string;
  /** What `git hash-object` prints for the file. */
  blobHash: string;
}

interface DownloadOptions {
  baseUrl: string;
  outputDirectory: string;
  /** Applies to each file. */
  timeoutMs?: number;
}

export function computeBlobHash(content: Uint8Array): string {
  return createHash('sha1')
    .update(`blob ${content.length}\0`)
    .update(content)
    .digest('hex');
}

async function fetchContent(
  url: string,
  timeoutMs: number,
): Promise<Uint8Array> {
  try {
    const response = await fetch(url, {
      signal: AbortSignal.timeout(timeoutMs),
    });
    if (!response.ok) {
      throw new Error(`HTTP status ${response.status}`);
    }
    return new Uint8Array(await response.arrayBuffer());
  } catch (error) {
    throw new Error(`Downloading ${url} failed: ${error}`, { cause: error });
  }
}

/** Skips each file that is already intact, and leaves no file whose hash is wrong. */
export async function downloadFiles(
  files: readonly RemoteFile[],
  { baseUrl, outputDirectory, timeoutMs = DEFAULT_TIMEOUT_MS }: DownloadOptions,
): Promise<void> {
  await mkdir(outputDirectory, { recursive: true });
  for (const { remoteName, localName, blobHash } of files) {
    const path = join(outputDirectory, localName);
    if (
      existsSync(path) &&
      computeBlobHash(await readFile(path)) === blobHash
    ) {
      continue;
    }
    await rm(path, { force: true });
    const content = await fetchContent(`${baseUrl}/${remoteName}`, timeoutMs);
    const receivedHash = computeBlobHash(content);
    if (receivedHash !== blobHash) {
      throw new Error(
        `The blob hash of ${remoteName} must be ${blobHash}, received ${receivedHash}`,
      );
    }
    await writeFile(`${path}.partial`, content);
    await rename(`${path}.partial`, path);
  }
}
