import { PhotoIdentifier } from '../../src/domain/identifier/PhotoIdentifier';
import { toRecordsByKey } from '../../src/storage/CollectionRepository';
import { SIGHTING_COLLECTION } from '../../src/storage/records/sighting';
import {
  createSighting,
  type SightingPhoto,
} from '../../src/stores/identifier/createSighting';
import { MS_PER_MINUTE } from '../../src/utils/timeConstants';
import type { FakeServices } from '../fakes/createFakeServices';
import { FakeImageDecoder } from '../fakes/FakeImageDecoder';
import { FakeModelRuntime } from '../fakes/FakeModelRuntime';
import { toDataUri } from './sampleDrawings';
import { SAMPLE_PHOTOS } from './samplePhotos';
import { seedRecords } from './seedRecords';

/** Saves a sighting of the sample photo `name`, which is also its id. */
export async function seedSighting(
  services: FakeServices,
  name: keyof typeof SAMPLE_PHOTOS,
  ageMin = 0,
  fix: SightingPhoto['fix'] = { lat: 36.5031, lon: -84.2968, accuracyM: 5 },
): Promise<void> {
  const { svg, subject, outputs } = SAMPLE_PHOTOS[name];
  const uri = toDataUri(svg);
  const runtime = new FakeModelRuntime();
  runtime.scriptedOutputs = outputs;
  const image = await new FakeImageDecoder().decodeImage(uri);
  const sighting = createSighting(
    {
      sightingId: name,
      timeMs: services.clock.getNowMs() - ageMin * MS_PER_MINUTE,
      fix,
    },
    await new PhotoIdentifier(runtime).identifyImage(image, subject),
  );
  await services.photoFiles.addPhoto(uri, sighting.photoUri);
  seedRecords(services, toRecordsByKey(SIGHTING_COLLECTION, [sighting]));
}

export async function seedSampleSightings(
  services: FakeServices,
): Promise<void> {
  await seedSighting(services, 'foxglove', 95);
  await seedSighting(services, 'snake', 1630);
  await seedSighting(services, 'fungus', 8870);
  await seedSighting(services, 'wildCarrot', 20_410);
  await seedSighting(services, 'daisy', 20_520, null);
}
