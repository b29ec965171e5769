import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useStores } from '../../hooks/useStores';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { useLocationNotice } from '../permissions/useLocationNotice';
import { FixChips } from '../position/FixChips';
import { Sheet, type SheetVisibilityProps } from '../sheets/Sheet';
import { WaypointFormSheet, type WaypointDraft } from './WaypointFormSheet';

const PositionChoices = observer(function PositionChoices({
  onChoose,
}: {
  onChoose(draft: WaypointDraft | null): void;
}) {
  const { location } = useStores();
  const notice = useLocationNotice(
    'Backbearing uses GPS to save the spot where you stand.',
  );
  // A stale fix would save a position that the user has already left.
  const fix = location.status === 'live' ? location.lastFix : null;
  return (
    <>
      {notice && <Banner {...notice} />}
      {fix && <FixChips fix={fix} />}
      <Button
        label="At my position"
        icon="crosshairs-gps"
        isDisabled={fix === null}
        onPress={() =>
          fix && onChoose({ lat: fix.lat, lon: fix.lon, elevationM: fix.altM })
        }
      />
      <Button
        label="Type coordinates"
        icon="keyboard-outline"
        variant="secondary"
        onPress={() => onChoose(null)}
      />
    </>
  );
});

/** Asks where a new waypoint is, then opens the form. The screen must run the GPS. */
export function AddWaypointSheet({ isVisible, onClose }: SheetVisibilityProps) {
  const [draft, setDraft] = useState<WaypointDraft | null>(null);
  const [isFormVisible, setIsFormVisible] = useState(false);

  function handleChoose(chosenDraft: WaypointDraft | null): void {
    onClose();
    setDraft(chosenDraft);
    setIsFormVisible(true);
  }

  return (
    <>
      <Sheet title="Add a waypoint" isVisible={isVisible} onClose={onClose}>
        <PositionChoices onChoose={handleChoose} />
      </Sheet>
      <WaypointFormSheet
        draft={draft}
        isVisible={isFormVisible}
        onClose={() => setIsFormVisible(false)}
      />
    </>
  );
}
