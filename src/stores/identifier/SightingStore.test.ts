import { seedSighting } from '../../../dev/sampleData/seedSightings';
import {
  createTestServices,
  launchStores,
} from '../../../test/support/launchStores';
import { SIGHTING_COLLECTION } from '../../storage/records/sighting';

async function launchSightings() {
  const services = createTestServices();
  await seedSighting(services, 'daisy', 60);
  await seedSighting(services, 'foxglove', 5);
  const { sightings } = (await launchStores(services)).stores;
  await sightings.repository.load();
  const listFileNames = () => [...services.photoFiles.urisByFileName.keys()];
  return { services, sightings, listFileNames };
}

describe('SightingStore', () => {
  it('lists the newest sighting first', async () => {
    const { sightings } = await launchSightings();

    expect(sightings.savedSightings.map(({ id }) => id)).toEqual([
      'foxglove',
      'daisy',
    ]);
  });

  it('frees the photo of a deleted sighting', async () => {
    const { sightings, listFileNames } = await launchSightings();

    await sightings.deleteSighting('daisy');

    expect(listFileNames()).toEqual(['foxglove.jpg']);
  });

  it('keeps the photo while its record cannot be removed', async () => {
    const { services, sightings, listFileNames } = await launchSightings();
    jest
      .spyOn(services.storage, 'removeMany')
      .mockRejectedValue(new Error('I/O error'));

    await sightings.deleteSighting('daisy');

    expect(listFileNames()).toContain('daisy.jpg');
  });

  it('deletes a photo that an earlier launch left unsaved', async () => {
    const { services, sightings, listFileNames } = await launchSightings();
    await sightings.addPhoto('/cache/capture.jpg');
    const { stores } = await launchStores(services);

    await stores.sightings.runMaintenance();

    expect(listFileNames()).toEqual(['daisy.jpg', 'foxglove.jpg']);
  });

  it('keeps the unsaved photo of this launch during maintenance', async () => {
    const { sightings, listFileNames } = await launchSightings();
    const sightingId = await sightings.addPhoto('/cache/capture.jpg');

    await sightings.runMaintenance();

    expect(listFileNames()).toContain(`${sightingId}.jpg`);
  });

  it('keeps the photo of an unreadable record during maintenance', async () => {
    const { services, listFileNames } = await launchSightings();
    services.storage.entries.set('sighting:daisy', '{');
    const { stores } = await launchStores(services);

    await stores.sightings.runMaintenance();

    expect(listFileNames()).toContain('daisy.jpg');
  });

  it('restores an exported photo on another phone', async () => {
    const { sightings } = await launchSightings();
    const sighting = sightings.repository.findById('daisy');
    const { stores } = await launchStores();

    await stores.sightings.restorePhoto(
      sighting,
      await sightings.exportPhoto(sighting),
    );

    expect(stores.sightings.getPhotoUri('daisy')).toBe(
      sightings.getPhotoUri('daisy'),
    );
  });

  it('measures no photo bytes after an erase', async () => {
    const { sightings } = await launchSightings();
    expect(await sightings.measurePhotoBytes()).toBeGreaterThan(0);

    await sightings.eraseAllPhotos();

    expect(await sightings.measurePhotoBytes()).toBe(0);
  });

  it.each(['../database.sqlite', 'foxglove.jpg'])(
    'rejects a record whose photoUri is %s',
    async (photoUri) => {
      const { sightings } = await launchSightings();
      const record = { ...sightings.repository.findById('daisy'), photoUri };

      expect(() => SIGHTING_COLLECTION.schema.parse(record)).toThrow(
        'photoUri must be the id',
      );
    },
  );
});
