import { observer } from 'mobx-react-lite';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Columns } from '../../components/Columns';
import { Figure } from '../../components/Figure';
import { Hint } from '../../components/Hint';
import type { HelpTopic } from '../../components/layout/HelpButton';
import { Screen } from '../../components/layout/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { SoundNotice } from '../../components/SoundNotice';
import { METRONOME_BEATS_PER_MINUTE } from '../../domain/sounds/sounds';
import { useStores } from '../../hooks/useStores';
import type { ScreenProps } from '../../navigation/routes';
import { formatTimer } from '../../utils/timeFormat';
import { BeatDisc } from './components/BeatDisc';

const MODE_OPTIONS = [
  { value: 'withBreaths', label: '30 pushes, 2 breaths' },
  { value: 'compressionsOnly', label: 'Pushes only' },
] as const;

const HELP_TOPICS: HelpTopic[] = [
  {
    icon: 'heart-pulse',
    title: 'Push on every click',
    text: 'Use it when someone does not respond and is not breathing normally. Call on speaker and start at once.',
  },
  {
    icon: 'lungs',
    title: 'Breathe on each low tone',
    text: 'After 30 clicks, two low tones time two breaths. If you cannot give breaths, choose Pushes only.',
  },
  {
    icon: 'cellphone-lock',
    title: 'It keeps going',
    text: 'The beat continues on other screens, with the phone locked and on silent. A phone call pauses the sound.',
  },
];

export const CprMetronomeScreen = observer(function CprMetronomeScreen({
  navigation,
}: ScreenProps<'CprMetronome'>) {
  const { metronome } = useStores();
  return (
    <Screen
      title="CPR metronome"
      helpTopics={HELP_TOPICS}
      primaryAction={
        metronome.isRunning && (
          <Button
            label="Stop metronome"
            icon="stop"
            variant="secondary"
            onPress={() => metronome.stopBeat()}
          />
        )
      }
    >
      <BeatDisc />
      <SoundNotice />
      <SegmentedControl
        label="Pattern"
        options={MODE_OPTIONS}
        selectedValue={metronome.mode}
        onChange={(mode) => metronome.setMode(mode)}
      />
      <Card>
        <Columns>
          <Figure label="Elapsed" value={formatTimer(metronome.elapsedMs)} />
          <Figure
            label="Rate"
            value={String(METRONOME_BEATS_PER_MINUTE)}
            unit="a minute"
          />
        </Columns>
      </Card>
      <Columns>
        <Button
          label="Adult CPR"
          icon="human-male"
          variant="secondary"
          onPress={() =>
            navigation.navigate('FirstAidGuide', { guideId: 'adultCpr' })
          }
        />
        <Button
          label="Child CPR"
          icon="human-child"
          variant="secondary"
          onPress={() =>
            navigation.navigate('FirstAidGuide', { guideId: 'childCpr' })
          }
        />
      </Columns>
      <Hint icon="account-switch-outline">
        Push the centre of the chest 5 to 6 cm (2 to 2.4 in), or a third of its
        depth for a child or baby. Swap with a helper every 2 minutes.
      </Hint>
    </Screen>
  );
});
