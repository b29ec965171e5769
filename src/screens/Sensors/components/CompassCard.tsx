import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { CalibrationSheet } from '../../../components/heading/CalibrationSheet';
import {
  CALIBRATION_NOTICES,
  STATUS_NOTICES,
} from '../../../components/heading/headingNotices';
import { useSharedResource } from '../../../hooks/useSharedResource';
import { useStores } from '../../../hooks/useStores';
import type { HeadingStore } from '../../../stores/heading/HeadingStore';
import { SensorCard, type SensorStatus } from './SensorCard';

function getCompassStatus(heading: HeadingStore): SensorStatus {
  if (heading.isCompassAbsent) {
    return {
      icon: 'compass-off-outline',
      tone: 'neutral',
      title: 'This phone has no compass',
      message: 'GPS finds your direction while you walk.',
    };
  }
  if (heading.calibration !== null) {
    return {
      ...CALIBRATION_NOTICES[heading.calibration],
      tone: heading.calibration === 'good' ? 'success' : 'warning',
    };
  }
  const notice = STATUS_NOTICES[heading.status];
  return notice
    ? { ...notice, tone: 'warning' }
    : {
        icon: 'compass-outline',
        tone: 'neutral',
        title: 'Checking the compass',
      };
}

export const CompassCard = observer(function CompassCard() {
  const { heading } = useStores();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  useSharedResource(heading.watch);
  const action = {
    label: 'Calibrate compass',
    onPress: () => setIsSheetVisible(true),
  };

  return (
    <>
      <SensorCard
        name="Compass"
        {...getCompassStatus(heading)}
        action={heading.isCompassAbsent ? undefined : action}
      />
      <CalibrationSheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
});
