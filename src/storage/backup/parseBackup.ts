import { z } from 'zod';
import { TimeSlicer } from '../../utils/TimeSlicer';
import { BackupError, type BackupErrorReason } from './BackupError';
import {
  BACKUP_FORMAT,
  BACKUP_FORMAT_VERSION,
  backupEntrySchema,
  type BackupEntry,
} from './backupFormat';
import { EntryOrderValidator } from './EntryOrderValidator';

/** Several times the longest line that the app writes, which is a photo. */
export const MAX_LINE_LENGTH = 8_000_000;
const MAX_HEADER_LENGTH = 1000;

/** The fields that the header has in every version. */
const versionSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  version: z.int(),
});

interface Line {
  text: string;
  lineNumber: number;
  isTerminated: boolean;
}

async function* reportInvalidUtf8(
  chunks: AsyncIterable<string>,
): AsyncGenerator<string> {
  let reason: BackupErrorReason = 'notBackup';
  try {
    for await (const chunk of chunks) {
      yield chunk;
      reason = 'damaged';
    }
  } catch (error) {
    throw error instanceof URIError
      ? new BackupError(reason, 'The file must be UTF-8 text')
      : error;
  }
}

/** Holds one chunk and one line in memory at a time. */
async function* splitLines(
  chunks: AsyncIterable<string>,
): AsyncGenerator<Line> {
  let text = '';
  let lineNumber = 1;
  for await (const chunk of chunks) {
    for (const [index, part] of chunk.split('\n').entries()) {
      if (index > 0) {
        yield { text, lineNumber, isTerminated: true };
        text = '';
        lineNumber += 1;
      }
      text += part;
      const maxLength = lineNumber === 1 ? MAX_HEADER_LENGTH : MAX_LINE_LENGTH;
      if (text.length > maxLength) {
        throw new BackupError(
          lineNumber === 1 ? 'notBackup' : 'damaged',
          `Line ${lineNumber} must have at most ${maxLength} characters`,
        );
      }
    }
  }
  yield { text, lineNumber, isTerminated: false };
}

/** Returns undefined for invalid JSON. `trim` also removes a byte order mark. */
function parseJson(text: string): unknown {
  try {
    return JSON.parse(text.trim());
  } catch {
    return undefined;
  }
}

function assertSupportedVersion(headerText: string): void {
  const { data: header } = versionSchema.safeParse(parseJson(headerText));
  if (header === undefined) {
    throw new BackupError('notBackup', 'Line 1 must be a backup header');
  }
  if (header.version > BACKUP_FORMAT_VERSION) {
    throw new BackupError(
      'newerVersion',
      `version must be at most ${BACKUP_FORMAT_VERSION}, received ${header.version}`,
    );
  }
}

function parseEntry({ text, lineNumber, isTerminated }: Line): BackupEntry {
  const result = backupEntrySchema.safeParse(parseJson(text));
  if (!result.success) {
    throw new BackupError(
      isTerminated ? 'damaged' : 'truncated',
      `Line ${lineNumber} is invalid: ${z.prettifyError(result.error)}`,
    );
  }
  return result.data;
}

/**
 * Yields the entries of a backup file, or throws a `BackupError`. The file is
 * known to be complete only once the iteration has finished.
 */
export async function* parseBackup(
  chunks: AsyncIterable<string>,
): AsyncGenerator<BackupEntry> {
  const timeSlicer = new TimeSlicer();
  const validator = new EntryOrderValidator();
  for await (const line of splitLines(reportInvalidUtf8(chunks))) {
    if (line.lineNumber === 1) {
      assertSupportedVersion(line.text);
    }
    if (line.text.trim() !== '') {
      const entry = parseEntry(line);
      if (!validator.acceptEntry(entry)) {
        throw new BackupError(
          'damaged',
          `Line ${line.lineNumber} has an unexpected ${entry.type} entry`,
        );
      }
      yield entry;
    }
    await timeSlicer.yieldIfDue();
  }
  if (!validator.hasEnded) {
    throw new BackupError('truncated', 'The last entry must have type end');
  }
}
