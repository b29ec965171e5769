import type { Formatter } from '../../utils/Formatter';
import { MS_PER_DAY, MS_PER_MINUTE } from '../../utils/timeConstants';
import { formatAge } from '../../utils/timeFormat';
import type { Alert } from '../alerts/alert';

export const TREATMENT_KINDS = ['tourniquet', 'adrenaline'] as const;

export type TreatmentKind = (typeof TREATMENT_KINDS)[number];

export const TREATMENT_LABELS: Record<TreatmentKind, string> = {
  tourniquet: 'Tourniquet',
  adrenaline: 'Adrenaline',
};

export interface TreatmentTime {
  kind: TreatmentKind;
  recordedAt: string;
}

/** `just now` during the first minute, then `14 min ago`. */
export function formatTreatmentAge(
  { recordedAt }: TreatmentTime,
  nowMs: number,
): string {
  const ageMs = nowMs - Date.parse(recordedAt);
  return ageMs < MS_PER_MINUTE ? 'just now' : formatAge(ageMs);
}

/**
 * Reports the last adrenaline dose, which times the next one, and the first
 * tourniquet, which times the loss of circulation. `treatments` is in
 * chronological order. Those older than one day are ignored.
 */
export function getTreatmentAlert(
  treatments: readonly TreatmentTime[],
  nowMs: number,
  formatter: Formatter,
): Alert | null {
  const recentTreatments = treatments.filter(
    ({ recordedAt }) => nowMs - Date.parse(recordedAt) < MS_PER_DAY,
  );
  const lastDose = recentTreatments
    .filter(({ kind }) => kind === 'adrenaline')
    .at(-1);
  const firstTourniquet = recentTreatments.find(
    ({ kind }) => kind === 'tourniquet',
  );
  const primaryTreatment = lastDose ?? firstTourniquet;
  if (!primaryTreatment) {
    return null;
  }

  function describeTreatment({ kind, recordedAt }: TreatmentTime): string {
    return `${TREATMENT_LABELS[kind]} at ${formatter.formatTime(Date.parse(recordedAt))}`;
  }

  return {
    kind: 'treatmentTime',
    severity: 'warning',
    title: describeTreatment(primaryTreatment),
    detail:
      lastDose && firstTourniquet
        ? describeTreatment(firstTourniquet)
        : `Recorded ${formatTreatmentAge(primaryTreatment, nowMs)}`,
  };
}
