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
import type {
  SceneLine,
  SceneStar,
  SkyScene,
} from '../../../domain/sky/skyScene';
import type { Size } from '../../../hooks/useLayoutSize';
import { useSkyColors } from '../../../theme/skyColors';
import { DIAL_LINES, NORTH_LINES } from '../compassMarks';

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

type ShapeProps = Omit<ProjectedPathProps, 'buildPath'>;

function ProjectedLines({
  lines,
  ...props
}: ShapeProps & { lines: SceneLine[] }) {
  return (
    <ProjectedPath
      {...props}
      buildPath={(camera) => {
        'worklet';
        return buildLinePath(camera, lines);
      }}
    />
  );
}

function ProjectedStars({
  stars,
  starScale,
  ...props
}: ShapeProps & { stars: SceneStar[]; starScale: number }) {
  return (
    <ProjectedPath
      {...props}
      buildPath={(camera) => {
        'worklet';
        return buildStarPath(camera, stars, starScale);
      }}
    />
  );
}

interface SkyChartProps {
  camera: DerivedValue<SkyCamera | null>;
  scene: SkyScene;
  size: Size;
  hasCrosshair: boolean;
}

export function SkyChart({ camera, scene, size, hasCrosshair }: SkyChartProps) {
  const colors = useSkyColors();
  return (
    <Svg style={StyleSheet.absoluteFill} {...size}>
      <ProjectedStars
        camera={camera}
        stars={scene.fieldStars}
        starScale={1}
        fill={colors.star}
        fillOpacity={0.65}
      />
      <ProjectedLines
        camera={camera}
        lines={scene.constellationLines}
        stroke={colors.line}
        strokeOpacity={0.7}
      />
      <ProjectedLines
        camera={camera}
        lines={scene.pointerLines}
        stroke={colors.target}
        strokeDasharray="3 6"
      />
      <ProjectedStars
        camera={camera}
        stars={scene.constellationStars}
        starScale={CONSTELLATION_STAR_SCALE}
        fill={colors.star}
        stroke={colors.star}
        strokeWidth={5}
        strokeOpacity={0.16}
      />
      <ProjectedPath
        camera={camera}
        buildPath={buildGroundPath}
        fill={colors.ground}
        stroke={colors.line}
      />
      <ProjectedLines
        camera={camera}
        lines={DIAL_LINES}
        stroke={colors.line}
        strokeWidth={1.5}
      />
      <ProjectedLines
        camera={camera}
        lines={NORTH_LINES}
        stroke={colors.target}
        strokeWidth={1.5}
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
