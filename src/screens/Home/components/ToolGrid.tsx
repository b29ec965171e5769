import { StyleSheet, View } from 'react-native';
import { SectionLabel } from '../../../components/SectionLabel';
import type { ToolSection } from '../../../data/tools';
import { SPACING } from '../../../theme/metrics';
import { useTheme } from '../../../theme/theme';
import { ToolTile } from './ToolTile';

export function ToolGrid({ section }: { section: ToolSection }) {
  const { isLargeText } = useTheme();
  return (
    <View style={styles.section}>
      <SectionLabel>{section.title}</SectionLabel>
      <View style={styles.grid}>
        {section.tools.map((tool) => (
          <View
            key={tool.route}
            style={[
              styles.cell,
              tool.isWide && styles.wideCell,
              isLargeText && styles.fullWidthCell,
            ]}
          >
            <ToolTile tool={tool} />
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 6 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.xs },
  cell: { width: '33.33%', padding: SPACING.xs },
  wideCell: { width: '66.66%' },
  fullWidthCell: { width: '100%' },
});
