import { FakeClock } from '../../dev/fakes/FakeClock';
import { Stopwatch } from './Stopwatch';
import { MS_PER_HOUR } from './timeConstants';

describe('Stopwatch', () => {
  it('keeps counting when the wall clock is set back', async () => {
    const clock = new FakeClock();
    const stopwatch = new Stopwatch(clock);

    clock.setWallClock(clock.getNowMs() - MS_PER_HOUR);
    await clock.advanceBy(5000);

    expect(stopwatch.getElapsedMs(clock.getNowMs())).toBe(5000);
  });

  it('counts sleep, which stops the monotonic clock', () => {
    const clock = new FakeClock();
    const stopwatch = new Stopwatch(clock);

    clock.setWallClock(clock.getNowMs() + MS_PER_HOUR);

    expect(stopwatch.getElapsedMs(clock.getNowMs())).toBe(MS_PER_HOUR);
  });
});
