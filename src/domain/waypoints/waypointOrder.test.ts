import { filterWaypoints, sortWaypoints } from './waypointOrder';

const WAYPOINTS = [
  { name: 'ford', lat: 0, lon: 178 },
  { name: 'Étang', lat: 0, lon: 170 },
  { name: 'Gap', lat: 0, lon: -179.9 },
];

function getNames(waypoints) {
  return waypoints.map(({ name }) => name);
}

describe('sortWaypoints', () => {
  it('sorts by distance across the antimeridian', () => {
    const sorted = sortWaypoints(WAYPOINTS, { lat: 0, lon: 179.9 });

    expect(getNames(sorted)).toEqual(['Gap', 'ford', 'Étang']);
  });

  it('sorts by name, ignoring case and accents, with no origin', () => {
    expect(getNames(sortWaypoints(WAYPOINTS, null))).toEqual([
      'Étang',
      'ford',
      'Gap',
    ]);
  });
});

describe('filterWaypoints', () => {
  it('ignores case, accents and surrounding spaces', () => {
    expect(getNames(filterWaypoints(WAYPOINTS, ' eTa '))).toEqual(['Étang']);
  });
});
