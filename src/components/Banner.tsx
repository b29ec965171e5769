import { StyleSheet, View } from 'react-native';
import { TONE_COLORS, type Tone } from '../theme/colors';
import { RADIUS, SPACING } from '../theme/metrics';
import { useTheme } from '../theme/theme';
import { getTextStyle } from '../theme/typography';
import { AppText } from './AppText';
import { Button, type ButtonAction } from './Button';
import { Icon, type IconName } from './Icon';

export interface Notice {
  icon: IconName;
  title: string;
  message?: string;
  action?: ButtonAction;
}

interface BannerProps extends Notice {
  tone?: Tone;
}

export function Banner({
  icon,
  title,
  message,
  action,
  tone = 'warning',
}: BannerProps) {
  const { colors, fontScale, name } = useTheme();
  const { foreground, background } = TONE_COLORS[tone];
  // These fills are too close to the screen's background to show an edge.
  const hasBorder = tone === 'neutral' || name === 'night';
  const titleHeight = getTextStyle('bodyStrong', fontScale).lineHeight;
  return (
    <View
      aria-live="polite"
      style={[
        styles.banner,
        { backgroundColor: colors[background] },
        hasBorder && { borderWidth: 1, borderColor: colors.border },
      ]}
    >
      <View style={styles.row}>
        <View style={[styles.icon, { minHeight: titleHeight }]}>
          <Icon name={icon} color={foreground} />
        </View>
        <View style={styles.text}>
          <AppText variant="bodyStrong" color={foreground}>
            {title}
          </AppText>
          {message ? <AppText>{message}</AppText> : null}
        </View>
      </View>
      {action && <Button variant="secondary" {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { gap: SPACING.sm, padding: SPACING.md, borderRadius: RADIUS.card },
  row: { flexDirection: 'row', gap: SPACING.md },
  icon: { alignSelf: 'flex-start', justifyContent: 'center' },
  text: { flex: 1 },
});
