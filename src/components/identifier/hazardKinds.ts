import type { FirstAidGuideId } from '../../data/firstAid/FirstAidGuideId';
import type { HazardKind } from '../../data/hazards/Hazard';
import type { IconName } from '../Icon';

interface HazardKindDetails {
  label: string;
  icon: IconName;
  guideId: FirstAidGuideId;
}

export const HAZARD_KINDS: Record<HazardKind, HazardKindDetails> = {
  deadly: {
    label: 'Deadly poisonous',
    icon: 'skull-crossbones-outline',
    guideId: 'poisoning',
  },
  poisonous: {
    label: 'Poisonous',
    icon: 'skull-outline',
    guideId: 'poisoning',
  },
  irritant: {
    label: 'Toxic to touch',
    icon: 'hand-back-right-off-outline',
    guideId: 'poisoning',
  },
  snakeVenom: { label: 'Venomous bite', icon: 'snake', guideId: 'snakebite' },
  venomous: {
    label: 'Venomous',
    icon: 'alert-octagon-outline',
    guideId: 'ticksAndStings',
  },
  disease: {
    label: 'Carries disease',
    icon: 'biohazard',
    guideId: 'ticksAndStings',
  },
  attack: {
    label: 'Dangerous animal',
    icon: 'paw-outline',
    guideId: 'severeBleeding',
  },
  rabies: {
    label: 'Bite and rabies risk',
    icon: 'paw-outline',
    guideId: 'woundCare',
  },
  lookalike: {
    label: 'Dangerous lookalike',
    icon: 'alert-outline',
    guideId: 'poisoning',
  },
};
