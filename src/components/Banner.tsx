import { StyleSheet, View } from 'react-native';
import { TONE_COLORS, type Tone } from '../theme/colors';
import { RADIUS, SPACING } from '../theme/metrics';
import { useTheme } from '../theme/theme';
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
  const { colors } = useTheme();
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <View
      aria-live="polite"
      style={[styles.banner, { backgroundColor: colors[background] }]}
    >
      <View style={styles.row}>
        <Icon name={icon} color={foreground} />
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
  text: { flex: 1 },
});
