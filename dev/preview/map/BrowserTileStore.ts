import type { Clock } from '../../../src/services/Clock';
import { FakeTileStore, type FakePack } from '../../fakes/FakeTileStore';

const STORAGE_KEY = 'simulatedTilePacks';

/** Keeps the packs across a page load, unless a scenario replaces them. */
export class BrowserTileStore extends FakeTileStore {
  constructor(clock: Clock) {
    super(clock);
    if (!new URLSearchParams(location.search).has('scenario')) {
      const packs: FakePack[] = JSON.parse(
        localStorage.getItem(STORAGE_KEY) ?? '[]',
      );
      packs.forEach((pack) => this.packs.set(pack.id, pack));
    }
    window.addEventListener('pagehide', () =>
      localStorage.setItem(
        STORAGE_KEY,
        JSON.stringify([...this.packs.values()]),
      ),
    );
  }
}
