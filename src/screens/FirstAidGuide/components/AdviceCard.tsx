import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Icon, type IconName } from '../../../components/Icon';
import type { ColorName } from '../../../theme/colors';
import { SPACING } from '../../../theme/metrics';

const PRESENTATION = {
  signs: {
    title: 'How to recognize it',
    icon: 'eye-outline',
    color: 'successText',
  },
  doNot: { title: 'What not to do', icon: 'cancel', color: 'dangerText' },
  evacuate: {
    title: 'When to evacuate',
    icon: 'helicopter',
    color: 'warningText',
  },
  sources: { title: 'Sources', icon: 'book-open-outline', color: 'textMuted' },
} satisfies Record<string, { title: string; icon: IconName; color: ColorName }>;

interface AdviceCardProps {
  kind: keyof typeof PRESENTATION;
  items: readonly string[];
}

/** Renders nothing when `items` is empty. */
export function AdviceCard({ kind, items }: AdviceCardProps) {
  const { title, icon, color } = PRESENTATION[kind];
  if (items.length === 0) {
    return null;
  }
  return (
    <Card>
      <View style={styles.header}>
        <Icon name={icon} color={color} />
        <AppText
          role="heading"
          variant="bodyStrong"
          color={color}
          style={styles.text}
        >
          {title}
        </AppText>
      </View>
      {items.map((item) => (
        <View key={item} style={styles.item}>
          <AppText aria-hidden color={color}>
            •
          </AppText>
          <AppText style={styles.text}>
            {kind === 'doNot' ? `Do not ${item}` : item}
          </AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  item: { flexDirection: 'row', gap: SPACING.md, paddingLeft: SPACING.sm },
  text: { flex: 1 },
});
