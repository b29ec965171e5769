import { observer } from 'mobx-react-lite';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { ContourBackground } from '../../../components/ContourBackground';
import { Gradient } from '../../../components/Gradient';
import { Icon } from '../../../components/Icon';
import { ProBadge } from '../../../components/ProBadge';
import { Touchable } from '../../../components/Touchable';
import type { Tool } from '../../../data/tools';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useStores } from '../../../hooks/useStores';
import { openRoute } from '../../../navigation/openRoute';
import { PRO_TOOLS } from '../../../navigation/proRoutes';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { ICON_SIZE, RADIUS, SPACING } from '../../../theme/metrics';

export const ToolTile = observer(function ToolTile({ tool }: { tool: Tool }) {
  const styles = useStyles();
  const { entitlement } = useStores();
  const navigation = useAppNavigation();
  const isLocked = PRO_TOOLS.includes(tool) && !entitlement.hasPro;

  return (
    <Touchable
      aria-label={isLocked ? `${tool.name}, needs Pro` : tool.name}
      onPress={() => openRoute(navigation, tool.route)}
      style={styles.tile}
    >
      <Gradient
        topColor="tileTop"
        bottomColor="tileBottom"
        borderRadius={RADIUS.card}
      />
      {tool.route === 'Map' && <ContourBackground />}
      <View style={styles.topRow}>
        <Icon name={tool.icon} size={ICON_SIZE.large} />
        {isLocked && <ProBadge />}
      </View>
      <AppText variant="tile">{tool.name}</AppText>
    </Touchable>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  tile: {
    flexGrow: 1,
    minHeight: 76,
    justifyContent: 'space-between',
    padding: SPACING.sm,
    borderRadius: RADIUS.card,
    boxShadow: `0 1px 3px ${colors.shadow}`,
  },
  topRow: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
  },
}));
