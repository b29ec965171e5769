import { observer } from 'mobx-react-lite';
import { StyleSheet, View } from 'react-native';
import { formatHemisphereDegrees } from '../../domain/coordinates/degrees';
import type { RecognizedCoordinate } from '../../domain/coordinates/parsers/RecognizedCoordinate';
import { formatBearing } from '../../domain/geodesy/angles';
import {
  computeBearingDeg,
  computeDistanceM,
} from '../../domain/geodesy/greatCircle';
import { MAX_ACCURACY_M } from '../../domain/geodesy/LocationFix';
import { useStores } from '../../hooks/useStores';
import { SPACING } from '../../theme/metrics';
import { Banner } from '../Banner';
import { TextField } from '../TextField';
import type { CoordinateInput } from './useCoordinateInput';

/** Beyond this distance, a wrong digit or sign is likely. */
const MAX_PLAUSIBLE_DISTANCE_M = 100_000;

const CoordinatePreview = observer(function CoordinatePreview({
  position,
  formatName,
  cellSizeM,
}: RecognizedCoordinate) {
  const { location, preferences } = useStores();
  const { formatter } = preferences;
  const fix = location.lastFix;
  const lines = [formatHemisphereDegrees(position)];
  let isDistant = false;

  if (cellSizeM > MAX_ACCURACY_M) {
    lines.push(
      `Centre of an area ${formatter.formatDistance(cellSizeM).text} across`,
    );
  }
  if (fix !== null) {
    const distanceM = computeDistanceM(fix, position);
    const bearing = formatBearing(computeBearingDeg(fix, position));
    const origin =
      location.status === 'live' ? 'you' : 'your last known position';
    const offset = `${formatter.formatDistance(distanceM).text} from ${origin}`;
    lines.push(
      distanceM > fix.accuracyM ? `${offset}, bearing ${bearing} true` : offset,
    );
    isDistant = distanceM > MAX_PLAUSIBLE_DISTANCE_M;
  }
  if (isDistant) {
    lines.push('That is far away. Check every character.');
  }
  return (
    <Banner
      icon={isDistant ? 'alert-outline' : 'check-circle-outline'}
      tone={isDistant ? 'warning' : 'success'}
      title={formatName}
      message={lines.join('\n')}
    />
  );
});

/** One field for every format. It shows how the text was read, or why it was not. */
export function CoordinateField({ input }: { input: CoordinateInput }) {
  return (
    <View style={styles.field}>
      <TextField
        label="Coordinates"
        variant="coordinateSmall"
        value={input.text}
        onChangeText={input.setText}
        hint={
          input.recognized === null
            ? 'Type what you heard or paste a message: latitude and longitude, MGRS, UTM or a Plus Code.'
            : undefined
        }
        errorMessage={input.errorMessage}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        returnKeyType="done"
      />
      {input.recognized !== null && <CoordinatePreview {...input.recognized} />}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: SPACING.sm } });
