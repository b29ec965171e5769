import type { Hazard } from './Hazard';

export const FUNGI: readonly Hazard[] = [
  {
    name: 'Wild fungus',
    taxa: ['Fungi'],
    kind: 'poisonous',
    caution:
      'Treat it as deadly. A photo cannot tell a death cap from any other mushroom, and cooking does not remove the poison.',
    lookalikeTaxa: [
      'Amanita phalloides',
      'Amanita virosa',
      'Galerina',
      'Cortinarius',
      'Gyromitra',
      'Lepiota',
      'Paxillus',
      'Amanita muscaria',
      'Clitocybe',
      'Chlorophyllum molybdites',
      'Omphalotus',
    ],
  },
  {
    name: 'Death cap',
    taxa: ['Amanita phalloides'],
    kind: 'deadly',
    caution:
      'Half a cap can destroy the liver. Nothing is felt for 6 to 24 hours, so get help at once.',
  },
  {
    name: 'Destroying angel',
    taxa: ['Amanita virosa', 'Amanita bisporigera', 'Amanita ocreata'],
    kind: 'deadly',
    caution:
      'This white mushroom destroys the liver. Nothing is felt for 6 to 24 hours, so get help at once.',
  },
  {
    name: 'Funeral bell',
    taxa: ['Galerina'],
    kind: 'deadly',
    caution:
      'This small brown mushroom grows on wood and has the same poison as the death cap.',
  },
  {
    name: 'Webcap',
    taxa: ['Cortinarius'],
    kind: 'deadly',
    caution: 'It causes kidney failure days or weeks after the meal.',
  },
  {
    name: 'False morel',
    taxa: ['Gyromitra'],
    kind: 'deadly',
    caution:
      'It causes seizures and liver failure. Even the cooking fumes are poisonous.',
  },
  {
    name: 'Dapperling',
    taxa: ['Lepiota'],
    kind: 'deadly',
    caution: 'This small parasol has the same poison as the death cap.',
  },
  {
    name: 'Brown roll-rim',
    taxa: ['Paxillus'],
    kind: 'deadly',
    caution:
      'It can destroy red blood cells, even in someone who has eaten it before.',
  },
  {
    name: 'Fly agaric and panther cap',
    taxa: ['Amanita muscaria', 'Amanita pantherina'],
    kind: 'poisonous',
    caution: 'It causes confusion, seizures and coma within a few hours.',
  },
  {
    name: 'Funnel and fibrecap',
    taxa: ['Clitocybe', 'Inocybe'],
    kind: 'poisonous',
    caution: 'It causes heavy sweating, a slow heart and trouble breathing.',
  },
  {
    name: 'Green-spored parasol',
    taxa: ['Chlorophyllum molybdites'],
    kind: 'poisonous',
    caution: 'It causes violent vomiting and bloody diarrhoea.',
  },
  {
    name: "Jack-o'-lantern",
    taxa: ['Omphalotus'],
    kind: 'poisonous',
    caution: 'This orange mushroom causes severe cramps and vomiting.',
  },
];
