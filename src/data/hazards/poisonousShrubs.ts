import type { Hazard } from './Hazard';

export const POISONOUS_SHRUBS: readonly Hazard[] = [
  {
    name: 'Rhododendron and mountain laurel',
    taxa: ['Rhododendron', 'Kalmia', 'Chamaedaphne', 'Pieris japonica'],
    kind: 'poisonous',
    caution:
      'Leaves, flowers and nectar slow the heart and drop blood pressure. Do not brew them.',
  },
  {
    name: 'Holly',
    taxa: ['Ilex'],
    kind: 'poisonous',
    caution: 'The berries cause vomiting, diarrhoea and drowsiness.',
  },
  {
    name: 'Buckeye and horse chestnut',
    taxa: ['Aesculus', 'Ungnadia'],
    kind: 'poisonous',
    caution:
      'The glossy seeds pass for chestnuts and cause vomiting and weakness.',
  },
  {
    name: 'Elder',
    taxa: ['Sambucus'],
    kind: 'poisonous',
    caution: 'Leaves, stems, roots and berries can cause severe vomiting.',
    lookalikeTaxa: ['Cicuta'],
  },
  {
    name: 'Wild cherry and cherry laurel',
    taxa: ['Prunus'],
    kind: 'poisonous',
    caution:
      'Its leaves, bark and fruit stones release cyanide, and deadly berries pass for its fruit. Do not eat any part.',
    lookalikeTaxa: ['Atropa'],
  },
  {
    name: 'Mistletoe',
    taxa: ['Viscum', 'Phoradendron'],
    kind: 'poisonous',
    caution: 'The berries and leaves cause vomiting and can slow the heart.',
  },
  {
    name: 'Ivy',
    taxa: ['Hedera'],
    kind: 'poisonous',
    caution:
      'The berries and leaves cause vomiting, and the sap can raise a rash.',
    lookalikeTaxa: ['Toxicodendron'],
  },
  {
    name: 'Virginia creeper',
    taxa: ['Parthenocissus'],
    kind: 'poisonous',
    caution:
      'The berries burn the mouth and gut. It often grows tangled with poison ivy.',
    lookalikeTaxa: ['Toxicodendron', 'Menispermum'],
  },
  {
    name: 'Privet',
    taxa: ['Ligustrum'],
    kind: 'poisonous',
    caution: 'The black berries and the leaves cause vomiting and diarrhoea.',
  },
  {
    name: 'Spindle and bittersweet',
    taxa: ['Euonymus', 'Celastrus'],
    kind: 'poisonous',
    caution:
      'The bright fruit causes vomiting and weakness, sometimes hours later.',
  },
  {
    name: 'Buckthorn',
    taxa: ['Rhamnus', 'Frangula'],
    kind: 'poisonous',
    caution: 'The berries and bark cause violent diarrhoea and dehydration.',
  },
  {
    name: 'Honeysuckle and snowberry',
    taxa: ['Lonicera', 'Symphoricarpos'],
    kind: 'poisonous',
    caution: 'The berries of many kinds cause vomiting and dizziness.',
    lookalikeTaxa: ['Gelsemium'],
  },
  {
    name: 'Laburnum and broom',
    taxa: ['Laburnum', 'Cytisus', 'Genista', 'Spartium', 'Ulex'],
    kind: 'poisonous',
    caution:
      'The pods and seeds cause vomiting and can upset the heart and breathing.',
  },
  {
    name: 'Wisteria and black locust',
    taxa: ['Wisteria', 'Robinia'],
    kind: 'poisonous',
    caution: 'The seeds, pods and bark cause severe vomiting.',
  },
  {
    name: 'Mescal bean, kōwhai and coral bean',
    taxa: ['Sophora', 'Erythrina'],
    kind: 'poisonous',
    caution:
      'The hard, bright seeds can cause vomiting and paralysis when chewed.',
    lookalikeTaxa: ['Abrus'],
  },
  {
    name: 'Lantana',
    taxa: ['Lantana'],
    kind: 'poisonous',
    caution: 'The berries and leaves cause vomiting and weakness.',
  },
  {
    name: 'Chinaberry',
    taxa: ['Melia'],
    kind: 'poisonous',
    caution:
      'The yellow berries cause vomiting and seizures, and have killed children.',
  },
  {
    name: 'Heavenly bamboo, hydrangea and toyon',
    taxa: ['Nandina', 'Hydrangea', 'Heteromeles'],
    kind: 'poisonous',
    caution: 'The leaves, buds or berries release cyanide when chewed.',
  },
  {
    name: 'Physic nut and tallow tree',
    taxa: ['Jatropha', 'Triadica'],
    kind: 'poisonous',
    caution: 'The seeds cause violent vomiting, and the sap irritates skin.',
    lookalikeTaxa: ['Ricinus', 'Hippomane'],
  },
  {
    name: 'Karaka',
    taxa: ['Corynocarpus'],
    kind: 'poisonous',
    caution: 'Eating its orange fruit can cause convulsions and paralysis.',
  },
  {
    name: 'Ngaio',
    taxa: ['Myoporum'],
    kind: 'poisonous',
    caution: 'The leaves and berries damage the liver.',
  },
];
