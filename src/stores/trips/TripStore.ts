import { computed, makeObservable } from 'mobx';
import { GPX_FILE_TYPE, writeGpx } from '../../domain/gpx/writeGpx';
import type { PathPoint } from '../../domain/track/PathPoint';
import { CollectionRepository } from '../../storage/CollectionRepository';
import { nameSchema } from '../../storage/records/fields';
import {
  getTripKey,
  TRIP_COLLECTION,
  type Trip,
} from '../../storage/records/trip';
import type { AppStores } from '../AppStores';
import { sortNewestFirst } from '../sortNewestFirst';

type Dependencies = Pick<
  AppStores,
  'services' | 'database' | 'pointChunks' | 'recording'
>;

export class TripStore {
  readonly repository: CollectionRepository<Trip>;

  constructor(private readonly stores: Dependencies) {
    this.repository = new CollectionRepository(
      stores.database,
      TRIP_COLLECTION,
    );
    makeObservable(this, { savedTrips: computed });
  }

  /**
   * Newest first, once `repository` has loaded. It ignores `state`, so that a
   * recording that could not be resumed is still listed.
   */
  get savedTrips(): Trip[] {
    const activeTripId = this.stores.recording.tripId;
    return sortNewestFirst(
      this.repository.items.filter((trip) => trip.id !== activeTripId),
      (trip) => trip.startedAt,
    );
  }

  /** Finds the recording, or a saved trip once `repository` has loaded. */
  findTrip(tripId: string): Trip | null {
    const { recording } = this.stores;
    return recording.tripId === tripId
      ? recording.trip
      : this.repository.findById(tripId);
  }

  /** The points of a saved trip or of the recording. Fewer than `pointCount` means a damaged chunk. */
  async loadPoints(tripId: string): Promise<PathPoint[]> {
    const { chunkCount } = await this.loadTrip(tripId);
    return this.stores.pointChunks.readPoints(getTripKey(tripId), chunkCount);
  }

  /** Opens the share sheet with a GPX file of a saved trip or of the recording. */
  async exportTrip(tripId: string): Promise<void> {
    const { pointChunks, services } = this.stores;
    const { name, chunkCount } = await this.loadTrip(tripId);
    const pointBatches = pointChunks.readChunks(getTripKey(tripId), chunkCount);
    await services.sharing.shareFile({
      ...GPX_FILE_TYPE,
      baseName: name,
      chunks: writeGpx({ tracks: [{ name, pointBatches }] }),
    });
  }

  renameTrip(savedTrip: Trip, name: string): Promise<boolean> {
    return this.repository.save({ ...savedTrip, name: nameSchema.parse(name) });
  }

  /** If removing the record has to be retried, a later launch removes the chunks as orphans. */
  async deleteTrip({ id, chunkCount }: Trip): Promise<void> {
    if (await this.repository.remove(id)) {
      await this.stores.pointChunks.removeChunks(getTripKey(id), chunkCount);
    }
  }

  private async loadTrip(tripId: string): Promise<Trip> {
    const { database, recording } = this.stores;
    if (recording.tripId === tripId) {
      recording.saveProgress();
    }
    const trip = await database.readRecord(
      getTripKey(tripId),
      TRIP_COLLECTION.schema,
    );
    if (trip === null) {
      throw new Error(`tripId must name a readable trip, received ${tripId}`);
    }
    return trip;
  }
}
