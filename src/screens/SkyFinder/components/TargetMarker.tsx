import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { AppText } from '../../../components/AppText';
import { toWorldVector } from '../../../domain/sky/skyDirection';
import type { SkyTarget } from '../../../domain/sky/skyTargets';
import { RADIUS, SPACING } from '../../../theme/metrics';
import { useSkyColors } from '../../../theme/skyColors';
import { ProjectedView, type ProjectionProps } from './ProjectedView';

const SIZE_PX = 56;

const SYMBOL_PATHS: Record<SkyTarget['id'], string> = {
  polaris: 'M0 -10Q1 -1 10 0Q1 1 0 10Q-1 1 -10 0Q-1 -1 0 -10Z',
  southPole: 'M-5 -5L5 5M-5 5L5 -5',
  sun: 'M-8 0A8 8 0 0 0 8 0A8 8 0 0 0 -8 0M0 -13v-4M0 13v4M-13 0h-4M13 0h4M9 9l3 3M-9 9l-3 3M9 -9l3 -3M-9 -9l-3 -3',
  moon: 'M0 -11A11 11 0 1 0 11 0A8 8 0 0 1 0 -11Z',
};

interface TargetMarkerProps extends Pick<ProjectionProps, 'camera'> {
  target: SkyTarget;
  isSelected: boolean;
}

export function TargetMarker({
  camera,
  target,
  isSelected,
}: TargetMarkerProps) {
  const colors = useSkyColors();
  const color = isSelected ? colors.target : colors.star;
  return (
    <ProjectedView
      testID={`${target.id}Marker`}
      camera={camera}
      vector={toWorldVector(target)}
      offsetYPx={-SIZE_PX / 2}
    >
      <Svg width={SIZE_PX} height={SIZE_PX} viewBox="-28 -28 56 56">
        {isSelected && (
          <Circle r={25} fill="none" stroke={color} strokeWidth={2} />
        )}
        <Path
          d={SYMBOL_PATHS[target.id]}
          fill={color}
          stroke={color}
          strokeWidth={1.5}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
      <View style={[styles.label, { backgroundColor: colors.cameraScrim }]}>
        <AppText
          variant={isSelected ? 'heading' : 'captionStrong'}
          style={{ color }}
        >
          {target.name}
        </AppText>
      </View>
    </ProjectedView>
  );
}

const styles = StyleSheet.create({
  label: { paddingHorizontal: SPACING.sm, borderRadius: RADIUS.small },
});
