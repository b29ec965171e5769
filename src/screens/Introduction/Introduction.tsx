import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { Logo } from '../../components/Logo';
import { StepPager } from '../../components/steps/StepPager';
import { useBackButton } from '../../hooks/useBackButton';
import { useStores } from '../../hooks/useStores';
import { FontScaleLimit } from '../../theme/FontScaleLimit';
import { SPACING } from '../../theme/metrics';
import { PageContent } from './components/PageContent';
import { INTRODUCTION_PAGES } from './introductionPages';

/**
 * The content of the Home route on a first run. It is not a modal, so the
 * footer, deep links and the overdue alarm work as on any other screen.
 */
export function Introduction() {
  const { preferences } = useStores();
  const [pageIndex, setPageIndex] = useState(0);
  const isFocused = useIsFocused();
  useBackButton(isFocused && pageIndex > 0, () => setPageIndex(pageIndex - 1));

  function finishIntroduction(): void {
    void preferences.updateSettings({ hasSeenIntroduction: true });
  }

  return (
    <ScreenFrame
      isScrollable={false}
      header={
        <View style={styles.header}>
          <Logo size={42} />
          <FontScaleLimit maxFontScale={1.3}>
            <AppText variant="title" style={styles.title}>
              Backbearing
            </AppText>
            <Button label="Skip" variant="text" onPress={finishIntroduction} />
          </FontScaleLimit>
        </View>
      }
      actions={
        pageIndex < INTRODUCTION_PAGES.length - 1 ? (
          <Button label="Next" onPress={() => setPageIndex(pageIndex + 1)} />
        ) : (
          <Button label="Get started" onPress={finishIntroduction} />
        )
      }
    >
      <StepPager
        steps={INTRODUCTION_PAGES}
        stepIndex={pageIndex}
        onStepChange={setPageIndex}
        renderStep={(page) => <PageContent {...page} />}
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: SPACING.xs,
    paddingLeft: SPACING.lg,
    paddingBottom: SPACING.sm,
  },
  title: { flex: 1, marginLeft: SPACING.md },
});
