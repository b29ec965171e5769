import { AppText } from '../../../components/AppText';
import { IllustratedCard } from '../../../components/firstAid/IllustratedCard';
import { Screen } from '../../../components/layout/Screen';
import type {
  FirstAidGuide,
  ProcedureOption,
  ProcedureQuestion,
} from '../../../data/firstAid/FirstAidGuide';
import { AdviceCard } from './AdviceCard';

interface ProcedureChooserProps extends ProcedureQuestion {
  guide: FirstAidGuide;
  onSelect(option: ProcedureOption): void;
}

/** The first picture of `option` that no other option has. */
function findDistinctIllustration(
  option: ProcedureOption,
  options: readonly ProcedureOption[],
) {
  const otherIllustrations = options
    .filter((other) => other !== option)
    .flatMap(({ steps }) => steps.map((step) => step.illustration));
  return option.steps
    .map((step) => step.illustration)
    .find((illustration) => !otherIllustrations.includes(illustration));
}

export function ProcedureChooser({
  guide,
  question,
  options,
  onSelect,
}: ProcedureChooserProps) {
  return (
    <Screen title={guide.title}>
      <AppText role="heading" variant="heading">
        {question}
      </AppText>
      {options.map((option) => (
        <IllustratedCard
          key={option.label}
          title={option.label}
          detail={option.detail}
          thumbnail={
            findDistinctIllustration(option, options) ?? guide.thumbnail
          }
          onPress={() => onSelect(option)}
        />
      ))}
      <AdviceCard kind="signs" items={guide.signs} />
      <AdviceCard kind="doNot" items={guide.doNot} />
    </Screen>
  );
}
