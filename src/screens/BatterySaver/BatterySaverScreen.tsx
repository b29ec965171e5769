import { observer } from 'mobx-react-lite';
import { AppText } from '../../components/AppText';
import { BatterySaverSwitch } from '../../components/battery/BatterySaverSwitch';
import { Card } from '../../components/Card';
import type { HelpTopic } from '../../components/layout/HelpButton';
import { Screen } from '../../components/layout/Screen';
import { ListCard } from '../../components/ListCard';
import { ProgressBar } from '../../components/ProgressBar';
import { SectionLabel } from '../../components/SectionLabel';
import { TopicList, type Topic } from '../../components/TopicList';
import { useStores } from '../../hooks/useStores';
import { formatPercentage } from '../../utils/numbers';

const HELP_TOPICS: HelpTopic[] = [
  {
    icon: 'map-marker-path',
    title: 'A coarser trail',
    text: 'A recording takes a position about every 30 seconds, so it cuts corners and reads short on a winding path.',
  },
  {
    icon: 'compass-outline',
    title: 'Navigation stays exact',
    text: 'The map, compass and Position still follow every step while they are open.',
  },
  {
    icon: 'alarm',
    title: 'Alarms are unchanged',
    text: 'Your check-in sounds on time and still saves your position every 10 minutes.',
  },
];

const POWER_TIPS: Topic[] = [
  {
    icon: 'airplane',
    title: 'Use airplane mode',
    text: 'Searching for signal drains a phone, and GPS works without it. Leave it off if rescuers may call you.',
  },
  {
    icon: 'brightness-5',
    title: 'Dim the screen',
    text: 'Lock the phone whenever you are not reading it.',
  },
  {
    icon: 'snowflake',
    title: 'Keep the phone warm',
    text: 'Cold empties a battery. Use an inside pocket.',
  },
];

export const BatterySaverScreen = observer(function BatterySaverScreen() {
  const { battery, isBatteryLow } = useStores().device;
  return (
    <Screen title="Battery saver" helpTopics={HELP_TOPICS}>
      {battery && (
        <Card>
          <AppText variant="label" color="textMuted">
            {battery.isCharging ? 'Charging' : 'Battery left'}
          </AppText>
          <AppText
            variant="display"
            color={isBatteryLow ? 'dangerText' : 'text'}
          >
            {formatPercentage(battery.level)}
          </AppText>
          <ProgressBar label="Battery level" progress={battery.level} />
        </Card>
      )}
      <ListCard>
        <BatterySaverSwitch />
      </ListCard>
      <SectionLabel>Make it last longer</SectionLabel>
      <TopicList topics={POWER_TIPS} />
    </Screen>
  );
});
