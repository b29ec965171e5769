import { View } from 'react-native';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { RADIUS, SPACING } from '../../theme/metrics';
import { AppText } from '../AppText';
import type { Notice } from '../Banner';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { FigureEightIllustration } from './FigureEightIllustration';

interface CalibrationBannerProps {
  notice: Notice;
  onPress(): void;
}

/** Shows the calibration movement in place, so that the instrument stays in view. */
export function CalibrationBanner({ notice, onPress }: CalibrationBannerProps) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={`Calibrate. ${notice.title}. ${notice.message}`}
      aria-live="polite"
      onPress={onPress}
      style={styles.banner}
    >
      <View style={styles.thumbnail}>
        <View style={styles.illustration}>
          <FigureEightIllustration />
        </View>
      </View>
      <View style={styles.text}>
        <AppText variant="bodyStrong" color="warningText">
          {notice.title}
        </AppText>
        <AppText variant="caption">{notice.message}</AppText>
      </View>
      <View style={styles.chevron}>
        <Icon name="chevron-right" color="warningText" />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, isLargeText }) => ({
  banner: {
    flexDirection: isLargeText ? 'column' : 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: isLargeText ? SPACING.md : SPACING.sm,
    borderRadius: RADIUS.card,
    backgroundColor: colors.warningSurface,
  },
  thumbnail: {
    width: 84,
    height: 54,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
  illustration: { transform: [{ scale: 0.3 }] },
  text: isLargeText ? { alignSelf: 'stretch' } : { flex: 1 },
  chevron: isLargeText
    ? { position: 'absolute', top: SPACING.xl, right: SPACING.sm }
    : {},
}));
