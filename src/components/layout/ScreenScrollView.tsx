import { ScrollView, type ScrollViewProps, type ViewStyle } from 'react-native';
import { SPACING } from '../../theme/metrics';
import { ScrollShadows } from './ScrollShadows';

export const SCREEN_CONTENT_STYLE: ViewStyle = {
  flexGrow: 1,
  gap: SPACING.md,
  paddingHorizontal: SPACING.lg,
  paddingBottom: SPACING.md,
};

/** The scrolling content of a screen or of one of its pages. */
export function ScreenScrollView(
  props: Pick<ScrollViewProps, 'children' | 'refreshControl'>,
) {
  return (
    <ScrollShadows>
      {(scrollHandlers) => (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={SCREEN_CONTENT_STYLE}
          {...scrollHandlers}
          {...props}
        />
      )}
    </ScrollShadows>
  );
}
