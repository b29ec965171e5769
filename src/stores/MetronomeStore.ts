import {
  action,
  makeObservable,
  observable,
  observableRef,
  observableStruct,
  reaction,
} from 'mobx';
import type { Alert } from '../domain/alerts/alert';
import {
  getMetronomeCue,
  METRONOME_SOUNDS,
  type MetronomeCue,
  type MetronomeMode,
} from '../domain/metronome/metronome';
import type { PulseState } from '../domain/sounds/pulses';
import {
  METRONOME_BEATS_PER_MINUTE,
  SOUNDS,
  type SoundName,
} from '../domain/sounds/sounds';
import { DEEP_LINKS } from '../navigation/deepLinks';
import { Stopwatch } from '../utils/Stopwatch';
import { formatTimer } from '../utils/timeFormat';
import type { AppStores } from './AppStores';
import { PulseTimer } from './audio/PulseTimer';
import { subscribeWhile } from './subscribeWhile';

const RATE_TEXT = `${METRONOME_BEATS_PER_MINUTE} a minute`;

const NOTIFICATION = {
  title: 'CPR metronome is on',
  body: RATE_TEXT,
  url: DEEP_LINKS.CprMetronome,
};

type Dependencies = Pick<
  AppStores,
  'services' | 'alerts' | 'audio' | 'device' | 'foregroundService' | 'time'
>;

/** The count follows the sound, and keeps the same rate when the sound fails. */
export class MetronomeStore {
  mode: MetronomeMode = 'withBreaths';
  /** Null while stopped. */
  cue: MetronomeCue | null = null;
  private stopwatch: Stopwatch | null = null;
  private readonly timer: PulseTimer;

  constructor(private readonly stores: Dependencies) {
    this.timer = new PulseTimer(stores.services.clock, (state) =>
      this.handleEdge(state),
    );
    makeObservable<this, 'stopwatch' | 'handleEdge'>(this, {
      mode: observable,
      cue: observableStruct,
      stopwatch: observableRef,
      startBeat: action,
      stopBeat: action,
      setMode: action,
      handleEdge: action,
    });
  }

  get isRunning(): boolean {
    return this.stopwatch !== null;
  }

  get elapsedMs(): number {
    return this.stopwatch?.getElapsedMs(this.stores.time.nowMs) ?? 0;
  }

  private get sound(): SoundName {
    return METRONOME_SOUNDS[this.mode];
  }

  start(): void {
    const { alerts, audio, device, foregroundService } = this.stores;
    alerts.addSource(() => this.getAlert());
    subscribeWhile(
      () => this.isRunning,
      () => device.keepAwake.acquire(),
    );
    foregroundService.addTask('metronome', () =>
      this.isRunning ? NOTIFICATION : null,
    );
    reaction(
      () => audio.getTimelineOriginMs(this.sound),
      (originMs) => {
        if (originMs !== null) {
          this.timer.start(SOUNDS[this.sound], originMs);
        }
      },
    );
  }

  startBeat(): void {
    if (this.isRunning) {
      return;
    }
    this.stopwatch = new Stopwatch(this.stores.services.clock);
    this.startCount();
  }

  stopBeat(): void {
    this.stopwatch = null;
    this.cue = null;
    this.timer.stop();
    this.stores.audio.stopSound(this.sound);
  }

  /** A change restarts the count and keeps the elapsed time. */
  setMode(mode: MetronomeMode): void {
    if (mode === this.mode) {
      return;
    }
    this.stores.audio.stopSound(this.sound);
    this.mode = mode;
    if (this.isRunning) {
      this.startCount();
    }
  }

  private startCount(): void {
    const { audio, services } = this.stores;
    audio.startSound(this.sound);
    this.timer.start(SOUNDS[this.sound], services.clock.getMonotonicMs());
  }

  private handleEdge(state: PulseState): void {
    this.cue = getMetronomeCue(this.mode, state);
  }

  private getAlert(): Alert | null {
    if (!this.isRunning) {
      return null;
    }
    return {
      kind: 'metronome',
      severity: 'danger',
      title: `CPR · ${formatTimer(this.elapsedMs)}`,
      detail: RATE_TEXT,
    };
  }
}
