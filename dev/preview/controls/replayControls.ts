import { parseReplayPoints } from '../parseReplayPoints';
import { pickFile } from '../services/pickFile';
import type { SimulatedPhone } from '../SimulatedPhone';
import {
  bindProperty,
  createButton,
  createReadout,
  createSelect,
  type Control,
} from './controlElements';

const REPLAY_SPEEDS = [1, 10, 60, 300, 1000];

export function createReplayControls({ receiver }: SimulatedPhone): Control[] {
  let errorMessage: string | null = null;

  async function loadFile(): Promise<void> {
    const file = await pickFile('.gpx');
    if (!file) {
      return;
    }
    try {
      receiver.loadReplay(await parseReplayPoints(await file.text()));
      errorMessage = null;
    } catch (error) {
      errorMessage = String(error);
    }
  }

  return [
    createReadout(
      'Points',
      () =>
        errorMessage ??
        `${receiver.replayedPointCount} of ${receiver.replayPoints.length}`,
    ),
    createSelect(
      'Speed (×)',
      REPLAY_SPEEDS,
      bindProperty(receiver, 'replaySpeed'),
    ),
    createButton('Choose GPX file', loadFile),
    createButton(
      'Play',
      () => receiver.setReplayPaused(false),
      () => receiver.hasReplayPointsLeft && !receiver.isReplaying,
    ),
    createButton(
      'Pause',
      () => receiver.setReplayPaused(true),
      () => receiver.isReplaying,
    ),
  ];
}
