import type { Hazard } from './Hazard';

export const DEADLY_PLANTS: readonly Hazard[] = [
  {
    name: 'Water hemlock',
    taxa: ['Cicuta'],
    kind: 'deadly',
    caution:
      'Every part can cause fatal seizures within an hour, above all the root. It grows in wet ground. Do not handle it.',
    lookalikeTaxa: ['Conium', 'Oenanthe'],
  },
  {
    name: 'Poison hemlock',
    taxa: ['Conium'],
    kind: 'deadly',
    caution:
      'Every part can stop your breathing. It passes for wild carrot or parsley. Do not taste or handle it.',
    lookalikeTaxa: ['Cicuta', 'Oenanthe'],
  },
  {
    name: 'Water-dropwort',
    taxa: ['Oenanthe'],
    kind: 'deadly',
    caution:
      'Every part can cause fatal seizures. The roots pass for parsnips and the leaves for celery. It grows beside water.',
  },
  {
    name: 'Monkshood',
    taxa: ['Aconitum'],
    kind: 'deadly',
    caution:
      'Every part can stop the heart, and the sap can pass through skin. Do not touch it.',
  },
  {
    name: 'Deadly nightshade',
    taxa: ['Atropa'],
    kind: 'deadly',
    caution:
      'A few of its shiny black berries can kill a child. Every part is poisonous.',
  },
  {
    name: 'Foxglove',
    taxa: ['Digitalis'],
    kind: 'deadly',
    caution:
      'Every part can stop the heart, fresh or dried. Wash your hands if you touched it.',
  },
  {
    name: 'Yew',
    taxa: ['Taxus'],
    kind: 'deadly',
    caution:
      'Eating its needles or red berries can stop the heart with little warning. Do not brew it.',
  },
  {
    name: "Jimsonweed and angel's trumpet",
    taxa: ['Datura', 'Brugmansia'],
    kind: 'deadly',
    caution:
      'Seeds, leaves and flowers cause delirium, seizures and coma. Keep the sap out of your eyes.',
  },
  {
    name: 'Henbane',
    taxa: ['Hyoscyamus'],
    kind: 'deadly',
    caution: 'Every part causes delirium, a racing heart and coma.',
  },
  {
    name: 'Lily of the valley',
    taxa: ['Convallaria'],
    kind: 'deadly',
    caution:
      "Leaves, flowers and berries upset the heart's rhythm. The leaves pass for wild garlic.",
    lookalikeTaxa: ['Colchicum'],
  },
  {
    name: 'Autumn crocus',
    taxa: ['Colchicum'],
    kind: 'deadly',
    caution:
      'It causes organ failure that starts hours after eating. The leaves pass for wild garlic.',
    lookalikeTaxa: ['Convallaria'],
  },
  {
    name: 'False hellebore',
    taxa: ['Veratrum'],
    kind: 'deadly',
    caution:
      'Every part slows the heart and drops blood pressure. Young shoots pass for ramps.',
  },
  {
    name: 'Death camas',
    taxa: ['Toxicoscordion', 'Zigadenus', 'Anticlea'],
    kind: 'deadly',
    caution:
      'The bulbs pass for wild onion, and a few can kill. Every part is poisonous.',
  },
  {
    name: 'Oleander',
    taxa: ['Nerium', 'Cascabela'],
    kind: 'deadly',
    caution: 'Every part can stop the heart. Do not burn it or cook over it.',
  },
  {
    name: 'Rosary pea',
    taxa: ['Abrus'],
    kind: 'deadly',
    caution:
      'One chewed red and black seed can kill. Illness can take days to start.',
  },
  {
    name: 'Castor oil plant',
    taxa: ['Ricinus'],
    kind: 'deadly',
    caution: 'A few chewed seeds can kill. Illness starts hours later.',
  },
  {
    name: 'Moonseed',
    taxa: ['Menispermum'],
    kind: 'deadly',
    caution: 'Its fruit passes for wild grapes and can cause fatal seizures.',
  },
  {
    name: 'Larkspur',
    taxa: ['Delphinium'],
    kind: 'deadly',
    caution:
      'Every part can paralyse breathing, above all seeds and young leaves.',
    lookalikeTaxa: ['Aconitum'],
  },
  {
    name: 'Yellow jessamine',
    taxa: ['Gelsemium'],
    kind: 'deadly',
    caution:
      'Every part, even the nectar, can paralyse breathing. It passes for honeysuckle.',
  },
  {
    name: 'Tutu',
    taxa: ['Coriaria'],
    kind: 'deadly',
    caution: 'Its berries, shoots and sap cause seizures that can kill.',
  },
  {
    name: 'Baneberry',
    taxa: ['Actaea'],
    kind: 'deadly',
    caution:
      'The berries and roots burn the mouth and can affect the heart. Children are most at risk.',
  },
  {
    name: 'Daphne',
    taxa: ['Daphne'],
    kind: 'deadly',
    caution: 'A few berries can kill a child, and the sap blisters skin.',
  },
  {
    name: 'Manchineel',
    taxa: ['Hippomane'],
    kind: 'deadly',
    caution:
      'Its small green apples can kill, and rain off its leaves blisters skin. Do not shelter under it.',
  },
  {
    name: 'Wild tobacco',
    taxa: ['Nicotiana'],
    kind: 'deadly',
    caution: 'The leaves can paralyse breathing if eaten, even when cooked.',
    lookalikeTaxa: ['Hyoscyamus'],
  },
];
