import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { Banner } from '../../components/Banner';
import { EmptyState } from '../../components/EmptyState';
import { Hint } from '../../components/Hint';
import type { HelpTopic } from '../../components/layout/HelpButton';
import { Screen } from '../../components/layout/Screen';
import { FixChips } from '../../components/position/FixChips';
import { useCurrentFix } from '../../components/position/useCurrentFix';
import { showToast } from '../../components/ToastHost';
import { useSharedResource } from '../../hooks/useSharedResource';
import { useStores } from '../../hooks/useStores';
import type { ScreenProps } from '../../navigation/routes';
import { SpokenCoordinate } from './components/SpokenCoordinate';
import { UpdatePrompt } from './components/UpdatePrompt';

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
  route,
}: ScreenProps<'RadioReadout'>) {
  const { fix: currentFix, notice } = useCurrentFix();
  useSharedResource(useStores().device.keepAwake);

  // Digits that changed halfway through a reading would mix two positions.
  const [frozenFix, setFrozenFix] = useState(currentFix);
  if (frozenFix === null && currentFix !== null) {
    setFrozenFix(currentFix);
  }
  const givenFix = route.params?.fix;
  const fix = givenFix ?? frozenFix;

  function updateFix(): void {
    setFrozenFix(currentFix);
    showToast('Updated. Read it again from the start.');
  }

  if (fix === null) {
    return (
      <Screen title="Radio read-out" helpTopics={HELP_TOPICS}>
        {notice && <EmptyState {...notice} />}
      </Screen>
    );
  }

  const newerFix =
    givenFix === undefined && currentFix !== fix ? currentFix : null;
  return (
    <Screen
      title="Radio read-out"
      helpTopics={HELP_TOPICS}
      actions={
        newerFix && (
          <UpdatePrompt
            frozenFix={fix}
            newerFix={newerFix}
            onUpdate={updateFix}
          />
        )
      }
    >
      <FixChips fix={fix} />
      <SpokenCoordinate position={fix} />
      {givenFix === undefined && notice !== null ? (
        <Banner {...notice} />
      ) : (
        <Hint icon="lock-outline">
          This position holds still while you read. Ask them to read it back.
        </Hint>
      )}
    </Screen>
  );
});
