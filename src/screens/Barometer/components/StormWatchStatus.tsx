import { observer } from 'mobx-react-lite';
import { Banner, type Notice } from '../../../components/Banner';
import { IconBadge } from '../../../components/IconBadge';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { usePermissionNotice } from '../../../components/permissions/usePermissionNotice';
import type { PressureAssessment } from '../../../domain/barometer/assessPressure';
import { useStores } from '../../../hooks/useStores';

const COVERAGE_NOTICES: Record<PressureAssessment['coverage'], Notice> = {
  complete: {
    icon: 'eye-outline',
    title: 'No sharp fall in the last 3 hours',
    message: 'Storms can arrive without one. Keep watching the sky.',
  },
  tooLittleHistory: {
    icon: 'timer-sand',
    title: 'Too little history to judge',
    message:
      'It takes 3 hours of readings. Keep the app open or record a trip, and watch the sky.',
  },
  altitudeChanged: {
    icon: 'image-filter-hdr-outline',
    title: 'Your altitude has changed',
    message:
      'That hides changes in the weather, so a storm could be missed. Watch the sky.',
  },
};

/** What the absence of a storm banner means, and what limits the warning. */
export const StormWatchStatus = observer(function StormWatchStatus() {
  const { pressure, time } = useStores();
  const { storm, coverage } = pressure.assessment;
  const { icon, title, message } = COVERAGE_NOTICES[coverage];
  const lastStormMs = pressure.getLastStormMs(time.coarseNowMs);
  const locationNotice = usePermissionNotice(
    'location',
    'GPS tells a climb from a change in the weather.',
  );
  const notificationNotice = usePermissionNotice(
    'notifications',
    'A storm warning reaches a locked phone as a notification.',
  );
  return (
    <>
      {storm === null && lastStormMs === null && (
        <ListCard>
          <ListRow
            title={title}
            detail={message}
            leading={<IconBadge icon={icon} tone="neutral" />}
          />
        </ListCard>
      )}
      {locationNotice && <Banner {...locationNotice} />}
      {notificationNotice && <Banner {...notificationNotice} />}
    </>
  );
});
