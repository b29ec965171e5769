import {
  action,
  makeObservable,
  observable,
  observableRef,
  runInAction,
} from 'mobx';
import type { PathPoint } from '../../domain/track/PathPoint';
import {
  extendTrack,
  simplifyTrack,
  type Polyline,
  type SimplifiedTrack,
} from '../../domain/track/simplifyTrack';

/** The recording's track for drawing. A map gives each of the two fields its own source. */
export class LiveBreadcrumb implements SimplifiedTrack {
  finishedParts: readonly Polyline[] = [];
  tail: readonly PathPoint[] = [];
  /** True while the points from before a relaunch are missing from `finishedParts`. */
  isLoading = false;

  constructor() {
    makeObservable(this, {
      finishedParts: observableRef,
      tail: observableRef,
      isLoading: observable,
      appendPoints: action,
      prependPoints: action,
    });
  }

  appendPoints(points: readonly PathPoint[]): void {
    const { finishedParts, tail } = extendTrack(this, points);
    this.finishedParts = finishedParts;
    this.tail = tail;
  }

  async prependPoints(
    earlierPoints: Promise<readonly PathPoint[]>,
  ): Promise<void> {
    this.isLoading = true;
    const earlierParts = await simplifyTrack(await earlierPoints);
    runInAction(() => {
      this.finishedParts = [...earlierParts, ...this.finishedParts];
      this.isLoading = false;
    });
  }
}
