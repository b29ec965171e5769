import { WRITE_RETRY_DELAY_MS } from '../../../src/storage/WriteQueue';
import {
  createGpx,
  createTrackElement,
  createWaypointElement,
} from '../../support/gpx/gpxText';
import { previewGpx } from '../../support/gpx/importGpx';

/** The second track needs two chunks. */
const WHOLE_IMPORT = { pointCounts: [3, 260], waypointCount: 1 };
const NO_IMPORT = { pointCounts: [], waypointCount: 0 };

/** Imports GPX files, and saves again once after a failure. All items of a file share one name. */
export class ImportWorkload {
  killProbability = 0.06;
  fileCount = 0;
  acceptedResultsByName = new Map();

  async runStep(app, tap) {
    const { gpxImport } = app.stores;
    const name = `File ${++this.fileCount}`;
    const elements = [
      createWaypointElement(name),
      ...WHOLE_IMPORT.pointCounts.map((pointCount) =>
        createTrackElement(name, pointCount, this.fileCount / 100),
      ),
    ];
    await previewGpx(app.stores, createGpx(elements.join('')));

    for (let attemptIndex = 0; attemptIndex < 2; attemptIndex++) {
      if (gpxImport.state.phase === 'preview') {
        this.acceptedResultsByName.set(name, [WHOLE_IMPORT, NO_IMPORT]);
        const didSave = await tap(() => gpxImport.savePreview());
        this.acceptedResultsByName.set(name, [
          didSave ? WHOLE_IMPORT : NO_IMPORT,
        ]);
      }
    }
    await app.skipTime(WRITE_RETRY_DELAY_MS);
  }

  async verifyRelaunch({ stores }) {
    const { database, routes, waypoints } = stores;
    await Promise.all([routes.repository.load(), waypoints.repository.load()]);
    for (const [name, acceptedResults] of this.acceptedResultsByName) {
      expect(acceptedResults).toContainEqual(await readImport(stores, name));
    }

    this.acceptedResultsByName.clear();
    for (const route of routes.repository.items) {
      await routes.deleteRoute(route);
    }
    expect(await database.listKeys('points:')).toEqual([]);
  }
}

async function readImport({ routes, waypoints }, name) {
  const hasName = (item) => item.name === name;
  const pointCounts = [];
  for (const { id } of routes.repository.items.filter(hasName)) {
    pointCounts.push((await routes.loadPoints(id)).length);
  }
  return {
    pointCounts,
    waypointCount: waypoints.repository.items.filter(hasName).length,
  };
}
