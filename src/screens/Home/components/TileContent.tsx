import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import type { Tool } from '../../../data/tools';
import { ICON_SIZE, SPACING } from '../../../theme/metrics';
import { useTheme } from '../../../theme/theme';
import type { TileValue } from '../tileValues';
import { TileReadout } from './TileReadout';

const MIN_REGULAR_WINDOW_WIDTH = 375;

interface TileContentProps {
  tool: Tool;
  value: TileValue | null;
}

/** Arranges the icon, name and value for the tile's width and the text size. */
export function TileContent({ tool, value }: TileContentProps) {
  const { fontScale, isLargeText } = useTheme();
  const { width } = useWindowDimensions();
  const hasRegularWidth = width >= MIN_REGULAR_WINDOW_WIDTH && fontScale <= 1;
  const icon = (
    <Icon name={value?.toolIcon ?? tool.icon} size={ICON_SIZE.large} />
  );
  const name = <AppText variant="tile">{tool.name}</AppText>;

  if (isLargeText) {
    return (
      <View style={styles.largeTextRow}>
        {icon}
        <View style={styles.largeTextLabel}>
          {name}
          {value && <TileReadout value={value} variant="captionStrong" />}
        </View>
      </View>
    );
  }
  if (tool.isWide) {
    return (
      <View style={styles.wideRow}>
        <View style={styles.wideLabel}>
          {icon}
          {name}
        </View>
        {value && (
          <TileReadout
            value={value}
            variant={hasRegularWidth ? 'figure' : 'captionStrong'}
            align="right"
          />
        )}
      </View>
    );
  }
  if (!hasRegularWidth) {
    return (
      <View style={styles.narrowColumn}>
        {icon}
        <View>
          {name}
          {value && <TileReadout value={value} variant="captionStrong" />}
        </View>
      </View>
    );
  }
  return (
    <View style={styles.column}>
      <View style={styles.iconRow}>
        {icon}
        {value && (
          <TileReadout value={value} variant="captionStrong" align="right" />
        )}
      </View>
      {name}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flexGrow: 1, justifyContent: 'space-between' },
  narrowColumn: { gap: SPACING.md },
  iconRow: { flexDirection: 'row', alignItems: 'flex-start' },
  wideRow: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingRight: SPACING.xs,
  },
  largeTextRow: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.xs,
  },
  largeTextLabel: { flex: 1 },
  wideLabel: {
    maxWidth: '60%',
    alignSelf: 'stretch',
    justifyContent: 'space-between',
  },
});
