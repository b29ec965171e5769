import { observer } from 'mobx-react-lite';
import { Banner, type Notice } from '../../../components/Banner';
import {
  AUDIBILITY_PROBLEM_TITLES,
  type AudibilityProblem,
} from '../../../domain/checkIn/alarmAudibility';
import { useSharedResource } from '../../../hooks/useSharedResource';
import { useStores } from '../../../hooks/useStores';

const NOTICES: Record<
  AudibilityProblem,
  Omit<Notice, 'title'> & { actionLabel: string }
> = {
  silentChannel: {
    icon: 'bell-off-outline',
    message: 'Allow “Check-in alarm” notifications, with sound.',
    actionLabel: 'Open alarm settings',
  },
  doNotDisturb: {
    icon: 'minus-circle-outline',
    message: 'Turn it off, or let alarms interrupt.',
    actionLabel: 'Open Do Not Disturb',
  },
  lowVolume: {
    icon: 'volume-off',
    message: 'You might not hear the alarm.',
    actionLabel: 'Turn it up',
  },
};

export const AlarmAudibilityBanner = observer(function AlarmAudibilityBanner() {
  const { alarmAudibility } = useStores();
  useSharedResource(alarmAudibility.monitor);

  if (alarmAudibility.problem === null) {
    return null;
  }
  const { actionLabel, ...notice } = NOTICES[alarmAudibility.problem];
  return (
    <Banner
      {...notice}
      title={AUDIBILITY_PROBLEM_TITLES[alarmAudibility.problem]}
      tone="danger"
      action={{
        label: actionLabel,
        onPress: () => alarmAudibility.fixProblem(),
      }}
    />
  );
});
