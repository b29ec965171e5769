import { EmptyState } from '../../components/EmptyState';
import { Hint } from '../../components/Hint';
import { Screen } from '../../components/layout/Screen';
import { LinkRow } from '../../components/LinkRow';
import { ListCard } from '../../components/ListCard';
import { SectionLabel } from '../../components/SectionLabel';
import { TopicList, type Topic } from '../../components/TopicList';

const LOCAL_TOPICS: Topic[] = [
  {
    icon: 'map-marker-path',
    title: 'Positions, trips and waypoints',
    text: 'Kept on this phone and left out of its cloud backup. You choose what to share or export.',
  },
  {
    icon: 'camera-outline',
    title: 'Photos',
    text: 'The Identifier works on the phone. No photo is uploaded.',
  },
  {
    icon: 'card-account-details-outline',
    title: 'Medical ID',
    text: "Kept in the phone's encrypted storage. If you turn on Lock screen, anyone who holds the phone can read it.",
  },
];

const NETWORK_TOPICS: Topic[] = [
  {
    icon: 'map-outline',
    title: 'Mapbox, for maps',
    text: 'Sees which map areas you view or download, and counts this phone as a map user. Its location telemetry is turned off.',
  },
  {
    icon: 'weather-partly-cloudy',
    title: 'Open-Meteo, for forecasts',
    text: 'Receives the position of the forecast, rounded to about 1 km (0.6 mi).',
  },
  {
    icon: 'storefront-outline',
    title: 'Your app store, for Pro',
    text: 'Takes the payment and confirms the subscription. Backbearing never sees your name or card.',
  },
];

export function PrivacyScreen() {
  return (
    <Screen title="Privacy">
      <EmptyState
        icon="shield-lock-outline"
        title="Backbearing collects nothing"
        message="No account, no analytics, no adverts and no cloud copy."
      />
      <SectionLabel>Stays on this phone</SectionLabel>
      <TopicList topics={LOCAL_TOPICS} />
      <SectionLabel>Who the app contacts</SectionLabel>
      <TopicList topics={NETWORK_TOPICS} />
      <Hint icon="web">
        Like any website, these three see your internet address.
      </Hint>
      <ListCard>
        <LinkRow
          title="Mapbox privacy policy"
          url="https://www.mapbox.com/legal/privacy"
        />
        <LinkRow
          title="Open-Meteo terms and privacy"
          url="https://open-meteo.com/en/terms"
        />
      </ListCard>
    </Screen>
  );
}
