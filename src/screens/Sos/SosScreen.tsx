import { observer } from 'mobx-react-lite';
import { Hint } from '../../components/Hint';
import type { HelpTopic } from '../../components/layout/HelpButton';
import { Screen } from '../../components/layout/Screen';
import { ListCard } from '../../components/ListCard';
import { PositionCard } from '../../components/position/PositionCard';
import { HoldToStopButton } from '../../components/sos/HoldToStopButton';
import { ToggleRow } from '../../components/ToggleRow';
import { useStores } from '../../hooks/useStores';
import { MorseStrip } from './components/MorseStrip';
import { SignalDisc } from './components/SignalDisc';
import { SignalNotices } from './components/SignalNotices';

const HELP_TOPICS: HelpTopic[] = [
  {
    icon: 'alarm-light-outline',
    title: 'For people who can see or hear you',
    text: 'It repeats three short, three long and three short signals. It does not call or message anyone.',
  },
  {
    icon: 'battery-heart-variant',
    title: 'Make the battery last',
    text: 'Signal when you see or hear people, and stop in between. Light carries furthest at night.',
  },
  {
    icon: 'cellphone-lock',
    title: 'With the phone locked',
    text: 'The sound continues, also on silent. Android keeps flashing, but an iPhone turns the light off. Closing the app stops both.',
  },
  {
    icon: 'flash-alert-outline',
    title: 'Flashing light',
    text: 'Point it away from anyone who is sensitive to flashing.',
  },
];

const LOCK_SCREEN_HINTS = {
  ios: 'Keep this app open. An iPhone turns the light off when it is locked.',
  android: 'The signal continues on other screens and with the phone locked.',
};

export const SosScreen = observer(function SosScreen() {
  const { preferences, services, sos, torch } = useStores();
  const { soundOn, strobeOn } = preferences.settings;

  return (
    <Screen
      title="SOS"
      helpTopics={HELP_TOPICS}
      primaryAction={sos.isRunning && <HoldToStopButton />}
    >
      <SignalDisc />
      <MorseStrip />
      <SignalNotices />
      <ListCard>
        <ToggleRow
          title="Light"
          detail={
            torch.isAvailable ? undefined : 'No torch, so the screen flashes'
          }
          icon="flashlight"
          isOn={strobeOn}
          onChange={(isOn) =>
            void preferences.updateSettings({ strobeOn: isOn })
          }
        />
        <ToggleRow
          title="Sound"
          icon="volume-high"
          isOn={soundOn}
          onChange={(isOn) =>
            void preferences.updateSettings({ soundOn: isOn })
          }
        />
      </ListCard>
      <PositionCard />
      {sos.isRunning ? (
        <Hint icon="cellphone-lock">
          {LOCK_SCREEN_HINTS[services.device.platform]}
        </Hint>
      ) : (
        <Hint icon="information-outline">
          This signals to people nearby. It does not call or message anyone.
        </Hint>
      )}
    </Screen>
  );
});
