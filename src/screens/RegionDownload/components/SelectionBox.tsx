import { observer } from 'mobx-react-lite';
import { useRef } from 'react';
import { View, type ViewStyle } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import {
  moveCorner,
  type BoxCorner,
  type PixelBox,
} from '../../../domain/map/selectionBox';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { MIN_TOUCH_SIZE, RADIUS } from '../../../theme/metrics';
import type { RegionSelection } from '../RegionSelection';

const CORNERS: BoxCorner[] = [
  { xEdge: 'left', yEdge: 'top' },
  { xEdge: 'right', yEdge: 'top' },
  { xEdge: 'left', yEdge: 'bottom' },
  { xEdge: 'right', yEdge: 'bottom' },
];
const KNOB_SIZE_PX = 22;
/** The origin from which the margins of the box and its handles are measured. */
const MAP_CENTER: ViewStyle = { position: 'absolute', left: '50%', top: '50%' };

interface BoxProps {
  selection: RegionSelection;
  limits: PixelBox;
}

const CornerHandle = observer(function CornerHandle({
  selection,
  limits,
  corner,
}: BoxProps & { corner: BoxCorner }) {
  const styles = useStyles();
  const startBoxRef = useRef(selection.box);
  const gesture = usePanGesture({
    disableReanimated: true,
    minDistance: 1,
    onBegin: () => {
      startBoxRef.current = selection.box;
    },
    onUpdate: ({ translationX: x, translationY: y }) =>
      selection.setBox(
        moveCorner(startBoxRef.current, corner, { x, y }, limits),
      ),
  });
  const offset = {
    marginLeft: selection.box[corner.xEdge] - MIN_TOUCH_SIZE / 2,
    marginTop: selection.box[corner.yEdge] - MIN_TOUCH_SIZE / 2,
  };

  return (
    <GestureDetector gesture={gesture}>
      <View
        testID={`corner-${corner.yEdge}-${corner.xEdge}`}
        style={[styles.handle, offset]}
      >
        <View style={styles.knob} />
      </View>
    </GestureDetector>
  );
});

export const SelectionBox = observer(function SelectionBox({
  hasHandles,
  ...boxProps
}: BoxProps & { hasHandles: boolean }) {
  const styles = useStyles();
  const { left, top, right, bottom } = boxProps.selection.box;
  const frame = {
    marginLeft: left,
    marginTop: top,
    width: right - left,
    height: bottom - top,
  };
  return (
    <>
      <View style={[styles.box, frame]}>
        <View style={styles.tint} />
      </View>
      {hasHandles &&
        CORNERS.map((corner) => (
          <CornerHandle
            key={corner.xEdge + corner.yEdge}
            corner={corner}
            {...boxProps}
          />
        ))}
    </>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  box: {
    ...MAP_CENTER,
    borderWidth: 3,
    borderColor: colors.accent,
    boxShadow: `0 0 0 1.5px ${colors.surface}`,
    pointerEvents: 'none',
  },
  tint: { flex: 1, backgroundColor: colors.accent, opacity: 0.12 },
  handle: {
    ...MAP_CENTER,
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  knob: {
    width: KNOB_SIZE_PX,
    height: KNOB_SIZE_PX,
    borderRadius: RADIUS.round,
    borderWidth: 4,
    borderColor: colors.accent,
    backgroundColor: colors.surface,
    boxShadow: `0 1px 4px ${colors.backdrop}`,
  },
}));
