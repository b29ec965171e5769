export type ForecastFailure =
  | 'unreachable'
  | 'timeout'
  | 'rateLimited'
  /** Any other HTTP error status. */
  | 'rejected'
  /** The body is not a forecast, as with a Wi-Fi sign-in page. */
  | 'invalidResponse';

export class ForecastError extends Error {
  override readonly name = 'ForecastError';

  constructor(
    readonly failure: ForecastFailure,
    message: string,
  ) {
    super(message);
  }
}
