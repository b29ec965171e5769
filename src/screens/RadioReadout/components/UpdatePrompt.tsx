import { observer } from 'mobx-react-lite';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { computeDistanceM } from '../../../domain/geodesy/greatCircle';
import {
  MAX_ACCURACY_M,
  type LocationFix,
} from '../../../domain/geodesy/LocationFix';
import { useStores } from '../../../hooks/useStores';

interface UpdatePromptProps {
  frozenFix: LocationFix;
  newerFix: LocationFix;
  onUpdate(): void;
}

/** Offers `newerFix`, with a warning when GPS error cannot explain the difference. */
export const UpdatePrompt = observer(function UpdatePrompt({
  frozenFix,
  newerFix,
  onUpdate,
}: UpdatePromptProps) {
  const { formatter } = useStores().preferences;
  const distanceM = computeDistanceM(frozenFix, newerFix);
  const hasMoved = distanceM > Math.max(MAX_ACCURACY_M, newerFix.accuracyM);

  return (
    <>
      {hasMoved && (
        <AppText variant="bodyStrong" color="warningText" align="center">
          GPS now puts you {formatter.formatDistance(distanceM).text} from this
          position.
        </AppText>
      )}
      <Button
        label="Update position"
        icon="refresh"
        variant={hasMoved ? 'primary' : 'secondary'}
        onPress={onUpdate}
      />
    </>
  );
});
