import { observer } from 'mobx-react-lite';
import { View } from 'react-native';
import type { Guidance } from '../../domain/guidance/TrailFollower';
import { useStores } from '../../hooks/useStores';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { SPACING } from '../../theme/metrics';
import { AppText } from '../AppText';
import { Figure } from '../Figure';
import { UNKNOWN_FIGURE } from '../trips/tripFormat';
import { CompassDial } from './CompassDial';
import { TurnInstruction } from './TurnInstruction';

interface GuidanceArrowProps {
  guidance: Guidance | null;
  destinationName: string;
}

export const GuidanceArrow = observer(function GuidanceArrow({
  guidance,
  destinationName,
}: GuidanceArrowProps) {
  const styles = useStyles();
  const { formatter } = useStores().preferences;
  const isArrived = guidance?.status === 'arrived';
  const distance = guidance
    ? formatter.formatDistance(guidance.remainingDistanceM)
    : UNKNOWN_FIGURE;

  return (
    <View style={styles.container}>
      <CompassDial
        isCompact
        bearingDeg={guidance?.bearingDeg ?? null}
        isArrived={isArrived}
        style={styles.dial}
      />
      <View style={styles.readout}>
        <Figure
          isLarge
          align="center"
          label={`To the ${destinationName}`}
          {...distance}
        />
        {isArrived && (
          <AppText variant="button" color="successText" align="center">
            You have arrived
          </AppText>
        )}
        {guidance && !isArrived && (
          <TurnInstruction bearingDeg={guidance.bearingDeg} />
        )}
      </View>
    </View>
  );
});

const useStyles = createThemedStyles(({ isLargeText }) => ({
  container: isLargeText
    ? { gap: SPACING.xs }
    : { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  dial: isLargeText
    ? { height: 220 }
    : { flex: 1, aspectRatio: 1, maxHeight: 280 },
  readout: { minWidth: 148 },
}));
