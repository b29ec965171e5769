import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedProps,
  type DerivedValue,
} from 'react-native-reanimated';
import Svg, { Path, type PathProps } from 'react-native-svg';
import {
  buildGroundPath,
  buildLinePath,
  buildStarPath,
} from '../../../domain/sky/skyPaths';
import type { SkyCamera } from '../../../domain/sky/skyProjection';
import type { SkyScene } from '../../../domain/sky/skyScene';
import type { Size } from '../../../hooks/useLayoutSize';
import { useSkyColors } from '../../../theme/skyColors';

const CONSTELLATION_STAR_SCALE = 1.7;
const CROSSHAIR_PATH = 'M0 -24v14M0 24v-14M-24 0h14M24 0h-14';
const EMPTY_PATH = 'M0 0';

const AnimatedPath = Animated.createAnimatedComponent(Path);

interface ProjectedPathProps extends PathProps {
  camera: DerivedValue<SkyCamera | null>;
  /** A worklet. */
  buildPath(camera: SkyCamera): string;
}

function ProjectedPath({
  camera,
  buildPath,
  ...pathProps
}: ProjectedPathProps) {
  const animatedProps = useAnimatedProps(() => {
    const currentCamera = camera.get();
    return {
      d: EMPTY_PATH + (currentCamera === null ? '' : buildPath(currentCamera)),
    };
  });
  return <AnimatedPath animatedProps={animatedProps} {...pathProps} />;
}

interface SkyChartProps {
  camera: DerivedValue<SkyCamera | null>;
  scene: SkyScene;
  size: Size;
  hasCrosshair: boolean;
}

export function SkyChart({ camera, scene, size, hasCrosshair }: SkyChartProps) {
  const colors = useSkyColors();
  const { fieldStars, constellationStars, constellationLines, pointerLines } =
    scene;
  return (
    <Svg style={StyleSheet.absoluteFill} {...size}>
      <ProjectedPath
        camera={camera}
        buildPath={(currentCamera) => {
          'worklet';
          return buildStarPath(currentCamera, fieldStars, 1);
        }}
        fill={colors.star}
        fillOpacity={0.65}
      />
      <ProjectedPath
        camera={camera}
        buildPath={(currentCamera) => {
          'worklet';
          return buildLinePath(currentCamera, constellationLines);
        }}
        stroke={colors.line}
        strokeOpacity={0.7}
      />
      <ProjectedPath
        camera={camera}
        buildPath={(currentCamera) => {
          'worklet';
          return buildLinePath(currentCamera, pointerLines);
        }}
        stroke={colors.target}
        strokeDasharray="3 6"
      />
      <ProjectedPath
        camera={camera}
        buildPath={(currentCamera) => {
          'worklet';
          return buildStarPath(
            currentCamera,
            constellationStars,
            CONSTELLATION_STAR_SCALE,
          );
        }}
        fill={colors.star}
      />
      <ProjectedPath
        camera={camera}
        buildPath={buildGroundPath}
        fill={colors.ground}
        stroke={colors.line}
      />
      {hasCrosshair && (
        <Path
          d={CROSSHAIR_PATH}
          transform={`translate(${size.width / 2} ${size.height / 2})`}
          stroke={colors.star}
          strokeWidth={2}
          strokeLinecap="round"
        />
      )}
    </Svg>
  );
}
