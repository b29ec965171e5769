import { parseElevation } from './parseElevation';

it.each([
  ['812', 'metric', 812],
  [' 1,250 m ', 'metric', 1250],
  ['1 250', 'metric', 1250],
  ['812,5', 'metric', 812.5],
  ['812.5 Meters', 'imperial', 812.5],
  ['−86', 'metric', -86],
  ['10,000', 'imperial', 3048],
  ['10000ft.', 'metric', 3048],
  ['10,000’', 'metric', 3048],
])('parses %j in %s units as %d m', (text, units, expectedM) => {
  expect(parseElevation(text, units).elevationM).toBeCloseTo(expectedM);
});

it.each([
  [' ', 'empty'],
  ['1.250', 'ambiguous'],
  ['high', 'notANumber'],
  ['1e3', 'notANumber'],
  ['1.2.3', 'notANumber'],
  ['2 km', 'notANumber'],
])('rejects %j as %s', (text, error) => {
  expect(parseElevation(text, 'metric')).toEqual({ error });
});
