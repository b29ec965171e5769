import fc from 'fast-check';
import { createFix } from '../../../dev/fakes/FakeLocationSource';
import { Formatter } from '../../utils/Formatter';
import { computeDistanceM } from '../geodesy/greatCircle';
import { COORDINATE_FORMATS } from './CoordinateFormat';
import { CoordinateParseError } from './CoordinateParseError';
import { formatHemisphereDegrees } from './degrees';
import { formatAllCoordinates } from './notations';
import { parseCoordinate } from './parseCoordinate';
import { formatCopyText, formatShareText } from './positionText';

fc.configureGlobal({ seed: 20271016, numRuns: 1000 });

/** Half the diagonal of each notation's cell. */
const MAX_ERRORS_M = {
  plusCode: 9.9,
  mgrs: 0.72,
  utm: 0.72,
  latLon: 0.8,
  decimalMinutes: 1.32,
};

/** Uniform angles, plus angles at whole degrees, where zones and bands end. */
function createAngleArbitrary(limitDeg) {
  return fc.oneof(
    fc
      .noBias(fc.integer({ min: -limitDeg * 1e7, max: limitDeg * 1e7 }))
      .map((value) => value / 1e7),
    fc
      .tuple(
        fc.integer({ min: -limitDeg, max: limitDeg }),
        fc.constantFrom(-1e-9, 0, 1e-9),
      )
      .map(([degrees, offset]) => degrees + offset)
      .filter((angleDeg) => Math.abs(angleDeg) <= limitDeg),
  );
}

const fixArbitrary = fc
  .record({
    lat: createAngleArbitrary(90),
    lon: createAngleArbitrary(180),
    accuracyM: fc.constantFrom(4, 2500),
    altM: fc.constantFrom(null, -86, 4421),
  })
  .map(createFix);
const formatterArbitrary = fc.constantFrom(
  new Formatter('metric', true),
  new Formatter('imperial', false),
);
const ageArbitrary = fc.constantFrom(0, 600_000, -600_000);
const orderArbitrary = fc.shuffledSubarray([...COORDINATE_FORMATS], {
  minLength: COORDINATE_FORMATS.length,
});

const TOKENS =
  `0|7|30|51|180|699567|5709427|.|,| |-|+|°|'|"|N|S|E|W|U|XC|9C3X|GV2G|geo:|?q=|UTM:|lat|lon|\n`.split(
    '|',
  );
const textArbitrary = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc.string({ unit: fc.constantFrom(...TOKENS) }),
);

describe('parseCoordinate properties', () => {
  it('reads every displayed value back, given a nearby reference', () => {
    fc.assert(
      fc.property(fixArbitrary, (fix) => {
        for (const { notation, value } of formatAllCoordinates(
          fix,
          COORDINATE_FORMATS,
        )) {
          expect(
            computeDistanceM(fix, parseCoordinate(value, fix)),
          ).toBeLessThan(MAX_ERRORS_M[notation]);
        }
      }),
    );
  });

  it('reads the spoken form of decimal degrees back', () => {
    fc.assert(
      fc.property(fixArbitrary, (fix) => {
        expect(
          computeDistanceM(fix, parseCoordinate(formatHemisphereDegrees(fix))),
        ).toBeLessThan(MAX_ERRORS_M.latLon);
      }),
    );
  });

  it('reads every copied value back with no reference', () => {
    fc.assert(
      fc.property(
        fixArbitrary,
        formatterArbitrary,
        ageArbitrary,
        (fix, formatter, ageMs) => {
          for (const coordinate of formatAllCoordinates(
            fix,
            COORDINATE_FORMATS,
          )) {
            const text = formatCopyText(
              coordinate,
              fix,
              formatter,
              fix.timeMs + ageMs,
            );

            expect(computeDistanceM(fix, parseCoordinate(text))).toBeLessThan(
              MAX_ERRORS_M[coordinate.notation],
            );
          }
        },
      ),
    );
  });

  it.each(['\n', '\r\n', ' ', ''])(
    'reads the share text back with line breaks pasted as %j',
    (lineBreak) => {
      fc.assert(
        fc.property(
          fixArbitrary,
          orderArbitrary,
          formatterArbitrary,
          ageArbitrary,
          (fix, coordOrder, formatter, ageMs) => {
            const text = formatShareText(
              fix,
              coordOrder,
              formatter,
              fix.timeMs + ageMs,
            ).replaceAll('\n', lineBreak);

            expect(computeDistanceM(fix, parseCoordinate(text))).toBeLessThan(
              MAX_ERRORS_M.latLon,
            );
          },
        ),
      );
    },
  );

  it('returns a valid position or throws CoordinateParseError for any text', () => {
    fc.assert(
      fc.property(
        textArbitrary,
        fc.option(fixArbitrary, { nil: undefined }),
        (text, reference) => {
          try {
            const { lat, lon } = parseCoordinate(text, reference);
            return Math.abs(lat) <= 90 && Math.abs(lon) <= 180;
          } catch (error) {
            return error instanceof CoordinateParseError;
          }
        },
      ),
      { numRuns: 10_000 },
    );
  });
});
