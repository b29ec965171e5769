import { toIsoString } from '../../utils/timeFormat';
import { TimeSlicer } from '../../utils/TimeSlicer';
import {
  BACKUP_FORMAT,
  BACKUP_FORMAT_VERSION,
  type BackupEntry,
} from './backupFormat';

/** Encoding one large write would block the JS thread. */
export const OUTPUT_CHUNK_LENGTH = 32_768;

function serializeEntry(entry: BackupEntry): string {
  return `${JSON.stringify(entry)}\n`;
}

/** Each chunk is encoded separately, so it must not end inside a surrogate pair. */
function findChunkEnd(text: string): number {
  const isInsidePair = /[\uD800-\uDBFF]/.test(
    text.charAt(OUTPUT_CHUNK_LENGTH - 1),
  );
  return isInsidePair ? OUTPUT_CHUNK_LENGTH - 1 : OUTPUT_CHUNK_LENGTH;
}

/** Yields the text of a backup file: a header, `entries` and an end entry. */
export async function* serializeBackup(
  entries: AsyncIterable<BackupEntry> | Iterable<BackupEntry>,
  nowMs: number,
): AsyncGenerator<string> {
  const timeSlicer = new TimeSlicer();
  let text = serializeEntry({
    type: 'header',
    format: BACKUP_FORMAT,
    version: BACKUP_FORMAT_VERSION,
    createdAt: toIsoString(nowMs),
  });
  let entryCount = 1;
  for await (const entry of entries) {
    text += serializeEntry(entry);
    entryCount += 1;
    while (text.length >= OUTPUT_CHUNK_LENGTH) {
      const chunkEnd = findChunkEnd(text);
      yield text.slice(0, chunkEnd);
      text = text.slice(chunkEnd);
    }
    await timeSlicer.yieldIfDue();
  }
  yield text + serializeEntry({ type: 'end', entryCount });
}
