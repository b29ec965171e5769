import type { ComponentType, PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { ContourBackground } from '../../../components/ContourBackground';
import type { RouteName } from '../../../navigation/routes';
import { RADIUS } from '../../../theme/metrics';
import { useTheme } from '../../../theme/theme';

/** A leaf with its veins, from the origin along the x axis. */
const LEAF_PATH =
  'M0 0C10-15 34-15 50 0C34 15 10 15 0 0H43M12 0l9-8M12 0l9 8M23 0l8-7M23 0l8 7';
const LEAF_TRANSFORMS = [
  'translate(128 92) rotate(-84)',
  'translate(139 85) rotate(14)',
  'translate(154 75) rotate(-86) scale(0.95)',
  'translate(166 67) rotate(10) scale(0.95)',
  'translate(180 57) rotate(-88) scale(0.8)',
  'translate(190 49) rotate(6) scale(0.8)',
  'translate(200 40) rotate(-42) scale(0.8)',
];

function LineDrawing({ children }: PropsWithChildren) {
  const { colors } = useTheme();
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox="0 0 240 100"
      preserveAspectRatio="xMaxYMid meet"
    >
      <G fill="none" stroke={colors.accentText} strokeOpacity={0.42}>
        {children}
      </G>
    </Svg>
  );
}

function DialArtwork() {
  return (
    <LineDrawing>
      <G transform="translate(186 68)">
        <Circle r={72} strokeOpacity={0.15} />
        <Circle r={58} strokeWidth={1.4} />
        <Circle r={51} strokeWidth={5} strokeDasharray="0.8 4.54" />
        <Circle r={48} strokeWidth={11} strokeDasharray="1.6 23.53" />
        <Circle r={3} strokeWidth={1.4} />
        <Path d="M-2-2-20-15M2-2 25-28" strokeWidth={2} strokeLinecap="round" />
      </G>
    </LineDrawing>
  );
}

function PlantArtwork() {
  return (
    <LineDrawing>
      <Path d="M108 104Q168 68 200 40" strokeWidth={1.4} />
      {LEAF_TRANSFORMS.map((transform) => (
        <Path key={transform} d={LEAF_PATH} transform={transform} />
      ))}
    </LineDrawing>
  );
}

const ARTWORKS: Partial<Record<RouteName, ComponentType>> = {
  CheckIn: DialArtwork,
  Map: ContourBackground,
  Identifier: PlantArtwork,
};

interface TileArtworkProps {
  route: RouteName;
  /** True when a value is drawn over the artwork. */
  isFaded: boolean;
}

/** The line drawing at the right of a wide tile. */
export function TileArtwork({ route, isFaded }: TileArtworkProps) {
  const Artwork = ARTWORKS[route];
  return Artwork ? (
    <View aria-hidden style={[styles.artwork, isFaded && styles.fadedArtwork]}>
      <Artwork />
    </View>
  ) : null;
}

const styles = StyleSheet.create({
  artwork: {
    position: 'absolute',
    inset: 0,
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    pointerEvents: 'none',
  },
  fadedArtwork: { opacity: 0.35 },
});
