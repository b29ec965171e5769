import { StyleSheet, View } from 'react-native';
import type { Hazard } from '../../data/hazards/Hazard';
import { findLookalikes } from '../../domain/identifier/findHazard';
import { SPACING } from '../../theme/metrics';
import { AppText } from '../AppText';
import { Banner } from '../Banner';
import { ChipRow } from '../Chip';
import { ListCard } from '../ListCard';
import { SectionLabel } from '../SectionLabel';
import { Sheet, type SheetVisibilityProps } from '../sheets/Sheet';
import { HAZARD_KINDS } from './hazardKinds';
import { ToxicityBadge } from './ToxicityBadge';
import { useOpenFirstAid } from './useOpenFirstAid';

interface HazardSheetProps extends SheetVisibilityProps {
  hazard: Hazard;
}

export function HazardSheet({ hazard, ...sheetProps }: HazardSheetProps) {
  const openFirstAid = useOpenFirstAid();
  const { icon, label } = HAZARD_KINDS[hazard.kind];
  const lookalikes = findLookalikes(hazard);

  function handleFirstAidPress(): void {
    sheetProps.onClose();
    openFirstAid(hazard);
  }

  return (
    <Sheet title={hazard.name} {...sheetProps}>
      <Banner
        tone="danger"
        icon={icon}
        title={label}
        message={hazard.caution}
        action={{
          label: 'Open first aid',
          icon: 'medical-bag',
          onPress: handleFirstAidPress,
        }}
      />
      {lookalikes.length > 0 && (
        <>
          <SectionLabel>Dangerous lookalikes</SectionLabel>
          <ListCard>
            {lookalikes.map((lookalike) => (
              <View key={lookalike.name} style={styles.lookalike}>
                <ChipRow>
                  <AppText variant="bodyStrong">{lookalike.name}</AppText>
                  <ToxicityBadge hazard={lookalike} />
                </ChipRow>
                <AppText variant="caption" color="textMuted">
                  {lookalike.caution}
                </AppText>
              </View>
            ))}
          </ListCard>
        </>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  lookalike: { gap: SPACING.xs, paddingVertical: SPACING.md },
});
