import { observer } from 'mobx-react-lite';
import { useWindowDimensions } from 'react-native';
import { Card } from '../../../components/Card';
import { Figure } from '../../../components/Figure';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useObservedWhileActive } from '../../../hooks/useObservedWhileActive';
import { useStores } from '../../../hooks/useStores';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { FontScaleLimit } from '../../../theme/FontScaleLimit';
import { getFloatingShadow } from '../../../theme/getFloatingShadow';
import {
  BUTTON_HEIGHT,
  ICON_SIZE,
  RADIUS,
  SPACING,
} from '../../../theme/metrics';
import { formatTimer } from '../../../utils/timeFormat';

/** The window width at which the three figures fit at the default text size. */
const FULL_SIZE_WINDOW_WIDTH = 380;

/** A press on the figures opens the Odometer, which shows them at full size. */
export const RecordingFigures = observer(function RecordingFigures() {
  const styles = useStyles();
  const { preferences, recording } = useStores();
  const navigation = useAppNavigation();
  const { width } = useWindowDimensions();
  const { trip, elapsedMs } = useObservedWhileActive(() => ({
    trip: recording.trip,
    elapsedMs: recording.elapsedMs,
  }));
  if (trip === null) {
    return null;
  }
  const distance = preferences.formatter.formatDistance(trip.distanceM);
  const gain = preferences.formatter.formatLength(trip.gainM);
  const elapsedTime = formatTimer(elapsedMs);

  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={`Odometer, ${distance.text}, ${gain.text} gain, ${elapsedTime}`}
        style={styles.figures}
        onPress={() => navigation.navigate('Odometer')}
      >
        <FontScaleLimit maxFontScale={width / FULL_SIZE_WINDOW_WIDTH}>
          <Figure label="Distance" {...distance} />
          <Figure label="Gain" {...gain} />
          <Figure label="Time" value={elapsedTime} />
        </FontScaleLimit>
      </Touchable>
      <Touchable
        aria-label="Pause"
        style={styles.pauseButton}
        onPress={() => recording.pauseTrip()}
      >
        <Icon name="pause" size={ICON_SIZE.large} color="onAccent" />
      </Touchable>
    </Card>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    borderWidth: 0,
    boxShadow: getFloatingShadow(colors),
  },
  figures: {
    flex: 1,
    minHeight: BUTTON_HEIGHT,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'space-between',
    gap: SPACING.xs,
  },
  pauseButton: {
    width: BUTTON_HEIGHT,
    height: BUTTON_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    backgroundColor: colors.accent,
  },
}));
