import fc from 'fast-check';
import { DEFAULT_TIME_MS } from '../../../dev/fakes/FakeClock';
import { createSampleBackup } from '../../../dev/sampleData/createSampleBackup';
import { createWaypoint } from '../../../dev/sampleData/seedWaypoints';
import { BackupError } from './BackupError';
import { MAX_LINE_LENGTH, parseBackup } from './parseBackup';
import { OUTPUT_CHUNK_LENGTH, serializeBackup } from './serializeBackup';

let backupText, backupLines;

beforeAll(async () => {
  backupText = await createSampleBackup();
  backupLines = backupText.trimEnd().split('\n');
});

async function collectItems(iterable) {
  const items = [];
  for await (const item of iterable) {
    items.push(item);
  }
  return items;
}

async function* splitText(text, chunkLength) {
  for (let start = 0; start < text.length; start += chunkLength) {
    yield text.slice(start, start + chunkLength);
  }
}

function parseText(text, chunkLength = 32_768) {
  return collectItems(parseBackup(splitText(text, chunkLength)));
}

/** Resolves with null for a valid file, and rejects on any error but a `BackupError`. */
async function getFailureReason(text) {
  try {
    await parseText(text);
    return null;
  } catch (error) {
    if (error instanceof BackupError) {
      return error.reason;
    }
    throw error;
  }
}

/** Encodes each chunk separately, as the file adapter does. */
async function serializeEntries(entries) {
  const chunks = await collectItems(serializeBackup(entries, DEFAULT_TIME_MS));
  return Buffer.concat(chunks.map((chunk) => Buffer.from(chunk))).toString();
}

