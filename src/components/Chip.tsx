import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { TONE_COLORS, type Tone } from '../theme/colors';
import { ICON_SIZE, RADIUS, SPACING } from '../theme/metrics';
import { useTheme } from '../theme/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface ChipProps {
  label: string;
  icon?: IconName;
  tone?: Tone;
}

/** A read-only status. */
export function Chip({ label, icon, tone = 'neutral' }: ChipProps) {
  const { colors, isLargeText } = useTheme();
  const foreground = tone === 'success' ? 'text' : TONE_COLORS[tone].foreground;
  return (
    <View
      style={[
        styles.chip,
        { backgroundColor: colors[TONE_COLORS[tone].background] },
      ]}
    >
      {icon && (
        <Icon
          name={icon}
          size={isLargeText ? ICON_SIZE.medium : ICON_SIZE.small}
          color={foreground}
        />
      )}
      <AppText variant="captionStrong" color={foreground} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

export function ChipRow({ children }: PropsWithChildren) {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.sheet,
  },
  label: { flexShrink: 1 },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
});
