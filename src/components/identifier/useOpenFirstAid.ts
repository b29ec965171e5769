import type { Hazard } from '../../data/hazards/Hazard';
import { findLookalikes } from '../../domain/identifier/findHazard';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { HAZARD_KINDS } from './hazardKinds';

/** A lookalike entry opens the guide of the first taxon that it resembles. */
export function useOpenFirstAid(): (hazard: Hazard) => void {
  const navigation = useAppNavigation();
  return (hazard) => {
    const [guideHazard = hazard] =
      hazard.kind === 'lookalike' ? findLookalikes(hazard) : [];
    navigation.navigate('FirstAidGuide', {
      guideId: HAZARD_KINDS[guideHazard.kind].guideId,
    });
  };
}
