export interface EmergencyNumber {
  digits: string;
  regionName: string;
  /** ISO 3166-1 alpha-2 codes. */
  countryCodes: readonly string[];
  /** The limit of texting this number, or null where it takes no texts. */
  textLimitation: string | null;
}

/** Mobile phones treat 112 as an emergency call on every GSM network. */
const INTERNATIONAL_NUMBER: EmergencyNumber = {
  digits: '112',
  regionName: 'Europe and most other countries',
  countryCodes: [],
  textLimitation: 'Only some countries take texts to 112.',
};

export const EMERGENCY_NUMBERS: readonly EmergencyNumber[] = [
  {
    digits: '911',
    regionName: 'United States, Canada and Mexico',
    countryCodes: ['US', 'CA', 'MX', 'PR'],
    textLimitation: 'Only some areas take texts to 911.',
  },
  INTERNATIONAL_NUMBER,
  {
    digits: '999',
    regionName: 'United Kingdom',
    countryCodes: ['GB'],
    textLimitation: 'Your phone must be registered to text 999.',
  },
  {
    digits: '000',
    regionName: 'Australia',
    countryCodes: ['AU'],
    textLimitation: null,
  },
  {
    digits: '111',
    regionName: 'New Zealand',
    countryCodes: ['NZ'],
    textLimitation: 'Your phone must be registered to text 111.',
  },
];

export function findEmergencyNumber(countryCode: string): EmergencyNumber {
  return (
    EMERGENCY_NUMBERS.find(({ countryCodes }) =>
      countryCodes.includes(countryCode),
    ) ?? INTERNATIONAL_NUMBER
  );
}
