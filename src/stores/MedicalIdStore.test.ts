import { flushMicrotasks } from '../../dev/fakes/FakeClock';
import {
  SAMPLE_MEDICAL_ID,
  seedMedicalId,
} from '../../dev/sampleData/seedMedicalId';
import {
  createTestServices,
  launchStores,
} from '../../test/support/launchStores';
import {
  MEDICAL_ID_KEYCHAIN_KEY,
  MEDICAL_ID_MARKER_KEY,
} from '../storage/records/medicalId';

async function launchWithMedicalId() {
  const services = createTestServices();
  await seedMedicalId(services);
  return launchStores(services);
}

describe('saveDetails', () => {
  it('stores a new Medical ID with Lock screen off', async () => {
    const { services, stores } = await launchStores();

    await stores.medicalId.saveDetails(SAMPLE_MEDICAL_ID);

    const relaunched = await launchStores(services);
    expect(relaunched.stores.medicalId.record).toEqual({
      ...SAMPLE_MEDICAL_ID,
      showOnLock: false,
    });
  });

  it('writes the details nowhere but the keychain', async () => {
    const { services, stores } = await launchStores();

    await stores.medicalId.saveDetails(SAMPLE_MEDICAL_ID);
    await flushMicrotasks();

    const { notifications, storage, widgets } = services;
    expect(
      JSON.stringify([
        [...storage.entries],
        notifications.delivered,
        widgets.snapshot,
      ]),
    ).not.toContain('Penicillin');
  });

  it('updates the notification and the widget', async () => {
    const { services, stores } = await launchWithMedicalId();

    await stores.medicalId.saveDetails({
      ...SAMPLE_MEDICAL_ID,
      allergies: 'Latex',
    });
    await flushMicrotasks();

    expect(services.notifications.displayed).toMatchObject([
      { body: expect.stringContaining('Allergies: Latex') },
    ]);
    expect(services.widgets.snapshot.medicalId.lines).toContain(
      'Allergies: Latex',
    );
  });

  it('rejects and keeps the record when the write fails', async () => {
    const { services, stores } = await launchWithMedicalId();
    services.keychain.writeError = new Error('Write failed');

    const result = stores.medicalId.saveDetails({
      ...SAMPLE_MEDICAL_ID,
      name: 'Other',
    });

    await expect(result).rejects.toThrow('Write failed');
    expect(stores.medicalId.record).toEqual(SAMPLE_MEDICAL_ID);
  });
});

describe('removal', () => {
  const DELETIONS = [
    ['deleteRecord', (stores) => stores.medicalId.deleteRecord()],
    ['eraseAllRecords', (stores) => stores.database.eraseAllRecords()],
  ];

  it.each([
    ...DELETIONS,
    ['setShowOnLock(false)', (stores) => stores.medicalId.setShowOnLock(false)],
  ])(
    '%s removes the notification and the widget section',
    async (_name, remove) => {
      const { services, stores } = await launchWithMedicalId();

      await remove(stores);
      await flushMicrotasks();

      expect(services.notifications.displayed).toEqual([]);
      expect(services.widgets.snapshot.medicalId).toBeNull();
    },
  );

  it.each(DELETIONS)('%s removes the keychain item', async (_name, remove) => {
    const { services, stores } = await launchWithMedicalId();

    await remove(stores);

    expect(services.keychain.items.size).toBe(0);
  });

  it('a new installation removes the item of an earlier one', async () => {
    const { services } = await launchWithMedicalId();
    services.storage.entries.clear();

    await launchStores(services);

    expect(services.keychain.items.size).toBe(0);
  });

  it('an unreadable marker does not remove the item', async () => {
    const { services } = await launchWithMedicalId();
    services.storage.damagedKeys.add(MEDICAL_ID_MARKER_KEY);

    const { stores } = await launchStores(services);

    expect(stores.medicalId.record).toEqual(SAMPLE_MEDICAL_ID);
  });
});

describe('a failed read', () => {
  it('reports failure and keeps the published copies', async () => {
    const { services } = await launchWithMedicalId();
    services.keychain.readError = new Error('Read failed');

    const { stores } = await launchStores(services);

    expect(stores.medicalId.status).toBe('failed');
    expect(services.notifications.displayed).toHaveLength(1);
    expect(services.widgets.snapshot.medicalId).not.toBeNull();
  });

  it('of a corrupt item keeps the item', async () => {
    const { services } = await launchWithMedicalId();
    services.keychain.items.set(MEDICAL_ID_KEYCHAIN_KEY, '{"name":');

    const { stores } = await launchStores(services);

    expect(stores.medicalId.status).toBe('failed');
    expect(services.keychain.items.get(MEDICAL_ID_KEYCHAIN_KEY)).toBe(
      '{"name":',
    );
  });

  it('is retried on a return to the foreground', async () => {
    const { services } = await launchWithMedicalId();
    services.keychain.readError = new Error('Read failed');
    const { stores } = await launchStores(services);
    services.lifecycle.setForeground(false);
    await flushMicrotasks();

    services.keychain.readError = null;
    services.lifecycle.setForeground(true);
    await flushMicrotasks();

    expect(stores.medicalId.record).toEqual(SAMPLE_MEDICAL_ID);
  });
});

it('restores a dismissed notification when the user leaves the app', async () => {
  const { services } = await launchWithMedicalId();
  await services.notifications.cancel(['medicalId']);

  services.lifecycle.setForeground(false);
  await flushMicrotasks();

  expect(await services.notifications.getDisplayedIds()).toEqual(['medicalId']);
});
