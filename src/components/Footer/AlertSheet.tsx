import { observer } from 'mobx-react-lite';
import type { Alert } from '../../domain/alerts/alert';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useStores } from '../../hooks/useStores';
import { openRoute } from '../../navigation/openRoute';
import { EmptyState } from '../EmptyState';
import { IconBadge } from '../IconBadge';
import { ListCard } from '../ListCard';
import { ListRow } from '../ListRow';
import { Sheet, type SheetVisibilityProps } from '../sheets/Sheet';
import { ALERT_PRESENTATION, SEVERITY_TONES } from './alertPresentation';

export const AlertSheet = observer(function AlertSheet(
  props: SheetVisibilityProps,
) {
  const navigation = useAppNavigation();
  const { activeAlerts } = useStores().alerts;

  function openAlert(alert: Alert): void {
    props.onClose();
    openRoute(navigation, ALERT_PRESENTATION[alert.kind].route);
  }

  return (
    <Sheet title="Alerts" {...props}>
      {activeAlerts.length === 0 ? (
        <EmptyState
          icon="bell-outline"
          title="No alerts"
          message="Storm, daylight, battery and check-in alerts appear here."
        />
      ) : (
        <ListCard>
          {activeAlerts.map((alert, index) => (
            <ListRow
              key={index}
              title={alert.title}
              detail={alert.detail}
              leading={
                <IconBadge
                  icon={ALERT_PRESENTATION[alert.kind].icon}
                  tone={SEVERITY_TONES[alert.severity]}
                />
              }
              onPress={() => openAlert(alert)}
            />
          ))}
        </ListCard>
      )}
    </Sheet>
  );
});
