import { useState } from 'react';
import { AppText } from '../../../components/AppText';
import { ChoiceSheet } from '../../../components/sheets/ChoiceSheet';
import {
  GUIDELINE_REGION_LABELS,
  GUIDELINE_REGIONS,
  type GuidelineRegion,
} from '../../../domain/firstAid/guidelineRegion';
import { OptionButton } from './OptionButton';

interface RegionPickerProps {
  region: GuidelineRegion;
  onChange(region: GuidelineRegion): void;
}

export function RegionPicker({ region, onChange }: RegionPickerProps) {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <OptionButton
        icon="earth"
        label={GUIDELINE_REGION_LABELS[region]}
        onPress={() => setIsSheetVisible(true)}
      />
      <ChoiceSheet
        title="Steps taught in"
        options={GUIDELINE_REGIONS.map((value) => ({
          value,
          title: GUIDELINE_REGION_LABELS[value],
        }))}
        selectedValue={region}
        onChange={onChange}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      >
        <AppText color="textMuted">
          Starting at once matters more than the region.
        </AppText>
      </ChoiceSheet>
    </>
  );
}
