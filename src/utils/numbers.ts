import { getElement } from './arrays';

export function clamp(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(max, Math.max(min, value));
}

/** `values` must not be empty. */
export function computeMedian(values: readonly number[]): number {
  const sortedValues = [...values].sort((first, second) => first - second);
  const middleIndex = (sortedValues.length - 1) / 2;
  return (
    (getElement(sortedValues, Math.floor(middleIndex)) +
      getElement(sortedValues, Math.ceil(middleIndex))) /
    2
  );
}

/** Formats with thousands separators and a typographic minus: `−1,012.5`. */
export function formatNumber(value: number, fractionDigits = 0): string {
  const digits = Math.abs(value).toFixed(fractionDigits);
  const [integerPart = '', fractionPart] = digits.split('.');
  const sign = value < 0 && Number(digits) !== 0 ? '−' : '';
  const grouped = integerPart.replace(/\B(?=(\d{3})+$)/g, ',');
  return sign + (fractionPart ? `${grouped}.${fractionPart}` : grouped);
}

/** Formats a fraction from 0 to 1: `72 %`. */
export function formatPercentage(fraction: number): string {
  return `${Math.round(fraction * 100)} %`;
}

/** Formats a count with a regular English noun: `1 trip`, `2 trips`. */
export function formatCount(count: number, noun: string): string {
  return `${formatNumber(count)} ${noun}${count === 1 ? '' : 's'}`;
}

/** Uses decimal units, as both operating systems do in their settings. */
export function formatBytes(byteCount: number): string {
  if (byteCount >= 999.5e6) {
    return `${formatNumber(byteCount / 1e9, 1)} GB`;
  }
  if (byteCount >= 999.5e3) {
    return `${formatNumber(byteCount / 1e6)} MB`;
  }
  return `${formatNumber(byteCount / 1e3)} kB`;
}
