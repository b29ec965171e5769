import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { Screen } from '../../components/layout/Screen';
import { useIsScreenActive } from '../../hooks/useIsScreenActive';
import { useStores } from '../../hooks/useStores';
import { ActiveCheckIn } from './components/ActiveCheckIn';
import { CheckInForm } from './components/CheckInForm';
import { OverdueActions } from './components/OverdueActions';
import { OverdueDetails } from './components/OverdueDetails';
import { ResolvedCheckIn } from './components/ResolvedCheckIn';
import { SilenceButton } from './components/SilenceButton';
import { HELP_TOPICS } from './helpTopics';

export const CheckInScreen = observer(function CheckInScreen() {
  const { isAlarmSounding, record, running } = useStores().checkIn;
  const isScreenActive = useIsScreenActive();
  // A check-in that was resolved before the screen opened needs no confirmation.
  const [dismissedId, setDismissedId] = useState(running ? null : record?.id);

  if (record?.state === 'resolved' && record.id !== dismissedId) {
    return <ResolvedCheckIn onDismiss={() => setDismissedId(record.id)} />;
  }
  if (running === null) {
    return <CheckInForm />;
  }
  if (running.state === 'active') {
    return <ActiveCheckIn record={running} />;
  }
  return (
    <Screen
      title="Check-in"
      helpTopics={HELP_TOPICS}
      primaryAction={isAlarmSounding && <SilenceButton />}
      actions={<OverdueActions record={running} />}
    >
      <OverdueDetails record={running} isVisible={isScreenActive} />
    </Screen>
  );
});
