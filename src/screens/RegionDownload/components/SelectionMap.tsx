import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../components/IconButton';
import { MapFrame } from '../../../components/map/MapFrame';
import { TopoMap } from '../../../components/map/TopoMap';
import { usePositionOverlay } from '../../../components/map/usePositionOverlay';
import { useSavedOverlays } from '../../../components/map/useSavedOverlays';
import { ZoomButtons } from '../../../components/map/ZoomButtons';
import { createCenteredBox } from '../../../domain/map/selectionBox';
import type { Size } from '../../../hooks/useLayoutSize';
import { useLocationWatch } from '../../../hooks/useLocationWatch';
import { SPACING } from '../../../theme/metrics';
import type { RegionSelection } from '../RegionSelection';
import { DrawingSurface } from './DrawingSurface';
import { SelectionBox } from './SelectionBox';

interface SelectionMapProps {
  selection: RegionSelection;
  size: Size;
  /** The download has started, so the selection can no longer change. */
  isLocked: boolean;
}

export const SelectionMap = observer(function SelectionMap({
  selection,
  size,
  isLocked,
}: SelectionMapProps) {
  const { controller } = selection;
  const { regions, routes, waypointLabels, waypoints } = useSavedOverlays();
  const position = usePositionOverlay(controller);
  const [isDrawing, setIsDrawing] = useState(false);
  const limits = createCenteredBox(
    size.width - 2 * SPACING.lg,
    size.height - 2 * SPACING.lg,
  );
  useLocationWatch('status');

  return (
    <MapFrame style={isLocked ? styles.locked : { height: size.height }}>
      <TopoMap
        controller={controller}
        overlays={[regions, routes, waypointLabels, waypoints, position]}
      />
      {isDrawing && !isLocked && (
        <DrawingSurface
          size={size}
          limits={limits}
          onChange={(box) => selection.setBox(box)}
          onFinish={() => setIsDrawing(false)}
        />
      )}
      {!isLocked && (
        <View style={styles.buttons}>
          <IconButton
            isFloating
            icon={isDrawing ? 'close' : 'selection-drag'}
            label={isDrawing ? 'Stop drawing' : 'Draw a new box'}
            onPress={() => setIsDrawing(!isDrawing)}
          />
          <ZoomButtons controller={controller} />
        </View>
      )}
      <SelectionBox
        selection={selection}
        limits={limits}
        hasHandles={!isLocked && !isDrawing}
      />
    </MapFrame>
  );
});

const styles = StyleSheet.create({
  locked: { flexGrow: 1, minHeight: 130, pointerEvents: 'none' },
  buttons: {
    position: 'absolute',
    top: SPACING.sm,
    right: SPACING.sm,
    bottom: SPACING.sm,
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
});
