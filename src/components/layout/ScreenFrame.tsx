import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';
import { Gradient } from '../Gradient';
import { ScreenScrollView } from './ScreenScrollView';

export interface ScreenFrameProps {
  header: ReactNode;
  /** One button above `actions` that stays pinned at every text size. */
  primaryAction?: ReactNode;
  /** Pinned within thumb reach. At large text sizes they scroll with the content. */
  actions?: ReactNode;
  /** Set it to false, which also removes the padding, for a `ScreenList` or a camera. */
  isScrollable?: boolean;
  children: ReactNode;
}

/** Background, safe area and scrolling. Most screens use it through `Screen`. */
export function ScreenFrame({
  header,
  primaryAction,
  actions,
  isScrollable = true,
  children,
}: ScreenFrameProps) {
  const insets = useSafeAreaInsets();
  const { isLargeText } = useTheme();
  const areActionsPinned = !(isLargeText && isScrollable);

  return (
    <View style={[styles.fill, { paddingTop: insets.top }]}>
      <Gradient topColor="backgroundTop" bottomColor="backgroundBottom" />
      {header}
      {isScrollable ? (
        <ScreenScrollView>
          {children}
          {!areActionsPinned && actions}
        </ScreenScrollView>
      ) : (
        <View style={styles.fill}>{children}</View>
      )}
      {primaryAction || (areActionsPinned && actions) ? (
        <View style={styles.actions}>
          {primaryAction}
          {areActionsPinned && actions}
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  actions: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.md,
  },
});
