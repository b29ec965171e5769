/** The areas whose resuscitation councils teach different steps. */
export const GUIDELINE_REGIONS = ['default', 'europe', 'australasia'] as const;

export type GuidelineRegion = (typeof GUIDELINE_REGIONS)[number];

export const GUIDELINE_REGION_LABELS: Record<GuidelineRegion, string> = {
  default: 'US, others',
  europe: 'UK, Europe',
  australasia: 'Australia, NZ',
};

const EUROPEAN_COUNTRY_CODES = `
  AD AL AT AX BA BE BG BY CH CY CZ DE DK EE ES FI FO FR GB GG GI GR HR HU IE IM
  IS IT JE LI LT LU LV MC MD ME MK MT NL NO PL PT RO RS RU SE SI SJ SK SM TR UA
  VA XK`
  .trim()
  .split(/\s+/);

const AUSTRALASIAN_COUNTRY_CODES = ['AU', 'NZ'];

/** `countryCode` is an ISO 3166-1 alpha-2 code. */
export function getGuidelineRegion(countryCode: string): GuidelineRegion {
  if (EUROPEAN_COUNTRY_CODES.includes(countryCode)) {
    return 'europe';
  }
  return AUSTRALASIAN_COUNTRY_CODES.includes(countryCode)
    ? 'australasia'
    : 'default';
}
