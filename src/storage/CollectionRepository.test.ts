import { z } from 'zod';
import { FakeClock } from '../../dev/fakes/FakeClock';
import { FakeStorage } from '../../dev/fakes/FakeStorage';
import { CollectionRepository, toRecordsByKey } from './CollectionRepository';
import { Database } from './Database';

const COLLECTION = { keyPrefix: 'item:', schema: z.object({ id: z.string() }) };

function createRepository(storage = new FakeStorage()) {
  const database = new Database(storage, new FakeClock());
  return {
    storage,
    database,
    repository: new CollectionRepository(database, COLLECTION),
  };
}

describe('CollectionRepository', () => {
  it('persists saves and removals in the order of the calls', async () => {
    const { repository, storage } = createRepository();
    await Promise.all([
      repository.save({ id: 'a' }, { id: 'b' }),
      repository.remove('a'),
    ]);

    const relaunched = createRepository(storage).repository;
    await relaunched.load();

    expect(relaunched.items).toEqual([{ id: 'b' }]);
  });

  it('loads the other items when one is corrupt', async () => {
    const { repository, storage } = createRepository();
    await storage.setMany({ 'item:a': '{', 'item:b': '{"id":"b"}' });

    await repository.load();

    expect(repository.items).toEqual([{ id: 'b' }]);
  });

  it('loads again after a failed key scan', async () => {
    const { repository, storage } = createRepository();
    jest
      .spyOn(storage, 'getAllKeys')
      .mockRejectedValueOnce(new Error('database is locked'));
    await repository.load();
    expect(repository.status).toBe('failed');

    await repository.load();

    expect(repository.status).toBe('ready');
  });

  it('shows imported items after reloadRepositories', async () => {
    const { repository, database } = createRepository();
    await repository.load();
    await database.saveRecordsOrThrow(
      toRecordsByKey(COLLECTION, [{ id: 'a' }]),
    );

    await database.reloadRepositories();

    expect(repository.findById('a')).toEqual({ id: 'a' });
  });
});
