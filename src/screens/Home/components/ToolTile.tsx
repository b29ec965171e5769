import { observer } from 'mobx-react-lite';
import { View } from 'react-native';
import { Gradient } from '../../../components/Gradient';
import { ProBadge } from '../../../components/ProBadge';
import { Touchable } from '../../../components/Touchable';
import type { Tool } from '../../../data/tools';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useObservedWhileActive } from '../../../hooks/useObservedWhileActive';
import { useStores } from '../../../hooks/useStores';
import { openRoute } from '../../../navigation/openRoute';
import { PRO_TOOLS } from '../../../navigation/proRoutes';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { RADIUS, SPACING } from '../../../theme/metrics';
import { getAccessibilityText, getTileValue } from '../tileValues';
import { TileArtwork } from './TileArtwork';
import { TileContent } from './TileContent';

export const ToolTile = observer(function ToolTile({ tool }: { tool: Tool }) {
  const styles = useStyles();
  const stores = useStores();
  const navigation = useAppNavigation();
  const isLocked = PRO_TOOLS.includes(tool) && !stores.entitlement.hasPro;
  const value = useObservedWhileActive(() =>
    isLocked ? null : getTileValue(tool.route, stores),
  );

  return (
    <Touchable
      aria-label={isLocked ? `${tool.name}, needs Pro` : tool.name}
      accessibilityValue={
        value ? { text: getAccessibilityText(value) } : undefined
      }
      onPress={() => openRoute(navigation, tool.route)}
      style={styles.tile}
    >
      <Gradient
        topColor="tileTop"
        bottomColor="tileBottom"
        borderRadius={RADIUS.card}
      />
      <TileArtwork route={tool.route} isFaded={value !== null} />
      <TileContent tool={tool} value={value} />
      {isLocked && (
        <View style={styles.badge}>
          <ProBadge />
        </View>
      )}
    </Touchable>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  tile: {
    flexGrow: 1,
    minHeight: 74,
    padding: SPACING.sm,
    borderRadius: RADIUS.card,
    boxShadow: `0 1px 3px ${colors.shadow}`,
  },
  badge: { position: 'absolute', top: SPACING.sm, right: SPACING.sm },
}));
