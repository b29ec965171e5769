import {
  compareStructural,
  computedStruct,
  makeObservable,
  observable,
  reaction,
  runInAction,
} from 'mobx';
import type {
  ForegroundNotification,
  ForegroundServiceOptions,
  ForegroundServiceType,
} from '../services/ForegroundService';
import type { Unsubscribe } from '../utils/EventEmitter';
import { logError } from '../utils/logError';
import { SerialQueue } from '../utils/SerialQueue';
import type { AppStores } from './AppStores';

export const TEXT_UPDATE_INTERVAL_MS = 5000;

/** The first running task supplies the notification's title and link. */
const TASK_KINDS = [
  'metronome',
  'sos',
  'recording',
  'guidance',
  'checkIn',
] as const;

export type ForegroundTaskKind = (typeof TASK_KINDS)[number];

const SERVICE_TYPES: Record<ForegroundTaskKind, ForegroundServiceType> = {
  metronome: 'mediaPlayback',
  sos: 'mediaPlayback',
  recording: 'location',
  guidance: 'location',
  checkIn: 'location',
};

/** Derives a task's notification from observable state. Null while it is not running. */
type TaskSource = () => ForegroundNotification | null;

/** The owner of Android's single foreground service. Each store adds its task in `start`. */
export class ForegroundServiceStore {
  /** True while a task that needs the service would stop at the lock screen. */
  hasFailed = false;
  private readonly sources = observable.map<ForegroundTaskKind, TaskSource>(
    undefined,
    { deep: false },
  );
  private readonly queue = new SerialQueue();
  private appliedOptions: ForegroundServiceOptions | null = null;
  private cancelTextUpdate: Unsubscribe | null = null;

  constructor(
    private readonly stores: Pick<
      AppStores,
      'services' | 'device' | 'permissions'
    >,
  ) {
    makeObservable(this, {
      hasFailed: observable,
      runningTasks: computedStruct,
    });
  }

  get runningTasks(): ForegroundTaskKind[] {
    return TASK_KINDS.filter((kind) => this.sources.get(kind)?.());
  }

  start(): void {
    reaction(
      () => [
        this.runningTasks,
        this.getPermittedTypes(),
        this.stores.device.isForeground,
      ],
      () => this.enqueueUpdate(),
      { equals: compareStructural, fireImmediately: true },
    );
    reaction(
      () => this.composeNotification(),
      () => this.scheduleTextUpdate(),
      { equals: compareStructural },
    );
  }

  addTask(kind: ForegroundTaskKind, source: TaskSource): void {
    runInAction(() => this.sources.set(kind, source));
  }

  private getPermittedTypes(): ForegroundServiceType[] {
    const status = this.stores.permissions.getStatus('location');
    const hasLocationAccess = status === 'granted' || status === 'approximate';
    const types = new Set(this.runningTasks.map((kind) => SERVICE_TYPES[kind]));
    return [...types].filter(
      (type) => type !== 'location' || hasLocationAccess,
    );
  }

  private composeNotification(): ForegroundNotification | null {
    const [first, ...others] = TASK_KINDS.flatMap(
      (kind) => this.sources.get(kind)?.() ?? [],
    );
    if (first === undefined) {
      return null;
    }
    const lines = [first.body, ...others.map(({ title }) => title)];
    return { ...first, body: lines.join('\n') };
  }

  private getRequiredOptions(): ForegroundServiceOptions | null {
    const notification = this.composeNotification();
    // Android throws when a background app starts the service or adds a type.
    const types = this.stores.device.isForeground
      ? this.getPermittedTypes()
      : (this.appliedOptions?.types ?? []);
    if (notification === null || types.length === 0) {
      return null;
    }
    const holdsWakeLock = this.runningTasks.includes('sos');
    return { notification, types, holdsWakeLock };
  }

  private scheduleTextUpdate(): void {
    this.cancelTextUpdate ??= this.stores.services.clock.setTimeout(() => {
      this.cancelTextUpdate = null;
      this.enqueueUpdate();
    }, TEXT_UPDATE_INTERVAL_MS);
  }

  private enqueueUpdate(): void {
    void this.queue.enqueue(async () => {
      let hasFailed = false;
      try {
        await this.applyOptions(this.getRequiredOptions());
      } catch (error) {
        logError('Updating the foreground service', error);
        hasFailed = this.runningTasks.length > 0;
      }
      runInAction(() => {
        this.hasFailed = hasFailed;
      });
    });
  }

  private async applyOptions(
    options: ForegroundServiceOptions | null,
  ): Promise<void> {
    if (compareStructural(options, this.appliedOptions)) {
      return;
    }
    const { foregroundService } = this.stores.services;
    if (options === null) {
      await foregroundService.stop();
    } else {
      await foregroundService.start(options);
    }
    this.appliedOptions = options;
  }
}
