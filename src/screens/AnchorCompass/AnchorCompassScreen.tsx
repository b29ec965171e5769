import { observer } from 'mobx-react-lite';
import { useEffect, useState } from 'react';
import { Button } from '../../components/Button';
import { CollectionLoader } from '../../components/CollectionLoader';
import { GuidanceNotices } from '../../components/guidance/GuidanceNotices';
import type { HelpTopic } from '../../components/layout/HelpButton';
import { Screen } from '../../components/layout/Screen';
import { useLocationWatch } from '../../hooks/useLocationWatch';
import { useStores } from '../../hooks/useStores';
import type { ScreenProps } from '../../navigation/routes';
import { ActiveAnchorCard } from './components/ActiveAnchorCard';
import { AnchorInstrument } from './components/AnchorInstrument';
import { AnchorSheets, type AnchorSheetState } from './components/AnchorSheets';

const HELP_TOPICS: HelpTopic[] = [
  {
    icon: 'map-marker-plus-outline',
    title: 'Pin before you leave',
    text: 'Pin your camp or vehicle while you stand beside it. You can also pick a waypoint, or type coordinates that you were given.',
  },
  {
    icon: 'navigation-outline',
    title: 'Follow the arrow',
    text: 'Hold the phone flat or upright, away from metal, and turn until the arrow points straight up.',
  },
  {
    icon: 'image-filter-hdr-outline',
    title: 'It is a straight line',
    text: 'The arrow knows nothing of cliffs or rivers. To go back along your own trail, use Retrace in the Odometer.',
  },
  {
    icon: 'compass-outline',
    title: 'True or magnetic',
    text: 'Use the true bearing on a map. Set the magnetic bearing on a hand compass, and you can put the phone away.',
  },
];

export const AnchorCompassScreen = observer(function AnchorCompassScreen({
  route,
}: ScreenProps<'AnchorCompass'>) {
  const { anchors } = useStores();
  const [sheet, setSheet] = useState<AnchorSheetState | null>(null);
  const anchor = anchors.activeAnchor;
  const target = route.params?.target;
  useLocationWatch('instrument');

  useEffect(() => {
    if (target !== undefined) {
      setSheet({ name: 'coordinates', target: target ?? undefined });
    }
  }, [target]);

  return (
    <Screen title="Anchor Compass" helpTopics={HELP_TOPICS}>
      <CollectionLoader repository={anchors.repository} itemsName="anchors">
        <ActiveAnchorCard
          anchor={anchor}
          onPress={() => setSheet({ name: 'list' })}
        />
        <GuidanceNotices />
        <AnchorInstrument anchor={anchor} />
      </CollectionLoader>
      <Button
        label="Pin this spot"
        icon="map-marker-plus-outline"
        variant={anchor ? 'secondary' : 'primary'}
        onPress={() => setSheet({ name: 'pin' })}
      />
      {sheet && <AnchorSheets sheet={sheet} onChange={setSheet} />}
    </Screen>
  );
});
