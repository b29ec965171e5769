import { observer } from 'mobx-react-lite';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Hint } from '../../../components/Hint';
import { FixUpdatePrompt } from '../../../components/position/FixUpdatePrompt';
import { GoToCoordinatesCard } from '../../../components/position/GoToCoordinatesCard';
import { useFrozenFix } from '../../../components/position/useFrozenFix';
import {
  Sheet,
  type SheetVisibilityProps,
} from '../../../components/sheets/Sheet';
import { formatFixAge } from '../../../domain/coordinates/positionText';
import { describeRecentTreatments } from '../../../domain/firstAid/treatmentTime';
import { isStaleFix } from '../../../domain/geodesy/LocationFix';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useStores } from '../../../hooks/useStores';
import { SpokenPosition } from './SpokenPosition';

function ScriptLine({ phrase, prompt }: { phrase: string; prompt?: string }) {
  return (
    <AppText variant="heading">
      {phrase}
      {prompt && <AppText color="accentText"> {prompt}</AppText>}
    </AppText>
  );
}

const MaydayScript = observer(function MaydayScript() {
  const { preferences, time, treatmentTimes } = useStores();
  const { fix, update } = useFrozenFix();
  const treatmentLines = describeRecentTreatments(
    treatmentTimes.treatments,
    time.coarseNowMs,
    preferences.formatter,
  );

  return (
    <Card>
      <AppText variant="heading" color="dangerText">
        Mayday, Mayday, Mayday
      </AppText>
      <ScriptLine phrase="This is" prompt="your name, three times" />
      <ScriptLine phrase="Mayday," prompt="your name" />
      {fix === null ? (
        <ScriptLine
          phrase="My position is"
          prompt="your trail and the last landmark that you passed"
        />
      ) : (
        <>
          <ScriptLine
            phrase={
              isStaleFix(fix, time.nowMs)
                ? `My position ${formatFixAge(fix, time.nowMs)} was`
                : 'My position is'
            }
          />
          <SpokenPosition position={fix} />
        </>
      )}
      {update && <FixUpdatePrompt {...update} />}
      <ScriptLine phrase="We have" prompt="what happened" />
      {treatmentLines.map((line, index) => (
        <ScriptLine key={index} phrase={line} />
      ))}
      <ScriptLine phrase="We need" prompt="the help you need" />
      <ScriptLine phrase="We are" prompt="how many people" />
      <ScriptLine phrase="Over" />
    </Card>
  );
});

export function MaydaySheet(sheetProps: SheetVisibilityProps) {
  const navigation = useAppNavigation();
  return (
    <Sheet title="Say this, slowly" {...sheetProps}>
      <MaydayScript />
      <Hint icon="radio-handheld">
        Let go of the button and listen. Repeat if nobody answers. On a marine
        radio, use channel 16. Mayday is for danger to life.
      </Hint>
      <GoToCoordinatesCard
        onPress={() => navigation.navigate('AnchorCompass', { target: null })}
      />
    </Sheet>
  );
}
