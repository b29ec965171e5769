import { toRecordsByKey } from '../../src/storage/CollectionRepository';
import {
  ANCHOR_COLLECTION,
  type Anchor,
} from '../../src/storage/records/anchor';
import type { FakeServices } from '../fakes/createFakeServices';
import { seedRecords } from './seedRecords';

/** 1.24 km from `DEFAULT_POSITION`, on a true bearing of 238°. */
export const CAMP_ANCHOR: Anchor = {
  id: 'camp',
  name: 'Camp',
  lat: 36.48978,
  lon: -84.26795,
  active: true,
  elevationM: 726,
  icon: 'camp',
  createdAt: '2027-10-16T13:15:00.000Z',
};

const TRUCK_ANCHOR: Anchor = {
  id: 'truck',
  name: 'Truck',
  lat: 36.4742,
  lon: -84.2921,
  active: false,
  elevationM: 544,
  icon: 'vehicle',
  createdAt: '2027-10-15T14:05:00.000Z',
};

export function seedAnchors(
  services: FakeServices,
  anchors: readonly Anchor[],
): void {
  seedRecords(services, toRecordsByKey(ANCHOR_COLLECTION, anchors));
}

export function seedSampleAnchors(services: FakeServices): void {
  seedAnchors(services, [CAMP_ANCHOR, TRUCK_ANCHOR]);
}
