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

function listRecentTreatments(
  treatments: readonly TreatmentTime[],
  nowMs: number,
): TreatmentTime[] {
  return treatments.filter(
    ({ recordedAt }) => nowMs - Date.parse(recordedAt) < MS_PER_DAY,
  );
}

function describeTreatment(
  { kind, recordedAt }: TreatmentTime,
  formatter: Formatter,
): string {
  return `${TREATMENT_LABELS[kind]} at ${formatter.formatTime(Date.parse(recordedAt))}`;
}

/** `Tourniquet at 16:42`, for each treatment of the last day. */
export function describeRecentTreatments(
  treatments: readonly TreatmentTime[],
  nowMs: number,
  formatter: Formatter,
): string[] {
  return listRecentTreatments(treatments, nowMs).map((treatment) =>
    describeTreatment(treatment, formatter),
  );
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
  const recentTreatments = listRecentTreatments(treatments, nowMs);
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

  return {
    kind: 'treatmentTime',
    severity: 'warning',
    title: describeTreatment(primaryTreatment, formatter),
    detail:
      lastDose && firstTourniquet
        ? describeTreatment(firstTourniquet, formatter)
        : `Recorded ${formatTreatmentAge(primaryTreatment, nowMs)}`,
  };
}
