import { observer } from 'mobx-react-lite';
import { Banner } from '../../../components/Banner';
import { useStores } from '../../../hooks/useStores';

const SCHEDULE_FAILURE = {
  title: 'Could not set the alarm',
  message: 'Until this works, it may only sound with the app open.',
};
const CANCEL_FAILURE = {
  title: 'Could not cancel the alarm',
  message: 'Until this works, it may still sound.',
};

export const SchedulingFailureBanner = observer(
  function SchedulingFailureBanner() {
    const { checkIn, permissions } = useStores();
    // iOS can refuse to schedule without the permission, which has its own warning.
    const isMissingPermission =
      checkIn.running !== null &&
      permissions.getStatus('notifications') !== 'granted';

    if (!checkIn.hasSchedulingFailed || isMissingPermission) {
      return null;
    }
    return (
      <Banner
        tone="danger"
        icon="alarm-off"
        {...(checkIn.running ? SCHEDULE_FAILURE : CANCEL_FAILURE)}
        action={{ label: 'Try again', onPress: () => checkIn.refreshAlarms() }}
      />
    );
  },
);
