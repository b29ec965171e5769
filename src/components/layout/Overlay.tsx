import { Portal, PortalProvider } from '@gorhom/portal';
import {
  createContext,
  useContext,
  useEffect,
  useId,
  useState,
  type Dispatch,
  type PropsWithChildren,
  type SetStateAction,
} from 'react';
import { AccessibilityInfo, Keyboard, StyleSheet, View } from 'react-native';
import { useBackButton } from '../../hooks/useBackButton';

/** The ids of the mounted overlays, with the topmost last, and their setter. */
const OverlayStackContext = createContext<
  [string[], Dispatch<SetStateAction<string[]>>]
>([[], () => undefined]);

/** Draws overlays above `children`, and hides covered content from screen readers. */
export function OverlayProvider({ children }: PropsWithChildren) {
  const [overlayIds, setOverlayIds] = useState<string[]>([]);
  return (
    <OverlayStackContext value={[overlayIds, setOverlayIds]}>
      <PortalProvider>
        <View
          collapsable={false}
          aria-hidden={overlayIds.length > 0}
          style={styles.content}
        >
          {children}
        </View>
      </PortalProvider>
    </OverlayStackContext>
  );
}

export function useHasOverlay(): boolean {
  const [overlayIds] = useContext(OverlayStackContext);
  return overlayIds.length > 0;
}

interface OverlayProps extends PropsWithChildren {
  label: string;
  /** Called by Android's back button and by VoiceOver's escape gesture. */
  onRequestClose(): void;
}

/** A modal layer that fills the window while it is mounted. */
export function Overlay({ label, onRequestClose, children }: OverlayProps) {
  const id = useId();
  const [overlayIds, setOverlayIds] = useContext(OverlayStackContext);

  useBackButton(true, onRequestClose);
  useEffect(() => {
    // The keyboard of a covered field would hide the overlay.
    Keyboard.dismiss();
    setOverlayIds((ids) => [...ids, id]);
    return () => setOverlayIds((ids) => ids.filter((other) => other !== id));
  }, [id, setOverlayIds]);
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(label);
  }, [label]);

  return (
    <Portal>
      <View
        role="dialog"
        aria-label={label}
        aria-hidden={overlayIds.at(-1) !== id}
        collapsable={false}
        onAccessibilityEscape={onRequestClose}
        style={StyleSheet.absoluteFill}
      >
        {children}
      </View>
    </Portal>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
