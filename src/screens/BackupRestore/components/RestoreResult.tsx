import { Banner } from '../../../components/Banner';
import { EmptyState } from '../../../components/EmptyState';
import { formatNonzeroCounts } from '../../../components/userData/itemPresentation';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { countItems } from '../../../storage/backup/backupFormat';
import type { RestorePlan } from '../../../stores/backup/planRestore';
import { formatList } from '../../../utils/formatList';
import { formatCount } from '../../../utils/numbers';

export function RestoreResult({ plan }: { plan: RestorePlan }) {
  const navigation = useAppNavigation();
  const counts = countItems(Object.keys(plan.newItems));
  const addedItems = formatList(
    formatNonzeroCounts({ ...counts, mapRegion: 0 }),
  );
  return (
    <>
      <EmptyState
        icon="check"
        title="Backup restored"
        message={addedItems && `Added ${addedItems}.`}
      />
      {counts.mapRegion > 0 && (
        <Banner
          icon="download-outline"
          title={`Download ${formatCount(counts.mapRegion, 'map area')} again`}
          action={{
            label: 'Open offline maps',
            onPress: () => navigation.navigate('Regions'),
          }}
        />
      )}
      {plan.medicalDetails !== null && (
        <Banner
          icon="card-account-details-outline"
          title="Medical ID is not on your lock screen"
          action={{
            label: 'Open Medical ID',
            onPress: () => navigation.navigate('MedicalId'),
          }}
        />
      )}
    </>
  );
}
