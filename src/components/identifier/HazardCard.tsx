import { useState } from 'react';
import { View } from 'react-native';
import type { Hazard } from '../../data/hazards/Hazard';
import { findLookalikes } from '../../domain/identifier/findHazard';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { ICON_SIZE, RADIUS, SPACING } from '../../theme/metrics';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Columns } from '../Columns';
import { Icon } from '../Icon';
import { HAZARD_KINDS } from './hazardKinds';
import { HazardSheet } from './HazardSheet';
import { useOpenFirstAid } from './useOpenFirstAid';

/** The main warning of a result. Its header is the toxicity badge. */
export function HazardCard({ hazard }: { hazard: Hazard }) {
  const styles = useStyles();
  const openFirstAid = useOpenFirstAid();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { icon, label } = HAZARD_KINDS[hazard.kind];

  return (
    <View style={styles.card}>
      <View
        accessible
        role="alert"
        aria-label={`Warning: ${label}`}
        style={styles.badge}
      >
        <Icon name={icon} size={ICON_SIZE.large} color="onDanger" />
        <AppText variant="heading" color="onDanger" style={styles.badgeLabel}>
          {label}
        </AppText>
      </View>
      <View style={styles.body}>
        <View>
          <AppText variant="bodyStrong" color="dangerText">
            {`Could be: ${hazard.name}`}
          </AppText>
          <AppText>{hazard.caution}</AppText>
        </View>
        <Columns>
          <Button
            variant="secondary"
            label="First aid"
            icon="medical-bag"
            onPress={() => openFirstAid(hazard)}
          />
          {findLookalikes(hazard).length > 0 && (
            <Button
              variant="secondary"
              label="Lookalikes"
              onPress={() => setIsSheetVisible(true)}
            />
          )}
        </Columns>
      </View>
      <HazardSheet
        hazard={hazard}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    backgroundColor: colors.dangerSurface,
  },
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    backgroundColor: colors.danger,
  },
  badgeLabel: { flex: 1 },
  body: { gap: SPACING.sm, padding: SPACING.md },
}));
