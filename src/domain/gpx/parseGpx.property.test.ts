import fc from 'fast-check';
import { writeGpxText } from '../../../test/support/trips/writeGpxText';
import { GpxParseError, parseGpx } from './parseGpx';

/** Decimals with the precision that `writeGpx` keeps. */
function createDecimalArbitrary(limit, scale) {
  return fc
    .integer({ min: -limit * scale, max: limit * scale - 1 })
    .map((value) => value / scale);
}

const nameArbitrary = fc
  .oneof(
    fc.string({ unit: 'grapheme' }),
    fc.string({ unit: fc.constantFrom('&', '<', ']]>', '&amp;', '"', 'a b') }),
  )
  .map((text) => text.replaceAll('\uFFFD', '').trim());
const pointFields = {
  lat: createDecimalArbitrary(90, 1e7),
  lon: createDecimalArbitrary(180, 1e7),
  altM: fc.option(createDecimalArbitrary(9000, 10)),
  timeMs: fc.option(fc.integer({ min: 0, max: 4e12 })),
};
const pointsArbitrary = fc.array(fc.record(pointFields), {
  minLength: 1,
  maxLength: 5,
});

function toPathPoints(points, segmentIndex = 0) {
  return points.map((point) => ({ ...point, accuracyM: null, segmentIndex }));
}

const documentArbitrary = fc.record({
  waypoints: fc.array(
    fc.record({
      ...pointFields,
      name: nameArbitrary,
      description: nameArbitrary,
      symbol: nameArbitrary,
    }),
    { maxLength: 3 },
  ),
  routes: fc.array(
    fc.record({
      name: nameArbitrary,
      points: pointsArbitrary.map((points) => toPathPoints(points)),
    }),
    { maxLength: 2 },
  ),
  tracks: fc.array(
    fc.record({
      name: nameArbitrary,
      segments: fc
        .array(pointsArbitrary, { minLength: 1, maxLength: 3 })
        .map((segments) => segments.map(toPathPoints)),
    }),
    { maxLength: 2 },
  ),
});

function writeDocument({ waypoints, routes, tracks }) {
  return writeGpxText({
    waypoints,
    routes: routes.map(({ name, points }) => ({
      name,
      pointBatches: [points],
    })),
    tracks: tracks.map(({ name, segments }) => ({
      name,
      pointBatches: segments,
    })),
  });
}

async function* splitText(text, chunkLength) {
  for (
    let startIndex = 0;
    startIndex < text.length;
    startIndex += chunkLength
  ) {
    yield text.slice(startIndex, startIndex + chunkLength);
  }
}

function listPositions({ waypoints, routes, tracks }) {
  return [
    ...waypoints,
    ...routes.flatMap((route) => route.points),
    ...tracks.flatMap((track) => track.segments.flat()),
  ];
}

describe('parseGpx properties', () => {
  it('reads back what writeGpx writes', () =>
    fc.assert(
      fc.asyncProperty(documentArbitrary, async (document) => {
        const result = await parseGpx(await writeDocument(document));

        expect(result).toEqual({ ...document, name: '' });
      }),
    ));

  it('gives the same result wherever the text is split', () =>
    fc.assert(
      fc.asyncProperty(
        documentArbitrary,
        fc.integer({ min: 1, max: 40 }),
        async (document, chunkLength) => {
          const xml = `\uFEFF${await writeDocument(document)}`.replaceAll(
            '\n',
            '\r\n',
          );

          const result = await parseGpx(splitText(xml, chunkLength));

          expect(result).toEqual({ ...document, name: '' });
        },
      ),
    ));

  it('reports every proper prefix of a file as truncated', () =>
    fc.assert(
      fc.asyncProperty(documentArbitrary, fc.nat(), async (document, seed) => {
        const xml = (await writeDocument(document)).trimEnd();
        const prefixLength = 1 + (seed % (xml.length - 1));

        await expect(
          parseGpx(xml.slice(0, prefixLength)),
        ).rejects.toMatchObject({ reason: 'truncated' });
      }),
    ));

  it('gives valid positions or a GpxParseError for a corrupted file', () =>
    fc.assert(
      fc.asyncProperty(
        documentArbitrary,
        fc.nat(),
        fc.string({ maxLength: 3 }),
        async (document, seed, replacement) => {
          const xml = await writeDocument(document);
          const index = seed % xml.length;

          const isValidOutcome = await parseGpx(
            xml.slice(0, index) + replacement + xml.slice(index + 1),
          ).then(
            (result) =>
              listPositions(result).every(
                ({ lat, lon }) => Math.abs(lat) <= 90 && Math.abs(lon) <= 180,
              ),
            (error) => error instanceof GpxParseError,
          );

          expect(isValidOutcome).toBe(true);
        },
      ),
    ));
});
