import {
  action,
  computed,
  makeObservable,
  observableRef,
  reaction,
  when,
} from 'mobx';
import type { LocationFix } from '../../domain/geodesy/LocationFix';
import { createThumbnailPath } from '../../domain/track/trackDrawing';
import {
  ACTIVE_TRIP_ID_RECORD,
  getTripKey,
  TRIP_COLLECTION,
  type Trip,
} from '../../storage/records/trip';
import type { Unsubscribe } from '../../utils/EventEmitter';
import type { AppStores } from '../AppStores';
import { subscribeWhile } from '../subscribeWhile';
import { createRecordingTrip } from './createRecordingTrip';
import type { LiveBreadcrumb } from './LiveBreadcrumb';
import {
  getRecordingAlert,
  getRecordingNotification,
  hasUsableFix,
} from './recordingStatus';
import { TripRecorder } from './TripRecorder';

const CHECKPOINT_INTERVAL_MS = 8000;

/** `retrying` means that the trip is in memory only, and `empty` that it had no point to save. */
export type StopResult = 'saved' | 'retrying' | 'empty';

type Dependencies = Pick<
  AppStores,
  | 'services'
  | 'database'
  | 'alerts'
  | 'device'
  | 'foregroundService'
  | 'location'
  | 'pointChunks'
  | 'preferences'
  | 'pressure'
  | 'time'
  | 'trips'
>;

/** The trip in progress. It records with no screen mounted, and resumes at launch. */
export class TripRecordingStore {
  private recorder: TripRecorder | null = null;
  private cancelCheckpointTimer: Unsubscribe | null = null;
  private lastCheckpointMs = 0;
  private stopResult: Promise<StopResult> = Promise.resolve('empty');

  constructor(private readonly stores: Dependencies) {
    makeObservable<this, 'recorder' | 'setRecorder'>(this, {
      recorder: observableRef,
      setRecorder: action,
      tripId: computed,
      isRecording: computed,
    });
    stores.database.registerRepository(() => this.load());
  }

  /** The recording or paused trip, with live totals. Read its points through `trips.loadPoints`. */
  get trip(): Trip | null {
    return this.recorder?.trip ?? null;
  }

  /** Unlike `trip`, it does not change with each fix. */
  get tripId(): string | null {
    return this.trip?.id ?? null;
  }

  /** False while paused. */
  get isRecording(): boolean {
    return this.trip?.state === 'recording';
  }

  get breadcrumb(): LiveBreadcrumb | null {
    return this.recorder?.breadcrumb ?? null;
  }

  /** For display. Observers run again every second. */
  get elapsedMs(): number {
    return this.recorder?.getDurationMs(this.stores.time.nowMs) ?? 0;
  }

  /** For display. Null while paused or without a usable fix. */
  get speedMps(): number | null {
    return this.recorder && this.isRecording && hasUsableFix(this.stores)
      ? this.recorder.speedMps
      : null;
  }

  /** Resumes the stored trip. A trip in progress is newer than storage, and is never replaced. */
  async load(): Promise<void> {
    const { database, pointChunks, services } = this.stores;
    const tripId = await database.readRecord(
      ACTIVE_TRIP_ID_RECORD.key,
      ACTIVE_TRIP_ID_RECORD.schema,
    );
    if (tripId === null || this.recorder !== null) {
      return;
    }
    const trip = await database.readRecord(
      getTripKey(tripId),
      TRIP_COLLECTION.schema,
    );
    if (trip === null || trip.state === 'saved' || this.tripId !== null) {
      return;
    }
    const recorder = new TripRecorder(trip, services.clock);
    void recorder.breadcrumb.prependPoints(
      pointChunks.readPoints(getTripKey(trip.id), trip.chunkCount),
    );
    this.setRecorder(recorder);
  }

