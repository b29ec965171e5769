import { DEFAULT_POSITION } from '../../../dev/fakes/FakeLocationSource';
import { seedRecords } from '../../../dev/sampleData/seedRecords';
import { SAMPLE_REGION, seedRegion } from '../../../dev/sampleData/seedRegions';
import { createTestServices } from '../../../test/support/launchStores';
import { launchRegions } from '../../../test/support/map/launchRegions';

describe('reconciliation at launch', () => {
  it('finds the ready region of a position', async () => {
    const services = createTestServices();
    const region = seedRegion(services);

    const { regions } = await launchRegions(services);

    expect(regions.findReadyRegion(DEFAULT_POSITION)).toEqual(region);
  });

  it('marks a ready region as missing when its pack is gone', async () => {
    const services = createTestServices();
    seedRegion(services);
    services.tiles.packs.clear();

    const { regions, getAlert } = await launchRegions(services);

    expect(regions.findReadyRegion(DEFAULT_POSITION)).toBeNull();
    expect(getAlert().title).toBe('Map is missing');
  });

  it('marks a region ready when its pack completed just before a kill', async () => {
    const services = createTestServices();
    const { id } = seedRegion(services, { state: 'downloading' });

    const { getRegion } = await launchRegions(services);

    expect(getRegion(id).state).toBe('ready');
  });

  it('deletes a pack that has no record', async () => {
    const services = createTestServices();
    const { id } = seedRegion(services);
    services.tiles.packs.set('orphan', { ...SAMPLE_REGION, id: 'orphan' });

    await launchRegions(services);

    expect([...services.tiles.packs.keys()]).toEqual([id]);
  });

  it('keeps the pack of an unreadable record', async () => {
    const services = createTestServices();
    seedRegion(services);
    seedRegion(services, { id: 'damaged' });
    seedRecords(services, { 'mapRegion:damaged': 'not a region' });

    await launchRegions(services);

    expect(services.tiles.packs.has('damaged')).toBe(true);
  });

  it('does not start Mapbox for a user with no region', async () => {
    const services = createTestServices();
    const listPacks = jest.spyOn(services.tiles, 'listPacks');

    await launchRegions(services);

    expect(listPacks).not.toHaveBeenCalled();
  });
});
