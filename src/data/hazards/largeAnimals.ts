import type { Hazard } from './Hazard';

export const LARGE_ANIMALS: readonly Hazard[] = [
  {
    name: 'Bear',
    taxa: ['Ursus', 'Melursus'],
    kind: 'attack',
    caution:
      'Do not run. Speak calmly, stay together and back away. Never get near cubs or food.',
  },
  {
    name: 'Cougar',
    taxa: ['Puma'],
    kind: 'attack',
    caution:
      'Do not run or crouch. Face it, look big and pick up children. Fight back if it attacks.',
  },
  {
    name: 'Wild cat',
    taxa: ['Panthera', 'Acinonyx', 'Lynx'],
    kind: 'attack',
    caution:
      'Do not run or turn your back. Stay together and back away slowly.',
  },
  {
    name: 'Wolf, coyote and dingo',
    taxa: ['Canis lupus', 'Canis rufus', 'Canis latrans', 'Canis dingo'],
    kind: 'attack',
    caution:
      'Do not run or feed it. Face it, make noise and back away. Any bite needs a doctor.',
  },
  {
    name: 'Hyena and wild dog',
    taxa: ['Hyaenidae', 'Cuon', 'Lycaon'],
    kind: 'attack',
    caution: 'It hunts in groups. Stay together, face it and back away.',
  },
  {
    name: 'Dog',
    taxa: ['Canis familiaris'],
    kind: 'rabies',
    caution:
      'A stray or guard dog may bite, and a photo can mistake a wolf for one. Any bite needs a doctor.',
    lookalikeTaxa: ['Canis lupus'],
  },
  {
    name: 'Fox, skunk and other small predators',
    taxa: [
      'Vulpes',
      'Urocyon',
      'Mephitidae',
      'Herpestidae',
      'Lutrinae',
      'Mustela',
      'Mustelidae',
      'Mustelinae',
    ],
    kind: 'rabies',
    caution:
      'It can carry rabies. Wash any bite or scratch well and get medical care urgently.',
  },
  {
    name: 'Wild boar',
    taxa: ['Sus', 'Phacochoerus'],
    kind: 'attack',
    caution:
      'It charges when cornered or with young. Give it a way out and get behind a tree.',
  },
  {
    name: 'Moose and elk',
    taxa: ['Alces', 'Cervus'],
    kind: 'attack',
    caution:
      'It charges when with a calf or in the autumn rut. Run, and get behind something solid.',
  },
  {
    name: 'Bison, buffalo and cattle',
    taxa: ['Bison', 'Bubalus', 'Syncerus', 'Bos'],
    kind: 'attack',
    caution:
      'It charges without warning and outruns you. Keep far back, above all from calves.',
    lookalikeTaxa: ['Alces'],
  },
  {
    name: 'Hoofed animal',
    taxa: ['Ovis', 'Capra', 'Alcelaphus', 'Camelus', 'Equus'],
    kind: 'attack',
    caution: 'It can kick, butt or gore when approached. Give it room.',
    lookalikeTaxa: ['Alces'],
  },
  {
    name: 'Hippopotamus',
    taxa: ['Hippopotamus'],
    kind: 'attack',
    caution: 'It is fast and aggressive. Never get between it and the water.',
  },
  {
    name: 'Elephant',
    taxa: ['Elephantidae', 'Elephas', 'Loxodonta'],
    kind: 'attack',
    caution:
      'It may charge, above all near calves. Leave quietly and keep downwind.',
  },
  {
    name: 'Monkey and ape',
    taxa: [
      'Macaca',
      'Papio',
      'Pan',
      'Gorilla',
      'Cebus',
      'Cercopithecus',
      'Colobinae',
      'Erythrocebus',
      'Pongo',
    ],
    kind: 'rabies',
    caution:
      'Hide food and do not stare. A bite or scratch can pass on rabies and needs urgent care.',
  },
  {
    name: 'Ostrich and cassowary',
    taxa: ['Struthio', 'Casuarius'],
    kind: 'attack',
    caution:
      'Its kick can cut deeply. Back away and keep something solid between you.',
  },
  {
    name: 'Platypus',
    taxa: ['Ornithorhynchus'],
    kind: 'venomous',
    caution:
      'The male has venomous spurs that cause extreme pain. Do not pick it up.',
  },
];
