import {
  action,
  makeObservable,
  observable,
  observableRef,
  runInAction,
} from 'mobx';
import type { LocationFix } from '../../domain/geodesy/LocationFix';
import { assessFix } from '../../domain/guidance/assessFix';
import {
  TrailFollower,
  type Guidance,
} from '../../domain/guidance/TrailFollower';
import type { PaceSample } from '../../domain/track/walkingTime';
import type { Unsubscribe } from '../../utils/EventEmitter';
import { logError } from '../../utils/logError';
import type { AppStores } from '../AppStores';
import { loadTrail, type LoadedTrail, type TrailSource } from './loadTrail';
import { OffTrailWarning } from './OffTrailWarning';

export type SessionDependencies = Pick<
  AppStores,
  | 'services'
  | 'device'
  | 'location'
  | 'preferences'
  | 'recording'
  | 'routeProgress'
  | 'routes'
  | 'trips'
>;

/** One walk along one trail. A recording is followed as it was when the session loaded. */
export class GuidanceSession {
  /** Null while loading and after a failure. */
  loadedTrail: LoadedTrail | null = null;
  hasFailed = false;
  /** Both are null until the first recent fix. */
  guidance: Guidance | null = null;
  fix: LocationFix | null = null;
  private isStopped = false;
  private unsubscribeFromFixes: Unsubscribe | null = null;
  private readonly warning: OffTrailWarning;

  constructor(
    private readonly stores: SessionDependencies,
    readonly source: TrailSource,
  ) {
    this.warning = new OffTrailWarning(stores);
    makeObservable<this, 'followTrail' | 'handleFix'>(this, {
      loadedTrail: observableRef,
      hasFailed: observable,
      guidance: observableRef,
      fix: observableRef,
      followTrail: action,
      handleFix: action,
    });
  }

  /** The retraced trip, or for a route the recording in progress. */
  get paceSample(): PaceSample | null {
    const { recording, trips } = this.stores;
    return this.source.kind === 'trip'
      ? trips.findTrip(this.source.id)
      : recording.trip;
  }

  /** Call it again only after a failure. Never rejects. */
  async load(): Promise<void> {
    try {
      const loadedTrail = await loadTrail(this.stores, this.source);
      if (!this.isStopped) {
        this.followTrail(loadedTrail);
      }
    } catch (error) {
      logError(
        `Loading ${this.source.kind} ${this.source.id} for guidance`,
        error,
      );
      runInAction(() => {
        this.hasFailed = true;
      });
    }
  }

  stop(): void {
    this.isStopped = true;
    this.unsubscribeFromFixes?.();
    this.warning.clearWarning();
  }

  private followTrail(loadedTrail: LoadedTrail): void {
    const { location, routeProgress, services } = this.stores;
    const { kind, id } = this.source;
    const follower = new TrailFollower(
      loadedTrail.trail,
      { skipsLoops: kind === 'trip' },
      kind === 'route' ? routeProgress.getProgressM(id) : 0,
    );
    this.loadedTrail = loadedTrail;
    this.hasFailed = false;
    this.unsubscribeFromFixes = location.subscribeToFixes((fix) =>
      this.handleFix(follower, fix),
    );
    if (
      location.lastFix !== null &&
      assessFix(location.lastFix, services.clock.getNowMs()) !== 'stale'
    ) {
      this.handleFix(follower, location.lastFix);
    }
  }

  /** A delivered fix is used whatever its timestamp, since the phone's clock can be wrong. */
  private handleFix(follower: TrailFollower, fix: LocationFix): void {
    this.fix = fix;
    this.guidance = follower.addFix(fix);
    this.warning.handleGuidance(this.guidance);
    if (this.source.kind === 'route') {
      this.stores.routeProgress.handleGuidance(this.source.id, this.guidance);
    }
  }
}
