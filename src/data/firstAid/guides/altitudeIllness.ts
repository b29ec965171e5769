import type { FirstAidGuide } from '../FirstAidGuide';
import { IFRC_2025_SOURCE } from './sources';

export const ALTITUDE_ILLNESS_GUIDE: FirstAidGuide = {
  title: 'Altitude illness',
  summary: 'Headache or breathlessness up high',
  thumbnail: 'descend',
  keywords: [
    'altitude sickness',
    'mountain sickness',
    'AMS',
    'HACE',
    'HAPE',
    'thin air',
    'headache',
    'short of breath',
    'shortness of breath',
    'high elevation',
  ],
  signs: [
    'Headache with nausea, dizziness or tiredness, 6 to 24 hours after going above 2,500 m (8,200 ft).',
    'Danger: confusion, staggering or breathlessness at rest.',
  ],
  procedure: {
    steps: [
      {
        title: 'Stop climbing',
        text: 'Confused, staggering or breathless at rest? Go down now. Otherwise rest, and take ibuprofen or paracetamol (acetaminophen) as the packet says. Worse, or no better in 24 hours? Go down at least 500 m (1,600 ft).',
        illustration: 'stopAscent',
      },
      {
        title: 'Test their balance',
        text: 'Have them walk heel to toe along a line. Staggering, confusion or odd behaviour can mean swelling of the brain.',
        illustration: 'heelToToe',
      },
      {
        title: 'Check their breathing',
        text: 'Breathlessness at rest, a cough, gurgling or pink froth can mean fluid in the lungs.',
        illustration: 'checkBreathlessness',
      },
      {
        title: 'Go down now',
        text: 'With either danger sign, call and go down about 1,000 m (3,300 ft), even at night. Carry their pack, or carry them. Give oxygen and their own altitude medicine if you have them.',
        illustration: 'descend',
        control: 'getHelp',
      },
    ],
  },
  doNot: [
    'go higher with symptoms.',
    'put off going down because medicine or oxygen helps.',
    'leave them alone or send them down alone.',
  ],
  evacuate: [
    'Urgently: confusion, staggering or breathlessness at rest.',
    'Any illness that gets worse while resting.',
  ],
  sources: [
    IFRC_2025_SOURCE,
    'South African Medical Journal: review of acute altitude illness (2017)',
    'Medex: HACE',
    'Medicine for Mountaineering: the golden rules of altitude illness',
  ],
};
