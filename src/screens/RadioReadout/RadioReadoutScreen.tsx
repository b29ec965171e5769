import { observer } from 'mobx-react-lite';
import { Banner } from '../../components/Banner';
import { EmptyState } from '../../components/EmptyState';
import { Hint } from '../../components/Hint';
import type { HelpTopic } from '../../components/layout/HelpButton';
import { Screen } from '../../components/layout/Screen';
import { FixChips } from '../../components/position/FixChips';
import { FixUpdatePrompt } from '../../components/position/FixUpdatePrompt';
import { GoToCoordinatesCard } from '../../components/position/GoToCoordinatesCard';
import { useCurrentFix } from '../../components/position/useCurrentFix';
import { useFrozenFix } from '../../components/position/useFrozenFix';
import { useSharedResource } from '../../hooks/useSharedResource';
import { useStores } from '../../hooks/useStores';
import type { ScreenProps } from '../../navigation/routes';
import { SpokenCoordinate } from './components/SpokenCoordinate';

const HELP_TOPICS: HelpTopic[] = [
  {
    icon: 'radio-handheld',
    title: 'What to say',
    text: 'Name the format, then say the word under each character, pausing between groups. Add the accuracy, the age and a landmark.',
  },
  {
    icon: 'account-voice',
    title: 'Why Tree, Fife and Niner',
    text: 'These are the standard radio pronunciations. They are harder to mishear through static.',
  },
  {
    icon: 'lock-outline',
    title: 'The position holds still',
    text: 'It never changes while you read, and the screen stays on. If you update it, read it again from the start.',
  },
];

export const RadioReadoutScreen = observer(function RadioReadoutScreen({
  navigation,
  route,
}: ScreenProps<'RadioReadout'>) {
  const { notice } = useCurrentFix();
  const { fix: frozenFix, update } = useFrozenFix();
  const fix = route.params?.fix ?? frozenFix;
  const isFromGps = route.params === undefined;
  useSharedResource(useStores().device.keepAwake);

  if (fix === null) {
    return (
      <Screen title="Radio read-out" helpTopics={HELP_TOPICS}>
        {notice && <EmptyState {...notice} />}
      </Screen>
    );
  }

  return (
    <Screen
      title="Radio read-out"
      helpTopics={HELP_TOPICS}
      primaryAction={isFromGps && update && <FixUpdatePrompt {...update} />}
    >
      <FixChips fix={fix} />
      <SpokenCoordinate position={fix} />
      {isFromGps && notice !== null ? (
        <Banner {...notice} />
      ) : (
        <Hint icon="lock-outline">
          This position holds still while you read. Ask them to read it back.
        </Hint>
      )}
      <GoToCoordinatesCard
        onPress={() => navigation.navigate('AnchorCompass', { target: null })}
      />
    </Screen>
  );
});
