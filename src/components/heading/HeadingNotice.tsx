import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { isNearMagneticPole } from '../../domain/compass/geomagneticField';
import { isRegionUncertain } from '../../domain/geodesy/isRegionUncertain';
import { useStores } from '../../hooks/useStores';
import { Banner, type Notice } from '../Banner';
import { CalibrationBanner } from './CalibrationBanner';
import { CalibrationSheet } from './CalibrationSheet';
import {
  CALIBRATION_NOTICES,
  MAGNETIC_NORTH_NOTICE,
  MAGNETIC_POLE_NOTICE,
  OLD_POSITION_NOTICE,
  STATUS_NOTICES,
} from './headingNotices';

export function useHeadingNotice(): Notice | null {
  const { heading, location, time } = useStores();

  if (heading.calibration === null) {
    return STATUS_NOTICES[heading.status];
  }
  if (heading.calibration !== 'good') {
    return CALIBRATION_NOTICES[heading.calibration];
  }
  if (location.lastFix === null || heading.geomagneticField === null) {
    return MAGNETIC_NORTH_NOTICE;
  }
  if (isNearMagneticPole(heading.geomagneticField)) {
    return MAGNETIC_POLE_NOTICE;
  }
  return isRegionUncertain(location.lastFix, time.coarseNowMs)
    ? OLD_POSITION_NOTICE
    : null;
}

/**
 * Says why the heading is missing or doubtful, and offers calibration. Every
 * screen that shows a heading includes it. It is empty for a good true heading.
 */
export const HeadingNotice = observer(function HeadingNotice() {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const notice = useHeadingNotice();
  const { calibration } = useStores().heading;
  const needsCalibration = calibration !== null && calibration !== 'good';
  return (
    <>
      {notice && needsCalibration && (
        <CalibrationBanner
          notice={notice}
          onPress={() => setIsSheetVisible(true)}
        />
      )}
      {notice && !needsCalibration && <Banner {...notice} />}
      <CalibrationSheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
});
