import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { AppText } from '../../../components/AppText';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { Sheet } from '../../../components/sheets/Sheet';
import { showToast } from '../../../components/ToastHost';
import { ToggleRow } from '../../../components/ToggleRow';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useStores } from '../../../hooks/useStores';
import { eraseAllData } from '../../../stores/userData/eraseAllData';

interface EraseConfirmationProps {
  onErased(): void;
  onExport(): void;
}

const EraseConfirmation = observer(function EraseConfirmation({
  onErased,
  onExport,
}: EraseConfirmationProps) {
  const stores = useStores();
  const [isAcknowledged, setIsAcknowledged] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);

  async function handleErase(): Promise<void> {
    if (await eraseAllData(stores)) {
      onErased();
    } else {
      setHasFailed(true);
      showToast('Some data could not be erased.', 'danger');
    }
  }

  return (
    <>
      <AppText>
        This removes your trips, routes, waypoints, anchors, sightings, offline
        maps, Medical ID, last position and settings from this phone. A Pro
        subscription is kept.
      </AppText>
      {stores.checkIn.running !== null && (
        <Banner
          icon="timer-alert-outline"
          title="Your check-in will be cancelled"
          message="No alarm will sound if you are overdue."
        />
      )}
      {stores.recording.tripId !== null && (
        <Banner
          icon="record-circle-outline"
          title="Your trip in progress will be lost"
          message="You will not be able to retrace it."
        />
      )}
      {hasFailed && (
        <Banner
          icon="alert-outline"
          tone="danger"
          title="Some data is still on this phone"
          message="Try again. If that fails, restart the phone and try once more."
        />
      )}
      <ListCard>
        <ToggleRow
          title="I know this cannot be undone"
          isOn={isAcknowledged}
          onChange={setIsAcknowledged}
        />
      </ListCard>
      <Button
        label="Erase everything"
        variant="danger"
        isDisabled={!isAcknowledged}
        onPress={handleErase}
      />
      <Button
        label="Export a backup first"
        variant="secondary"
        onPress={onExport}
      />
    </>
  );
});

export function EraseDataRow() {
  const navigation = useAppNavigation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function handleErased(): void {
    showToast('All data was erased');
    // The screens below may still hold an erased track.
    if (navigation.isFocused()) {
      navigation.popToTop();
    }
  }

  return (
    <>
      <ListRow
        title="Erase all data"
        detail="Removes everything from this phone"
        leading={<Icon name="trash-can-outline" color="dangerText" />}
        onPress={() => setIsSheetVisible(true)}
      />
      <Sheet
        title="Erase all data?"
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      >
        <EraseConfirmation
          onErased={handleErased}
          onExport={() => navigation.navigate('BackupExport')}
        />
      </Sheet>
    </>
  );
}
