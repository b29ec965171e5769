import type { RecordDefinition } from '../RecordRepository';
import { idSchema, timestampSchema } from './fields';

/** When the turn-around notification was or will be delivered. */
export const TURN_AROUND_NOTIFY_AT_RECORD: RecordDefinition<string> = {
  key: 'turnAroundNotifyAt',
  schema: timestampSchema,
};

export const TURN_AROUND_MUTED_TRIP_RECORD: RecordDefinition<string> = {
  key: 'turnAroundMutedTripId',
  schema: idSchema,
};
