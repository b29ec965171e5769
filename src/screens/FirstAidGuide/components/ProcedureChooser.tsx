import { AppText } from '../../../components/AppText';
import { Screen } from '../../../components/layout/Screen';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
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
      <ListCard>
        {options.map((option) => (
          <ListRow
            key={option.label}
            title={option.label}
            detail={option.detail}
            onPress={() => onSelect(option)}
          />
        ))}
      </ListCard>
      <AdviceCard kind="signs" items={guide.signs} />
      <AdviceCard kind="doNot" items={guide.doNot} />
    </Screen>
  );
}
