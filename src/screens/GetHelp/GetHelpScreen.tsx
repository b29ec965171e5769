import { BatterySaverOffer } from '../../components/battery/BatterySaverOffer';
import type { HelpTopic } from '../../components/layout/HelpButton';
import { Screen } from '../../components/layout/Screen';
import { PositionCard } from '../../components/position/PositionCard';
import { EmergencyContactButtons } from './components/EmergencyContactButtons';
import { ResourceChips } from './components/ResourceChips';
import { SituationAdvice } from './components/SituationAdvice';

const HELP_TOPICS: HelpTopic[] = [
  {
    icon: 'phone',
    title: 'Try the call even with no bars',
    text: 'In most countries an emergency call can use any network in range, and some phones offer a satellite link when it fails.',
  },
  {
    icon: 'earth',
    title: 'Which number',
    text: "The number follows your phone's region. In another country, choose Abroad?",
  },
  {
    icon: 'gesture-tap',
    title: 'You send everything yourself',
    text: 'Backbearing fills in the call or text, and your phone asks you to confirm it.',
  },
];

export function GetHelpScreen() {
  return (
    <Screen title="Get help" helpTopics={HELP_TOPICS}>
      <ResourceChips />
      <EmergencyContactButtons />
      {/* Every dispatcher can use latitude and longitude. */}
      <PositionCard coordOrder={['latLon']} />
      <SituationAdvice />
      <BatterySaverOffer />
    </Screen>
  );
}
