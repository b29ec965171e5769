import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import type { Notice } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { IconBadge } from '../../../components/IconBadge';
import { SectionLabel } from '../../../components/SectionLabel';
import type { Tone } from '../../../theme/colors';
import { SPACING } from '../../../theme/metrics';

export interface SensorStatus extends Notice {
  tone: Tone;
}

interface SensorCardProps extends SensorStatus {
  name: string;
}

export function SensorCard({
  name,
  icon,
  tone,
  title,
  message,
  action,
}: SensorCardProps) {
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <IconBadge icon={icon} tone={tone} size={48} />
        <View aria-live="polite" style={styles.text}>
          <SectionLabel>{name}</SectionLabel>
          <AppText variant="heading">{title}</AppText>
        </View>
      </View>
      {message ? <AppText color="textMuted">{message}</AppText> : null}
      {action && (
        <Button
          variant={tone === 'warning' ? 'primary' : 'secondary'}
          {...action}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, paddingVertical: SPACING.lg },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
});
