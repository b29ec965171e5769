import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { ContourBackground } from '../../../components/ContourBackground';
import { Gradient } from '../../../components/Gradient';
import { Icon } from '../../../components/Icon';
import { ProBadge } from '../../../components/ProBadge';
import type { Tool } from '../../../data/tools';
import { useIsCompactLayout } from '../../../hooks/useIsCompactLayout';
import { PRO_TOOLS } from '../../../navigation/proRoutes';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { RADIUS, SPACING } from '../../../theme/metrics';

const DISC_SIZE = 72;

export function PaywallHero({ tool }: { tool: Tool | null }) {
  const styles = useStyles();
  const isCompact = useIsCompactLayout();
  return (
    <View style={styles.hero}>
      <Gradient
        topColor="tileTop"
        bottomColor="tileBottom"
        borderRadius={RADIUS.card}
      />
      <View style={styles.contours}>
        <ContourBackground />
      </View>
      <View style={styles.text}>
        <ProBadge />
        <AppText role="heading" variant="title">
          {tool ? `Unlock ${tool.name}` : 'Go further off the grid'}
        </AppText>
        <AppText>
          {tool?.summary ??
            `${PRO_TOOLS.length} more tools for where the signal ends`}
        </AppText>
      </View>
      {!isCompact && (
        <View style={styles.disc}>
          <Icon
            name={tool?.icon ?? 'image-filter-hdr-outline'}
            size={DISC_SIZE * 0.55}
            color="accentText"
          />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  hero: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADIUS.card,
    boxShadow: `0 1px 3px ${colors.shadow}`,
  },
  contours: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    width: '80%',
    opacity: 0.5,
  },
  text: { flex: 1, alignItems: 'flex-start', gap: SPACING.xs },
  disc: {
    width: DISC_SIZE,
    height: DISC_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    marginRight: SPACING.lg,
    borderRadius: RADIUS.round,
    backgroundColor: colors.surface,
    boxShadow: `0 4px 12px ${colors.shadow}`,
  },
}));
