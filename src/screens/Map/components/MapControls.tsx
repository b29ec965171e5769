import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../components/IconButton';
import type { MapController } from '../../../components/map/MapController';
import { ScaleBar } from '../../../components/map/ScaleBar';
import { ATTRIBUTION_HEIGHT_PX } from '../../../components/map/TopoMap';
import { ZoomButtons } from '../../../components/map/ZoomButtons';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { SPACING } from '../../../theme/metrics';
import { CenterCoordinate } from './CenterCoordinate';
import { FollowButton } from './FollowButton';
import { MapMenu } from './MapMenu';
import { MapNotices } from './MapNotices';
import { NorthButton } from './NorthButton';

interface MapControlsProps {
  controller: MapController;
  onCenterPress(): void;
}

/** The controls around the edges of the map. Touches between them reach the map. */
export function MapControls({ controller, onCenterPress }: MapControlsProps) {
  const navigation = useAppNavigation();

  function openRegionDownload(): void {
    const { center, zoom } = controller.camera;
    navigation.navigate('RegionDownload', { view: { center, zoom } });
  }

  return (
    <View style={styles.columns}>
      <View style={styles.mainColumn}>
        <View style={styles.header}>
          <IconButton
            isFloating
            icon="chevron-left"
            label="Go back"
            onPress={() => navigation.goBack()}
          />
          <CenterCoordinate controller={controller} onPress={onCenterPress} />
        </View>
        <MapNotices controller={controller} />
        <View style={styles.spacer} />
        <ScaleBar controller={controller} />
      </View>
      <View style={styles.buttonColumn}>
        <MapMenu isFloating />
        <NorthButton controller={controller} />
        <IconButton
          isFloating
          icon="download-outline"
          label="Download area"
          onPress={openRegionDownload}
        />
        <View style={styles.spacer} />
        <ZoomButtons controller={controller} />
        <FollowButton controller={controller} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  columns: {
    flex: 1,
    flexDirection: 'row',
    gap: SPACING.xs,
    pointerEvents: 'box-none',
  },
  mainColumn: {
    flex: 1,
    gap: SPACING.sm,
    paddingBottom: ATTRIBUTION_HEIGHT_PX,
    pointerEvents: 'box-none',
  },
  buttonColumn: { gap: SPACING.sm, pointerEvents: 'box-none' },
  header: { flexDirection: 'row', gap: SPACING.xs, pointerEvents: 'box-none' },
  spacer: { flex: 1, pointerEvents: 'none' },
});
