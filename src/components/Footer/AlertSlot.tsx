import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Alert } from '../../domain/alerts/alert';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { useStores } from '../../hooks/useStores';
import { openRoute } from '../../navigation/openRoute';
import { TONE_COLORS } from '../../theme/colors';
import { BUTTON_HEIGHT, RADIUS, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';
import { formatCount } from '../../utils/numbers';
import { AppText } from '../AppText';
import { EmptyState } from '../EmptyState';
import { Icon } from '../Icon';
import { IconBadge } from '../IconBadge';
import { ListCard } from '../ListCard';
import { ListRow } from '../ListRow';
import { Sheet } from '../sheets/Sheet';
import { Touchable } from '../Touchable';
import { ALERT_PRESENTATION, SEVERITY_TONES } from './alertPresentation';

function getSecondLine([firstAlert, ...otherAlerts]: readonly Alert[]): string {
  const warningCount = otherAlerts.filter(
    (alert) => alert.severity !== 'info',
  ).length;
  if (warningCount > 0) {
    return `and ${formatCount(warningCount, 'more alert')}`;
  }
  if (firstAlert?.severity === 'info' && otherAlerts[0]) {
    return otherAlerts[0].title;
  }
  return firstAlert?.detail ?? 'Nothing running';
}

/** Shows the most urgent alert, and opens the list of all. */
export const AlertSlot = observer(function AlertSlot() {
  const { colors } = useTheme();
  const navigation = useAppNavigation();
  const isNarrowWindow = useIsNarrowWindow();
  const { activeAlerts } = useStores().alerts;
  const [isListVisible, setIsListVisible] = useState(false);
  const [firstAlert] = activeAlerts;
  const tone = SEVERITY_TONES[firstAlert?.severity ?? 'info'];
  const title = firstAlert?.title ?? 'No alerts';
  const secondLine = getSecondLine(activeAlerts);

  function openAlert(alert: Alert): void {
    setIsListVisible(false);
    openRoute(navigation, ALERT_PRESENTATION[alert.kind].route);
  }

  return (
    <>
      <Touchable
        aria-label={`Alerts: ${title}, ${secondLine}`}
        onPress={() => setIsListVisible(true)}
        style={[
          styles.slot,
          { backgroundColor: colors[TONE_COLORS[tone].background] },
        ]}
      >
        {!isNarrowWindow && (
          <Icon
            name={
              firstAlert
                ? ALERT_PRESENTATION[firstAlert.kind].icon
                : 'bell-outline'
            }
            color={
              tone === 'neutral' ? 'accentText' : TONE_COLORS[tone].foreground
            }
          />
        )}
        <View style={styles.text}>
          <AppText variant="captionStrong" numberOfLines={1}>
            {title}
          </AppText>
          <AppText variant="caption" color="textMuted" numberOfLines={1}>
            {secondLine}
          </AppText>
        </View>
      </Touchable>
      <Sheet
        title="Alerts"
        isVisible={isListVisible}
        onClose={() => setIsListVisible(false)}
      >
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
    </>
  );
});

const styles = StyleSheet.create({
  slot: {
    flex: 1,
    minHeight: BUTTON_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.card,
  },
  text: { flex: 1 },
});
