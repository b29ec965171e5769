import type { Hazard } from './Hazard';

export const IRRITANT_PLANTS: readonly Hazard[] = [
  {
    name: 'Poison ivy, oak and sumac',
    taxa: ['Toxicodendron'],
    kind: 'irritant',
    caution:
      'Its oil raises a blistering rash 12 to 72 hours later. Wash skin, clothes and gear now. Never burn it.',
  },
  {
    name: 'Hogweed and cow parsnip',
    taxa: ['Heracleum'],
    kind: 'irritant',
    caution:
      'Its sap burns skin in sunlight. Wash with soap and cold water, and cover the skin for 48 hours.',
    lookalikeTaxa: ['Heracleum mantegazzianum', 'Cicuta', 'Conium'],
  },
  {
    name: 'Giant hogweed',
    taxa: ['Heracleum mantegazzianum'],
    kind: 'irritant',
    caution:
      'Its sap causes deep burns in sunlight and can injure eyes. Wash, and cover the skin for 48 hours.',
  },
  {
    name: 'Wild parsnip',
    taxa: ['Pastinaca'],
    kind: 'irritant',
    caution:
      'Its sap burns skin in sunlight. Wash with soap and cold water, and cover the skin for 48 hours.',
    lookalikeTaxa: ['Cicuta', 'Conium', 'Oenanthe'],
  },
  {
    name: 'Nettle',
    taxa: ['Urtica', 'Laportea'],
    kind: 'irritant',
    caution:
      'Its hairs cause a burning rash. Rinse the skin and do not rub it.',
  },
  {
    name: 'Tree nettle',
    taxa: ['Urtica ferox'],
    kind: 'irritant',
    caution:
      'Its stings hurt for days. Many stings can affect walking and breathing, and have killed.',
  },
  {
    name: 'Bull nettle',
    taxa: ['Cnidoscolus'],
    kind: 'irritant',
    caution:
      'Its long hairs sting through thin clothing and can burn for hours.',
  },
  {
    name: 'Stinging tree',
    taxa: ['Dendrocnide'],
    kind: 'irritant',
    caution:
      'A light touch causes extreme pain. Do not rub the skin. Lift the hairs off with tape.',
  },
  {
    name: 'Spurge',
    taxa: ['Euphorbia', 'Croton', 'Stillingia'],
    kind: 'irritant',
    caution:
      'The sap burns skin and eyes, and is poisonous if swallowed. Wash your hands.',
  },
  {
    name: "Devil's club",
    taxa: ['Oplopanax'],
    kind: 'irritant',
    caution:
      'Its brittle spines break off in the skin and fester. The berries are poisonous.',
  },
  {
    name: 'Poodle-dog bush and scorpionweed',
    taxa: ['Eriodictyon parryi', 'Phacelia'],
    kind: 'irritant',
    caution:
      'Its sticky hairs can raise a blistering rash a day or two later. Wash skin and clothes.',
  },
  {
    name: 'Cholla and prickly pear',
    taxa: ['Cylindropuntia', 'Opuntia'],
    kind: 'irritant',
    caution:
      'Barbed spines lodge at a touch. Lift them off with a comb or tweezers, never your fingers.',
  },
  {
    name: 'Agave',
    taxa: ['Agave'],
    kind: 'irritant',
    caution:
      'The sap raises a burning rash, and the leaf tips cause deep punctures.',
  },
  {
    name: 'Pepper tree',
    taxa: ['Schinus'],
    kind: 'irritant',
    caution: 'The sap can raise a rash like that of poison ivy.',
    lookalikeTaxa: ['Toxicodendron'],
  },
  {
    name: 'Fig',
    taxa: ['Ficus'],
    kind: 'irritant',
    caution: 'The milky sap irritates eyes and can burn skin in sunlight.',
    lookalikeTaxa: ['Hippomane'],
  },
];
