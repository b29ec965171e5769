import { memo } from 'react';
import { Circle, Path, Text } from 'react-native-svg';
import { toRadians } from '../../domain/geodesy/angles';
import { useTheme } from '../../theme/theme';
import { getTextStyle } from '../../theme/typography';

/** In the units of the dial's view box, whose origin is its centre. */
export const BEZEL_RADIUS = 156;
const TICK_OUTER_RADIUS = 146;
const LABEL_RADIUS = 108;
const INNER_RING_RADIUS = 94;

const CARDINAL_NAMES: Record<number, string> = {
  0: 'N',
  90: 'E',
  180: 'S',
  270: 'W',
};

function listAnglesDeg(stepDeg: number): number[] {
  return Array.from({ length: 360 / stepDeg }, (_, index) => index * stepDeg);
}

function buildTickPath(stepDeg: number, length: number): string {
  const formatPoint = (angleDeg: number, radius: number) =>
    `${(radius * Math.sin(toRadians(angleDeg))).toFixed(1)} ${(-radius * Math.cos(toRadians(angleDeg))).toFixed(1)}`;
  return listAnglesDeg(stepDeg)
    .map(
      (angleDeg) =>
        `M${formatPoint(angleDeg, TICK_OUTER_RADIUS)}L${formatPoint(angleDeg, TICK_OUTER_RADIUS - length)}`,
    )
    .join('');
}

function DialLabel({ angleDeg, scale }: { angleDeg: number; scale: number }) {
  const { colors } = useTheme();
  const cardinalName = CARDINAL_NAMES[angleDeg];
  const { fontFamily, fontSize } = getTextStyle(
    cardinalName ? 'title' : 'caption',
    scale,
  );
  const cardinalColor = angleDeg === 0 ? colors.dangerText : colors.text;
  return (
    <Text
      y={cardinalName ? -LABEL_RADIUS : -LABEL_RADIUS - 6}
      transform={`rotate(${angleDeg})`}
      textAnchor="middle"
      fontFamily={fontFamily}
      fontSize={fontSize}
      fill={cardinalName ? cardinalColor : colors.textMuted}
    >
      {cardinalName ?? angleDeg}
    </Text>
  );
}

/** The graduations of the dial, north up. `isCompact` omits those that a small dial cannot show. */
export const CompassFace = memo(function CompassFace({
  isCompact,
}: {
  isCompact: boolean;
}) {
  const { colors } = useTheme();
  return (
    <>
      {!isCompact && (
        <Path
          d={buildTickPath(2, 5)}
          stroke={colors.textMuted}
          strokeWidth={0.8}
        />
      )}
      <Path
        d={buildTickPath(10, 9)}
        stroke={colors.textMuted}
        strokeWidth={1.4}
      />
      <Path d={buildTickPath(30, 12)} stroke={colors.text} strokeWidth={2.6} />
      <Circle r={INNER_RING_RADIUS} fill="none" stroke={colors.border} />
      {listAnglesDeg(isCompact ? 90 : 30).map((angleDeg) => (
        <DialLabel
          key={angleDeg}
          angleDeg={angleDeg}
          scale={isCompact ? 1.35 : 1}
        />
      ))}
    </>
  );
});
