import type { Hazard } from './Hazard';

export const INVERTEBRATES: readonly Hazard[] = [
  {
    name: 'Spider, scorpion or tick',
    taxa: ['Arachnida'],
    kind: 'venomous',
    caution:
      'Treat it as venomous, whatever name is shown. Do not touch it, and shake out boots and bedding.',
    lookalikeTaxa: [
      'Latrodectus',
      'Loxosceles',
      'Atrax',
      'Centruroides',
      'Ixodes',
    ],
  },
  {
    name: 'Widow and redback spiders',
    taxa: ['Latrodectus'],
    kind: 'venomous',
    caution:
      'A bite causes spreading pain, cramps and sweating. Call a poison centre.',
  },
  {
    name: 'Recluse spider',
    taxa: ['Loxosceles'],
    kind: 'venomous',
    caution: 'A bite that is hardly felt can become a deep wound over days.',
  },
  {
    name: 'Funnel-web spider',
    taxa: ['Atrax', 'Hadronyche'],
    kind: 'venomous',
    caution:
      'A bite can kill quickly. Apply a pressure bandage and call for rescue.',
  },
  {
    name: 'Tarantula',
    taxa: ['Theraphosidae'],
    kind: 'venomous',
    caution: 'Its bite is painful, and it can flick hairs that injure eyes.',
    lookalikeTaxa: ['Atrax'],
  },
  {
    name: 'Scorpion',
    taxa: ['Scorpiones', 'Centruroides', 'Androctonus', 'Leiurus'],
    kind: 'venomous',
    caution:
      'A sting is urgent for a child, or with twitching or trouble breathing.',
  },
  {
    name: 'Tick',
    taxa: ['Ixodida', 'Ixodes', 'Amblyomma', 'Dermacentor'],
    kind: 'disease',
    caution:
      'It can pass on disease or cause paralysis. Do not squeeze or burn it.',
  },
  {
    name: 'Centipede',
    taxa: ['Chilopoda', 'Scolopendra'],
    kind: 'venomous',
    caution: 'Its bite causes intense pain and swelling.',
  },
  {
    name: 'Bee',
    taxa: [
      'Anthophila',
      'Apis',
      'Bombus',
      'Xylocopa',
      'Anthidium',
      'Megachile',
      'Melissodes',
    ],
    kind: 'venomous',
    caution:
      'Stings can cause anaphylaxis. Move away, and get any sting out quickly.',
  },
  {
    name: 'Wasp and hornet',
    taxa: ['Vespa', 'Vespula', 'Dolichovespula', 'Polistes', 'Brachygastra'],
    kind: 'venomous',
    caution:
      'It stings repeatedly and defends its nest in numbers. Stings can cause anaphylaxis.',
  },
  {
    name: 'Solitary wasp and velvet ant',
    taxa: [
      'Dasymutilla',
      'Ammophila procera',
      'Ancistrocerus',
      'Chalybion',
      'Eremnophila',
      'Eumenes',
      'Monobia',
      'Sceliphron',
      'Scolia',
      'Sphecius',
      'Sphex',
    ],
    kind: 'venomous',
    caution: 'It gives a painful sting when handled or stepped on.',
    lookalikeTaxa: ['Vespa'],
  },
  {
    name: 'Stinging ant',
    taxa: [
      'Formicidae',
      'Solenopsis',
      'Pogonomyrmex',
      'Pseudomyrmex',
      'Myrmecia',
    ],
    kind: 'venomous',
    caution:
      'Many ants swarm and sting, which can cause anaphylaxis. Step away from the nest.',
  },
  {
    name: 'Hoverfly',
    taxa: ['Allograpta', 'Episyrphus', 'Eristalis', 'Toxomerus'],
    kind: 'lookalike',
    caution: 'It mimics stinging insects well enough to fool a camera.',
    lookalikeTaxa: ['Vespa', 'Apis'],
  },
  {
    name: 'Stinging caterpillar',
    taxa: [
      'Megalopyge',
      'Acharia',
      'Automeris',
      'Euclea',
      'Hemileuca',
      'Isa',
      'Lonomia',
    ],
    kind: 'venomous',
    caution:
      'The caterpillar has venomous spines. Lift them off the skin with tape. In South America, get urgent care: some cause fatal bleeding.',
  },
  {
    name: 'Hairy caterpillar',
    taxa: [
      'Thaumetopoea',
      'Euchaetes',
      'Halysidota',
      'Lophocampa',
      'Lymantria',
      'Orgyia',
    ],
    kind: 'irritant',
    caution:
      "The caterpillar's hairs cause a rash and can injure the eyes and airway.",
  },
  {
    name: 'Assassin bug',
    taxa: ['Arilus', 'Apiomerus', 'Zelus'],
    kind: 'venomous',
    caution: 'It gives a very painful bite when handled.',
  },
  {
    name: 'Two-striped walkingstick',
    taxa: ['Anisomorpha'],
    kind: 'irritant',
    caution: 'It sprays a fluid that burns the eyes. Keep your face away.',
  },
  {
    name: 'Mosquito',
    taxa: ['Aedes', 'Anopheles', 'Culex'],
    kind: 'disease',
    caution:
      'Its bite can pass on disease. Cover up, and see a doctor about any later fever.',
  },
];
