import { DEFAULT_POSITION } from '../../../dev/fakes/FakeLocationSource';
import {
  computeDestination,
  computeDistanceM,
} from '../../../src/domain/geodesy/greatCircle';
import { createGpx, createWaypointElement } from '../../support/gpx/gpxText';
import { previewGpx } from '../../support/gpx/importGpx';

const MAX_LOSS_S = 10;
/** Fast enough for the track filter to tell a new segment from GPS noise within seconds. */
const SPEED_MPS = 10;
const ACTIONS = ['pause', 'stop', 'import', ...Array(4).fill('move')];

/** The user moves north only while recording, so a position measures time whatever the wall clock does. */
export class RecordingWorkload {
  killProbability = 0.02;
  /** The trip in progress, as `{ id, state, movingS }`. */
  trip = null;
  /** The states that a relaunch may find. A confirmed write leaves one. */
  acceptedStates = ['stopped'];
  /** The time that each trip's stored points must cover. */
  requiredDurationsS = new Map();

  async runStep(app, tap) {
    const { recording } = app.stores;
    const action = app.random.pickElement(ACTIONS);
    if (this.trip === null) {
      this.acceptedStates.push('recording');
      await tap(() => recording.startTrip());
      this.trip = { id: recording.tripId, state: 'recording', movingS: 0 };
    } else if (this.trip.state === 'paused') {
      this.setTripState('recording');
      await tap(() => recording.resumeTrip());
    } else if (action === 'pause') {
      this.setTripState('paused');
      await tap(() => recording.pauseTrip());
    } else if (action === 'stop') {
      await this.stopTrip(app, tap);
    } else if (action === 'import') {
      await this.importWaypoint(app);
    } else {
      await this.moveNorth(app, app.random.getInteger(6, 20));
    }

    await app.waitUntilIdle();
    expect(recording.trip?.state).toBe(this.trip?.state);
    if (!app.stores.database.hasFailedWrites) {
      this.acceptedStates = [this.trip?.state ?? 'stopped'];
    }
  }

  async verifyRelaunch({ stores }) {
    const { trip } = stores.recording;
    expect(this.acceptedStates).toContain(trip?.state ?? 'stopped');
    await stores.trips.repository.load();
    for (const [tripId, requiredS] of this.requiredDurationsS) {
      expect(await readStoredS(stores, tripId)).toBeGreaterThanOrEqual(
        requiredS,
      );
    }

    this.acceptedStates = [trip?.state ?? 'stopped'];
    this.trip = trip && {
      id: trip.id,
      state: trip.state,
      movingS: await readStoredS(stores, trip.id),
    };
  }

  private setTripState(state) {
    this.acceptedStates.push(state);
    this.trip.state = state;
  }

  private requireDuration({ id, movingS }, toleranceS) {
    if (movingS > toleranceS) {
      this.requiredDurationsS.set(id, movingS - toleranceS);
    }
  }

  private async stopTrip({ stores }, tap) {
    const { trip } = this;
    this.acceptedStates.push('stopped');
    this.trip = null;
    if ((await tap(() => stores.recording.stopTrip())) !== 'retrying') {
      this.requireDuration(trip, 1);
    }
  }

  /** An import reloads every repository, which must not disturb the recording. */
  private async importWaypoint({ stores, random }) {
    const name = `Spring ${random.getInteger(0, 1e6)}`;
    const xml = createGpx(createWaypointElement(name));
    if ((await previewGpx(stores, xml)).phase === 'preview') {
      await stores.gpxImport.savePreview();
    }
  }

  private async moveNorth(app, durationS) {
    const { phone, stores } = app;
    for (let elapsedS = 0; elapsedS < durationS; elapsedS++) {
      if (phone.permissions.statuses.location === 'granted') {
        this.trip.movingS += 1;
        phone.location.emitFix({
          ...computeDestination(
            DEFAULT_POSITION,
            0,
            SPEED_MPS * this.trip.movingS,
          ),
          speedMps: SPEED_MPS,
          courseDeg: 0,
        });
      }
      await app.skipTime(1000);
      if (!stores.database.hasFailedWrites) {
        // The kill can come up to one second after this line.
        this.requireDuration(this.trip, MAX_LOSS_S - 1);
      }
    }
  }
}

async function readStoredS({ trips }, tripId) {
  const points = await trips.loadPoints(tripId);
  expect(points).toHaveLength(trips.findTrip(tripId).pointCount);
  return Math.round(
    computeDistanceM(DEFAULT_POSITION, points.at(-1) ?? DEFAULT_POSITION) /
      SPEED_MPS,
  );
}
