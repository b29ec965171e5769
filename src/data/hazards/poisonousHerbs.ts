import type { Hazard } from './Hazard';

export const POISONOUS_HERBS: readonly Hazard[] = [
  {
    name: 'Nightshade and horse nettle',
    taxa: ['Solanum'],
    kind: 'poisonous',
    caution:
      'The leaves and tomato-like berries cause vomiting and confusion, and have killed children.',
    lookalikeTaxa: ['Atropa'],
  },
  {
    name: 'Pokeweed and rougeplant',
    taxa: ['Phytolacca', 'Rivina'],
    kind: 'poisonous',
    caution:
      'Every part causes violent vomiting, and pokeweed has killed. Keep the juice off broken skin.',
  },
  {
    name: 'Arum family',
    taxa: [
      'Arum',
      'Arisaema',
      'Calla',
      'Colocasia',
      'Lysichiton',
      'Monstera',
      'Peltandra',
      'Pistia',
      'Symplocarpus',
      'Zantedeschia',
    ],
    kind: 'poisonous',
    caution: 'Chewing any part burns the mouth and can swell the throat shut.',
    lookalikeTaxa: ['Veratrum'],
  },
  {
    name: 'Milkweed',
    taxa: ['Asclepias'],
    kind: 'poisonous',
    caution: 'The milky sap upsets the heart and injures eyes.',
    lookalikeTaxa: ['Apocynum'],
  },
  {
    name: 'Dogbane and periwinkle',
    taxa: ['Apocynum', 'Catharanthus', 'Vinca'],
    kind: 'poisonous',
    caution: 'Every part causes vomiting and can affect the heart or nerves.',
  },
  {
    name: 'Buttercup family',
    taxa: [
      'Ranunculus',
      'Anemone',
      'Aquilegia',
      'Caltha',
      'Clematis',
      'Ficaria',
      'Helleborus',
      'Hydrastis',
    ],
    kind: 'poisonous',
    caution: 'The sap blisters the mouth and gut, and can irritate skin.',
    lookalikeTaxa: ['Aconitum'],
  },
  {
    name: 'White snakeroot',
    taxa: ['Ageratina'],
    kind: 'poisonous',
    caution:
      'It causes tremors, vomiting and heart damage that build over days.',
  },
  {
    name: 'Mayapple',
    taxa: ['Podophyllum'],
    kind: 'poisonous',
    caution:
      'Leaves, roots, seeds and fruit can cause severe vomiting and nerve damage.',
  },
  {
    name: 'Poppy family',
    taxa: [
      'Papaver',
      'Argemone',
      'Chelidonium',
      'Dicentra',
      'Glaucium',
      'Sanguinaria',
    ],
    kind: 'poisonous',
    caution:
      'It can cause vomiting, drowsiness and slow breathing. The sap of some kinds burns skin.',
  },
  {
    name: 'Lupin and false indigo',
    taxa: ['Lupinus', 'Baptisia'],
    kind: 'poisonous',
    caution:
      'The pea-like seeds cause vomiting, weakness and trouble breathing.',
  },
  {
    name: 'Wild peas and vetches',
    taxa: [
      'Lathyrus',
      'Vicia',
      'Securigera',
      'Sesbania',
      'Glottidium',
      'Senna',
      'Caesalpinia',
      'Tephrosia',
    ],
    kind: 'poisonous',
    caution:
      'The pods look like garden peas. Their seeds can damage the gut and nerves.',
    lookalikeTaxa: ['Abrus'],
  },
  {
    name: 'Ragwort and groundsel',
    taxa: ['Jacobaea', 'Senecio', 'Packera', 'Delairea'],
    kind: 'poisonous',
    caution: 'It damages the liver without early signs, fresh or dried.',
  },
  {
    name: "Hound's-tongue and bugloss",
    taxa: ['Cynoglossum', 'Echium', 'Heliotropium'],
    kind: 'poisonous',
    caution: 'It damages the liver, and the bristles irritate skin.',
    lookalikeTaxa: ['Digitalis'],
  },
  {
    name: 'Coltsfoot and butterbur',
    taxa: ['Tussilago', 'Petasites'],
    kind: 'poisonous',
    caution: 'The leaves and roots damage the liver, also as a tea.',
  },
  {
    name: 'Lobelia',
    taxa: ['Lobelia'],
    kind: 'poisonous',
    caution: 'Every part causes vomiting, tremors and a racing heart.',
  },
  {
    name: 'Daffodil family',
    taxa: [
      'Narcissus',
      'Amaryllis',
      'Galanthus',
      'Lycoris',
      'Cooperia',
      'Pancratium',
    ],
    kind: 'poisonous',
    caution: 'The bulbs and leaves pass for onions and cause severe vomiting.',
    lookalikeTaxa: ['Colchicum'],
  },
  {
    name: 'Bluebell and star-of-Bethlehem',
    taxa: ['Hyacinthoides', 'Ornithogalum', 'Othocallis'],
    kind: 'poisonous',
    caution: 'The bulbs pass for wild onion and can upset the heart.',
    lookalikeTaxa: ['Toxicoscordion'],
  },
  {
    name: 'Iris',
    taxa: ['Iris'],
    kind: 'poisonous',
    caution:
      'The roots and leaves cause severe vomiting. Young shoots pass for cattail.',
  },
  {
    name: 'Herb Paris and blue cohosh',
    taxa: ['Paris', 'Caulophyllum'],
    kind: 'poisonous',
    caution:
      'The dark berries pass for blueberries and cause vomiting and cramps.',
    lookalikeTaxa: ['Atropa'],
  },
  {
    name: 'Morning glory',
    taxa: ['Ipomoea'],
    kind: 'poisonous',
    caution: 'The seeds cause vomiting and hallucinations.',
    lookalikeTaxa: ['Datura'],
  },
  {
    name: 'Tansy',
    taxa: ['Tanacetum'],
    kind: 'poisonous',
    caution: 'The leaves and flowers can cause seizures and liver damage.',
  },
  {
    name: 'Cocklebur',
    taxa: ['Xanthium'],
    kind: 'poisonous',
    caution:
      'It can cause fatal liver failure, above all the seeds and seedlings.',
  },
  {
    name: 'Bracken',
    taxa: ['Pteridium'],
    kind: 'poisonous',
    caution: 'Every part is toxic, including the curled young fronds.',
  },
  {
    name: 'Wild cucumber and gourd',
    taxa: ['Marah', 'Momordica', 'Cucurbita foetidissima'],
    kind: 'poisonous',
    caution:
      'The fruit passes for a melon or cucumber. Fruit, seeds and root cause violent vomiting and diarrhoea.',
  },
  {
    name: 'Birthwort and wild ginger',
    taxa: ['Aristolochia', 'Asarum'],
    kind: 'poisonous',
    caution: 'Every part can damage the kidneys, also as a tea.',
  },
  {
    name: 'Indian pink',
    taxa: ['Spigelia'],
    kind: 'poisonous',
    caution: 'Every part can cause dizziness, spasms and seizures.',
  },
  {
    name: 'Sneezeweed',
    taxa: ['Helenium'],
    kind: 'poisonous',
    caution:
      'Every part irritates the gut and can cause vomiting and weakness.',
  },
  {
    name: 'Peyote',
    taxa: ['Lophophora'],
    kind: 'poisonous',
    caution: 'It causes vomiting, a racing heart and hours of hallucinations.',
  },
];
