import { seedRegion } from '../../../dev/sampleData/seedRegions';
import { createTestServices } from '../../../test/support/launchStores';
import { launchRegions } from '../../../test/support/map/launchRegions';
import { VERIFICATION_INTERVAL_MS } from './RegionReconciler';

describe('when listPacks fails at launch', () => {
  async function launchWithFailingList() {
    const services = createTestServices();
    const { id } = seedRegion(services);
    const listPacks = jest
      .spyOn(services.tiles, 'listPacks')
      .mockRejectedValue(new Error('The tile store is locked'));
    const { regions } = await launchRegions(services);
    const getRegion = () => regions.repository.findById(id);
    return { services, getRegion, listPacks };
  }

  it('keeps a region ready', async () => {
    const { getRegion } = await launchWithFailingList();

    expect(getRegion().state).toBe('ready');
  });

  it('reports a missing pack once a retry succeeds', async () => {
    const { services, getRegion, listPacks } = await launchWithFailingList();

    listPacks.mockResolvedValue([]);
    await services.clock.advanceBy(VERIFICATION_INTERVAL_MS);

    expect(getRegion().failureReason).toBe('missing');
  });

  it('stops retrying after a success', async () => {
    const { services, listPacks } = await launchWithFailingList();

    listPacks.mockClear().mockResolvedValue([]);
    await services.clock.advanceBy(3 * VERIFICATION_INTERVAL_MS);

    expect(listPacks).toHaveBeenCalledTimes(1);
  });
});
