import {
  action,
  computedStruct,
  makeObservable,
  observableStruct,
  reaction,
} from 'mobx';
import { ReturnPath, type ReturnLeg } from '../../domain/alerts/ReturnPath';
import {
  createTurnAroundAlert,
  planTurnAround,
  type TurnAroundPlan,
} from '../../domain/alerts/turnAround';
import type { PathPoint } from '../../domain/track/PathPoint';
import { RecordRepository } from '../../storage/RecordRepository';
import { TURN_AROUND_MUTED_TRIP_RECORD } from '../../storage/records/turnAround';
import { splitIntoBatches } from '../../utils/arrays';
import { logError } from '../../utils/logError';
import { TimeSlicer } from '../../utils/TimeSlicer';
import type { AppStores } from '../AppStores';
import { TurnAroundNotifier } from './TurnAroundNotifier';

const BATCH_POINT_COUNT = 200;

type Dependencies = Pick<
  AppStores,
  | 'services'
  | 'database'
  | 'alerts'
  | 'daylight'
  | 'preferences'
  | 'recording'
  | 'time'
  | 'trips'
>;

function extendPath(
  path: ReturnPath | null,
  points: readonly PathPoint[],
): ReturnPath | null {
  let extendedPath = path;
  for (const point of points) {
    extendedPath ??= new ReturnPath(point);
    extendedPath.addPoint(point);
  }
  return extendedPath;
}

/** The last time to start back along the trip in progress and arrive before dark. */
export class TurnAroundStore {
  private returnLeg: ReturnLeg | null = null;
  private path: ReturnPath | null = null;
  /** The trip whose stored points are in `path`. */
  private loadedTripId: string | null = null;
  private readonly mutedTripRepository: RecordRepository<string>;
  private readonly notifier: TurnAroundNotifier;

  constructor(private readonly stores: Dependencies) {
    this.mutedTripRepository = new RecordRepository(
      stores.database,
      TURN_AROUND_MUTED_TRIP_RECORD,
    );
    this.notifier = new TurnAroundNotifier(stores);
    makeObservable<this, 'returnLeg' | 'setPath'>(this, {
      returnLeg: observableStruct,
      plan: computedStruct,
      setPath: action,
    });
  }

  /** Also while the trip is paused, as it may be for a long rest. */
  get plan(): TurnAroundPlan | null {
    const { daylight, recording, time } = this.stores;
    if (this.returnLeg === null || recording.trip === null) {
      return null;
    }
    const currentDaylight = daylight.getDaylight(time.coarseNowMs);
    return (
      currentDaylight &&
      planTurnAround(this.returnLeg, recording.trip, currentDaylight)
    );
  }

  get isMuted(): boolean {
    const { tripId } = this.stores.recording;
    return tripId !== null && tripId === this.mutedTripRepository.value;
  }

  async load(): Promise<void> {
    await Promise.all([this.mutedTripRepository.load(), this.notifier.load()]);
  }

  start(): void {
    const { alerts, preferences, recording, time } = this.stores;
    const getActivePlan = () => (this.isMuted ? null : this.plan);
    alerts.addSource(() => {
      const plan = getActivePlan();
      return (
        plan &&
        createTurnAroundAlert(plan, time.coarseNowMs, preferences.formatter)
      );
    });
    reaction(getActivePlan, (plan) => this.notifier.applyPlan(plan));
    reaction(
      () => recording.breadcrumb?.tail,
      (tail, previousTail) => {
        if (tail && recording.tripId === this.loadedTripId) {
          const lastAddedPoint = previousTail?.[previousTail.length - 1];
          const newPoints = tail.slice(
            tail.findLastIndex((point) => point === lastAddedPoint) + 1,
          );
          this.setPath(extendPath(this.path, newPoints));
        }
      },
    );
  }

  async runMaintenance(): Promise<void> {
    reaction(
      () => this.stores.recording.tripId,
      (tripId) => {
        this.loadedTripId = null;
        this.setPath(null);
        if (tripId === null) {
          this.notifier.clearNotification();
        } else {
          void this.loadPath(tripId);
        }
      },
      { fireImmediately: true },
    );
  }

  /** For a loop or a one-way walk. It applies to the trip in progress only. */
  setMuted(isMuted: boolean): Promise<boolean> {
    const { tripId } = this.stores.recording;
    return isMuted && tripId !== null
      ? this.mutedTripRepository.save(tripId)
      : this.mutedTripRepository.remove();
  }

  private async loadPath(tripId: string): Promise<void> {
    const timeSlicer = new TimeSlicer();
    let path: ReturnPath | null = null;
    const points = await this.readPoints(tripId);
    for (const batch of splitIntoBatches(points, BATCH_POINT_COUNT)) {
      path = extendPath(path, batch);
      await timeSlicer.yieldIfDue();
    }
    if (this.stores.recording.tripId === tripId) {
      this.loadedTripId = tripId;
      this.setPath(path);
    }
  }

  private async readPoints(tripId: string): Promise<PathPoint[]> {
    const { recording, trips } = this.stores;
    try {
      return recording.trip?.pointCount ? await trips.loadPoints(tripId) : [];
    } catch (error) {
      logError(`Reading the points of trip ${tripId}`, error);
      return [];
    }
  }

  private setPath(path: ReturnPath | null): void {
    this.path = path;
    this.returnLeg = path?.leg ?? null;
  }
}
