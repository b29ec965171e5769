import { observer } from 'mobx-react-lite';
import { useEffect, useState } from 'react';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Hint } from '../../components/Hint';
import type { HelpTopic } from '../../components/layout/HelpButton';
import { Screen } from '../../components/layout/Screen';
import { ListCard } from '../../components/ListCard';
import { SectionLabel } from '../../components/SectionLabel';
import { TaskProgress } from '../../components/TaskProgress';
import { ToggleRow } from '../../components/ToggleRow';
import { describeStorageKeys } from '../../components/userData/describeStorageKeys';
import { ItemCountGrid } from '../../components/userData/ItemCountGrid';
import { useStores } from '../../hooks/useStores';
import { countItems, type ItemCounts } from '../../storage/backup/backupFormat';
import { logError } from '../../utils/logError';
import { useBackupExport } from './useBackupExport';

const TITLE = 'Export a backup';

const HELP_TOPICS: HelpTopic[] = [
  {
    icon: 'cloud-off-outline',
    title: 'Keep it somewhere else',
    text: 'A backup helps only if it outlives this phone. Save it to a memory card or a drive, or share it with a computer that you trust.',
  },
  {
    icon: 'lock-open-variant-outline',
    title: 'It is not encrypted',
    text: 'Anyone who has the file can see where you have been.',
  },
  {
    icon: 'timer-off-outline',
    title: 'What is left out',
    text: 'Check-ins, first aid times, forecasts and pressure readings would mislead you later. Pro comes back through your app store.',
  },
];

function useItemCounts(): ItemCounts | null {
  const { database } = useStores();
  const [counts, setCounts] = useState<ItemCounts | null>(null);
  useEffect(() => {
    database.listKeys('').then(
      (keys) => setCounts(countItems(keys)),
      (error: unknown) => logError('Listing the storage keys', error),
    );
  }, [database]);
  return counts;
}

export const BackupExportScreen = observer(function BackupExportScreen() {
  const { database, medicalId } = useStores();
  const counts = useItemCounts();
  const [includesMedicalId, setIncludesMedicalId] = useState(false);
  const { phase, progressPct, startExport, cancelExport } = useBackupExport();

  if (phase === 'writing') {
    return (
      <Screen
        title={TITLE}
        actions={
          <Button
            key="cancel"
            label="Cancel"
            variant="secondary"
            onPress={cancelExport}
          />
        }
      >
        <TaskProgress
          title="Writing your backup"
          detail="Stay on this screen until it is done."
          progressPct={progressPct}
        />
      </Screen>
    );
  }
  return (
    <Screen
      title={TITLE}
      helpTopics={HELP_TOPICS}
      actions={
        <>
          <Button
            label="Save backup"
            icon="content-save-outline"
            onPress={() => startExport('save', includesMedicalId)}
          />
          <Button
            label="Share backup"
            icon="tray-arrow-up"
            variant="secondary"
            onPress={() => startExport('share', includesMedicalId)}
          />
        </>
      }
    >
      {phase === 'failed' && (
        <Banner
          icon="alert-outline"
          tone="danger"
          title="No backup was made"
          message="Check that the phone has free storage, then try again."
        />
      )}
      {database.unreadableKeys.size > 0 && (
        <Banner
          icon="database-alert-outline"
          title="Damaged data is left out"
          message={`Backbearing could not open ${describeStorageKeys([...database.unreadableKeys])}. Keep your older backups too.`}
        />
      )}
      <Banner
        icon="cellphone-lock"
        tone="neutral"
        title="Your records exist only on this phone"
        message="A backup puts them in one file, with your photos and settings."
      />
      <SectionLabel>In this backup</SectionLabel>
      {counts && <ItemCountGrid counts={counts} />}
      {medicalId.record !== null && (
        <ListCard>
          <ToggleRow
            icon="card-account-details-outline"
            title="Include Medical ID"
            detail="Anyone who has the file can read it."
            isOn={includesMedicalId}
            onChange={setIncludesMedicalId}
          />
        </ListCard>
      )}
      {counts !== null && counts.mapRegion > 0 && (
        <Hint icon="map-outline">
          Only the outline of a map area is saved. After a restore, download the
          map again.
        </Hint>
      )}
    </Screen>
  );
});
