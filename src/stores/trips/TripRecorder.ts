import { action, makeObservable, observable, observableRef } from 'mobx';
import type { LocationFix } from '../../domain/geodesy/LocationFix';
import {
  TrackAccumulator,
  type TrackAccumulatorState,
} from '../../domain/track/TrackAccumulator';
import type { TrackPoint } from '../../domain/track/TrackPoint';
import type { Clock } from '../../services/Clock';
import type { RecordsByKey } from '../../storage/Database';
import {
  CHUNK_POINT_COUNT,
  encodeChunk,
  getChunkKey,
} from '../../storage/records/pointChunk';
import { getTripKey, type Trip } from '../../storage/records/trip';
import { Stopwatch } from '../../utils/Stopwatch';
import { toIsoString } from '../../utils/timeFormat';
import { LiveBreadcrumb } from './LiveBreadcrumb';

/** What one transaction stores. */
export interface Checkpoint {
  trip: Trip;
  records: RecordsByKey;
}

function toTripTotals({ nextSegmentIndex, ...totals }: TrackAccumulatorState) {
  return { ...totals, segmentCount: nextSegmentIndex };
}

/**
 * Converts fixes into the records of one trip. It starts a new chunk and a new
 * segment, so resuming a trip neither reads nor rewrites its earlier points.
 */
export class TripRecorder {
  trip: Trip;
  speedMps = 0;
  readonly breadcrumb = new LiveBreadcrumb();
  private readonly accumulator: TrackAccumulator;
  private chunkIndex: number;
  private chunkPoints: TrackPoint[] = [];
  /** Measures the time that `trip.durationMs` does not yet include. */
  private stopwatch: Stopwatch;
  private lastFixReceivedAtMs = -Infinity;

  constructor(
    trip: Trip,
    private readonly clock: Clock,
  ) {
    const { distanceM, gainM, lossM, movingTimeMs, segmentCount } = trip;
    this.trip = trip;
    this.accumulator = new TrackAccumulator({
      distanceM,
      gainM,
      lossM,
      movingTimeMs,
      nextSegmentIndex: segmentCount,
    });
    this.chunkIndex = trip.chunkCount;
    this.stopwatch = new Stopwatch(clock);
    makeObservable(this, {
      trip: observableRef,
      speedMps: observable,
      addFix: action,
      setState: action,
      createCheckpoint: action,
    });
  }

  get isChunkFull(): boolean {
    return this.chunkPoints.length >= CHUNK_POINT_COUNT;
  }

  getDurationMs(nowMs: number): number {
    const { state, durationMs } = this.trip;
    return state === 'recording'
      ? durationMs + this.stopwatch.getElapsedMs(nowMs)
      : durationMs;
  }

  addFix(fix: LocationFix, barometricAltM: number | null = null): void {
    const nowMs = this.clock.getNowMs();
    // After the clock is set back, the current segment would drop fixes as out of order.
    if (nowMs < this.lastFixReceivedAtMs) {
      this.appendPoints(this.accumulator.endSegment());
    }
    this.lastFixReceivedAtMs = nowMs;
    this.appendPoints(this.accumulator.addFix(fix, barometricAltM));
  }

  /** Ends the current segment. */
  setState(state: Trip['state']): void {
    this.updateDuration();
    this.appendPoints(this.accumulator.endSegment());
    const endedAt =
      state === 'saved' ? toIsoString(this.clock.getNowMs()) : null;
    this.trip = { ...this.trip, state, endedAt };
  }

  /**
   * Returns the trip as if its segment ended now, so that a kill does not lose
   * the points that the filter still holds. The next checkpoint replaces them.
   * The caller must store every checkpoint, because a full chunk is returned once.
   */
  createCheckpoint(): Checkpoint {
    this.updateDuration();
    const tripKey = getTripKey(this.trip.id);
    const records: RecordsByKey = {};
    if (this.isChunkFull) {
      records[getChunkKey(tripKey, this.chunkIndex)] = encodeChunk(
        this.chunkPoints,
      );
      this.chunkIndex += 1;
      this.chunkPoints = [];
    }

    const segmentEnd = this.accumulator.previewSegmentEnd();
    const newestPoints = [...this.chunkPoints, ...segmentEnd.points];
    if (newestPoints.length > 0) {
      records[getChunkKey(tripKey, this.chunkIndex)] =
        encodeChunk(newestPoints);
    }
    const trip: Trip = {
      ...this.trip,
      ...toTripTotals(segmentEnd.state),
      pointCount: this.trip.pointCount + segmentEnd.points.length,
      chunkCount: this.chunkIndex + (newestPoints.length > 0 ? 1 : 0),
    };
    records[tripKey] = trip;
    return { trip, records };
  }

  private appendPoints(points: readonly TrackPoint[]): void {
    this.speedMps = this.accumulator.speedMps;
    this.trip = {
      ...this.trip,
      ...toTripTotals(this.accumulator.getState()),
      pointCount: this.trip.pointCount + points.length,
    };
    if (points.length > 0) {
      this.chunkPoints.push(...points);
      this.breadcrumb.appendPoints(points);
    }
  }

  private updateDuration(): void {
    const nowMs = this.clock.getNowMs();
    this.trip = { ...this.trip, durationMs: this.getDurationMs(nowMs) };
    this.stopwatch = new Stopwatch(this.clock);
  }
}
