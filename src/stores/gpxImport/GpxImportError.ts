export const MAX_FILE_BYTES = 50_000_000;
/** The records of one file are saved in one transaction, which limits their number. */
export const MAX_WAYPOINT_COUNT = 10_000;
export const MAX_ROUTE_COUNT = 1000;

/** A refusal that is not about the file's syntax. */
export class GpxImportError extends Error {
  override readonly name = 'GpxImportError';

  constructor(
    readonly reason:
      | 'tooLarge'
      | 'tooManyWaypoints'
      | 'tooManyRoutes'
      | 'noContent'
      | 'storageUnreadable',
    /** The number of bytes, waypoints or routes that exceeds a limit. */
    readonly count = 0,
  ) {
    super(`Cannot import the file: ${reason}, count ${count}`);
  }
}
