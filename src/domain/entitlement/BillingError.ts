export type BillingFailure =
  | 'offline'
  | 'timeout'
  | 'unreachable'
  /** The device or the account cannot buy the products. */
  | 'unavailable'
  | 'cancelled'
  | 'refused';

export class BillingError extends Error {
  constructor(
    readonly failure: BillingFailure,
    message: string,
  ) {
    super(message);
    this.name = 'BillingError';
  }
}
