import { onReactionError } from 'mobx';
import { runKillTest } from './support/runKillTest';
import { CheckInWorkload } from './workloads/CheckInWorkload';
import { DownloadWorkload } from './workloads/DownloadWorkload';
import { ImportWorkload } from './workloads/ImportWorkload';
import { RecordingWorkload } from './workloads/RecordingWorkload';
import { createBackup, RestoreWorkload } from './workloads/RestoreWorkload';

const KILLS_PER_SEED = 10;
const FIRST_SEED = Number(process.env.FAULT_SEED ?? 1);
const SEED_COUNT = Number(
  process.env.FAULT_SEED_COUNT ?? (process.env.FAULT_SEED ? 1 : 20),
);
const SEEDS = Array.from(
  { length: SEED_COUNT },
  (_, index) => FIRST_SEED + index,
);

const handleReactionError = jest.fn();
let backup;

beforeAll(async () => {
  // `TimeSlicer` would otherwise yield at points that depend on the CPU's speed.
  jest.spyOn(performance, 'now').mockReturnValue(0);
  onReactionError((error) => handleReactionError(error));
  backup = await createBackup();
});

afterEach(() => jest.clearAllMocks());

describe.each([
  ['a recording loses at most 10 s', () => new RecordingWorkload()],
  ['an import is all or nothing', () => new ImportWorkload()],
  ['a restore is all or nothing', () => new RestoreWorkload(backup)],
  ['a download is ready only with its pack', () => new DownloadWorkload()],
  ['a check-in has exactly its alarms', () => new CheckInWorkload()],
])('%s', (_invariant, createWorkload) => {
  it.each(SEEDS)(`after ${KILLS_PER_SEED} kills with seed %i`, async (seed) => {
    await runKillTest(createWorkload(), seed, KILLS_PER_SEED);

    expect(handleReactionError).not.toHaveBeenCalled();
  });
});
