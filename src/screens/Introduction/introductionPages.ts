import type { ComponentType } from 'react';
import type { TimeOfDay } from '../../theme/landscapeColors';
import { NavigationScene } from './components/NavigationScene';
import type { SceneProps } from './components/SceneProps';
import { SignalScene } from './components/SignalScene';
import { TrailheadScene } from './components/TrailheadScene';

export interface IntroductionPage {
  title: string;
  text: string;
  Scene: ComponentType<SceneProps>;
  timeOfDay: TimeOfDay;
}

export const INTRODUCTION_PAGES: readonly IntroductionPage[] = [
  {
    title: 'Find your way with no signal',
    text: 'GPS, first aid and your trail back all work offline. There is no account, and your records stay on this phone.',
    Scene: NavigationScene,
    timeOfDay: 'morning',
  },
  {
    title: 'Help is on every screen',
    text: 'Tap SOS below for the emergency number, your position and first aid. It never contacts anyone by itself.',
    Scene: SignalScene,
    timeOfDay: 'dusk',
  },
  {
    title: 'Check before you set off',
    text: 'Tap the GPS and battery strip on Home for the Ready to go checklist. Do it while you still have signal.',
    Scene: TrailheadScene,
    timeOfDay: 'dawn',
  },
];
