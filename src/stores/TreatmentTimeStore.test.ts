import { launchStores } from '../../test/support/launchStores';
import {
  MS_PER_DAY,
  MS_PER_MINUTE,
  MS_PER_SECOND,
} from '../utils/timeConstants';
import { toIsoString } from '../utils/timeFormat';

function findAlert(stores) {
  return stores.alerts.activeAlerts.find(
    ({ kind }) => kind === 'treatmentTime',
  );
}

/** Records each kind in turn, and lets 5 minutes pass after each. */
async function launchWithTreatments(...kinds) {
  const { services, stores } = await launchStores();
  for (const kind of kinds) {
    stores.treatmentTimes.recordTreatment(kind);
    await services.clock.advanceBy(5 * MS_PER_MINUTE);
  }
  return { services, stores };
}

describe('TreatmentTimeStore', () => {
  it('keeps a recorded time after a relaunch', async () => {
    const { services } = await launchWithTreatments('tourniquet');

    const { stores } = await launchStores(services);

    expect(stores.treatmentTimes.treatments).toEqual([
      {
        kind: 'tourniquet',
        recordedAt: toIsoString(services.clock.getNowMs() - 5 * MS_PER_MINUTE),
      },
    ]);
  });

  it('records a double press once', async () => {
    const { services, stores } = await launchStores();

    stores.treatmentTimes.recordTreatment('adrenaline');
    await services.clock.advanceBy(MS_PER_SECOND);
    stores.treatmentTimes.recordTreatment('adrenaline');

    expect(stores.treatmentTimes.treatments).toHaveLength(1);
  });

  it('deletes only the given treatment', async () => {
    const { stores } = await launchWithTreatments('adrenaline', 'adrenaline');
    const [firstDose, secondDose] = stores.treatmentTimes.treatments;

    stores.treatmentTimes.deleteTreatment(firstDose);

    expect(stores.treatmentTimes.treatments).toEqual([secondDose]);
  });

  it.each([
    ['first', 'tourniquet', 'Recorded 10 min ago'],
    ['last', 'adrenaline', 'Recorded 5 min ago'],
  ])('reports the age of the %s %s', async (_order, kind, expectedDetail) => {
    const { stores } = await launchWithTreatments(kind, kind);

    expect(findAlert(stores).detail).toBe(expectedDetail);
  });

  it('reports both kinds in one alert', async () => {
    const { stores } = await launchWithTreatments('tourniquet', 'adrenaline');

    expect(findAlert(stores)).toMatchObject({
      title: expect.stringMatching(/^Adrenaline at \d/),
      detail: expect.stringMatching(/^Tourniquet at \d/),
    });
  });

  it('ends the alert after one day', async () => {
    const { services, stores } = await launchWithTreatments('tourniquet');

    await services.clock.skipBy(MS_PER_DAY);

    expect(findAlert(stores)).toBeUndefined();
  });
});
