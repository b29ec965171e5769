import type { Hazard } from './Hazard';

export const SEA_LIFE: readonly Hazard[] = [
  {
    name: 'Shark',
    taxa: ['Carcharodon', 'Galeocerdo', 'Sphyrna'],
    kind: 'attack',
    caution: 'Leave the water calmly and keep it in sight.',
  },
  {
    name: 'Ray',
    taxa: ['Myliobatiformes', 'Torpediniformes'],
    kind: 'venomous',
    caution:
      'Rays defend themselves with a venomous barb or a shock. Shuffle your feet in the shallows.',
  },
  {
    name: 'Jellyfish',
    taxa: ['Medusozoa'],
    kind: 'venomous',
    caution: 'The tentacles sting even when it is dead on the beach.',
    lookalikeTaxa: ['Chironex'],
  },
  {
    name: 'Box jellyfish',
    taxa: ['Chironex'],
    kind: 'venomous',
    caution:
      'A large sting can stop the heart in minutes. Leave the water, pour on vinegar and call for rescue.',
  },
  {
    name: 'Sea urchin, anemone and coral',
    taxa: ['Echinoidea', 'Actiniaria', 'Scleractinia'],
    kind: 'venomous',
    caution:
      'Spines and stinging cells leave painful wounds that easily become infected.',
  },
  {
    name: 'Sea snail',
    taxa: ['Strombidae'],
    kind: 'lookalike',
    caution:
      'A cone snail has a similar shell and can kill. Do not pick up a live shell.',
    lookalikeTaxa: ['Conus'],
  },
  {
    name: 'Cone snail',
    taxa: ['Conus'],
    kind: 'venomous',
    caution:
      'Its sting can paralyse breathing. Apply a pressure bandage and call for rescue.',
  },
  {
    name: 'Lionfish',
    taxa: ['Pterois'],
    kind: 'venomous',
    caution: 'Its spines inject a very painful venom, even after it dies.',
  },
  {
    name: 'Pufferfish',
    taxa: ['Tetraodontidae'],
    kind: 'deadly',
    caution:
      'Eating it paralyses breathing. Cooking does not remove the poison.',
  },
  {
    name: 'Sea lion',
    taxa: ['Otariidae'],
    kind: 'attack',
    caution:
      'It is fast on land and bites deeply. Do not get between it and the water.',
  },
];
