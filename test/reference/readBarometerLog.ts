import { createStraightRoute } from '../support/track/simulatedRoutes';
import { simulateFixes } from '../support/track/simulateFixes';
import { readReferenceCsv } from './referenceData';

export const CLIMB_LOG = {
  fileName: 'barometer_climb.csv',
  lengthM: 6400,
  deviceGainM: 501,
  toleranceM: 50,
};

export const BAROMETER_LOGS = [
  CLIMB_LOG,
  {
    fileName: 'barometer_flat_run.csv',
    lengthM: 10_200,
    deviceGainM: 21,
    toleranceM: 15,
  },
];

/** The logs hold no positions, so a straight line of the same length supplies them. */
export function readBarometerLog({ fileName, lengthM }, altitudeColumn) {
  const rows = readReferenceCsv(`sensors/${fileName}`);
  const route = createStraightRoute(rows.length - 1, lengthM / rows.length);
  const { fixes } = simulateFixes(route);
  return {
    fixes: rows.map((row, index) => ({
      ...fixes[index],
      timeMs: Date.parse(row.time_utc),
      altM: row[altitudeColumn] ? Number(row[altitudeColumn]) : null,
    })),
    pressuresHpa: rows.map((row) => Number(row.pressure_hpa)),
  };
}
