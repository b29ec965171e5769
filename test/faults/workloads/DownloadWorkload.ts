import { SAMPLE_REGION } from '../../../dev/sampleData/seedRegions';

const MAX_REGION_COUNT = 3;
const DOWNLOAD_STEP_MS = 250;

/** Adds, resumes and deletes regions on an unreliable network. */
export class DownloadWorkload {
  killProbability = 0.025;
  savedIds = new Set();
  deletedIds = new Set();

  async runStep(app, tap) {
    const { phone, random } = app;
    const { regions } = app.stores;
    phone.network.setOnline(random.getBoolean(0.9));
    const region =
      regions.sortedRegions[random.getInteger(0, MAX_REGION_COUNT - 1)];

    if (region === undefined) {
      await this.addRegion(app);
    } else if (region.state === 'failed') {
      const retryDownload = random.pickElement([
        () => regions.resumeRegion(region.id),
        () => regions.retryWithReducedZoom(region),
      ]);
      await Promise.allSettled([tap(retryDownload)]);
    } else if (random.getBoolean(region.state === 'ready' ? 0.7 : 0.2)) {
      await this.deleteRegion(app, tap, region.id);
    }

    for (let step = random.getInteger(1, 20); step > 0; step--) {
      await app.skipTime(DOWNLOAD_STEP_MS);
    }
    expectCompletePacks(app);
  }

  /** The OS can evict tiles while the app is closed. */
  handleExit({ phone, random }) {
    if (random.getBoolean(0.3)) {
      phone.tiles.packs.delete(
        random.pickElement([...phone.tiles.packs.keys()]),
      );
    }
    phone.network.setOnline(true);
  }

  verifyRelaunch(app) {
    const { sortedRegions } = app.stores.regions;
    const ids = sortedRegions.map(({ id }) => id);
    const states = sortedRegions.map(({ state }) => state);
    expectCompletePacks(app);
    expect(ids).toEqual(expect.arrayContaining([...this.savedIds]));
    expect(ids.filter((id) => this.deletedIds.has(id))).toEqual([]);
    // A running download keeps the screen on.
    expect(app.phone.device.isKeptAwake).toBe(
      states.includes('queued') || states.includes('downloading'),
    );
  }

  private async addRegion({ stores }) {
    const { bounds, minZoom, maxZoom } = SAMPLE_REGION;
    const extent = { bounds, minZoom, maxZoom };
    const id = await stores.regions.addRegion('Ridge', extent);
    if (!stores.database.hasFailedWrites) {
      this.savedIds.add(id);
    }
  }

  private async deleteRegion({ stores }, tap, id) {
    this.savedIds.delete(id);
    const [{ status }] = await Promise.allSettled([
      tap(() => stores.regions.deleteRegion(id)),
    ]);
    if (status === 'fulfilled' && !stores.database.hasFailedWrites) {
      this.deletedIds.add(id);
    }
  }
}

function expectCompletePacks({ phone, stores }) {
  for (const { id, maxZoom } of stores.regions.readyRegions) {
    expect(phone.tiles.packs.get(id)).toMatchObject({ progress: 1, maxZoom });
  }
}
