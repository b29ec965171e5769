import { observer } from 'mobx-react-lite';
import { Banner } from '../../../components/Banner';
import { Hint } from '../../../components/Hint';
import { Icon } from '../../../components/Icon';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { SectionLabel } from '../../../components/SectionLabel';
import { ToggleRow } from '../../../components/ToggleRow';
import { ItemCountGrid } from '../../../components/userData/ItemCountGrid';
import { formatNonzeroCounts } from '../../../components/userData/itemPresentation';
import { useStores } from '../../../hooks/useStores';
import { countItems } from '../../../storage/backup/backupFormat';
import {
  hasNewRecords,
  type RestorePlan,
} from '../../../stores/backup/planRestore';
import { formatList } from '../../../utils/formatList';
import { formatCount } from '../../../utils/numbers';

export const RestorePreview = observer(function RestorePreview({
  plan,
}: {
  plan: RestorePlan;
}) {
  const { preferences, restore, time } = useStores();
  const newItemKeys = Object.keys(plan.newItems);
  const repairedChunkCount = Object.keys(plan.repairedChunks).length;
  const duplicateCounts = formatNonzeroCounts(
    countItems(plan.duplicateItemKeys),
  );
  const createdAt = preferences.formatter.formatDateTime(
    Date.parse(plan.createdAt),
    time.coarseNowMs,
  );

  return (
    <>
      <Banner
        icon="file-check-outline"
        tone="success"
        title={
          hasNewRecords(plan)
            ? 'Checked and ready to restore'
            : 'You already have all of its records'
        }
        message={`Made ${createdAt}`}
      />
      {newItemKeys.length > 0 && (
        <>
          <SectionLabel>Will be added</SectionLabel>
          <ItemCountGrid counts={countItems(newItemKeys)} />
        </>
      )}
      {(plan.hasMedicalId || plan.settings !== null) && (
        <ListCard>
          {plan.medicalDetails !== null && (
            <ToggleRow
              icon="card-account-details-outline"
              title="Add its Medical ID"
              detail={plan.medicalDetails.name}
              isOn={restore.selection.includesMedicalId}
              onChange={(includesMedicalId) =>
                restore.updateSelection({ includesMedicalId })
              }
            />
          )}
          {plan.hasMedicalId && plan.medicalDetails === null && (
            <ListRow
              leading={<Icon name="card-account-details-outline" />}
              title="Medical ID"
              detail="The one on this phone is kept"
            />
          )}
          {plan.settings !== null && (
            <ToggleRow
              icon="cog-outline"
              title="Use its settings"
              detail="Units, theme, coordinate order and SOS switches"
              isOn={restore.selection.includesSettings}
              onChange={(includesSettings) =>
                restore.updateSelection({ includesSettings })
              }
            />
          )}
        </ListCard>
      )}
      {repairedChunkCount > 0 && (
        <Hint icon="wrench-outline">
          {`Repairs ${formatCount(repairedChunkCount, 'damaged or missing track section')} on this phone.`}
        </Hint>
      )}
      {duplicateCounts.length > 0 && (
        <Hint icon="check-all">
          {`Already on this phone: ${formatList(duplicateCounts)}.`}
        </Hint>
      )}
    </>
  );
});
