import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useIsCompactLayout } from '../hooks/useIsCompactLayout';
import type { Tone } from '../theme/colors';
import { SPACING } from '../theme/metrics';
import { useTheme } from '../theme/theme';
import { AppText } from './AppText';
import type { Notice } from './Banner';
import { Button } from './Button';
import { CONTOUR_PATH } from './ContourBackground';
import { IconBadge } from './IconBadge';

const CONTOUR_SCALES = [0.72, 0.87, 1.02, 1.17];

interface EmptyStateProps extends Notice {
  tone?: Tone;
}

/** Fills the screen when it has nothing to show: empty, unavailable or failed. */
export function EmptyState({
  icon,
  title,
  message,
  action,
  tone,
}: EmptyStateProps) {
  const { colors } = useTheme();
  const isCompact = useIsCompactLayout();
  return (
    <View style={styles.container}>
      <View
        style={[styles.illustration, isCompact && styles.compactIllustration]}
        aria-hidden
      >
        <Svg
          style={StyleSheet.absoluteFill}
          width="100%"
          height="100%"
          viewBox="-120 -84 240 168"
        >
          {CONTOUR_SCALES.map((scale, index) => (
            <Path
              key={scale}
              d={CONTOUR_PATH}
              transform={`scale(${scale}) rotate(${index * 4})`}
              fill="none"
              stroke={colors.textMuted}
              strokeOpacity={0.4 - index * 0.09}
            />
          ))}
        </Svg>
        <IconBadge icon={icon} tone={tone} size={isCompact ? 52 : 76} />
      </View>
      <AppText role="heading" variant="title" align="center">
        {title}
      </AppText>
      {message ? (
        <AppText color="textMuted" align="center">
          {message}
        </AppText>
      ) : null}
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.md,
  },
  illustration: {
    width: 240,
    height: 168,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
  },
  compactIllustration: { height: 104 },
  action: { marginTop: SPACING.md },
});
