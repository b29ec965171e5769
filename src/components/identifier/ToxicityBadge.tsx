import type { Hazard } from '../../data/hazards/Hazard';
import { Chip } from '../Chip';
import { HAZARD_KINDS } from './hazardKinds';

/** There is no reassuring variant: a taxon outside the hazard table is unknown. */
export function ToxicityBadge({ hazard }: { hazard: Hazard | null }) {
  if (hazard === null) {
    return (
      <Chip
        tone="warning"
        icon="help-rhombus-outline"
        label="Toxicity unknown"
      />
    );
  }
  const { icon, label } = HAZARD_KINDS[hazard.kind];
  return <Chip tone="danger" icon={icon} label={label} />;
}