describe('parseBackup', () => {
  it.each([
    [0, 'notBackup'],
    [2, 'damaged'],
  ])(
    'reports invalid UTF-8 after %i lines as %s',
    async (lineCount, reason) => {
      async function* readChunks() {
        yield* backupLines.slice(0, lineCount).map((line) => `${line}\n`);
        throw new URIError('URI malformed');
      }

      await expect(
        collectItems(parseBackup(readChunks())),
      ).rejects.toMatchObject({ reason });
    },
  );

  it.each([
    ['a byte order mark', (text) => `\uFEFF${text}`],
    ['CRLF line endings', (text) => text.replaceAll('\n', '\r\n')],
    ['no final line feed', (text) => text.trimEnd()],
    ['blank lines', (text) => text.replaceAll('\n', '\n\n')],
  ])('accepts %s', async (_name, editText) => {
    const entries = await parseText(editText(backupText));

    expect(entries).toEqual(await parseText(backupText));
  });

  it.each([
    ['an empty file', 'notBackup', () => ''],
    ['a GPX file', 'notBackup', () => '<?xml version="1.0"?>\n<gpx/>'],
    ["another app's JSON", 'notBackup', () => '{"version":1}'],
    [
      'version 2',
      'newerVersion',
      (text) => text.replace('"version":1', '"version":2'),
    ],
    [
      'a latitude of 136',
      'damaged',
      (text) => text.replace('"lat":[36', '"lat":[136'),
    ],
    [
      'a latitude as text',
      'damaged',
      (text) => text.replace(/"lat":\[[\d.]+/, '"lat":["36"'),
    ],
    [
      'a null latitude',
      'damaged',
      (text) => text.replace(/"lat":\[[\d.]+/, '"lat":[null'),
    ],
    [
      'an infinite altitude',
      'damaged',
      (text) => text.replace(/"altM":\[[\d.]+/, '"altM":[1e999'),
    ],
    [
      'a path in an id',
      'damaged',
      (text) => text.replace('"id":"camp"', '"id":"../camp"'),
    ],
    [
      'points of another key',
      'damaged',
      (text) => text.replace(/"parentKey":".*?"/, '"parentKey":"settings"'),
    ],
    [
      'an entitlement entry',
      'damaged',
      (text) => text.replace('"type":"settings"', '"type":"entitlement"'),
    ],
    [
      'invalid base64',
      'damaged',
      (text) => text.replace('"base64":"', '"base64":"!!!!'),
    ],
    ['two joined files', 'damaged', (text) => text + text],
    [
      'an overlong line',
      'damaged',
      (text) => text.replace('\n', `\n${' '.repeat(MAX_LINE_LENGTH)}`),
    ],
  ])('rejects %s as %s', async (_name, expectedReason, editText) => {
    expect(await getFailureReason(editText(backupText))).toBe(expectedReason);
  });

  it('rejects an endless foreign file at its first chunk', async () => {
    let chunkCount = 0;
    async function* readChunks() {
      for (;;) {
        chunkCount += 1;
        yield 'x'.repeat(32_768);
      }
    }

    await Promise.allSettled([collectItems(parseBackup(readChunks()))]);

    expect(chunkCount).toBe(1);
  });
});

describe('serializeBackup', () => {
  it.each(['', 'x'])(
    'keeps surrogate pairs whole at a chunk boundary, with prefix "%s"',
    async (prefix) => {
      const description =
        prefix + '⛺🥾'.repeat(5) + '🥾'.repeat(OUTPUT_CHUNK_LENGTH);

      const text = await serializeEntries([
        { type: 'waypoint', record: createWaypoint({ description }) },
      ]);

      expect(text.includes(description)).toBe(true);
    },
  );
});

describe('properties', () => {
  const waypointArbitrary = fc.record({
    id: fc.stringMatching(/^[\w-]{1,64}$/),
    // JSON has no negative zero.
    lat: fc.double({ min: -90, max: 90, noNaN: true }).map((lat) => lat + 0),
    lon: fc.double({ min: -180, max: 180, noNaN: true }).map((lon) => lon + 0),
    description: fc.string({ unit: 'binary' }),
  });

  it('returns the serialized entries for any text and chunk length', async () => {
    const waypointsArbitrary = fc.uniqueArray(waypointArbitrary, {
      selector: ({ id }) => id,
    });

    await fc.assert(
      fc.asyncProperty(
        waypointsArbitrary,
        fc.integer({ min: 1, max: 500 }),
        async (waypoints, chunkLength) => {
          const entries = waypoints.map((fields) => ({
            type: 'waypoint',
            record: createWaypoint(fields),
          }));

          const parsedEntries = await parseText(
            await serializeEntries(entries),
            chunkLength,
          );

          expect(parsedEntries.slice(1, -1)).toEqual(entries);
        },
      ),
    );
  });

  it('reports a cut anywhere after the header as truncated', async () => {
    const lengthArbitrary = fc.integer({
      min: backupLines[0].length,
      max: backupText.length - 2,
    });

    await fc.assert(
      fc.asyncProperty(lengthArbitrary, async (length) => {
        expect(await getFailureReason(backupText.slice(0, length))).toBe(
          'truncated',
        );
      }),
    );
  });

  it.each([0, 2])('rejects %i copies of any line', async (copyCount) => {
    await fc.assert(
      fc.asyncProperty(fc.nat(backupLines.length - 1), async (lineIndex) => {
        const lines = backupLines.flatMap((line, index) =>
          index === lineIndex ? Array(copyCount).fill(line) : line,
        );

        expect(await getFailureReason(lines.join('\n'))).not.toBeNull();
      }),
    );
  });

  it('accepts or reports as damaged any JSON value in any field', async () => {
    const lineIndexArbitrary = fc.integer({
      min: 1,
      max: backupLines.length - 1,
    });

    await fc.assert(
      fc.asyncProperty(
        lineIndexArbitrary,
        fc.nat(),
        fc.jsonValue(),
        async (lineIndex, fieldIndex, value) => {
          const entry = JSON.parse(backupLines[lineIndex]);
          const fields = entry.record ?? entry.chunk ?? entry;
          const fieldNames = Object.keys(fields);
          fields[fieldNames[fieldIndex % fieldNames.length]] = value;
          const lines = backupLines.with(lineIndex, JSON.stringify(entry));

          const reason = await getFailureReason(`${lines.join('\n')}\n`);

          expect([null, 'damaged']).toContain(reason);
        },
      ),
    );
  });

  it('reports arbitrary text as notBackup', async () => {
    await fc.assert(
      fc.asyncProperty(
        fc.oneof(fc.string({ unit: 'binary' }), fc.json()),
        async (text) => {
          expect(await getFailureReason(text)).toBe('notBackup');
        },
      ),
    );
  });
});
