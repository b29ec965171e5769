import type { FirstAidGuide } from '../FirstAidGuide';

export const RADIO_CALL_GUIDE: FirstAidGuide = {
  title: 'Radio call',
  summary: 'Make a Mayday call and give your position',
  thumbnail: 'callMayday',
  keywords: [
    'mayday',
    'pan pan',
    'VHF',
    'channel 16',
    'walkie talkie',
    'call for help',
    'search and rescue',
    'coast guard',
  ],
  signs: [
    'MAYDAY: someone is in grave and immediate danger.',
    'PAN-PAN: it is urgent, but no life is at risk yet.',
  ],
  procedure: {
    steps: [
      {
        title: 'Pick the channel',
        text: 'On a marine VHF radio, use channel 16. On any other, use the channel that rangers or your group listen to.',
        illustration: 'pickChannel',
      },
      {
        title: 'Call Mayday',
        text: 'Hold the talk button. Say “Mayday” three times, then “This is” and your name three times.',
        illustration: 'callMayday',
      },
      {
        title: 'Give your position',
        text: 'Say “Mayday” and your name once more. Name the coordinate format, then read each digit on its own. Add a landmark.',
        illustration: 'givePosition',
        control: 'radioReadout',
      },
      {
        title: 'Say what you need',
        text: 'Say what happened, what help you need and how many you are. End with “Over”.',
        illustration: 'describeEmergency',
      },
      {
        title: 'Let go and listen',
        text: 'Release the button. Ask whoever answers to read your position back. No answer? Repeat the call.',
        illustration: 'listenForReply',
      },
    ],
  },
  doNot: [
    'round your coordinates.',
    'move after giving your position, unless you are in danger.',
  ],
  evacuate: [],
  sources: [
    'Kiwi Association of Sea Kayakers: the Mayday and Pan-Pan call format',
    'Mountain Rescue England and Wales: In case of emergency',
    'US National SAR Committee: Georeferencing Matrix',
  ],
};
