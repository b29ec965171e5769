import { autorun } from 'mobx';
import { DEFAULT_POSITION } from '../../dev/fakes/FakeLocationSource';
import { launchStores } from '../../test/support/launchStores';
import { MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE } from '../utils/timeConstants';

const FAIRBANKS = { lat: 64.84, lon: -147.72 };
const TROMSO = { lat: 69.65, lon: 18.96 };
const SVALBARD = { lat: 78.22, lon: 15.63 };

async function launchAt(
  time = '2027-10-16T16:42-04:00',
  position = DEFAULT_POSITION,
) {
  const { services, stores } = await launchStores();
  services.clock.setWallClock(Date.parse(time));
  stores.location.acquire('instrument');
  services.location.emitFix(position);
  return { services, stores };
}

function findDaylightAlert(stores) {
  return stores.alerts.activeAlerts.find((alert) => alert.kind === 'daylight');
}

describe('daylight alert', () => {
  it('is absent until a position is known', async () => {
    const { stores } = await launchStores();

    expect(findDaylightAlert(stores)).toBeUndefined();
  });

  it.each([
    [
      '2027-10-16T16:42-04:00',
      DEFAULT_POSITION,
      'Sunset in 2 h 17 min',
      'Dark at 19:25',
    ],
    [
      '2027-10-16T19:10-04:00',
      DEFAULT_POSITION,
      'Dark in 15 min',
      'Sunrise at 07:45',
    ],
    [
      '2027-10-16T21:40-04:00',
      DEFAULT_POSITION,
      /^Sunrise in 10 h$/,
      'First light at 07:19',
    ],
    [
      '2027-10-17T07:30-04:00',
      DEFAULT_POSITION,
      'Sunrise in 15 min',
      'Twilight until 07:45',
    ],
    [
      '2027-06-21T20:00-08:00',
      FAIRBANKS,
      'Sunset in 4 h',
      'Twilight all night',
    ],
    ['2027-06-21T12:00Z', SVALBARD, 'Sun does not set', 'Daylight all night'],
    ['2027-12-21T12:00Z', SVALBARD, 'Sun does not rise', 'Dark all day'],
    ['2027-12-21T05:00Z', TROMSO, 'Sun does not rise', 'First light at'],
    ['2027-12-21T11:00Z', TROMSO, 'Sun does not rise', 'Dark at'],
  ])('at %s and %j reads "%s", "%s"', async (time, position, title, detail) => {
    const { stores } = await launchAt(time, position);

    expect(findDaylightAlert(stores)).toMatchObject({
      title: expect.stringMatching(title),
      detail: expect.stringMatching(detail),
    });
  });

  it('changes at sunset without a new fix', async () => {
    const { services, stores } = await launchAt('2027-10-16T18:55-04:00');
    const stopObserving = autorun(() => findDaylightAlert(stores));

    await services.clock.advanceBy(15 * MS_PER_MINUTE);

    expect(findDaylightAlert(stores).title).toMatch('Dark in');
    stopObserving();
  });

  it('says when the position is old', async () => {
    const { services, stores } = await launchAt();

    await services.clock.skipBy(MS_PER_DAY);

    expect(findDaylightAlert(stores).detail).toBe('At your last position');
  });
});

describe('getDaylight', () => {
  it('reuses the result after a short walk', async () => {
    const { services, stores } = await launchAt();
    const previous = stores.daylight.getDaylight();

    await services.clock.skipBy(10 * MS_PER_MINUTE);
    services.location.emitFix({ lat: DEFAULT_POSITION.lat + 0.005 });

    expect(stores.daylight.getDaylight()).toBe(previous);
  });

  it('gives a sunset 1 hour later after moving 15° west', async () => {
    const { services, stores } = await launchAt();
    const previous = stores.daylight.getDaylight();

    await services.clock.skipBy(MS_PER_MINUTE);
    services.location.emitFix({ lon: DEFAULT_POSITION.lon - 15 });

    const shiftMs =
      stores.daylight.getDaylight().nextSunsetMs - previous.nextSunsetMs;
    expect(shiftMs / MS_PER_HOUR).toBeCloseTo(1, 1);
  });

  it('recomputes when the clock is set back', async () => {
    const { services, stores } = await launchAt();
    stores.daylight.getDaylight();

    services.clock.setWallClock(Date.parse('2027-10-16T03:00-04:00'));

    expect(stores.daylight.getDaylight().phase).toBe('night');
  });

  it('is in twilight 1 ms after sunset, also in the background', async () => {
    const { services, stores } = await launchAt();
    services.lifecycle.setForeground(false);

    services.clock.setWallClock(stores.daylight.getDaylight().nextSunsetMs + 1);

    expect(stores.daylight.getDaylight().phase).toBe('twilight');
  });
});
