import { action, computed, makeObservable, observableRef } from 'mobx';
import type { ForegroundNotification } from '../../services/ForegroundService';
import type { AppStores } from '../AppStores';
import { subscribeWhile } from '../subscribeWhile';
import { GuidanceSession, type SessionDependencies } from './GuidanceSession';
import type { TrailSource } from './loadTrail';
import { APP_URL } from './OffTrailWarning';

type Dependencies = SessionDependencies & Pick<AppStores, 'foregroundService'>;

/** Holds the one guidance session, and keeps its fixes arriving while the phone is locked. */
export class GuidanceStore {
  private session: GuidanceSession | null = null;

  constructor(private readonly stores: Dependencies) {
    makeObservable<this, 'session'>(this, {
      session: observableRef,
      isGuiding: computed,
      startSession: action,
      stopActiveSession: action,
    });
  }

  /** False after arrival, so that a screen left open does not drain the battery. */
  get isGuiding(): boolean {
    return (
      this.session !== null &&
      this.session.loadedTrail !== null &&
      this.session.guidance?.status !== 'arrived'
    );
  }

  start(): void {
    const { foregroundService, location } = this.stores;
    foregroundService.addTask('guidance', () => this.getNotification());
    subscribeWhile(
      () => this.isGuiding,
      () => location.acquire('recording'),
    );
  }

  findSession({ kind, id }: TrailSource): GuidanceSession | null {
    const { session } = this;
    return session?.source.kind === kind && session.source.id === id
      ? session
      : null;
  }

  /** Replaces the session of another source, and keeps that of the same one. */
  startSession(source: TrailSource): void {
    if (this.findSession(source) === null) {
      this.session?.stop();
      this.session = new GuidanceSession(this.stores, source);
      void this.session.load();
    }
  }

  stopSession(source: TrailSource): void {
    if (this.findSession(source) !== null) {
      this.stopActiveSession();
    }
  }

  stopActiveSession(): void {
    this.session?.stop();
    this.session = null;
  }

  private getNotification(): ForegroundNotification | null {
    if (!this.isGuiding) {
      return null;
    }
    const { formatter } = this.stores.preferences;
    const guidance = this.session?.guidance;
    return {
      title: 'Following the trail',
      body: guidance
        ? `${formatter.formatDistance(guidance.remainingDistanceM).text} to go`
        : 'Waiting for GPS',
      url: APP_URL,
    };
  }
}
