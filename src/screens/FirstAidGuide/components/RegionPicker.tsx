import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { MenuSheet } from '../../../components/sheets/MenuSheet';
import { Touchable } from '../../../components/Touchable';
import {
  GUIDELINE_REGION_LABELS,
  GUIDELINE_REGIONS,
  type GuidelineRegion,
} from '../../../domain/firstAid/guidelineRegion';
import { MIN_TOUCH_SIZE, SPACING } from '../../../theme/metrics';

interface RegionPickerProps {
  region: GuidelineRegion;
  onChange(region: GuidelineRegion): void;
}

export function RegionPicker({ region, onChange }: RegionPickerProps) {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const label = GUIDELINE_REGION_LABELS[region];
  return (
    <>
      <Touchable
        aria-label={`Change region from ${label}`}
        onPress={() => setIsSheetVisible(true)}
        style={styles.button}
      >
        <Icon name="earth" color="accentText" />
        <AppText variant="bodyStrong" color="accentText">
          {label}
        </AppText>
      </Touchable>
      <MenuSheet
        title="Steps taught in"
        items={GUIDELINE_REGIONS.map((option) => ({
          title: GUIDELINE_REGION_LABELS[option],
          icon: option === region ? 'radiobox-marked' : 'radiobox-blank',
          onPress: () => onChange(option),
        }))}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      >
        <AppText color="textMuted">
          Starting at once matters more than the region.
        </AppText>
      </MenuSheet>
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
  },
});
