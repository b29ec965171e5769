import type { FakeServices } from '../fakes/createFakeServices';
import { seedSampleAnchors } from './seedAnchors';
import { seedSampleConditions } from './seedConditions';
import { seedMedicalId } from './seedMedicalId';
import { seedSettings } from './seedRecords';
import { seedSampleRegions } from './seedRegions';
import { seedSampleRoutes } from './seedRoutes';
import { seedSampleSightings } from './seedSightings';
import { seedSampleTrips } from './seedTrips';
import { seedSampleWaypoints } from './seedWaypoints';

/** The records of a user who has been on a few hikes. One call per area. */
export async function seedPopulatedUser(services: FakeServices): Promise<void> {
  seedSettings(services);
  seedSampleAnchors(services);
  seedSampleConditions(services);
  await seedMedicalId(services);
  await seedSampleTrips(services);
  await seedSampleRoutes(services);
  seedSampleRegions(services);
  seedSampleWaypoints(services);
  await seedSampleSightings(services);
}
