import type { GuidelineRegion } from '../../domain/firstAid/guidelineRegion';
import type { TreatmentKind } from '../../domain/firstAid/treatmentTime';
import type { FirstAidGuideId } from './FirstAidGuideId';
import type { IllustrationId } from './illustrations/illustrations';

export interface GuideStep {
  title: string;
  text: string;
  illustration: IllustrationId;
  /** A control shown under the text. A treatment kind records its time. */
  control?: 'metronome' | 'getHelp' | 'radioReadout' | TreatmentKind;
  relatedGuideIds?: readonly FirstAidGuideId[];
  /**
   * Restricts the step to these regions, which default to the phone's. Advice
   * that is harmful in another region needs a `ProcedureQuestion` instead.
   */
  regions?: readonly GuidelineRegion[];
}

export interface Procedure {
  steps: readonly GuideStep[];
  /** Applies to this procedure only, in addition to the guide's own list. */
  doNot?: readonly string[];
}

export interface ProcedureOption extends Procedure {
  label: string;
  detail: string;
}

/** Asked before any step, where the advice depends on location, age or cause. */
export interface ProcedureQuestion {
  question: string;
  options: readonly ProcedureOption[];
}

export interface FirstAidGuide {
  title: string;
  summary: string;
  thumbnail: IllustrationId;
  /** Lay search terms. */
  keywords: readonly string[];
  signs: readonly string[];
  procedure: Procedure | ProcedureQuestion;
  /** Each item completes the sentence "Do not …". */
  doNot: readonly string[];
  /** Empty for a guide that is not medical. */
  evacuate: readonly string[];
  sources: readonly string[];
}

export function getProcedures({
  procedure,
}: FirstAidGuide): readonly Procedure[] {
  return 'question' in procedure ? procedure.options : [procedure];
}

export function getStepsForRegion(
  { steps }: Procedure,
  region: GuidelineRegion,
): GuideStep[] {
  return steps.filter(({ regions }) => regions?.includes(region) ?? true);
}

/** The distinct steps of all of the guide's procedures. */
export function getAllSteps(guide: FirstAidGuide): GuideStep[] {
  return [...new Set(getProcedures(guide).flatMap(({ steps }) => steps))];
}
