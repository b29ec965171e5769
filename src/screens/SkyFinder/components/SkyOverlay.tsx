import { StyleSheet, View } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';
import { createAttitude } from '../../../domain/compass/attitude';
import { toWorldVector } from '../../../domain/sky/skyDirection';
import { createSkyCamera } from '../../../domain/sky/skyProjection';
import type { SkyScene } from '../../../domain/sky/skyScene';
import type { SkyTarget } from '../../../domain/sky/skyTargets';
import { useLayoutSize } from '../../../hooks/useLayoutSize';
import { useTrueAttitude } from '../../../hooks/useTrueAttitude';
import { FontScaleLimit } from '../../../theme/FontScaleLimit';
import { DIAL_LABELS, HORIZON_LABELS } from '../compassMarks';
import { EdgeArrow } from './EdgeArrow';
import { HorizonGlow } from './HorizonGlow';
import { SkyChart } from './SkyChart';
import { ConstellationLabel, DialLabel, HorizonLabel } from './SkyLabels';
import { TargetMarker } from './TargetMarker';

const MAX_LABEL_FONT_SCALE = 1.3;

interface SkyOverlayProps {
  scene: SkyScene;
  target: SkyTarget;
  fieldOfViewDeg: number;
  /** Centres `target` instead of following the phone. */
  isFixedChart: boolean;
}

/** Follows the phone on the UI thread. It draws nothing while the attitude is unknown. */
export function SkyOverlay({
  scene,
  target,
  fieldOfViewDeg,
  isFixedChart,
}: SkyOverlayProps) {
  const [size, handleLayout] = useLayoutSize();
  const trueAttitude = useTrueAttitude();
  const fixedAttitude = isFixedChart
    ? createAttitude({
        headingDeg: target.azimuthDeg,
        pitchDeg: 90 + target.altitudeDeg,
        rollDeg: 0,
      })
    : null;
  const camera = useDerivedValue(() => {
    const attitude = fixedAttitude ?? trueAttitude.get();
    return attitude === null || size.width === 0
      ? null
      : createSkyCamera(attitude, size, fieldOfViewDeg);
  });

  return (
    <View
      accessible
      role="img"
      aria-label={`Sky chart with a marker: ${target.name}`}
      style={StyleSheet.absoluteFill}
      onLayout={handleLayout}
    >
      <HorizonGlow camera={camera} size={size} />
      <SkyChart
        camera={camera}
        scene={scene}
        size={size}
        hasCrosshair={!isFixedChart}
      />
      <FontScaleLimit maxFontScale={MAX_LABEL_FONT_SCALE}>
        {HORIZON_LABELS.map((label) => (
          <HorizonLabel key={label.name} camera={camera} {...label} />
        ))}
        {DIAL_LABELS.map((label) => (
          <DialLabel key={label.name} camera={camera} {...label} />
        ))}
        {scene.labels.map((label) => (
          <ConstellationLabel key={label.name} camera={camera} {...label} />
        ))}
        {scene.targets.map((marker) => (
          <TargetMarker
            key={marker.id}
            camera={camera}
            target={marker}
            isSelected={marker === target}
          />
        ))}
      </FontScaleLimit>
      <EdgeArrow camera={camera} vector={toWorldVector(target)} />
    </View>
  );
}
