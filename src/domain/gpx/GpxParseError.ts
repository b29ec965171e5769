export type GpxErrorReason =
  | 'emptyFile'
  | 'notGpx'
  | 'utf16'
  | 'invalidUtf8'
  | 'truncated'
  | 'malformed'
  | 'invalidLatitude'
  | 'invalidLongitude'
  | 'invalidElevation';

const MAX_VALUE_LENGTH = 60;

export class GpxParseError extends Error {
  override readonly name = 'GpxParseError';
  /** The start of the rejected value, root element name or XML parser message. */
  readonly value: string;

  constructor(
    readonly reason: GpxErrorReason,
    readonly line = 1,
    value = '',
  ) {
    const shortValue = value.slice(0, MAX_VALUE_LENGTH);
    super(`Invalid GPX at line ${line}: ${reason} "${shortValue}"`);
    this.value = shortValue;
  }
}
