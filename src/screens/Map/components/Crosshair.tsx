import { observer } from 'mobx-react-lite';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { MapController } from '../../../components/map/MapController';
import { useMapPalette } from '../../../components/map/useMapPalette';
import { computeDistanceM } from '../../../domain/geodesy/greatCircle';
import type { LatLon } from '../../../domain/geodesy/LatLon';
import { useIsCenteredOnUser } from './useIsCenteredOnUser';

const CROSSHAIR_PATH = 'M16 2v7M16 23v7M2 16h7M23 16h7';
const MARKER_TOLERANCE_M = 1;

/** Marks the centre of the map, unless the position dot or `marker` does. */
export const Crosshair = observer(function Crosshair({
  controller,
  marker,
}: {
  controller: MapController;
  marker: LatLon | undefined;
}) {
  const palette = useMapPalette();
  const isCenteredOnUser = useIsCenteredOnUser(controller);
  const isCenteredOnMarker =
    marker !== undefined &&
    computeDistanceM(marker, controller.camera.center) < MARKER_TOLERANCE_M;
  if (isCenteredOnUser || isCenteredOnMarker) {
    return null;
  }
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.container]}>
      <Svg width={32} height={32} strokeLinecap="round">
        <Path d={CROSSHAIR_PATH} stroke={palette.labelHalo} strokeWidth={4} />
        <Path d={CROSSHAIR_PATH} stroke={palette.label} strokeWidth={1.5} />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
