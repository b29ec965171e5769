import { METRES_PER_FOOT, type UnitSystem } from '../../utils/Formatter';

const ELEVATION_PATTERN =
  /^([-+−–]?)(\d[\d.,]*)(m|metres?|meters?|ft|foot|feet|['’′])?\.?$/;

/** `1,250` and `12,500.5`. An elevation is never given to three decimals. */
const GROUPED_NUMBER_PATTERN = /^[1-9]\d{0,2}(,\d{3})+(\.\d+)?$/;
const AMBIGUOUS_NUMBER_PATTERN = /^[1-9]\d?\.\d{3}$/;
const DECIMAL_NUMBER_PATTERN = /^\d+([.,]\d*)?$/;

export type ElevationParseResult =
  { elevationM: number } | { error: 'empty' | 'notANumber' | 'ambiguous' };

/** A unit in `text` overrides `defaultUnits`. */
export function parseElevation(
  text: string,
  defaultUnits: UnitSystem,
): ElevationParseResult {
  const compactText = text.toLowerCase().replace(/\s/g, '');
  if (compactText === '') {
    return { error: 'empty' };
  }
  const [, sign, digits = '', unit] = ELEVATION_PATTERN.exec(compactText) ?? [];
  if (AMBIGUOUS_NUMBER_PATTERN.test(digits)) {
    return { error: 'ambiguous' };
  }
  const ungroupedDigits = GROUPED_NUMBER_PATTERN.test(digits)
    ? digits.replaceAll(',', '')
    : digits;
  if (!DECIMAL_NUMBER_PATTERN.test(ungroupedDigits)) {
    return { error: 'notANumber' };
  }
  const magnitude = Number(ungroupedDigits.replace(',', '.'));
  const value = sign === '' || sign === '+' ? magnitude : -magnitude;
  const isMetric = unit ? unit.startsWith('m') : defaultUnits === 'metric';
  return { elevationM: isMetric ? value : value * METRES_PER_FOOT };
}
