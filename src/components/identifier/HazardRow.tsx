import { useState } from 'react';
import type { Hazard } from '../../data/hazards/Hazard';
import { IconBadge } from '../IconBadge';
import { ListRow } from '../ListRow';
import { HAZARD_KINDS } from './hazardKinds';
import { HazardSheet } from './HazardSheet';

/** A further warning of a result. It opens the full caution. */
export function HazardRow({ hazard }: { hazard: Hazard }) {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { icon, label } = HAZARD_KINDS[hazard.kind];
  return (
    <>
      <ListRow
        title={label}
        detail={`Could also be: ${hazard.name}`}
        leading={<IconBadge icon={icon} tone="danger" />}
        onPress={() => setIsSheetVisible(true)}
      />
      <HazardSheet
        hazard={hazard}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
