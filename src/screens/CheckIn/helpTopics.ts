import type { HelpTopic } from '../../components/layout/HelpButton';

export const HELP_TOPICS: HelpTopic[] = [
  {
    icon: 'alarm',
    title: 'When the alarm sounds',
    text: 'You get a reminder 15 minutes before you are due back. If the grace period then ends without a check-in, the alarm sounds, and repeats every 5 minutes until you silence it here.',
  },
  {
    icon: 'message-off-outline',
    title: 'Nothing is sent to anyone',
    text: 'The alarm is on this phone only. Use Share plan while you have signal, so that someone at home knows when to call for help.',
  },
  {
    icon: 'map-marker-check-outline',
    title: 'Your last position',
    text: 'It is saved at the start and every 10 minutes. If you swipe the app away or restart the phone, the alarm stays set, but open Backbearing again to keep saving your position.',
  },
  {
    icon: 'volume-high',
    title: 'On a silenced phone',
    text: 'Android plays it at the alarm volume. An iPhone needs iOS 26 and your permission for alarms; otherwise keep Silent mode off.',
  },
];