  start(): void {
    const { alerts, device, foregroundService } = this.stores;
    foregroundService.addTask(
      'recording',
      () => this.trip && getRecordingNotification(this.trip, this.stores),
    );
    alerts.addSource(
      () => this.trip && getRecordingAlert(this.trip, this.stores),
    );
    subscribeWhile(
      () => this.isRecording,
      () => this.subscribeToSensors(),
    );
    reaction(
      () => device.isForeground,
      () => this.saveProgress(),
    );
  }

  /** Does nothing while a trip is in progress. */
  startTrip(): void {
    if (this.recorder === null) {
      const { clock } = this.stores.services;
      this.setRecorder(
        new TripRecorder(createRecordingTrip(clock.getNowMs()), clock),
      );
      this.saveProgress();
    }
  }

  pauseTrip(): void {
    this.changeState('paused');
  }

  resumeTrip(): void {
    this.changeState('recording');
  }

  /** A repeated call resolves with the result of the first. */
  stopTrip(): Promise<StopResult> {
    if (this.recorder !== null && this.recorder.trip.state !== 'saved') {
      this.stopResult = this.finishTrip(this.recorder);
    }
    return this.stopResult;
  }

  /** Queues a checkpoint, which reads of the database include at once. */
  saveProgress(): void {
    if (this.recorder !== null && this.recorder.trip.state !== 'saved') {
      this.saveCheckpoint(this.recorder);
    }
  }

  private changeState(state: 'recording' | 'paused'): void {
    const currentState = this.trip?.state;
    if (currentState !== state && currentState !== 'saved') {
      this.recorder?.setState(state);
      this.saveProgress();
    }
  }

  private async finishTrip(recorder: TripRecorder): Promise<StopResult> {
    const { breadcrumb } = recorder;
    const { repository } = this.stores.trips;
    recorder.setState('saved');
    const trip = this.saveCheckpoint(recorder);
    try {
      if (trip.pointCount === 0) {
        await repository.remove(trip.id);
        return 'empty';
      }
      await when(() => !breadcrumb.isLoading);
      const thumbnailPath = createThumbnailPath([
        ...breadcrumb.finishedParts,
        breadcrumb.tail,
      ]);
      return (await repository.save({ ...trip, thumbnailPath }))
        ? 'saved'
        : 'retrying';
    } finally {
      this.setRecorder(null);
    }
  }

  /** The database retries a failed write, and the footer reports it. */
  private saveCheckpoint(recorder: TripRecorder): Trip {
    const { trip, records } = recorder.createCheckpoint();
    void this.stores.database.saveRecords({
      ...records,
      [ACTIVE_TRIP_ID_RECORD.key]: trip.state === 'saved' ? null : trip.id,
    });
    this.scheduleCheckpoint();
    return trip;
  }

  private scheduleCheckpoint(): void {
    const { clock } = this.stores.services;
    this.lastCheckpointMs = clock.getNowMs();
    this.cancelCheckpointTimer?.();
    if (this.isRecording) {
      this.cancelCheckpointTimer = clock.setTimeout(
        () => this.saveProgress(),
        CHECKPOINT_INTERVAL_MS,
      );
    }
  }

  private subscribeToSensors(): Unsubscribe {
    const { location, pressure } = this.stores;
    const subscriptions = [
      location.subscribeToFixes((fix) => this.handleFix(fix)),
      location.acquire('recording'),
      pressure.watch.resource.acquire(),
    ];
    this.scheduleCheckpoint();
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }

  private handleFix(fix: LocationFix): void {
    this.recorder?.addFix(fix, this.stores.pressure.getUncalibratedAltitudeM());
    // Timers can be suspended in the background while fixes still arrive.
    const checkpointAgeMs = Math.abs(
      this.stores.services.clock.getNowMs() - this.lastCheckpointMs,
    );
    if (
      this.recorder?.isChunkFull ||
      checkpointAgeMs >= CHECKPOINT_INTERVAL_MS
    ) {
      this.saveProgress();
    }
  }

  private setRecorder(recorder: TripRecorder | null): void {
    this.recorder = recorder;
  }
}
