import { observer } from 'mobx-react-lite';
import { useWindowDimensions } from 'react-native';
import { AppText } from '../../../components/AppText';
import type { MapController } from '../../../components/map/MapController';
import { Touchable } from '../../../components/Touchable';
import {
  formatCoordinateTitle,
  formatPreferredCoordinate,
} from '../../../domain/coordinates/notations';
import { useStores } from '../../../hooks/useStores';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { FontScaleLimit } from '../../../theme/FontScaleLimit';
import { getFloatingShadow } from '../../../theme/getFloatingShadow';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../../theme/metrics';

/** The window width at which the longest coordinate fits at the default text size. */
const FULL_SIZE_WINDOW_WIDTH = 380;

/** The world view that shows before the first fix has no meaningful centre. */
const MIN_VISIBLE_ZOOM = 4;

interface CenterCoordinateProps {
  controller: MapController;
  onPress(): void;
}

/** Labelled, so that nobody reads it out as their own position. */
export const CenterCoordinate = observer(function CenterCoordinate({
  controller,
  onPress,
}: CenterCoordinateProps) {
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const coordinate = formatPreferredCoordinate(
    controller.camera.center,
    useStores().preferences.settings.coordOrder,
  );
  if (controller.camera.zoom < MIN_VISIBLE_ZOOM) {
    return null;
  }
  return (
    <Touchable
      aria-label={`Add waypoint at map centre, ${formatCoordinateTitle(coordinate)} ${coordinate.value}`}
      style={styles.pill}
      onPress={() => onPress()}
    >
      <FontScaleLimit maxFontScale={width / FULL_SIZE_WINDOW_WIDTH}>
        <AppText variant="label" color="textMuted">
          Map centre
        </AppText>
        <AppText variant="coordinateSmall" align="center">
          {coordinate.value}
        </AppText>
        {coordinate.qualifier && (
          <AppText variant="caption" color="textMuted">
            {coordinate.qualifier}
          </AppText>
        )}
      </FontScaleLimit>
    </Touchable>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  pill: {
    flexShrink: 1,
    minHeight: MIN_TOUCH_SIZE,
    marginHorizontal: 'auto',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
    boxShadow: getFloatingShadow(colors),
  },
}));
