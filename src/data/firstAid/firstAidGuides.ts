import type { FirstAidGuide } from './FirstAidGuide';
import type { FirstAidGuideId } from './FirstAidGuideId';
import { ADULT_CPR_GUIDE } from './guides/adultCpr';
import { ALTITUDE_ILLNESS_GUIDE } from './guides/altitudeIllness';
import { ANAPHYLAXIS_GUIDE } from './guides/anaphylaxis';
import { BLISTERS_GUIDE } from './guides/blisters';
import { BURNS_GUIDE } from './guides/burns';
import { CHILD_CPR_GUIDE } from './guides/childCpr';
import { CHOKING_GUIDE } from './guides/choking';
import { DEHYDRATION_GUIDE } from './guides/dehydration';
import { DISTRESS_SIGNALS_GUIDE } from './guides/distressSignals';
import { DROWNING_GUIDE } from './guides/drowning';
import { FRACTURES_GUIDE } from './guides/fractures';
import { FROSTBITE_GUIDE } from './guides/frostbite';
import { HEAD_AND_SPINE_INJURY_GUIDE } from './guides/headAndSpineInjury';
import { HEART_ATTACK_AND_STROKE_GUIDE } from './guides/heartAttackAndStroke';
import { HEAT_ILLNESS_GUIDE } from './guides/heatIllness';
import { HYPOTHERMIA_GUIDE } from './guides/hypothermia';
import { LIGHTNING_GUIDE } from './guides/lightning';
import { POISONING_GUIDE } from './guides/poisoning';
import { PRIMARY_ASSESSMENT_GUIDE } from './guides/primaryAssessment';
import { RADIO_CALL_GUIDE } from './guides/radioCall';
import { RECOVERY_POSITION_GUIDE } from './guides/recoveryPosition';
import { SEIZURE_GUIDE } from './guides/seizure';
import { SEVERE_BLEEDING_GUIDE } from './guides/severeBleeding';
import { SHOCK_GUIDE } from './guides/shock';
import { SNAKEBITE_GUIDE } from './guides/snakebite';
import { SPRAINS_GUIDE } from './guides/sprains';
import { TICKS_AND_STINGS_GUIDE } from './guides/ticksAndStings';
import { WOUND_CARE_GUIDE } from './guides/woundCare';

export const FIRST_AID_GUIDES: Record<FirstAidGuideId, FirstAidGuide> = {
  primaryAssessment: PRIMARY_ASSESSMENT_GUIDE,
  adultCpr: ADULT_CPR_GUIDE,
  childCpr: CHILD_CPR_GUIDE,
  choking: CHOKING_GUIDE,
  severeBleeding: SEVERE_BLEEDING_GUIDE,
  anaphylaxis: ANAPHYLAXIS_GUIDE,
  recoveryPosition: RECOVERY_POSITION_GUIDE,
  drowning: DROWNING_GUIDE,
  heartAttackAndStroke: HEART_ATTACK_AND_STROKE_GUIDE,
  shock: SHOCK_GUIDE,
  seizure: SEIZURE_GUIDE,
  headAndSpineInjury: HEAD_AND_SPINE_INJURY_GUIDE,
  fractures: FRACTURES_GUIDE,
  burns: BURNS_GUIDE,
  woundCare: WOUND_CARE_GUIDE,
  sprains: SPRAINS_GUIDE,
  blisters: BLISTERS_GUIDE,
  hypothermia: HYPOTHERMIA_GUIDE,
  heatIllness: HEAT_ILLNESS_GUIDE,
  altitudeIllness: ALTITUDE_ILLNESS_GUIDE,
  lightning: LIGHTNING_GUIDE,
  frostbite: FROSTBITE_GUIDE,
  dehydration: DEHYDRATION_GUIDE,
  snakebite: SNAKEBITE_GUIDE,
  ticksAndStings: TICKS_AND_STINGS_GUIDE,
  poisoning: POISONING_GUIDE,
  radioCall: RADIO_CALL_GUIDE,
  distressSignals: DISTRESS_SIGNALS_GUIDE,
};

interface GuideCategory {
  title: string;
  guideIds: readonly FirstAidGuideId[];
}

/** In the order of the First Aid list. */
export const GUIDE_CATEGORIES: readonly GuideCategory[] = [
  {
    title: 'Life-threatening',
    guideIds: [
      'primaryAssessment',
      'adultCpr',
      'childCpr',
      'choking',
      'severeBleeding',
      'anaphylaxis',
      'recoveryPosition',
      'drowning',
      'heartAttackAndStroke',
      'shock',
      'seizure',
    ],
  },
  {
    title: 'Injuries',
    guideIds: [
      'headAndSpineInjury',
      'fractures',
      'burns',
      'woundCare',
      'sprains',
      'blisters',
    ],
  },
  {
    title: 'Cold, heat and height',
    guideIds: [
      'hypothermia',
      'heatIllness',
      'altitudeIllness',
      'lightning',
      'frostbite',
      'dehydration',
    ],
  },
  {
    title: 'Bites and poisons',
    guideIds: ['snakebite', 'ticksAndStings', 'poisoning'],
  },
  { title: 'Getting rescued', guideIds: ['radioCall', 'distressSignals'] },
];
