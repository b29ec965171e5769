import { observer } from 'mobx-react-lite';
import { Fragment } from 'react';
import type { HelpTopic } from '../../components/layout/HelpButton';
import { Screen } from '../../components/layout/Screen';
import { ListCard } from '../../components/ListCard';
import { useAreRegionsLoaded } from '../../components/map/useAreRegionsLoaded';
import { SectionLabel } from '../../components/SectionLabel';
import { useLocationWatch } from '../../hooks/useLocationWatch';
import { useObservedWhileActive } from '../../hooks/useObservedWhileActive';
import { useSharedResource } from '../../hooks/useSharedResource';
import { useStores } from '../../hooks/useStores';
import type { CheckStatus } from '../../stores/readiness/ReadinessCheck';
import { runReadinessChecks } from '../../stores/readiness/runReadinessChecks';
import { CheckRow } from './components/CheckRow';
import { ReadinessSummary } from './components/ReadinessSummary';

const HELP_TOPICS: HelpTopic[] = [
  {
    icon: 'signal-cellular-2',
    title: 'Check while you have signal',
    text: 'Maps, forecasts and renewals need a connection. Everything else can be fixed at the trailhead.',
  },
  {
    icon: 'map-search-outline',
    title: 'Look at your whole route',
    text: 'The map and forecast are checked for where you are now, not for where you are going.',
  },
  {
    icon: 'bag-personal-outline',
    title: 'This only checks your phone',
    text: 'Still carry water, warm layers, a light, a paper map and a compass.',
  },
];

const SECTIONS: { status: CheckStatus; title: string }[] = [
  { status: 'failed', title: 'To do' },
  { status: 'pending', title: 'Checking' },
  { status: 'passed', title: 'Ready' },
  { status: 'skipped', title: 'Not counted' },
];

export const ReadinessScreen = observer(function ReadinessScreen() {
  const stores = useStores();
  useLocationWatch('status');
  useSharedResource(stores.alarmAudibility.monitor);
  useAreRegionsLoaded();
  const checks = useObservedWhileActive(() => runReadinessChecks(stores));

  return (
    <Screen title="Ready to go" helpTopics={HELP_TOPICS}>
      <ReadinessSummary checks={checks} />
      {SECTIONS.map(({ status, title }) => {
        const sectionChecks = checks.filter((check) => check.status === status);
        return (
          sectionChecks.length > 0 && (
            <Fragment key={status}>
              <SectionLabel>{title}</SectionLabel>
              <ListCard>
                {sectionChecks.map((check) => (
                  <CheckRow key={check.id} {...check} />
                ))}
              </ListCard>
            </Fragment>
          )
        );
      })}
    </Screen>
  );
});
