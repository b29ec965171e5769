import type { PropsWithChildren } from 'react';
import { KeyboardAvoidingView } from 'react-native';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import { OverdueAlarmLayer } from '../../screens/CheckIn/OverdueAlarmLayer';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { ErrorBoundary } from '../ErrorBoundary';
import { Footer } from '../Footer/Footer';
import { SosScreenFlash } from '../sos/SosScreenFlash';
import { ScreenLight } from './ScreenLight';

/** Places the footer under every screen, and keeps screens above the keyboard. */
export function RootLayout({ children }: PropsWithChildren) {
  const styles = useStyles();
  const isKeyboardVisible = useIsKeyboardVisible();
  return (
    // An edge-to-edge Android window does not resize, so it needs padding too.
    <KeyboardAvoidingView behavior="padding" style={styles.shell}>
      <OverdueAlarmLayer>{children}</OverdueAlarmLayer>
      <ErrorBoundary renderFallback={() => null}>
        {!isKeyboardVisible && <Footer />}
      </ErrorBoundary>
      <ScreenLight />
      <SosScreenFlash />
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  shell: { flex: 1, backgroundColor: colors.backgroundBottom },
}));
