import { observer } from 'mobx-react-lite';
import { BatterySaverOffer } from '../../components/battery/BatterySaverOffer';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { TOOL_SECTIONS } from '../../data/tools';
import { useLocationWatch } from '../../hooks/useLocationWatch';
import { useStores } from '../../hooks/useStores';
import { Introduction } from '../Introduction/Introduction';
import { HomeHeader } from './components/HomeHeader';
import { StatusStrip } from './components/StatusStrip';
import { ToolGrid } from './components/ToolGrid';
import { useDeferredCollections } from './useDeferredCollections';

export const HomeScreen = observer(function HomeScreen() {
  const { preferences } = useStores();
  useLocationWatch('status');
  useDeferredCollections();

  if (!preferences.settings.hasSeenIntroduction) {
    return <Introduction />;
  }
  return (
    <ScreenFrame header={<HomeHeader />}>
      <StatusStrip />
      <BatterySaverOffer />
      {TOOL_SECTIONS.map((section) => (
        <ToolGrid key={section.title} section={section} />
      ))}
    </ScreenFrame>
  );
});
