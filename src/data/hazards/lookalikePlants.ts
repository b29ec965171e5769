import type { Hazard } from './Hazard';

export const LOOKALIKE_PLANTS: readonly Hazard[] = [
  {
    name: 'Wild carrot and its relatives',
    taxa: [
      'Daucus',
      'Aegopodium',
      'Angelica',
      'Anthriscus',
      'Chaerophyllum',
      'Cryptotaenia',
      'Erigenia',
      'Foeniculum',
      'Lomatium',
      'Osmorhiza',
      'Polytaenia',
      'Sanicula',
      'Scandix',
      'Sium',
      'Sphenosciadium',
      'Torilis',
      'Zizia',
    ],
    kind: 'lookalike',
    caution:
      'A photo cannot tell this family from hemlock, which kills. Do not taste or pick it.',
    lookalikeTaxa: ['Conium', 'Cicuta', 'Oenanthe', 'Heracleum mantegazzianum'],
  },
  {
    name: 'Yarrow and valerian',
    taxa: ['Achillea', 'Valeriana'],
    kind: 'lookalike',
    caution:
      'Hemlock has similar divided leaves and pale flower heads, and it kills.',
    lookalikeTaxa: ['Conium', 'Cicuta'],
  },
  {
    name: 'Watercress',
    taxa: ['Nasturtium'],
    kind: 'lookalike',
    caution:
      'Deadly plants grow mixed in with it, and it can carry liver flukes.',
    lookalikeTaxa: ['Oenanthe', 'Cicuta'],
  },
  {
    name: 'Wild onion, garlic and ramps',
    taxa: ['Allium', 'Nothoscordum'],
    kind: 'lookalike',
    caution:
      'Several deadly plants have the same leaves or bulbs and grow in the same patch.',
    lookalikeTaxa: ['Toxicoscordion', 'Convallaria', 'Colchicum', 'Veratrum'],
  },
  {
    name: 'Camas and other wild bulbs',
    taxa: [
      'Camassia',
      'Brodiaea',
      'Calochortus',
      'Chlorogalum',
      'Dichelostemma',
      'Muscari',
      'Triteleia',
      'Xerophyllum',
    ],
    kind: 'lookalike',
    caution:
      'Death camas has the same grassy leaves and grows in the same meadows.',
    lookalikeTaxa: ['Toxicoscordion'],
  },
  {
    name: "Solomon's seal and its lookalikes",
    taxa: [
      'Polygonatum',
      'Clintonia',
      'Maianthemum',
      'Prosartes',
      'Streptopus',
      'Uvularia',
    ],
    kind: 'lookalike',
    caution:
      'The shoots match those of deadly plants, and the berries of several kinds are poisonous.',
    lookalikeTaxa: ['Veratrum', 'Convallaria'],
  },
  {
    name: 'Gentian',
    taxa: ['Gentiana', 'Frasera'],
    kind: 'lookalike',
    caution:
      'False hellebore grows beside it and looks the same before it flowers.',
    lookalikeTaxa: ['Veratrum'],
  },
  {
    name: 'Wild grape and similar vines',
    taxa: ['Vitis', 'Ampelopsis', 'Cissus', 'Cocculus', 'Smilax'],
    kind: 'lookalike',
    caution: 'Moonseed has similar leaves and fruit, and it can kill.',
    lookalikeTaxa: ['Menispermum'],
  },
  {
    name: 'Comfrey, borage and mullein',
    taxa: ['Symphytum', 'Borago', 'Verbascum'],
    kind: 'lookalike',
    caution:
      'Before it flowers, foxglove has the same soft leaves. That mistake has killed. Comfrey itself damages the liver.',
    lookalikeTaxa: ['Digitalis'],
  },
  {
    name: 'Blueberry and similar berries',
    taxa: [
      'Vaccinium',
      'Amelanchier',
      'Aristotelia',
      'Empetrum',
      'Gaultheria',
      'Ribes',
    ],
    kind: 'lookalike',
    caution:
      'A photo cannot separate one dark berry from another, and some kill.',
    lookalikeTaxa: ['Atropa', 'Coriaria', 'Daphne'],
  },
  {
    name: 'Ground cherry',
    taxa: ['Physalis', 'Quincula'],
    kind: 'lookalike',
    caution:
      'Deadly nightshades have similar leaves and fruit, and it can poison you itself. Do not eat any part.',
    lookalikeTaxa: ['Atropa', 'Solanum'],
  },
  {
    name: 'Cattail',
    taxa: ['Typha'],
    kind: 'lookalike',
    caution:
      'Iris shoots look the same, and water hemlock roots lie in the same mud.',
    lookalikeTaxa: ['Iris', 'Cicuta'],
  },
  {
    name: 'Mugwort and cranesbill',
    taxa: ['Artemisia', 'Geranium'],
    kind: 'lookalike',
    caution:
      'Young monkshood has the same cut leaves, and a few of them can kill.',
    lookalikeTaxa: ['Aconitum'],
  },
  {
    name: 'Short-needled conifers',
    taxa: [
      'Abies',
      'Tsuga',
      'Pseudotsuga',
      'Sequoia',
      'Prumnopitys',
      'Picea',
      'Podocarpus',
      'Taxodium',
    ],
    kind: 'lookalike',
    caution: 'Yew has similar needles, and a tea of them can stop the heart.',
    lookalikeTaxa: ['Taxus'],
  },
  {
    name: 'Sumac',
    taxa: ['Rhus'],
    kind: 'lookalike',
    caution:
      'Poison sumac and poison oak have similar leaves and raise a blistering rash.',
    lookalikeTaxa: ['Toxicodendron'],
  },
  {
    name: 'Plants with three leaflets',
    taxa: ['Acer negundo', 'Amphicarpaea', 'Ptelea'],
    kind: 'lookalike',
    caution:
      'Poison ivy has the same three leaflets and raises a blistering rash.',
    lookalikeTaxa: ['Toxicodendron'],
  },
  {
    name: 'Mulberry and false nettle',
    taxa: ['Morus', 'Broussonetia', 'Boehmeria', 'Pilea'],
    kind: 'lookalike',
    caution: 'Plants with severe stings have the same toothed leaves.',
    lookalikeTaxa: ['Urtica', 'Dendrocnide'],
  },
];
