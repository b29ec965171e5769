import { observer } from 'mobx-react-lite';
import { Banner, type Notice } from '../../../components/Banner';
import type { AudibilityProblem } from '../../../domain/checkIn/alarmAudibility';
import { useSharedResource } from '../../../hooks/useSharedResource';
import { useStores } from '../../../hooks/useStores';

const NOTICES: Record<AudibilityProblem, Notice & { actionLabel: string }> = {
  silentChannel: {
    icon: 'bell-off-outline',
    title: 'The alarm is switched off',
    message: 'Allow “Check-in alarm” notifications, with sound.',
    actionLabel: 'Open alarm settings',
  },
  doNotDisturb: {
    icon: 'minus-circle-outline',
    title: 'Do Not Disturb blocks the alarm',
    message: 'Turn it off, or let alarms interrupt.',
    actionLabel: 'Open Do Not Disturb',
  },
  lowVolume: {
    icon: 'volume-off',
    title: 'The alarm volume is low',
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
      tone="danger"
      action={{
        label: actionLabel,
        onPress: () => alarmAudibility.fixProblem(),
      }}
    />
  );
});
