import {
  computeMoonPhase,
  findNextPhaseMs,
} from '../../src/domain/astronomy/moonPhase';
import { MS_PER_DAY, MS_PER_MINUTE } from '../../src/utils/timeConstants';
import { readReferenceCsv } from './referenceData';

it('finds every phase in ephem_moon_phases.csv within 2 minutes', () => {
  const errorsMs = readReferenceCsv('sun_moon/ephem_moon_phases.csv').map(
    (row) => {
      const expectedMs = Date.parse(row.time_utc);
      const phase = row.phase.replace('_q', 'Q');
      return Math.abs(
        findNextPhaseMs(phase, expectedMs - 17 * MS_PER_DAY) - expectedMs,
      );
    },
  );

  expect(errorsMs.length).toBeGreaterThan(0);
  expect(Math.max(...errorsMs)).toBeLessThan(2 * MS_PER_MINUTE);
});

it('matches every illuminated fraction in ephem_daily.csv within 0.005', () => {
  const errors = readReferenceCsv('sun_moon/ephem_daily.csv').map((row) => {
    const { illuminatedFraction } = computeMoonPhase(
      Date.parse(row.day_start_utc),
      Date.parse(row.day_end_utc),
    );
    return Math.abs(
      illuminatedFraction - Number(row.moon_illuminated_fraction),
    );
  });

  expect(errors.length).toBeGreaterThan(0);
  expect(Math.max(...errors)).toBeLessThan(0.005);
});
