import { observer } from 'mobx-react-lite';
import { View } from 'react-native';
import { computeMetresPerPixel } from '../../domain/map/camera';
import { useStores } from '../../hooks/useStores';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { FontScaleLimit } from '../../theme/FontScaleLimit';
import { RADIUS, SPACING } from '../../theme/metrics';
import { AppText } from '../AppText';
import { computeScaleBar } from '../trips/computeScaleBar';
import type { MapController } from './MapController';

const MAX_LENGTH_PX = 96;

export const ScaleBar = observer(function ScaleBar({
  controller,
}: {
  controller: MapController;
}) {
  const styles = useStyles();
  const { center, zoom } = controller.camera;
  const { label, lengthPx } = computeScaleBar(
    useStores().preferences.formatter.units,
    computeMetresPerPixel(center.lat, zoom),
    MAX_LENGTH_PX,
  );
  return (
    <View
      accessible
      role="img"
      aria-label={`Scale ${label}`}
      style={styles.panel}
    >
      <FontScaleLimit maxFontScale={1.3}>
        <AppText variant="captionStrong">{label}</AppText>
      </FontScaleLimit>
      <View style={[styles.bar, { width: lengthPx }]} />
    </View>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  panel: {
    alignSelf: 'flex-start',
    paddingHorizontal: SPACING.sm,
    paddingTop: 2,
    paddingBottom: SPACING.xs,
    borderRadius: RADIUS.small,
    backgroundColor: colors.surface,
    opacity: 0.9,
    pointerEvents: 'none',
  },
  bar: {
    height: 5,
    borderWidth: 1.5,
    borderTopWidth: 0,
    borderColor: colors.text,
  },
}));
