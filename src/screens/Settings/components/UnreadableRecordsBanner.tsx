import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { AppText } from '../../../components/AppText';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Sheet } from '../../../components/sheets/Sheet';
import { describeStorageKeys } from '../../../components/userData/describeStorageKeys';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useStores } from '../../../hooks/useStores';
import { deleteUnreadableRecords } from '../../../stores/userData/deleteUnreadableRecords';

export const UnreadableRecordsBanner = observer(
  function UnreadableRecordsBanner() {
    const stores = useStores();
    const navigation = useAppNavigation();
    const [isSheetVisible, setIsSheetVisible] = useState(false);
    const keys = [...stores.database.unreadableKeys];

    async function handleDelete(): Promise<void> {
      await deleteUnreadableRecords(stores);
      setIsSheetVisible(false);
    }

    if (keys.length === 0) {
      return null;
    }
    return (
      <>
        <Banner
          icon="database-alert-outline"
          title="Some saved data is damaged"
          message={`Backbearing could not open ${describeStorageKeys(keys)}. Nothing was deleted, and everything else works.`}
          action={{
            label: 'Repair or delete',
            onPress: () => setIsSheetVisible(true),
          }}
        />
        <Sheet
          title="Damaged data"
          isVisible={isSheetVisible}
          onClose={() => setIsSheetVisible(false)}
        >
          <AppText>
            If you have a backup, restoring it replaces the damaged items that
            it contains. Deleting them clears the warning and cannot be undone.
          </AppText>
          <Button
            label="Repair from a backup"
            icon="backup-restore"
            onPress={() => navigation.navigate('BackupRestore')}
          />
          <Button
            label="Delete damaged items"
            icon="trash-can-outline"
            variant="secondary"
            onPress={handleDelete}
          />
        </Sheet>
      </>
    );
  },
);
