export const AHA_2024_SOURCE =
  'American Heart Association and American Red Cross: 2024 Guidelines for First Aid';

export const IFRC_2025_SOURCE =
  'IFRC: International First Aid, Resuscitation and Education Guidelines 2025';
