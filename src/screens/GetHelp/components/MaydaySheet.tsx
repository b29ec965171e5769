import { observer } from 'mobx-react-lite';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Hint } from '../../../components/Hint';
import { CoordinateText } from '../../../components/position/CoordinateText';
import {
  Sheet,
  type SheetVisibilityProps,
} from '../../../components/sheets/Sheet';
import { formatDecimalMinutes } from '../../../domain/coordinates/degrees';
import { formatFixAge } from '../../../domain/coordinates/positionText';
import {
  isStaleFix,
  type LocationFix,
} from '../../../domain/geodesy/LocationFix';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useStores } from '../../../hooks/useStores';

function ScriptLine({ phrase, prompt }: { phrase: string; prompt: string }) {
  return (
    <AppText variant="heading">
      {phrase} <AppText color="accentText">{prompt}</AppText>
    </AppText>
  );
}

const PositionLine = observer(function PositionLine({
  fix,
}: {
  fix: LocationFix | null;
}) {
  const { time } = useStores();
  if (fix === null) {
    return (
      <ScriptLine
        phrase="My position is"
        prompt="your trail and the last landmark that you passed"
      />
    );
  }
  return (
    <View>
      <ScriptLine
        phrase={
          isStaleFix(fix, time.nowMs)
            ? `My position ${formatFixAge(fix, time.nowMs)} was`
            : 'My position is'
        }
        prompt="in degrees and minutes"
      />
      <CoordinateText>{formatDecimalMinutes(fix)}</CoordinateText>
    </View>
  );
});

interface MaydaySheetProps extends SheetVisibilityProps {
  /** The fix when the sheet opened, so that the digits stay still while they are read. */
  fix: LocationFix | null;
}

export function MaydaySheet({ fix, ...sheetProps }: MaydaySheetProps) {
  const navigation = useAppNavigation();
  return (
    <Sheet title="Say this, slowly" {...sheetProps}>
      <Card>
        <AppText variant="title" color="dangerText">
          Mayday, Mayday, Mayday
        </AppText>
        <ScriptLine phrase="This is" prompt="your name, three times" />
        <ScriptLine phrase="Mayday," prompt="your name" />
        <PositionLine fix={fix} />
        <ScriptLine phrase="We have" prompt="what happened" />
        <ScriptLine phrase="We need" prompt="the help you need" />
        <ScriptLine phrase="We are" prompt="how many people" />
        <AppText variant="heading">Over</AppText>
      </Card>
      <Hint icon="radio-handheld">
        Let go of the button and listen. Repeat if nobody answers. On a marine
        radio, use channel 16. Mayday is for danger to life.
      </Hint>
      {fix !== null && (
        <Button
          label="Spell out the position"
          icon="format-size"
          onPress={() => navigation.navigate('RadioReadout', { fix })}
        />
      )}
    </Sheet>
  );
}
