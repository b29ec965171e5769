import { useMemo } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { IconButton } from '../../../components/IconButton';
import { KnotIllustration } from '../../../components/knots/KnotIllustration';
import type { KnotStep } from '../../../data/knots/Knot';
import { createKnotDrawing } from '../../../domain/knots/knotDrawing';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { RADIUS, SPACING } from '../../../theme/metrics';
import { useTheme } from '../../../theme/theme';
import { useStepAnimation } from './useStepAnimation';

/** The header, the step's text, the buttons and the footer. */
const RESERVED_HEIGHT = 390;
const LARGE_TEXT_RESERVED_HEIGHT = 590;
const MIN_SIZE = 190;
const BORDER_WIDTH = 1;

interface StepIllustrationProps {
  step: KnotStep;
  isCurrent: boolean;
  isMirrored: boolean;
}

export function StepIllustration({
  step,
  isCurrent,
  isMirrored,
}: StepIllustrationProps) {
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  const reservedHeight = useTheme().isLargeText
    ? LARGE_TEXT_RESERVED_HEIGHT
    : RESERVED_HEIGHT;
  const size = Math.min(
    width - 2 * (SPACING.lg + BORDER_WIDTH),
    Math.max(height - reservedHeight, MIN_SIZE),
  );
  const drawing = useMemo(() => createKnotDrawing(step.diagram), [step]);
  const animation = useStepAnimation(drawing.travelRatio, isCurrent);

  return (
    <View style={styles.card}>
      <View
        accessible
        role="img"
        aria-label={`${isMirrored ? 'Left-handed picture' : 'Picture'}: ${step.title}`}
      >
        <KnotIllustration
          drawing={drawing}
          size={size}
          isMirrored={isMirrored}
          progress={animation?.progress}
        />
      </View>
      {animation && (
        <View
          style={[
            styles.replayButton,
            isMirrored ? styles.mirroredCorner : styles.corner,
          ]}
        >
          <IconButton
            icon="replay"
            label="Replay step"
            isFloating
            onPress={animation.playStep}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    alignSelf: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  replayButton: { position: 'absolute', bottom: SPACING.sm },
  corner: { right: SPACING.sm },
  mirroredCorner: { left: SPACING.sm },
}));
