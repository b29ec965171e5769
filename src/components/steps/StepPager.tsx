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
import { ScreenScrollView } from '../layout/ScreenScrollView';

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
  const settledIndexRef = useRef(stepIndex);

  function scrollToStep(): void {
    settledIndexRef.current = stepIndex;
    pagerRef.current?.scrollTo({ x: stepIndex * width, animated: false });
  }

  useEffect(() => {
    // After a swipe the pager is already there, and `scrollTo` would cancel the next swipe.
    if (stepIndex !== settledIndexRef.current) {
      scrollToStep();
    }
  });

  function handleScroll({
    nativeEvent,
  }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const pageOffset = nativeEvent.contentOffset.x / width;
    const nearestIndex = Math.round(pageOffset);
    if (
      nearestIndex !== stepIndex &&
      Math.abs(pageOffset - nearestIndex) < SETTLED_PAGE_FRACTION
    ) {
      settledIndexRef.current = nearestIndex;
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
        onContentSizeChange={scrollToStep}
      >
        {steps.map((step, index) => (
          <View
            key={index}
            collapsable={false}
            aria-hidden={index !== stepIndex}
            style={[styles.page, { width }]}
          >
            {Math.abs(index - stepIndex) <= 1 && (
              <ScreenScrollView>{renderStep(step, index)}</ScreenScrollView>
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
