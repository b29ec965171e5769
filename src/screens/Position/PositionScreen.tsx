import { observer } from 'mobx-react-lite';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Hint } from '../../components/Hint';
import type { HelpTopic } from '../../components/layout/HelpButton';
import { Screen } from '../../components/layout/Screen';
import { CoordinateList } from '../../components/position/CoordinateList';
import { FixChips } from '../../components/position/FixChips';
import { useCurrentFix } from '../../components/position/useCurrentFix';
import { usePositionSharing } from '../../components/position/usePositionSharing';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import type { ScreenProps } from '../../navigation/routes';

const HELP_TOPICS: HelpTopic[] = [
  {
    icon: 'map-marker-radius-outline',
    title: 'Which format to give',
    text: 'Give the one you are asked for. Ground teams often use MGRS, and aircraft use degrees and minutes. A Plus Code suits a text to a friend.',
  },
  {
    icon: 'crosshairs-gps',
    title: 'Accuracy and elevation',
    text: 'You are probably within the ± distance of the position shown. Elevation is GPS height above sea level. Both improve under open sky.',
  },
  {
    icon: 'clock-alert-outline',
    title: 'Stale positions',
    text: 'A position more than 2 minutes old is marked stale, here and in anything you copy or share.',
  },
  {
    icon: 'earth',
    title: 'WGS 84',
    text: 'This is the map datum that GPS uses. Name it if you are asked, because older paper maps can use another.',
  },
];

export const PositionScreen = observer(function PositionScreen({
  navigation,
}: ScreenProps<'Position'>) {
  const { fix, notice } = useCurrentFix();
  const { sharePosition } = usePositionSharing();
  const isNarrow = useIsNarrowWindow();

  if (fix === null) {
    return (
      <Screen title="Position" helpTopics={HELP_TOPICS}>
        {notice && <EmptyState {...notice} />}
      </Screen>
    );
  }
  const shareButton = (
    <Button
      label="Share as text"
      icon="share-variant-outline"
      variant="secondary"
      onPress={() => sharePosition(fix)}
    />
  );
  return (
    <Screen
      title="Position"
      helpTopics={HELP_TOPICS}
      primaryAction={
        <Button
          label="Read out over radio"
          icon="format-size"
          onPress={() => navigation.navigate('RadioReadout')}
        />
      }
      actions={!isNarrow && shareButton}
    >
      <FixChips fix={fix} />
      {notice && <Banner {...notice} />}
      <CoordinateList fix={fix} />
      {isNarrow && shareButton}
      <Hint icon="radio-handheld">
        Say which format you are reading first, then one character at a time.
        Ask them to read it back.
      </Hint>
    </Screen>
  );
});
