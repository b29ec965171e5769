import { useEffect, useRef, type ReactNode } from 'react';
import {
  ScrollView,
  View,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
} from 'react-native';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { RADIUS, SPACING } from '../../theme/metrics';
import { SCREEN_CONTENT_STYLE } from '../layout/ScreenFrame';

/** A swipe has settled when it is within this fraction of a page boundary. */
const SETTLED_PAGE_FRACTION = 0.01;

interface StepPagerProps<Step> {
  steps: readonly Step[];
  stepIndex: number;
  onStepChange(stepIndex: number): void;
  renderStep(step: Step, stepIndex: number): ReactNode;
}

/** Swiped pages under a progress bar, for a `Screen` with `isScrollable={false}`. */
export function StepPager<Step>({
  steps,
  stepIndex,
  onStepChange,
  renderStep,
}: StepPagerProps<Step>) {
  const styles = useStyles();
  const pagerRef = useRef<ScrollView>(null);
  const [{ width }, handleLayout] = useLayoutSize();

  useEffect(() => {
    pagerRef.current?.scrollTo({ x: stepIndex * width, animated: false });
  }, [stepIndex, width]);

  function handleScroll({
    nativeEvent,
  }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const pageOffset = nativeEvent.contentOffset.x / width;
    const nearestIndex = Math.round(pageOffset);
    if (
      nearestIndex !== stepIndex &&
      Math.abs(pageOffset - nearestIndex) < SETTLED_PAGE_FRACTION
    ) {
      onStepChange(nearestIndex);
    }
  }

  return (
    <View style={styles.container} onLayout={handleLayout}>
      <View
        accessible
        role="progressbar"
        aria-label="Steps"
        aria-valuemin={1}
        aria-valuemax={steps.length}
        aria-valuenow={stepIndex + 1}
        style={styles.progress}
      >
        {steps.map((_, index) => (
          <View
            key={index}
            style={[
              styles.segment,
              index <= stepIndex && styles.reachedSegment,
            ]}
          />
        ))}
      </View>
      <ScrollView
        ref={pagerRef}
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={16}
        onScroll={handleScroll}
      >
        {steps.map((step, index) => (
          <View
            key={index}
            aria-hidden={index !== stepIndex}
            style={[styles.page, { width }]}
          >
            {Math.abs(index - stepIndex) <= 1 && (
              <ScrollView contentContainerStyle={SCREEN_CONTENT_STYLE}>
                {renderStep(step, index)}
              </ScrollView>
            )}
          </View>
        ))}
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { flex: 1 },
  page: { height: '100%' },
  progress: {
    flexDirection: 'row',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.md,
  },
  segment: {
    flex: 1,
    height: 5,
    borderRadius: RADIUS.round,
    backgroundColor: colors.border,
  },
  reachedSegment: { backgroundColor: colors.accent },
}));
