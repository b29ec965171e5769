import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../../components/Banner';
import { CameraPreview } from '../../../components/CameraPreview';
import { HeadingNotice } from '../../../components/heading/HeadingNotice';
import { SegmentedControl } from '../../../components/SegmentedControl';
import {
  CAMERA_FIELD_OF_VIEW_DEG,
  CHART_FIELD_OF_VIEW_DEG,
} from '../../../domain/sky/skyProjection';
import type { SkyScene } from '../../../domain/sky/skyScene';
import type { SkyTarget } from '../../../domain/sky/skyTargets';
import { useStores } from '../../../hooks/useStores';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { RADIUS } from '../../../theme/metrics';
import { useSkyColors } from '../../../theme/skyColors';
import { getElement } from '../../../utils/arrays';
import { useCameraToggle } from '../useCameraToggle';
import { CameraButton } from './CameraButton';
import { SkyOverlay } from './SkyOverlay';
import { SkyReadout } from './SkyReadout';

export const SkyInstrument = observer(function SkyInstrument({
  scene,
}: {
  scene: SkyScene;
}) {
  const styles = useStyles();
  const skyColors = useSkyColors();
  const { heading } = useStores();
  const camera = useCameraToggle();
  const [targetId, setTargetId] = useState<SkyTarget['id'] | null>(null);
  const { targets, isDay } = scene;
  const target =
    targets.find(({ id }) => id === targetId) ?? getElement(targets, 0);
  const isFixedChart = heading.isCompassAbsent;
  const hasCameraImage = camera.isOn && !isFixedChart;

  return (
    <>
      {isFixedChart ? (
        <Banner
          icon="compass-off-outline"
          title="This phone has no compass"
          message="The chart does not turn with you. Match it to the sky by eye."
        />
      ) : (
        <HeadingNotice />
      )}
      <View
        style={[
          styles.viewport,
          { backgroundColor: isDay ? skyColors.daySky : skyColors.nightSky },
        ]}
      >
        {hasCameraImage && (
          <>
            <CameraPreview onError={camera.handleError} />
            <View
              style={[
                StyleSheet.absoluteFill,
                { backgroundColor: skyColors.cameraScrim },
              ]}
            />
          </>
        )}
        <SkyOverlay
          fieldOfViewDeg={
            hasCameraImage ? CAMERA_FIELD_OF_VIEW_DEG : CHART_FIELD_OF_VIEW_DEG
          }
          scene={scene}
          target={target}
          isFixedChart={isFixedChart}
        />
        {!isFixedChart && <CameraButton camera={camera} />}
      </View>
      <SkyReadout target={target} />
      {targets.length > 1 && (
        <SegmentedControl
          label="Find"
          options={targets.map(({ id, name }) => ({ value: id, label: name }))}
          selectedValue={target.id}
          onChange={setTargetId}
        />
      )}
    </>
  );
});

const useStyles = createThemedStyles(({ colors, isLargeText }) => ({
  viewport: {
    flexGrow: 1,
    minHeight: isLargeText ? 340 : 208,
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
  },
}));
