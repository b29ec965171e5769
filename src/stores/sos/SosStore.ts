import {
  action,
  makeObservable,
  observable,
  observableRef,
  reaction,
} from 'mobx';
import type { Alert } from '../../domain/alerts/alert';
import { alignCycleStart } from '../../domain/sosPattern/alignCycleStart';
import { SOS_CYCLE_MS, SOS_PULSES } from '../../domain/sosPattern/sosPattern';
import type { PulseState } from '../../domain/sounds/pulses';
import { SOUNDS } from '../../domain/sounds/sounds';
import { DEEP_LINKS } from '../../navigation/deepLinks';
import { formatPercentage } from '../../utils/numbers';
import { Stopwatch } from '../../utils/Stopwatch';
import { formatTimer } from '../../utils/timeFormat';
import type { AppStores } from '../AppStores';
import { PulseTimer } from '../audio/PulseTimer';
import { subscribeWhile } from '../subscribeWhile';

/** The light starts with the sound, or alone after this timeout. */
export const SOUND_START_TIMEOUT_MS = 1000;

const NOTIFICATION = {
  title: 'SOS is on',
  body: 'Open Backbearing to stop it.',
  url: DEEP_LINKS.Sos,
};

type Dependencies = Pick<
  AppStores,
  | 'services'
  | 'alerts'
  | 'audio'
  | 'device'
  | 'foregroundService'
  | 'preferences'
  | 'time'
  | 'torch'
>;

export class SosStore {
  /** The index in `SOS_PULSES` of the latest dot or dash, or -1. */
  pulseIndex = -1;
  isPulseOn = false;
  /** The user has hidden the screen flash in order to use the app. */
  isScreenFlashPaused = false;
  private stopwatch: Stopwatch | null = null;
  private hasTorchFailed = false;
  private readonly timer: PulseTimer;
  private isWaitingForSound = false;

  constructor(private readonly stores: Dependencies) {
    this.timer = new PulseTimer(stores.services.clock, (state) =>
      this.handleEdge(state),
    );
    makeObservable<
      this,
      'stopwatch' | 'hasTorchFailed' | 'handleEdge' | 'stopTimeline'
    >(this, {
      pulseIndex: observable,
      isPulseOn: observable,
      isScreenFlashPaused: observable,
      stopwatch: observableRef,
      hasTorchFailed: observable,
      startSignal: action,
      stopSignal: action,
      setScreenFlashPaused: action,
      handleEdge: action,
      stopTimeline: action,
    });
  }

  get isRunning(): boolean {
    return this.stopwatch !== null;
  }

  get elapsedMs(): number {
    return this.stopwatch?.getElapsedMs(this.stores.time.nowMs) ?? 0;
  }

  /** The screen replaces a torch that is absent or has failed during this signal. */
  get needsScreenFlash(): boolean {
    const { preferences, torch } = this.stores;
    return (
      this.isRunning &&
      preferences.settings.strobeOn &&
      (!torch.isAvailable || this.hasTorchFailed)
    );
  }

  start(): void {
    const { alerts, audio, device, foregroundService, preferences, torch } =
      this.stores;
    alerts.addSource(() => this.getAlert());
    subscribeWhile(
      () => this.isRunning,
      () => device.keepAwake.acquire(),
    );
    foregroundService.addTask('sos', () =>
      this.isRunning ? NOTIFICATION : null,
    );
    reaction(
      () =>
        this.isRunning ? this.isPulseOn && preferences.settings.strobeOn : null,
      (isLit) =>
        isLit === null ? torch.releaseSosLight() : torch.setSosLight(isLit),
    );
    reaction(
      () => preferences.settings.soundOn,
      (isSoundOn) => this.handleSoundToggle(isSoundOn),
    );
    reaction(
      () => audio.getTimelineOriginMs('sos'),
      (originMs) => this.handleSoundOrigin(originMs),
    );
    // iOS refuses the torch in the background, which is not a failure of the torch.
    reaction(
      () => torch.hasFailed,
      (hasFailed) => {
        this.hasTorchFailed ||= hasFailed && device.isForeground;
      },
    );
  }

  startSignal(): void {
    if (this.isRunning) {
      return;
    }
    const { preferences, services, torch } = this.stores;
    if (!preferences.settings.strobeOn && !preferences.settings.soundOn) {
      void preferences.updateSettings({ strobeOn: true, soundOn: true });
    }
    this.stopwatch = new Stopwatch(services.clock);
    this.isScreenFlashPaused = false;
    this.hasTorchFailed = torch.hasFailed;
    this.startTimeline();
  }

  stopSignal(): void {
    this.stopwatch = null;
    this.stopTimeline();
    this.stores.audio.stopSound('sos');
  }

  setScreenFlashPaused(isPaused: boolean): void {
    this.isScreenFlashPaused = isPaused;
  }

  private handleSoundToggle(isSoundOn: boolean): void {
    if (this.isRunning && isSoundOn) {
      // The sound can only start at the first dot, so the light starts again too.
      this.startTimeline();
    } else {
      this.stores.audio.stopSound('sos');
    }
  }

  private startTimeline(): void {
    const { audio, preferences, services } = this.stores;
    this.stopTimeline();
    if (preferences.settings.soundOn) {
      audio.startSound('sos');
    }
    const delayMs = audio.activeSound === 'sos' ? SOUND_START_TIMEOUT_MS : 0;
    this.timer.start(SOUNDS.sos, services.clock.getMonotonicMs() + delayMs);
    this.isWaitingForSound = delayMs > 0;
  }

  private handleSoundOrigin(originMs: number | null): void {
    if (this.isWaitingForSound && originMs !== null) {
      this.timer.start(SOUNDS.sos, originMs);
    }
  }

  private stopTimeline(): void {
    this.isWaitingForSound = false;
    this.timer.stop();
    this.pulseIndex = -1;
    this.isPulseOn = false;
  }

  private handleEdge({ cycleIndex, pulseIndex, isOn }: PulseState): void {
    this.isWaitingForSound = false;
    this.pulseIndex = pulseIndex;
    this.isPulseOn = isOn;
    if (!isOn && pulseIndex === SOS_PULSES.length - 1) {
      this.timer.originMs = alignCycleStart(
        this.timer.originMs + (cycleIndex + 1) * SOS_CYCLE_MS,
        this.stores.audio.getTimelineOriginMs('sos'),
      );
    }
  }

  private getAlert(): Alert | null {
    if (!this.isRunning) {
      return null;
    }
    return {
      kind: 'sos',
      severity: 'danger',
      title: `SOS is on · ${formatTimer(this.elapsedMs)}`,
      detail: this.getAlertDetail(),
    };
  }

  private getAlertDetail(): string {
    const { battery } = this.stores.device;
    if (this.needsScreenFlash && this.isScreenFlashPaused) {
      return 'Screen flash paused';
    }
    return battery
      ? `Battery ${formatPercentage(battery.level)}`
      : 'Open SOS to stop it';
  }
}
