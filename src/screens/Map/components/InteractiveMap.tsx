import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { getDefaultCamera } from '../../../components/map/getDefaultCamera';
import { useMapController } from '../../../components/map/useMapController';
import { WaypointDetailSheet } from '../../../components/waypoints/WaypointDetailSheet';
import { WaypointFormSheet } from '../../../components/waypoints/WaypointFormSheet';
import type { LatLon } from '../../../domain/geodesy/LatLon';
import { createCamera } from '../../../domain/map/camera';
import { useLayoutSize } from '../../../hooks/useLayoutSize';
import { useStores } from '../../../hooks/useStores';
import { FontScaleLimit } from '../../../theme/FontScaleLimit';
import { SPACING } from '../../../theme/metrics';
import { useTheme } from '../../../theme/theme';
import { useFollowingCamera } from '../useFollowingCamera';
import { useMapTarget, type MapTarget } from '../useMapTarget';
import { Crosshair } from './Crosshair';
import { LiveMap } from './LiveMap';
import { MapControls } from './MapControls';
import { RecordingPanel } from './RecordingPanel';

/** Larger text would cover the map. The sheets that the controls open are not limited. */
const MAX_CONTROL_FONT_SCALE = 1.25;

export function InteractiveMap({ target }: { target: MapTarget }) {
  const { colors, isDark } = useTheme();
  const stores = useStores();
  const insets = useSafeAreaInsets();
  const controller = useMapController(() =>
    target?.marker ? createCamera(target.marker) : getDefaultCamera(stores),
  );
  const [panelSize, handlePanelLayout] = useLayoutSize();
  const [draftPosition, setDraftPosition] = useState<LatLon | null>(null);
  const [waypointId, setWaypointId] = useState<string | null>(null);
  useMapTarget(controller, target);
  useFollowingCamera(controller);

  function handleLongPress(position: LatLon): void {
    stores.services.device.vibrate('confirmation');
    setDraftPosition(position);
  }

  return (
    <View style={styles.screen}>
      <LiveMap
        controller={controller}
        marker={target?.marker}
        attributionBottomPx={panelSize.height + SPACING.md + SPACING.xs}
        onLongPress={handleLongPress}
        onFeaturePress={setWaypointId}
      />
      {isDark && (
        <View
          style={[
            styles.statusBarScrim,
            { height: insets.top, backgroundColor: colors.backgroundTop },
          ]}
        />
      )}
      <Crosshair controller={controller} marker={target?.marker} />
      <FontScaleLimit maxFontScale={MAX_CONTROL_FONT_SCALE}>
        <View
          style={[
            StyleSheet.absoluteFill,
            styles.controls,
            { top: insets.top },
          ]}
        >
          <MapControls
            controller={controller}
            onCenterPress={() => setDraftPosition(controller.camera.center)}
          />
          <View onLayout={handlePanelLayout}>
            <RecordingPanel />
          </View>
        </View>
      </FontScaleLimit>
      <WaypointFormSheet
        draft={draftPosition}
        isVisible={draftPosition !== null}
        onClose={() => setDraftPosition(null)}
      />
      <WaypointDetailSheet
        waypointId={waypointId}
        onClose={() => setWaypointId(null)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  statusBarScrim: { opacity: 0.7, pointerEvents: 'none' },
  controls: {
    gap: SPACING.sm,
    padding: SPACING.md,
    paddingTop: SPACING.xs,
    pointerEvents: 'box-none',
  },
});
