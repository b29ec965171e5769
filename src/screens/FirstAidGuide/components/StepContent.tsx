import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Illustration } from '../../../components/firstAid/Illustration';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { StepText } from '../../../components/steps/StepText';
import type { GuideStep } from '../../../data/firstAid/FirstAidGuide';
import { FIRST_AID_GUIDES } from '../../../data/firstAid/firstAidGuides';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useIsCompactLayout } from '../../../hooks/useIsCompactLayout';
import { SPACING } from '../../../theme/metrics';
import { FONT_FAMILIES } from '../../../theme/typography';
import { StepControl } from './StepControl';

interface StepContentProps {
  step: GuideStep;
  stepIndex: number;
  stepCount: number;
}

/** A question such as "Still bleeding?" starts a branch, which a hurried reader must find. */
function emphasizeQuestions(text: string) {
  return text.split(/(?<=[.?!] )/).map((sentence) =>
    sentence.endsWith('? ') ? (
      <AppText key={sentence} variant="step" style={styles.question}>
        {sentence}
      </AppText>
    ) : (
      sentence
    ),
  );
}

/** The text comes first where it would not fit on screen below the picture. */
export function StepContent({ step, ...position }: StepContentProps) {
  const navigation = useAppNavigation();
  const isTextFirst = useIsCompactLayout();
  return (
    <View style={styles.step}>
      {!isTextFirst && <Illustration id={step.illustration} />}
      <StepText
        title={step.title}
        text={emphasizeQuestions(step.text)}
        {...position}
      />
      {isTextFirst && <Illustration id={step.illustration} />}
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
  question: { fontFamily: FONT_FAMILIES.bodyStrong },
});
