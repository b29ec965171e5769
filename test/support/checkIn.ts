import { DEFAULT_TIME_MS } from '../../dev/fakes/FakeClock';
import { createCheckIn } from '../../src/domain/checkIn/checkIn';
import { MS_PER_MINUTE } from '../../src/utils/timeConstants';
import { createTestServices, launchStores } from './launchStores';

/** The time `minuteCount` minutes after the fake clock's start, which is 16:42. */
export function getTimeAtMinute(minuteCount) {
  return DEFAULT_TIME_MS + minuteCount * MS_PER_MINUTE;
}

/** Back by minute 60, and overdue at minute 90. */
const DEFAULT_PLAN = {
  backByMs: getTimeAtMinute(60),
  graceMin: 30,
  note: 'Ridge loop',
};

export function createTestCheckIn(plan = {}) {
  return createCheckIn('test', { ...DEFAULT_PLAN, ...plan }, DEFAULT_TIME_MS);
}

/** Launches the stores and starts a check-in. */
export async function launchWithCheckIn({
  services = createTestServices(),
  ...plan
} = {}) {
  const { stores } = await launchStores(services);
  await stores.checkIn.startCheckIn({ ...DEFAULT_PLAN, ...plan });
  return { services, stores, checkIn: stores.checkIn };
}

/** Skips up to a minute at a time, so that the audio's frequent timers run once per step. */
export async function advanceToMinute({ clock }, minuteCount) {
  const endMs = getTimeAtMinute(minuteCount);
  while (clock.getNowMs() < endMs) {
    await clock.skipBy(Math.min(MS_PER_MINUTE, endMs - clock.getNowMs()));
  }
}

/** The minute of each notification of `kind`. */
export function listMinutes(notifications, kind = 'alarm') {
  return notifications
    .filter((notification) => notification.kind === kind)
    .map(({ timeMs }) => (timeMs - DEFAULT_TIME_MS) / MS_PER_MINUTE);
}
