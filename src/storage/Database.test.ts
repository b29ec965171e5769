import { z } from 'zod';
import { FakeClock } from '../../dev/fakes/FakeClock';
import { FakeStorage } from '../../dev/fakes/FakeStorage';
import { Database, QUARANTINE_KEY_PREFIX } from './Database';
import { WRITE_RETRY_DELAY_MS } from './WriteQueue';

function createDatabase(entries = {}) {
  const storage = new FakeStorage();
  const clock = new FakeClock();
  Object.entries(entries).forEach(([key, json]) =>
    storage.entries.set(key, json),
  );
  return { storage, clock, database: new Database(storage, clock) };
}

describe('Database', () => {
  it('stores the schema version on the first launch', async () => {
    const { database, storage } = createDatabase();

    await database.load();

    expect(storage.entries.get('schemaVersion')).toBe('1');
  });

  it('keeps only the schema version after an erase', async () => {
    const { database, storage } = createDatabase({
      schemaVersion: '1',
      count: '2',
    });

    await database.eraseAllRecords();

    expect([...storage.entries.keys()]).toEqual(['schemaVersion']);
  });

  describe('with an unreadable record', () => {
    it.each([
      ['invalid JSON', '{'],
      ['a schema violation', '"text"'],
    ])('reports %s', async (_cause, json) => {
      const { database } = createDatabase({ count: json });

      await database.readRecord('count', z.number());

      expect([...database.unreadableKeys]).toEqual(['count']);
    });

    it('reads the other rows of a query that fails', async () => {
      const { database, storage } = createDatabase({
        first: '1',
        second: '2',
        third: '3',
      });
      storage.damagedKeys.add('second');

      const records = await database.readRecords(
        ['first', 'second', 'third'],
        z.number(),
      );

      expect(records).toEqual([1, 3]);
    });

    it('quarantines the original when the key is written again', async () => {
      const { database, storage } = createDatabase({ count: '{damaged' });
      await database.readRecord('count', z.number());

      await database.saveRecords({ count: 1 });

      const [quarantineKey] = await database.listKeys(QUARANTINE_KEY_PREFIX);
      expect(storage.entries.get(quarantineKey)).toBe('{damaged');
    });
  });

  describe('with a full disk', () => {
    async function failOneWrite() {
      const context = createDatabase({ other: '7' });
      context.storage.isDiskFull = true;
      const didSave = await context.database.saveRecords({ count: 1 });
      return { ...context, didSave };
    }

    it('reports the failed write', async () => {
      const { database, didSave } = await failOneWrite();

      expect(didSave).toBe(false);
      expect(database.hasFailedWrites).toBe(true);
    });

    it('reads the pending value', async () => {
      const { database } = await failOneWrite();

      expect(await database.readRecord('count', z.number())).toBe(1);
    });

    it('writes the newest value once space is free', async () => {
      const { database, storage, clock } = await failOneWrite();
      await database.saveRecords({ count: 2 });

      storage.isDiskFull = false;
      await clock.advanceBy(WRITE_RETRY_DELAY_MS);

      expect(storage.entries.get('count')).toBe('2');
      expect(database.hasFailedWrites).toBe(false);
    });

    it('still removes records', async () => {
      const { database, storage } = await failOneWrite();

      await database.removeRecords(['other']);

      expect(storage.entries.has('other')).toBe(false);
    });

    it('does not retry saveRecordsOrThrow', async () => {
      const { database, storage, clock } = await failOneWrite();
      await expect(
        database.saveRecordsOrThrow({ imported: 1 }),
      ).rejects.toThrow();

      storage.isDiskFull = false;
      await clock.advanceBy(WRITE_RETRY_DELAY_MS);

      expect(storage.entries.has('imported')).toBe(false);
    });
  });
});
