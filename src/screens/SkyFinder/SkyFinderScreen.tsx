import { observer } from 'mobx-react-lite';
import { EmptyState } from '../../components/EmptyState';
import type { HelpTopic } from '../../components/layout/HelpButton';
import { Screen } from '../../components/layout/Screen';
import { useLocationNotice } from '../../components/permissions/useLocationNotice';
import { useLocationWatch } from '../../hooks/useLocationWatch';
import { useSharedResource } from '../../hooks/useSharedResource';
import { useStores } from '../../hooks/useStores';
import { SkyInstrument } from './components/SkyInstrument';
import { useSkyScene } from './useSkyScene';

const HELP_TOPICS: HelpTopic[] = [
  {
    icon: 'star-four-points-outline',
    title: 'North of the equator',
    text: "The two stars at the end of the Big Dipper's bowl point to Polaris, about five times their spacing away. The W of Cassiopeia is on its other side.",
  },
  {
    icon: 'creation-outline',
    title: 'South of the equator',
    text: 'No bright star marks the pole. Extend the long arm of the Southern Cross by four and a half times its length. South is straight below.',
  },
  {
    icon: 'white-balance-sunny',
    title: 'By day',
    text: 'Use the sun or the moon, and never look straight at the sun. Under cloud, hold the phone flat to see a compass.',
  },
  {
    icon: 'compass-outline',
    title: 'Trust the sky over the phone',
    text: 'If a marker sits to one side of the real star, sun or moon, the compass is off by that much.',
  },
];

const NoPositionState = observer(function NoPositionState() {
  const notice = useLocationNotice(
    'Backbearing needs your position to know where the stars are.',
  );
  return notice && <EmptyState {...notice} />;
});

export const SkyFinderScreen = observer(function SkyFinderScreen() {
  const scene = useSkyScene();
  useLocationWatch('instrument');
  useSharedResource(useStores().device.keepAwake);

  return (
    <Screen title="Sky Finder" helpTopics={HELP_TOPICS}>
      {scene ? <SkyInstrument scene={scene} /> : <NoPositionState />}
    </Screen>
  );
});
