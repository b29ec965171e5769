import { observer } from 'mobx-react-lite';
import { useEffect, type PropsWithChildren } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { ErrorBoundary } from '../../components/ErrorBoundary';
import { useHasOverlay } from '../../components/layout/Overlay';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { useBackButton } from '../../hooks/useBackButton';
import { useCurrentRouteName } from '../../hooks/useCurrentRouteName';
import { useStores } from '../../hooks/useStores';
import type { RouteName } from '../../navigation/routes';
import { SPACING } from '../../theme/metrics';
import { OverdueActions } from './components/OverdueActions';
import { OverdueBanner } from './components/OverdueBanner';
import { OverdueDetails } from './components/OverdueDetails';
import { SilenceButton } from './components/SilenceButton';

/** A user on one of these screens may be giving first aid or talking to rescuers. */
const EMERGENCY_ROUTES: readonly RouteName[] = [
  'GetHelp',
  'Sos',
  'FirstAid',
  'FirstAidGuide',
  'CprMetronome',
  'MedicalId',
  'Position',
  'RadioReadout',
];

/**
 * Covers the screens in `children` while the alarm sounds. During SOS or CPR,
 * and on an emergency screen, it shows a banner below them instead.
 */
export const OverdueAlarmLayer = observer(function OverdueAlarmLayer({
  children,
}: PropsWithChildren) {
  const { alerts, checkIn, device } = useStores();
  const hasOverlay = useHasOverlay();
  const route = useCurrentRouteName() ?? 'Home';
  // The Check-in screen already shows the same content.
  const record =
    checkIn.isAlarmSounding && route !== 'CheckIn' ? checkIn.running : null;
  const isCovering =
    record !== null &&
    !EMERGENCY_ROUTES.includes(route) &&
    !alerts.activeAlerts.some(
      ({ kind }) => kind === 'sos' || kind === 'metronome',
    );

  // The back button would otherwise close the covered screens.
  useBackButton(isCovering && !hasOverlay, () => undefined);
  useEffect(() => {
    if (isCovering) {
      Keyboard.dismiss();
    }
  }, [isCovering]);

  return (
    <View style={styles.fill}>
      <View collapsable={false} aria-hidden={isCovering} style={styles.fill}>
        {children}
      </View>
      {isCovering && (
        <ErrorBoundary renderFallback={() => <OverdueBanner />}>
          <View style={StyleSheet.absoluteFill}>
            <ScreenFrame
              header={<View style={styles.header} />}
              primaryAction={<SilenceButton />}
              actions={<OverdueActions record={record} />}
            >
              <OverdueDetails record={record} isVisible={device.isForeground} />
            </ScreenFrame>
          </View>
        </ErrorBoundary>
      )}
      {record !== null && !isCovering && <OverdueBanner />}
    </View>
  );
});

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { height: SPACING.md },
});
