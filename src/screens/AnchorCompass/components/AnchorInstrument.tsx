import { observer } from 'mobx-react-lite';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Figure } from '../../../components/Figure';
import { CompassDial } from '../../../components/guidance/CompassDial';
import { TurnInstruction } from '../../../components/guidance/TurnInstruction';
import { UNKNOWN_FIGURE } from '../../../components/trips/tripFormat';
import { formatBearing } from '../../../domain/geodesy/angles';
import {
  computeBearingDeg,
  computeDistanceM,
} from '../../../domain/geodesy/greatCircle';
import { hasArrived } from '../../../domain/guidance/arrival';
import { assessFix } from '../../../domain/guidance/assessFix';
import { useStores } from '../../../hooks/useStores';
import type { Anchor } from '../../../storage/records/anchor';
import { BearingCard } from './BearingCard';

const HeadingFigure = observer(function HeadingFigure() {
  const { reading } = useStores().heading;
  const figure = reading
    ? { value: formatBearing(reading.headingDeg), unit: reading.north }
    : UNKNOWN_FIGURE;
  return <Figure isLarge align="center" label="You are facing" {...figure} />;
});

/** The dial and its read-out. Without an anchor or a position it is a plain compass. */
export const AnchorInstrument = observer(function AnchorInstrument({
  anchor,
}: {
  anchor: Anchor | null;
}) {
  const { location, preferences, time } = useStores();
  const fix = location.lastFix;

  if (anchor === null || fix === null) {
    return (
      <>
        <CompassDial bearingDeg={null} style={styles.plainDial} />
        <HeadingFigure />
      </>
    );
  }
  const isAtAnchor = hasArrived(fix, anchor);
  const isArrived = isAtAnchor && assessFix(fix, time.nowMs) === 'good';
  const bearingDeg = isAtAnchor ? null : computeBearingDeg(fix, anchor);
  const distance = preferences.formatter.formatDistance(
    computeDistanceM(fix, anchor),
  );

  return (
    <>
      <CompassDial
        bearingDeg={bearingDeg}
        isArrived={isArrived}
        style={styles.dial}
      />
      <View>
        <Figure
          isLarge
          align="center"
          {...(isAtAnchor && !isArrived ? UNKNOWN_FIGURE : distance)}
        />
        {bearingDeg === null ? (
          <AppText
            variant="button"
            color={isArrived ? 'successText' : 'textMuted'}
            align="center"
            aria-live="polite"
          >
            {isArrived
              ? 'You have arrived'
              : 'No position since you were there'}
          </AppText>
        ) : (
          <TurnInstruction bearingDeg={bearingDeg} />
        )}
      </View>
      {bearingDeg !== null && (
        <BearingCard
          bearingDeg={bearingDeg}
          heightM={
            anchor.elevationM === null || fix.altM === null
              ? null
              : anchor.elevationM - fix.altM
          }
        />
      )}
    </>
  );
});

const styles = StyleSheet.create({
  dial: { flexGrow: 1, minHeight: 236 },
  plainDial: { flexGrow: 1, minHeight: 168 },
});
