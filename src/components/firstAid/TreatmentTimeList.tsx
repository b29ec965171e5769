import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import {
  formatTreatmentAge,
  TREATMENT_LABELS,
  type TreatmentTime,
} from '../../domain/firstAid/treatmentTime';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { useStores } from '../../hooks/useStores';
import { IconBadge } from '../IconBadge';
import { IconButton } from '../IconButton';
import { ListCard } from '../ListCard';
import { ListRow } from '../ListRow';
import { ConfirmSheet } from '../sheets/ConfirmSheet';

/** Renders nothing until a time is recorded. */
export const TreatmentTimeList = observer(function TreatmentTimeList() {
  const { treatmentTimes, time, preferences } = useStores();
  const isCompact = useIsCompactLayout();
  const [treatmentToDelete, setTreatmentToDelete] =
    useState<TreatmentTime | null>(null);

  function renderTreatment(treatment: TreatmentTime) {
    const dateTime = preferences.formatter.formatDateTime(
      Date.parse(treatment.recordedAt),
      time.nowMs,
    );
    const title = `${TREATMENT_LABELS[treatment.kind]} ${dateTime}`;
    return (
      <ListRow
        key={`${treatment.kind} ${treatment.recordedAt}`}
        title={title}
        detail={`Recorded ${formatTreatmentAge(treatment, time.nowMs)}`}
        leading={
          !isCompact && <IconBadge icon="clock-check-outline" tone="warning" />
        }
        trailing={
          <IconButton
            icon="trash-can-outline"
            label={`Delete ${title}`}
            color="textMuted"
            onPress={() => setTreatmentToDelete(treatment)}
          />
        }
      />
    );
  }

  return (
    <>
      {treatmentTimes.treatments.length > 0 && (
        <ListCard>{treatmentTimes.treatments.map(renderTreatment)}</ListCard>
      )}
      <ConfirmSheet
        title="Delete this time?"
        message="Rescuers need it. Delete it only if it is a mistake or you have passed it on."
        confirmLabel="Delete time"
        isDestructive
        isVisible={treatmentToDelete !== null}
        onConfirm={() =>
          treatmentToDelete && treatmentTimes.deleteTreatment(treatmentToDelete)
        }
        onClose={() => setTreatmentToDelete(null)}
      />
    </>
  );
});
