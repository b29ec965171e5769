import { memo } from 'react';
import type { SharedValue } from 'react-native-reanimated';
import Svg, { G, Text } from 'react-native-svg';
import type { KnotDrawing } from '../../domain/knots/knotDrawing';
import { useTheme } from '../../theme/theme';
import { FONT_FAMILIES } from '../../theme/typography';
import { KnotStroke } from './KnotStroke';

/** In a smaller picture, labels stay as large as they are at this size. */
const MIN_LABELLED_SIZE = 220;

interface KnotIllustrationProps {
  drawing: KnotDrawing;
  size: number;
  isMirrored: boolean;
  /** From 0 to 1. Without it the picture is still. */
  progress?: SharedValue<number>;
}

export const KnotIllustration = memo(function KnotIllustration({
  drawing,
  size,
  isMirrored,
  progress,
}: KnotIllustrationProps) {
  const { colors } = useTheme();
  const { viewBox, centerX, strokes, labels, labelSize } = drawing;
  return (
    <Svg width={size} height={size} viewBox={viewBox}>
      <G
        transform={
          isMirrored ? `translate(${2 * centerX} 0) scale(-1 1)` : 'scale(1)'
        }
      >
        {strokes.map((stroke, index) => (
          <KnotStroke key={index} stroke={stroke} progress={progress} />
        ))}
      </G>
      {labels.map(({ text, x, y }) => (
        <Text
          key={text}
          x={isMirrored ? 2 * centerX - x : x}
          y={y}
          textAnchor="middle"
          fill={colors.textMuted}
          fontFamily={FONT_FAMILIES.bodyStrong}
          fontSize={labelSize * Math.max(1, MIN_LABELLED_SIZE / size)}
        >
          {text}
        </Text>
      ))}
    </Svg>
  );
});
