import { FakeClock, flushMicrotasks } from '../../dev/fakes/FakeClock';
import { FakeStorage } from '../../dev/fakes/FakeStorage';
import { createWalkPoints } from '../../test/support/trips/createWalkPoints';
import { Database } from './Database';
import { PointChunkRepository } from './PointChunkRepository';

const PARENT_KEY = 'route:a';
const CHUNK_COUNT = 3;

async function createRepositoryWithChunks() {
  const storage = new FakeStorage();
  const repository = new PointChunkRepository(
    new Database(storage, new FakeClock()),
  );
  await repository.writePoints(PARENT_KEY, createWalkPoints(600));
  return { storage, repository };
}

describe('PointChunkRepository', () => {
  it.each([
    ['truncated JSON', '{"t":[1'],
    [
      'uneven columns',
      '{"t":[1],"lat":[],"lon":[],"altM":[],"accuracyM":[],"segmentIndex":[]}',
    ],
  ])('loses only a chunk with %s, and leaves a gap there', async (_, json) => {
    const { storage, repository } = await createRepositoryWithChunks();
    storage.entries.set('points:route:a:1', json);

    const points = await repository.readPoints(PARENT_KEY, CHUNK_COUNT);

    expect(points).toHaveLength(350);
    expect(points[250].segmentIndex).not.toBe(points[249].segmentIndex);
  });

  it('removes chunks that have no parent', async () => {
    const { storage, repository } = await createRepositoryWithChunks();

    await repository.runMaintenance();

    expect(storage.entries.size).toBe(0);
  });

  it('keeps the chunks of an unreadable parent', async () => {
    const { storage, repository } = await createRepositoryWithChunks();
    storage.entries.set(PARENT_KEY, '{');

    await repository.runMaintenance();

    expect(await repository.readPoints(PARENT_KEY, CHUNK_COUNT)).toHaveLength(
      600,
    );
  });

  it('keeps the chunks of an import in progress', async () => {
    const { storage, repository } = await createRepositoryWithChunks();
    const pendingImport = repository.runImport(async () => {
      await flushMicrotasks();
      storage.entries.set(PARENT_KEY, '{}');
    });

    await Promise.all([repository.runMaintenance(), pendingImport]);

    expect(await repository.readPoints(PARENT_KEY, CHUNK_COUNT)).toHaveLength(
      600,
    );
  });
});
