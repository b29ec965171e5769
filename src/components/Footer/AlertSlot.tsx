import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Alert } from '../../domain/alerts/alert';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { useStores } from '../../hooks/useStores';
import { TONE_COLORS } from '../../theme/colors';
import { BUTTON_HEIGHT, RADIUS, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';
import { formatCount } from '../../utils/numbers';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { ALERT_PRESENTATION, SEVERITY_TONES } from './alertPresentation';
import { AlertSheet } from './AlertSheet';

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
  const isNarrowWindow = useIsNarrowWindow();
  const { activeAlerts } = useStores().alerts;
  const [isListVisible, setIsListVisible] = useState(false);
  const [firstAlert] = activeAlerts;
  const tone = SEVERITY_TONES[firstAlert?.severity ?? 'info'];
  const { foreground, background } = TONE_COLORS[tone];
  const title = firstAlert?.title ?? 'No alerts';
  const secondLine = getSecondLine(activeAlerts);

  return (
    <>
      <Touchable
        aria-label={`Alerts: ${title}, ${secondLine}`}
        onPress={() => setIsListVisible(true)}
        style={[
          styles.slot,
          { backgroundColor: colors[background] },
          // The night theme has one fill for every tone.
          { borderColor: colors[tone === 'neutral' ? background : foreground] },
        ]}
      >
        {!isNarrowWindow && (
          <Icon
            name={
              firstAlert
                ? ALERT_PRESENTATION[firstAlert.kind].icon
                : 'bell-outline'
            }
            color={tone === 'neutral' ? 'accentText' : foreground}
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
      <AlertSheet
        isVisible={isListVisible}
        onClose={() => setIsListVisible(false)}
      />
    </>
  );
});

const styles = StyleSheet.create({
  slot: {
    flex: 1,
    minHeight: BUTTON_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.card,
    borderWidth: 1,
  },
  text: { flex: 1 },
});
