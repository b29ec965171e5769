import type { HelpTopic } from '../layout/HelpButton';

export const KNOT_HELP_TOPICS: HelpTopic[] = [
  {
    icon: 'gesture',
    title: 'Follow the bright rope',
    text: 'The part that you move is brighter and has arrows on it. Dashes show where it passes behind a pole.',
  },
  {
    icon: 'ray-end',
    title: 'End and standing part',
    text: 'You tie with the end, which has a band on its tip. The standing part is the rest of the rope, which takes the load.',
  },
  {
    icon: 'flip-horizontal',
    title: 'Left-handed?',
    text: 'The mirror button at the top of a guide flips every picture.',
  },
  {
    icon: 'alert-outline',
    title: 'Test before you trust',
    text: 'Tighten each knot and try it with a light load. These guides do not replace climbing or rescue training.',
  },
];
