import { memo } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import {
  drawIllustration,
  type IllustrationId,
} from '../../data/firstAid/illustrations/illustrations';
import { CANVAS_HEIGHT, CANVAS_WIDTH } from '../../domain/illustration/drawing';
import { serializeSvg } from '../../domain/illustration/serializeSvg';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { ILLUSTRATION_COLORS } from '../../theme/firstAidColors';
import { RADIUS } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';
import { getTextStyle } from '../../theme/typography';

const MAX_THUMBNAIL_WIDTH = 96;

/** Leaves room for the step's text on a short screen. */
const MAX_WIDTH_PER_WINDOW_HEIGHT = 0.52;

/** Labels scale with the picture. The step's text follows the system size. */
const FONTS = {
  heading: getTextStyle('heading', 1),
  caption: getTextStyle('caption', 1),
};

interface IllustrationProps {
  id: IllustrationId;
  isThumbnail?: boolean;
}

/** Hidden from screen readers, since the text beside it gives the same instruction. */
export const Illustration = memo(function Illustration({
  id,
  isThumbnail,
}: IllustrationProps) {
  const styles = useStyles();
  const maxWidth = useWindowDimensions().height * MAX_WIDTH_PER_WINDOW_HEIGHT;
  const xml = serializeSvg(drawIllustration(id), {
    colors: ILLUSTRATION_COLORS[useTheme().name],
    fonts: FONTS,
    isThumbnail,
  });
  return (
    <View
      aria-hidden
      style={[styles.frame, isThumbnail ? styles.thumbnail : { maxWidth }]}
    >
      <SvgXml xml={xml} width="100%" height="100%" />
    </View>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    width: '100%',
    alignSelf: 'center',
    aspectRatio: CANVAS_WIDTH / CANVAS_HEIGHT,
    overflow: 'hidden',
    pointerEvents: 'none',
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  thumbnail: {
    width: '30%',
    maxWidth: MAX_THUMBNAIL_WIDTH,
    borderRadius: RADIUS.small,
  },
}));
