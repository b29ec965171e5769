import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { formatZoomRange } from '../../../components/regions/formatZoomRange';
import { Sheet } from '../../../components/sheets/Sheet';
import { REDUCED_MAX_ZOOM } from '../../../domain/map/regionRules';
import type { RegionSelection } from '../RegionSelection';
import { ZoomStepper } from './ZoomStepper';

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
        <ListCard>
          <ZoomStepper
            label="Widest view"
            zoom={selection.minZoom}
            onChange={(zoom) => selection.setMinZoom(zoom)}
          />
          <ZoomStepper
            label="Closest view"
            zoom={selection.maxZoom}
            onChange={(zoom) => selection.setMaxZoom(zoom)}
          />
        </ListCard>
        <AppText color="textMuted" aria-live="polite">{`${detail}.`}</AppText>
        <Button label="Done" onPress={() => setIsSheetVisible(false)} />
      </Sheet>
    </>
  );
});
