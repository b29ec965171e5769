import { flushMicrotasks } from '../../../dev/fakes/FakeClock';
import { seedCheckIn } from '../../../dev/sampleData/seedCheckIn';
import { seedMedicalId } from '../../../dev/sampleData/seedMedicalId';
import { seedRegion } from '../../../dev/sampleData/seedRegions';
import { seedRecording } from '../../../dev/sampleData/seedTrips';
import {
  createPopulatedServices,
  exportText,
  launchPopulatedStores,
  previewBackupText,
} from '../../../test/support/backup';
import { launchStores } from '../../../test/support/launchStores';
import { simulateWalk } from '../../../test/support/trips/simulateWalk';
import { MS_PER_HOUR, MS_PER_MINUTE } from '../../utils/timeConstants';
import { eraseAllData } from './eraseAllData';

const KEPT_KEYS = ['entitlement', 'schemaVersion', 'settings'];

function listKeys({ storage }) {
  return [...storage.entries.keys()].sort();
}

/** A populated phone with a recording, a check-in, a download, an export, a restore preview and a delivered notification. */
async function launchWithActiveTasks() {
  const services = await createPopulatedServices();
  services.pressure.isPresent = false;
  services.tiles.isStalled = true;
  seedCheckIn(services, MS_PER_HOUR);
  seedRegion(services, { id: 'pending', state: 'queued', progress: 0.5 });
  await seedRecording(services);
  await seedMedicalId(services, { showOnLock: true });
  const { stores } = await launchStores(services);
  await simulateWalk(services, 10);
  await previewBackupText(stores, await exportText(stores));
  await services.notifications.display({
    id: 'storm',
    kind: 'reminder',
    title: 'Storm',
    body: '',
    url: '',
  });
  return { services, stores };
}

it.each([
  ['keychain items', ({ keychain }) => keychain.items.size],
  ['photos', ({ photoFiles }) => photoFiles.urisByFileName.size],
  ['tile packs', ({ tiles }) => tiles.packs.size],
  [
    'picked files',
    ({ documentPicker }) => Number(documentPicker.nextDocument !== null),
  ],
  ['shared files', ({ sharing }) => sharing.sharedFiles.length],
  [
    'scheduled notifications',
    ({ notifications }) => notifications.scheduled.length,
  ],
  [
    'displayed notifications',
    ({ notifications }) => notifications.displayed.length,
  ],
  [
    'widget sections',
    ({ widgets }) => Object.values(widgets.snapshot).filter(Boolean).length,
  ],
])('removes the %s', async (_name, countCopies) => {
  const { services, stores } = await launchWithActiveTasks();
  expect(countCopies(services)).toBeGreaterThan(0);

  await eraseAllData(stores);
  await flushMicrotasks();

  expect(countCopies(services)).toBe(0);
});

it('leaves no record, also after the pending timers have run', async () => {
  const { services, stores } = await launchWithActiveTasks();

  await eraseAllData(stores);
  await services.clock.advanceBy(2 * MS_PER_MINUTE);

  expect(listKeys(services)).toEqual(KEPT_KEYS);
});

it.each([
  ['last fix', ({ location }) => location.lastFix],
  ['recording', ({ recording }) => recording.trip],
  ['check-in', ({ checkIn }) => checkIn.record],
  ['forecast', ({ forecast }) => forecast.cache],
])('removes the %s from memory', async (_name, getValue) => {
  const { stores } = await launchWithActiveTasks();
  expect(getValue(stores)).not.toBeNull();

  await eraseAllData(stores);

  expect(getValue(stores)).toBeNull();
});

it('clears the cache of viewed tiles', async () => {
  const { services, stores } = await launchStores();
  services.tiles.hasCachedTiles = true;

  await eraseAllData(stores);

  expect(services.tiles.hasCachedTiles).toBe(false);
});

it('keeps Pro', async () => {
  const { stores } = await launchPopulatedStores();

  await eraseAllData(stores);

  expect(stores.entitlement.hasPro).toBe(true);
});

it('resets the settings without repeating the introduction', async () => {
  const { stores } = await launchStores();
  await stores.preferences.updateSettings({ theme: 'dark' });

  await eraseAllData(stores);

  expect(stores.preferences.settings).toMatchObject({
    theme: 'system',
    hasSeenIntroduction: true,
  });
});

it('removes the tiles of an unreadable region', async () => {
  const services = await createPopulatedServices();
  services.storage.entries.set('mapRegion:cross-mountain', '{');
  const { stores } = await launchStores(services);

  await eraseAllData(stores);

  expect(services.tiles.packs.size).toBe(0);
});

it('erases what a running restore adds', async () => {
  const source = await launchPopulatedStores();
  const { services, stores } = await launchStores();
  await previewBackupText(stores, await exportText(source.stores));

  await Promise.all([stores.restore.savePreview(), eraseAllData(stores)]);

  expect(listKeys(services)).toEqual(KEPT_KEYS);
});

describe('when the keychain fails', () => {
  async function eraseWithLockedKeychain() {
    const { services, stores } = await launchPopulatedStores();
    services.keychain.writeError = new Error('The keychain is locked');
    return { services, didErase: await eraseAllData(stores) };
  }

  it('resolves with false', async () => {
    const { didErase } = await eraseWithLockedKeychain();

    expect(didErase).toBe(false);
  });

  it('still erases the records', async () => {
    const { services } = await eraseWithLockedKeychain();

    expect(listKeys(services)).toEqual(KEPT_KEYS);
  });
});

it('removes on a retry the tiles that could not be deleted', async () => {
  const { services, stores } = await launchPopulatedStores();
  const deletePack = jest
    .spyOn(services.tiles, 'deletePack')
    .mockRejectedValue(new Error('The tile store is busy'));
  await eraseAllData(stores);
  deletePack.mockRestore();

  await eraseAllData(stores);

  expect(services.tiles.packs.size).toBe(0);
});
