import type { Hazard } from './Hazard';

export const REPTILES_AND_AMPHIBIANS: readonly Hazard[] = [
  {
    name: 'Snake',
    taxa: ['Serpentes'],
    kind: 'snakeVenom',
    caution:
      'Treat every snake as venomous, whatever name is shown. Back away, and never handle one, even dead.',
    lookalikeTaxa: [
      'Crotalus',
      'Agkistrodon',
      'Micrurus',
      'Vipera',
      'Pseudonaja',
      'Notechis',
      'Oxyuranus',
      'Acanthophis',
      'Naja',
      'Dendroaspis',
    ],
  },
  {
    name: 'Rattlesnake',
    taxa: ['Crotalus', 'Sistrurus'],
    kind: 'snakeVenom',
    caution: 'It can strike without rattling. Every bite needs urgent rescue.',
  },
  {
    name: 'Copperhead and cottonmouth',
    taxa: ['Agkistrodon'],
    kind: 'snakeVenom',
    caution:
      'It lies still in leaves or beside water. Every bite needs urgent rescue.',
  },
  {
    name: 'Coral snake',
    taxa: ['Micrurus'],
    kind: 'snakeVenom',
    caution:
      'Paralysis can start many hours after a bite that hardly hurts. Colour rhymes are unreliable.',
  },
  {
    name: 'Adder and viper',
    taxa: ['Vipera', 'Cerastes', 'Bitis', 'Echis', 'Daboia'],
    kind: 'snakeVenom',
    caution:
      'A bite causes swelling, bleeding and collapse. Every bite needs urgent rescue.',
  },
  {
    name: 'Brown snake',
    taxa: ['Pseudonaja'],
    kind: 'snakeVenom',
    caution:
      'A bite that barely shows can cause sudden collapse. Keep still and call for rescue.',
  },
  {
    name: 'Tiger snake',
    taxa: ['Notechis'],
    kind: 'snakeVenom',
    caution: 'It is not always striped. A bite causes paralysis and bleeding.',
  },
  {
    name: 'Taipan',
    taxa: ['Oxyuranus'],
    kind: 'snakeVenom',
    caution: 'A bite can kill quickly. Keep still and call for rescue.',
  },
  {
    name: 'Death adder',
    taxa: ['Acanthophis'],
    kind: 'snakeVenom',
    caution:
      'It hides in leaf litter and does not move away. A bite causes paralysis.',
  },
  {
    name: 'Cobra',
    taxa: ['Naja'],
    kind: 'snakeVenom',
    caution:
      'A bite can paralyse breathing, and some kinds spit venom at the eyes.',
  },
  {
    name: 'Mamba and boomslang',
    taxa: ['Dendroaspis', 'Dispholidus'],
    kind: 'snakeVenom',
    caution: 'It is fast and climbs well. Every bite needs urgent rescue.',
  },
  {
    name: 'Sea snake',
    taxa: ['Hydrophiinae'],
    kind: 'snakeVenom',
    caution: 'A painless bite can cause paralysis. Leave a stranded one alone.',
  },
  {
    name: 'Python and boa',
    taxa: ['Python', 'Boa'],
    kind: 'attack',
    caution: 'A large one can overpower a person, and its bite cuts deeply.',
  },
  {
    name: 'Gila monster',
    taxa: ['Heloderma'],
    kind: 'snakeVenom',
    caution: 'It bites hard, holds on and injects a very painful venom.',
  },
  {
    name: 'Komodo dragon and monitor lizards',
    taxa: ['Varanus'],
    kind: 'attack',
    caution: 'Its bite tears deeply and bleeds heavily. Keep well back.',
  },
  {
    name: 'Crocodile and alligator',
    taxa: ['Crocodylus', 'Alligator'],
    kind: 'attack',
    caution:
      'It lunges from the water faster than you can react. Move well back from the edge.',
  },
  {
    name: 'Newt and salamander',
    taxa: [
      'Salamandra',
      'Ambystoma',
      'Lissotriton',
      'Notophthalmus',
      'Taricha',
    ],
    kind: 'poisonous',
    caution:
      'Its skin is poisonous, and swallowing some kinds can kill. Wash your hands.',
  },
  {
    name: 'Cane toad and other toads',
    taxa: ['Rhinella', 'Incilius', 'Bufo'],
    kind: 'poisonous',
    caution:
      'Poison from its skin and eggs can stop the heart. Keep it away from your mouth and eyes.',
  },
  {
    name: 'Frog',
    taxa: ['Ascaphus', 'Hylidae', 'Lithobates'],
    kind: 'lookalike',
    caution:
      'A photo cannot tell a frog from a poisonous toad. Do not handle it.',
    lookalikeTaxa: ['Rhinella'],
  },
];
