import { observer } from 'mobx-react-lite';
import { Banner } from '../../../components/Banner';
import { SEVERITY_TONES } from '../../../components/Footer/alertPresentation';
import { IconBadge } from '../../../components/IconBadge';
import { IconButton } from '../../../components/IconButton';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { usePermissionNotice } from '../../../components/permissions/usePermissionNotice';
import {
  createTurnAroundAlert,
  formatTurnAroundTitle,
} from '../../../domain/alerts/turnAround';
import { useStores } from '../../../hooks/useStores';
import { formatDuration } from '../../../utils/timeFormat';

export const TurnAroundCard = observer(function TurnAroundCard() {
  const { preferences, time, turnAround } = useStores();
  const { formatter } = preferences;
  const { plan, isMuted } = turnAround;
  const notificationNotice = usePermissionNotice(
    'notifications',
    'The turn-around alert reaches a locked phone as a notification.',
  );
  if (plan === null) {
    return null;
  }
  if (isMuted) {
    return (
      <ListCard>
        <ListRow
          title="Turn-around alert is off"
          detail="For this trip only"
          leading={<IconBadge icon="arrow-u-left-top" tone="neutral" />}
          trailing={
            <IconButton
              icon="bell-off-outline"
              label="Turn on the turn-around alert"
              onPress={() => void turnAround.setMuted(false)}
            />
          }
        />
      </ListCard>
    );
  }
  const alert = createTurnAroundAlert(plan, time.coarseNowMs, formatter);
  return (
    <>
      <ListCard>
        <ListRow
          title={formatTurnAroundTitle(plan, time.coarseNowMs, formatter)}
          detail={`${formatDuration(plan.returnDurationMs)} back · dark at ${formatter.formatTime(plan.darkMs)}`}
          leading={
            <IconBadge
              icon="arrow-u-left-top"
              tone={alert ? SEVERITY_TONES[alert.severity] : 'success'}
            />
          }
          trailing={
            <IconButton
              icon="bell-ring-outline"
              label="Turn off the turn-around alert"
              onPress={() => void turnAround.setMuted(true)}
            />
          }
        />
      </ListCard>
      {notificationNotice && <Banner {...notificationNotice} />}
    </>
  );
});
