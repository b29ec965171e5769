import type { Guidance } from '../../domain/guidance/TrailFollower';
import { RecordRepository } from '../../storage/RecordRepository';
import {
  ROUTE_PROGRESS_RECORD,
  type RouteProgress,
} from '../../storage/records/routeProgress';
import { MS_PER_HOUR } from '../../utils/timeConstants';
import { toIsoString } from '../../utils/timeFormat';
import type { AppStores } from '../AppStores';

/** Longer than an overnight stop, and shorter than the interval between daily walks. */
export const MAX_PROGRESS_AGE_MS = 18 * MS_PER_HOUR;
const SAVE_INTERVAL_M = 20;

type Dependencies = Pick<AppStores, 'services' | 'database'>;

/** Progress along the last followed route, which selects the pass where a route overlaps itself. */
export class RouteProgressStore {
  private readonly repository: RecordRepository<RouteProgress>;

  constructor(private readonly stores: Dependencies) {
    this.repository = new RecordRepository(
      stores.database,
      ROUTE_PROGRESS_RECORD,
    );
  }

  load(): Promise<void> {
    return this.repository.load();
  }

  /** Returns 0 when `routeId` has no recent progress. */
  getProgressM(routeId: string): number {
    const progress = this.repository.value;
    if (progress?.routeId !== routeId) {
      return 0;
    }
    const ageMs =
      this.stores.services.clock.getNowMs() - Date.parse(progress.updatedAt);
    return Math.abs(ageMs) <= MAX_PROGRESS_AGE_MS ? progress.alongM : 0;
  }

  /** Arrival resets the progress, so that the route can be walked again. */
  handleGuidance(routeId: string, { status, progressM }: Guidance): void {
    const alongM = status === 'arrived' ? 0 : progressM;
    const changeM = Math.abs(alongM - this.getProgressM(routeId));
    if (status !== 'offTrail' && changeM >= SAVE_INTERVAL_M) {
      const updatedAt = toIsoString(this.stores.services.clock.getNowMs());
      void this.repository.save({ routeId, alongM, updatedAt });
    }
  }
}
