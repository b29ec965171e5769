import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TrainingDisclaimer } from '../../../components/firstAid/TrainingDisclaimer';
import { IconButton } from '../../../components/IconButton';
import { Screen } from '../../../components/layout/Screen';
import { ScreenList } from '../../../components/layout/ScreenList';
import { StepButtons } from '../../../components/steps/StepButtons';
import { StepPager } from '../../../components/steps/StepPager';
import {
  getStepsForRegion,
  type FirstAidGuide,
  type GuideStep,
  type Procedure,
} from '../../../data/firstAid/FirstAidGuide';
import { getGuidelineRegion } from '../../../domain/firstAid/guidelineRegion';
import { useStores } from '../../../hooks/useStores';
import { SPACING } from '../../../theme/metrics';
import { AdviceCard } from './AdviceCard';
import { RegionPicker } from './RegionPicker';
import { StepContent } from './StepContent';

interface ProcedureViewProps {
  guide: FirstAidGuide;
  procedure: Procedure;
  optionButton?: ReactNode;
}

/** One step a page, or the whole guide as a list. */
export function ProcedureView({
  guide,
  procedure,
  optionButton,
}: ProcedureViewProps) {
  const { device } = useStores();
  const [region, setRegion] = useState(() =>
    getGuidelineRegion(device.locale.countryCode),
  );
  const [requestedStepIndex, setRequestedStepIndex] = useState(0);
  const [isListLayout, setIsListLayout] = useState(false);
  const { doNot = [] } = procedure;
  const hasRegionalSteps = procedure.steps.some((step) => step.regions);
  const steps = getStepsForRegion(procedure, region);
  // A change of `region` can shorten `steps`.
  const stepIndex = Math.min(requestedStepIndex, steps.length - 1);
  const signsCard = <AdviceCard kind="signs" items={guide.signs} />;
  const doNotCard = (
    <AdviceCard kind="doNot" items={[...doNot, ...guide.doNot]} />
  );
  const evacuateCard = <AdviceCard kind="evacuate" items={guide.evacuate} />;

  function renderStep(step: GuideStep, index: number) {
    return (
      <StepContent step={step} stepIndex={index} stepCount={steps.length} />
    );
  }

  function renderPage(step: GuideStep, index: number) {
    return (
      <>
        {renderStep(step, index)}
        {index === 0 && signsCard}
        {index === steps.length - 1 && evacuateCard}
        {doNotCard}
        <TrainingDisclaimer />
      </>
    );
  }

  return (
    <Screen
      title={guide.title}
      isScrollable={false}
      headerButtons={
        <IconButton
          icon={isListLayout ? 'view-carousel-outline' : 'format-list-numbered'}
          label={isListLayout ? 'Show one step a page' : 'Show as a list'}
          onPress={() => setIsListLayout(!isListLayout)}
        />
      }
      actions={
        !isListLayout && (
          <StepButtons
            steps={steps}
            stepIndex={stepIndex}
            onStepChange={setRequestedStepIndex}
            finalAction={{
              label: 'See all steps',
              onPress: () => setIsListLayout(true),
            }}
          />
        )
      }
    >
      <View style={styles.subheader}>
        {optionButton}
        {hasRegionalSteps && (
          <RegionPicker region={region} onChange={setRegion} />
        )}
      </View>
      {isListLayout ? (
        <ScreenList
          data={steps}
          keyExtractor={(step) => step.title}
          renderItem={({ item, index }) => renderStep(item, index)}
          ListHeaderComponent={signsCard}
          ListFooterComponent={
            <View style={styles.footer}>
              {doNotCard}
              {evacuateCard}
              <AdviceCard kind="sources" items={guide.sources} />
              <TrainingDisclaimer />
            </View>
          }
        />
      ) : (
        <StepPager
          steps={steps}
          stepIndex={stepIndex}
          onStepChange={setRequestedStepIndex}
          renderStep={renderPage}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  subheader: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
  },
  footer: { gap: SPACING.md },
});
