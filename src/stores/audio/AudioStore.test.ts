import { launchStores } from '../../../test/support/launchStores';
import { MS_PER_HOUR } from '../../utils/timeConstants';
import { PLAYBACK_RETRY_DELAY_MS, VOLUME_POLL_INTERVAL_MS } from './AudioStore';

const SOS_FILE_MS = 34_000;

let audio, player, clock;

beforeEach(async () => {
  const { services, stores } = await launchStores();
  audio = stores.audio;
  player = services.audio;
  clock = services.clock;
});

async function playSound(sound, durationMs = 0) {
  audio.startSound(sound);
  await clock.advanceBy(durationMs);
}

describe('priority', () => {
  it.each([
    ['sos', 'alarm', 'alarm'],
    ['alarm', 'sos', 'alarm'],
    ['alarm', 'metronome', 'metronome'],
    ['metronome', 'sos', 'metronome'],
  ])('%s then %s plays %s', async (first, second, expected) => {
    await playSound(first);

    await playSound(second);

    expect(player.playingSound).toBe(expected);
  });

  it('resumes a pre-empted sound on a new timeline', async () => {
    await playSound('sos');
    await playSound('metronome', 5000);
    expect(audio.getTimelineOriginMs('sos')).toBeNull();

    audio.stopSound('metronome');
    await clock.advanceBy(0);

    expect(player.playingSound).toBe('sos');
    expect(audio.getTimelineOriginMs('sos')).toBe(5000);
  });

  it('stays silent after a stop during a slow start', async () => {
    player.startLatencyMs = 200;
    await playSound('alarm', 100);

    audio.stopSound('alarm');
    await clock.advanceBy(60_000);

    expect(player.playingSound).toBeNull();
    expect(player.starts).toHaveLength(1);
  });
});

describe('timeline', () => {
  it('begins when the sound is audible', async () => {
    player.startLatencyMs = 180;

    await playSound('sos', 1000);

    expect(audio.getTimelineOriginMs('sos')).toBe(180);
  });

  it('does not drift over an hour with late timers', async () => {
    let timerCount = 0;
    clock.getTimerLatencyMs = () => (timerCount++ * 7) % 11;
    player.startLatencyMs = 180;

    await playSound('sos', MS_PER_HOUR);

    const errorsMs = player.starts.map(({ timeMs }, index) =>
      Math.abs(timeMs - player.starts[0].timeMs - index * SOS_FILE_MS),
    );
    expect(errorsMs).toHaveLength(Math.ceil(MS_PER_HOUR / SOS_FILE_MS));
    expect(Math.max(...errorsMs)).toBeLessThanOrEqual(25);
  });

  it('continues through a blocked JS thread', async () => {
    await playSound('sos', 1000);

    await clock.skipBy(5000);
    await clock.advanceBy(5000);

    expect(player.starts).toHaveLength(1);
    expect(audio.getTimelineOriginMs('sos')).toBe(0);
  });

  it('restarts once after a long suspension', async () => {
    await playSound('sos', 1000);

    await clock.skipBy(10 * SOS_FILE_MS);
    await clock.advanceBy(5000);

    expect(player.starts).toHaveLength(2);
  });
});

describe('failure', () => {
  it('restarts after an interruption', async () => {
    await playSound('alarm', 1000);

    player.interruptPlayback();
    await clock.advanceBy(3000);

    expect(player.playingSound).toBe('alarm');
  });

  it('is reported until a retry succeeds', async () => {
    player.playError = new Error('Audio session is busy');
    await playSound('alarm', 5000);
    expect(audio.hasFailed).toBe(true);

    player.playError = null;
    await clock.advanceBy(PLAYBACK_RETRY_DELAY_MS);

    expect(audio.hasFailed).toBe(false);
  });

  it('is not retried after the sound is stopped', async () => {
    player.playError = new Error('Audio session is busy');
    await playSound('alarm');
    player.playError = null;

    audio.stopSound('alarm');
    await clock.advanceBy(PLAYBACK_RETRY_DELAY_MS);

    expect(player.starts).toEqual([]);
  });
});

it('reports a low volume while the monitor is acquired', async () => {
  audio.volumeMonitor.acquire();

  player.outputVolume = 0.2;
  await clock.advanceBy(VOLUME_POLL_INTERVAL_MS);

  expect(audio.isVolumeLow).toBe(true);
});
