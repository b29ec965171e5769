import type { HelpTopic } from '../../components/layout/HelpButton';
import { Screen } from '../../components/layout/Screen';
import { AltimeterCard } from './components/AltimeterCard';
import { CompassCard } from './components/CompassCard';
import { GpsCard } from './components/GpsCard';

const HELP_TOPICS: HelpTopic[] = [
  {
    icon: 'compass-outline',
    title: 'Compass',
    text: 'Anchor Compass, Retrace and Sky Finder rely on it. Calibrate it at the trailhead, away from your vehicle.',
  },
  {
    icon: 'gauge',
    title: 'Altimeter',
    text: 'It drifts with the weather. Calibrate it whenever you reach a known elevation.',
  },
  {
    icon: 'satellite-variant',
    title: 'GPS',
    text: 'It needs no calibration and no signal, only a view of the sky.',
  },
];

/** Separate from Settings, so that the sensors run only when the user asks to see them. */
export function SensorsScreen() {
  return (
    <Screen title="Sensors" helpTopics={HELP_TOPICS}>
      <CompassCard />
      <AltimeterCard />
      <GpsCard />
    </Screen>
  );
}
