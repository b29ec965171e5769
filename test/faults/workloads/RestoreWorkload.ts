import { seedMedicalId } from '../../../dev/sampleData/seedMedicalId';
import { seedRecords, seedSettings } from '../../../dev/sampleData/seedRecords';
import { seedSighting } from '../../../dev/sampleData/seedSightings';
import { seedTrip } from '../../../dev/sampleData/seedTrips';
import { seedSampleWaypoints } from '../../../dev/sampleData/seedWaypoints';
import {
  encodeChunk,
  getChunkKey,
} from '../../../src/storage/records/pointChunk';
import { WRITE_RETRY_DELAY_MS } from '../../../src/storage/WriteQueue';
import { eraseAllData } from '../../../src/stores/userData/eraseAllData';
import {
  exportText,
  previewBackupText,
  readStoredRecords,
} from '../../support/backup';
import { createTestServices, launchStores } from '../../support/launchStores';
import { createWalkPoints } from '../../support/trips/createWalkPoints';

/** More than one transaction of a restore holds. */
const CHUNK_COUNT = 20;

const NO_DATA = { records: {}, photoNames: [], units: 'metric' };

function readUserData(phone) {
  return {
    records: readStoredRecords(phone, /^(trip|points|waypoint|sighting):/),
    photoNames: [...phone.photoFiles.urisByFileName.keys()],
    units: readStoredRecords(phone, /^settings$/).settings.units,
  };
}

/** Returns the text of a small backup, and the data that restoring it must produce. */
export async function createBackup() {
  const phone = createTestServices();
  const points = createWalkPoints(CHUNK_COUNT);
  const trip = { id: 'ridge', name: 'Ridge', chunkCount: CHUNK_COUNT };
  await seedTrip(phone, trip, points);
  points.forEach((point, chunkIndex) =>
    seedRecords(phone, {
      [getChunkKey('trip:ridge', chunkIndex)]: encodeChunk([point]),
    }),
  );
  seedSampleWaypoints(phone);
  seedSettings(phone, { units: 'imperial' });
  await seedSighting(phone, 'foxglove');
  await seedMedicalId(phone);
  const { stores } = await launchStores(phone);
  return {
    text: await exportText(stores, { includesMedicalId: true }),
    userData: readUserData(phone),
  };
}

/** Restores one backup repeatedly. The phone is erased after each relaunch. */
export class RestoreWorkload {
  killProbability = 0.07;
  acceptedResults = [{ ...NO_DATA, hasMedicalId: false }];

  constructor(private readonly backup) {}

  async runStep(app, tap) {
    const { restore } = app.stores;
    const wholeResult = { ...this.backup.userData, hasMedicalId: true };
    await previewBackupText(app.stores, this.backup.text);
    if (restore.state.phase === 'preview') {
      const [previousResult] = this.acceptedResults;
      this.acceptedResults = [previousResult, wholeResult];
      const didSave = await tap(() => restore.savePreview());
      this.acceptedResults = [didSave ? wholeResult : previousResult];
    }
    await app.skipTime(app.random.pickElement([0, WRITE_RETRY_DELAY_MS]));
  }

  async verifyRelaunch({ phone, stores }) {
    expect(this.acceptedResults).toContainEqual({
      ...readUserData(phone),
      hasMedicalId: phone.keychain.items.size > 0,
    });

    expect(await eraseAllData(stores)).toBe(true);
    this.acceptedResults = [{ ...NO_DATA, hasMedicalId: false }];
  }
}
