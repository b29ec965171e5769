import { parsePoints } from './ropePoints';

it('parses points across lines, with a default depth of 0', () => {
  expect(parsePoints('1,2\n  -3,4.5,6')).toEqual([
    { x: 1, y: 2, depth: 0 },
    { x: -3, y: 4.5, depth: 6 },
  ]);
});

it('names a malformed point', () => {
  expect(() => parsePoints('1,2 3;4')).toThrow('received 3;4');
});
