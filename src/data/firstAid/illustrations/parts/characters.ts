import type { IllustrationColor } from '../../../../theme/firstAidColors';

export interface Character {
  skin: IllustrationColor;
  hair: IllustrationColor;
  top: IllustrationColor;
  trousers: IllustrationColor;
  hasLongSleeves?: boolean;
  hasHairBun?: boolean;
  isBarefoot?: boolean;
  isBaby?: boolean;
  /** Factors relative to an adult's proportions. */
  build: { head: number; limbLength: number; girth: number };
}

const ADULT_BUILD = { head: 1.06, limbLength: 1, girth: 1 };

export const RESCUER: Character = {
  skin: 'darkSkin',
  hair: 'darkHair',
  top: 'greenTop',
  trousers: 'greenTrousers',
  hasLongSleeves: true,
  hasHairBun: true,
  build: ADULT_BUILD,
};

export const HELPER: Character = {
  ...RESCUER,
  top: 'blueTop',
  trousers: 'gear',
  hasHairBun: false,
};

export const CASUALTY: Character = {
  skin: 'lightSkin',
  hair: 'lightHair',
  top: 'yellowTop',
  trousers: 'brownTrousers',
  build: ADULT_BUILD,
};

export const CHILD: Character = {
  ...CASUALTY,
  build: { head: 1.35, limbLength: 0.9, girth: 1.05 },
};

export const BABY: Character = {
  ...CASUALTY,
  trousers: 'lightSkin',
  isBarefoot: true,
  isBaby: true,
  build: { head: 1.7, limbLength: 0.6, girth: 1.25 },
};
