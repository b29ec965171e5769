import { useState } from 'react';
import type {
  FirstAidGuide,
  ProcedureOption,
} from '../../data/firstAid/FirstAidGuide';
import { FIRST_AID_GUIDES } from '../../data/firstAid/firstAidGuides';
import { useSharedResource } from '../../hooks/useSharedResource';
import { useStores } from '../../hooks/useStores';
import type { ScreenProps } from '../../navigation/routes';
import { OptionButton } from './components/OptionButton';
import { ProcedureChooser } from './components/ProcedureChooser';
import { ProcedureView } from './components/ProcedureView';

function GuideView({ guide }: { guide: FirstAidGuide }) {
  const [option, setOption] = useState<ProcedureOption | null>(null);
  const { procedure } = guide;

  if (!('question' in procedure)) {
    return <ProcedureView guide={guide} procedure={procedure} />;
  }
  if (option === null) {
    return (
      <ProcedureChooser guide={guide} {...procedure} onSelect={setOption} />
    );
  }
  return (
    <ProcedureView
      guide={guide}
      procedure={option}
      optionButton={
        <OptionButton label={option.label} onPress={() => setOption(null)} />
      }
    />
  );
}

export function FirstAidGuideScreen({ route }: ScreenProps<'FirstAidGuide'>) {
  const { guideId } = route.params;
  useSharedResource(useStores().device.keepAwake);
  // The key resets the selected option and step when `guideId` changes.
  return <GuideView key={guideId} guide={FIRST_AID_GUIDES[guideId]} />;
}
