import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { IconBadge } from '../../../components/IconBadge';
import { SectionLabel } from '../../../components/SectionLabel';
import type { Tool } from '../../../data/tools';
import { PRO_TOOLS } from '../../../navigation/proRoutes';
import { SPACING } from '../../../theme/metrics';

export function ProToolList({ featuredTool }: { featuredTool: Tool | null }) {
  return (
    <Card>
      <SectionLabel>{featuredTool ? 'Also in Pro' : 'In Pro'}</SectionLabel>
      {PRO_TOOLS.filter((tool) => tool !== featuredTool).map((tool) => (
        <View key={tool.route} accessible style={styles.row}>
          <IconBadge icon={tool.icon} size={34} />
          <View style={styles.text}>
            <AppText variant="bodyStrong">{tool.name}</AppText>
            <AppText variant="caption" color="textMuted">
              {tool.summary}
            </AppText>
          </View>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
});
