import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { Banner } from '../../../components/Banner';
import { IconButton } from '../../../components/IconButton';
import { KNOT_HELP_TOPICS } from '../../../components/knots/knotHelpTopics';
import { Screen } from '../../../components/layout/Screen';
import { StepButtons } from '../../../components/steps/StepButtons';
import { StepPager } from '../../../components/steps/StepPager';
import { StepText } from '../../../components/steps/StepText';
import type { Knot } from '../../../data/knots/Knot';
import { KNOT_STEPS } from '../../../data/knots/knotSteps';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useSharedResource } from '../../../hooks/useSharedResource';
import { useStores } from '../../../hooks/useStores';
import { RequiredKnotButton } from './RequiredKnotButton';
import { StepIllustration } from './StepIllustration';

export const KnotGuide = observer(function KnotGuide({ knot }: { knot: Knot }) {
  const { device, preferences } = useStores();
  const navigation = useAppNavigation();
  const [stepIndex, setStepIndex] = useState(0);
  const steps = KNOT_STEPS[knot.id];
  const { isLeftHanded = false } = preferences.settings;

  // Both hands are on the rope.
  useSharedResource(device.keepAwake);

  return (
    <Screen
      title={knot.name}
      helpTopics={KNOT_HELP_TOPICS}
      isScrollable={false}
      headerButtons={
        <IconButton
          icon="flip-horizontal"
          label={isLeftHanded ? 'Show right-handed' : 'Show left-handed'}
          color={isLeftHanded ? 'accentText' : 'text'}
          isFloating={isLeftHanded}
          onPress={() =>
            void preferences.updateSettings({ isLeftHanded: !isLeftHanded })
          }
        />
      }
      actions={
        <StepButtons
          steps={steps}
          stepIndex={stepIndex}
          onStepChange={setStepIndex}
          finalAction={{
            label: 'Done',
            icon: 'check',
            onPress: () => navigation.goBack(),
          }}
        />
      }
    >
      <StepPager
        steps={steps}
        stepIndex={stepIndex}
        onStepChange={setStepIndex}
        renderStep={(step, index) => (
          <>
            <StepIllustration
              step={step}
              isCurrent={index === stepIndex}
              isMirrored={isLeftHanded}
            />
            <StepText
              stepIndex={index}
              stepCount={steps.length}
              title={step.title}
              text={step.text}
            />
            <RequiredKnotButton knotId={step.requiredKnotId} />
            {(index === 0 || index === steps.length - 1) && (
              <Banner
                icon="alert-outline"
                title="Limits"
                message={knot.limits}
              />
            )}
            {index === 0 && (
              <Banner
                icon="check-circle-outline"
                tone="success"
                title="Uses"
                message={knot.uses}
              />
            )}
          </>
        )}
      />
    </Screen>
  );
});
