import type { PathPoint } from '../domain/track/PathPoint';
import { splitIntoBatches } from '../utils/arrays';
import { SerialQueue } from '../utils/SerialQueue';
import { TimeSlicer } from '../utils/TimeSlicer';
import type { Database } from './Database';
import {
  CHUNK_KEY_PREFIX,
  CHUNK_POINT_COUNT,
  decodeChunk,
  encodeChunk,
  getChunkKey,
  getParentKey,
  pointChunkSchema,
} from './records/pointChunk';

/** The points of trips and routes. `parentKey` is the storage key of the record that owns them. */
export class PointChunkRepository {
  private readonly exclusiveTasks = new SerialQueue();

  constructor(private readonly database: Database) {}

  /** Skips a damaged or missing chunk. The points after it start a new segment. */
  async *readChunks(
    parentKey: string,
    chunkCount: number,
  ): AsyncGenerator<PathPoint[]> {
    const timeSlicer = new TimeSlicer();
    let skippedChunkCount = 0;
    for (let chunkIndex = 0; chunkIndex < chunkCount; chunkIndex++) {
      const chunk = await this.database.readRecord(
        getChunkKey(parentKey, chunkIndex),
        pointChunkSchema,
      );
      if (chunk === null) {
        skippedChunkCount += 1;
      } else {
        yield decodeChunk(chunk, skippedChunkCount);
      }
      await timeSlicer.yieldIfDue();
    }
  }

  async readPoints(
    parentKey: string,
    chunkCount: number,
  ): Promise<PathPoint[]> {
    const points: PathPoint[] = [];
    for await (const chunkPoints of this.readChunks(parentKey, chunkCount)) {
      points.push(...chunkPoints);
    }
    return points;
  }

  /**
   * Runs an import or a restore, which writes chunks before their parents,
   * with orphan removal suspended. If `task` rejects, the chunks that it left
   * without a parent are removed. Calls must not be nested.
   */
  runImport<Result>(task: () => Promise<Result>): Promise<Result> {
    return this.exclusiveTasks.enqueue(async () => {
      try {
        return await task();
      } catch (error) {
        await this.removeOrphanedChunks();
        throw error;
      }
    });
  }

  /** Call it inside `runImport`. Resolves with the chunk count, and rejects if a point is invalid or a write fails. */
  async writePoints(
    parentKey: string,
    points: readonly PathPoint[],
    onChunkWritten?: () => void,
  ): Promise<number> {
    const timeSlicer = new TimeSlicer();
    const batches = splitIntoBatches(points, CHUNK_POINT_COUNT);
    for (const [chunkIndex, batch] of batches.entries()) {
      await this.database.saveRecordsOrThrow({
        [getChunkKey(parentKey, chunkIndex)]: pointChunkSchema.parse(
          encodeChunk(batch),
        ),
      });
      onChunkWritten?.();
      await timeSlicer.yieldIfDue();
    }
    return batches.length;
  }

  /** Call it after the parent record has been removed. */
  removeChunks(parentKey: string, chunkCount: number): Promise<boolean> {
    return this.database.removeRecords(
      Array.from({ length: chunkCount }, (_, chunkIndex) =>
        getChunkKey(parentKey, chunkIndex),
      ),
    );
  }

  runMaintenance(): Promise<void> {
    return this.exclusiveTasks.enqueue(() => this.removeOrphanedChunks());
  }

  /** Tests only whether the parent's key exists, so an unreadable parent keeps its chunks. */
  private async removeOrphanedChunks(): Promise<void> {
    const keys = await this.database.listKeys('');
    const existingKeys = new Set(keys);
    await this.database.removeRecords(
      keys.filter(
        (key) =>
          key.startsWith(CHUNK_KEY_PREFIX) &&
          !existingKeys.has(getParentKey(key)),
      ),
    );
  }
}
