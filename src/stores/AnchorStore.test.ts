import {
  CAMP_ANCHOR,
  seedAnchors,
  seedSampleAnchors,
} from '../../dev/sampleData/seedAnchors';
import {
  createTestServices,
  launchStores,
} from '../../test/support/launchStores';

const SPRING = {
  name: 'Spring',
  lat: 36.49,
  lon: -84.25,
  elevationM: null,
  icon: 'water',
};

async function launchWithAnchors(seed = seedSampleAnchors) {
  const services = createTestServices();
  seed(services);
  const { stores } = await launchStores(services);
  await stores.anchors.repository.load();
  return { services, stores, anchors: stores.anchors };
}

async function listActiveNamesAfterRelaunch(services) {
  const { repository } = (await launchStores(services)).stores.anchors;
  await repository.load();
  return repository.items
    .filter(({ active }) => active)
    .map(({ name }) => name);
}

describe('AnchorStore', () => {
  it('stores a new anchor as the only active one', async () => {
    const { services, anchors } = await launchWithAnchors();

    await anchors.addAnchor(SPRING);

    expect(await listActiveNamesAfterRelaunch(services)).toEqual(['Spring']);
  });

  it('adds no duplicate of an anchor', async () => {
    const { anchors } = await launchWithAnchors();
    await anchors.addAnchor(SPRING);

    await anchors.addAnchor(SPRING);

    expect(anchors.sortedAnchors.map(({ name }) => name)).toEqual([
      'Spring',
      'Camp',
      'Truck',
    ]);
  });

  it('activates a new anchor although the disk is full', async () => {
    const { services, anchors } = await launchWithAnchors();
    services.storage.isDiskFull = true;

    const didSave = await anchors.addAnchor(SPRING);

    expect([didSave, anchors.activeAnchor.name]).toEqual([false, 'Spring']);
  });

  it('activates no other anchor when the active one is deleted', async () => {
    const { services, anchors } = await launchWithAnchors();

    await anchors.deleteAnchor(CAMP_ANCHOR);

    expect(await listActiveNamesAfterRelaunch(services)).toEqual([]);
  });

  it('uses the newest of several active anchors', async () => {
    const newerAnchor = {
      ...CAMP_ANCHOR,
      id: 'newer',
      createdAt: '2027-10-16T18:00:00.000Z',
    };

    const { anchors } = await launchWithAnchors((services) =>
      seedAnchors(services, [CAMP_ANCHOR, newerAnchor]),
    );

    expect(anchors.activeAnchor).toEqual(newerAnchor);
  });

  it('measures the distance from the last fix', async () => {
    const { services, stores, anchors } = await launchWithAnchors();
    stores.location.acquire('status');

    services.location.emitFix();

    expect(anchors.activeDistanceM).toBeCloseTo(1240, -1);
  });

  it('numbers a suggested name that is in use', async () => {
    const { anchors } = await launchWithAnchors();

    expect(anchors.suggestName('Camp')).toBe('Camp 2');
  });
});
