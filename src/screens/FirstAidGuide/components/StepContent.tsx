import { StyleSheet, View } from 'react-native';
import { Illustration } from '../../../components/firstAid/Illustration';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { StepText } from '../../../components/steps/StepText';
import type { GuideStep } from '../../../data/firstAid/FirstAidGuide';
import { FIRST_AID_GUIDES } from '../../../data/firstAid/firstAidGuides';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { SPACING } from '../../../theme/metrics';
import { StepControl } from './StepControl';

interface StepContentProps {
  step: GuideStep;
  stepIndex: number;
  stepCount: number;
}

export function StepContent({ step, ...position }: StepContentProps) {
  const navigation = useAppNavigation();
  return (
    <View style={styles.step}>
      <Illustration id={step.illustration} />
      <StepText title={step.title} text={step.text} {...position} />
      {step.control && <StepControl control={step.control} />}
      {step.relatedGuideIds && (
        <ListCard>
          {step.relatedGuideIds.map((guideId) => (
            <ListRow
              key={guideId}
              title={FIRST_AID_GUIDES[guideId].title}
              onPress={() => navigation.push('FirstAidGuide', { guideId })}
            />
          ))}
        </ListCard>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  step: { gap: SPACING.md, paddingBottom: SPACING.sm },
});
