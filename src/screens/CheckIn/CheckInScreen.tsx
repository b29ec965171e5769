import { observer } from 'mobx-react-lite';
import { Screen } from '../../components/layout/Screen';
import { useIsScreenActive } from '../../hooks/useIsScreenActive';
import { useStores } from '../../hooks/useStores';
import { ActiveCheckIn } from './components/ActiveCheckIn';
import { CheckInForm } from './components/CheckInForm';
import { OverdueActions } from './components/OverdueActions';
import { OverdueDetails } from './components/OverdueDetails';
import { HELP_TOPICS } from './helpTopics';

export const CheckInScreen = observer(function CheckInScreen() {
  const { running } = useStores().checkIn;
  const isScreenActive = useIsScreenActive();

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
      actions={<OverdueActions record={running} />}
    >
      <OverdueDetails record={running} isVisible={isScreenActive} />
    </Screen>
  );
});
