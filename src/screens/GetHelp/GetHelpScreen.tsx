import { BatterySaverOffer } from '../../components/battery/BatterySaverOffer';
import type { HelpTopic } from '../../components/layout/HelpButton';
import { Screen } from '../../components/layout/Screen';
import { PositionCard } from '../../components/position/PositionCard';
import { SectionLabel } from '../../components/SectionLabel';
import { EmergencyContactButtons } from './components/EmergencyContactButtons';
import { LostSteps } from './components/LostSteps';
import { ResourceChips } from './components/ResourceChips';
import { SignalOptions } from './components/SignalOptions';
import { UrgentGuides } from './components/UrgentGuides';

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
      <SectionLabel>Someone is hurt</SectionLabel>
      <UrgentGuides />
      <BatterySaverOffer />
      <SectionLabel>No phone signal</SectionLabel>
      <SignalOptions />
      <SectionLabel>If you are lost</SectionLabel>
      <LostSteps />
    </Screen>
  );
}
