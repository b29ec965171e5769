import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { formatZoomRange } from '../../../components/regions/formatZoomRange';
import { SectionLabel } from '../../../components/SectionLabel';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { Sheet } from '../../../components/sheets/Sheet';
import {
  MAX_REGION_ZOOM,
  MIN_REGION_ZOOM,
  REDUCED_MAX_ZOOM,
} from '../../../domain/map/regionRules';
import type { RegionSelection } from '../RegionSelection';

const ZOOM_OPTIONS = Array.from(
  { length: MAX_REGION_ZOOM - MIN_REGION_ZOOM + 1 },
  (_, index) => MIN_REGION_ZOOM + index,
).map((zoom) => ({ value: zoom, label: String(zoom) }));

function describeDetail(maxZoom: number): string {
  if (maxZoom > REDUCED_MAX_ZOOM) {
    return 'Full detail, best on foot';
  }
  return maxZoom === REDUCED_MAX_ZOOM
    ? 'Good detail in less space'
    : 'Overview only, may omit trails';
}

export const ZoomRangeRow = observer(function ZoomRangeRow({
  selection,
}: {
  selection: RegionSelection;
}) {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const detail = describeDetail(selection.maxZoom);
  return (
    <>
      <ListRow
        title={formatZoomRange(selection)}
        detail={detail}
        leading={<Icon name="layers-outline" />}
        onPress={() => setIsSheetVisible(true)}
      />
      <Sheet
        title="Zoom range"
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      >
        <SectionLabel>Widest view</SectionLabel>
        <SegmentedControl
          label="Widest view"
          options={ZOOM_OPTIONS}
          selectedValue={selection.minZoom}
          onChange={(zoom) => selection.setMinZoom(zoom)}
        />
        <SectionLabel>Closest view</SectionLabel>
        <SegmentedControl
          label="Closest view"
          options={ZOOM_OPTIONS}
          selectedValue={selection.maxZoom}
          onChange={(zoom) => selection.setMaxZoom(zoom)}
        />
        <AppText color="textMuted" aria-live="polite">{`${detail}.`}</AppText>
        <Button label="Done" onPress={() => setIsSheetVisible(false)} />
      </Sheet>
    </>
  );
});
