import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { CalibrationSheet } from '../../../components/heading/CalibrationSheet';
import { useHeadingNotice } from '../../../components/heading/HeadingNotice';
import { CoverageNotice } from '../../../components/map/CoverageNotice';
import type { MapController } from '../../../components/map/MapController';
import { MapNotice } from '../../../components/map/MapNotice';
import { useLocationNotice } from '../../../components/permissions/useLocationNotice';
import { useStores } from '../../../hooks/useStores';

/** States the reason, because Record and Follow prompt without opening the notice. */
const LOCATION_REQUEST_TITLE = 'Allow location to show you and your trail';

export const MapNotices = observer(function MapNotices({
  controller,
}: {
  controller: MapController;
}) {
  const { heading, location } = useStores();
  const { calibration, isCompassAbsent } = heading;
  const [isCalibrationVisible, setIsCalibrationVisible] = useState(false);
  const headingNotice = useHeadingNotice();
  const locationNotice = useLocationNotice(
    'The map uses your location to show where you are and to draw your trail.',
  );
  // A phone with no compass would otherwise show its notice on every visit.
  const isHeadingExpected = controller.isHeadingUp || !isCompassAbsent;
  const calibrateAction =
    calibration === null || calibration === 'good'
      ? undefined
      : { label: 'Calibrate', onPress: () => setIsCalibrationVisible(true) };

  return (
    <>
      <CoverageNotice controller={controller} />
      {locationNotice && (
        <MapNotice
          {...locationNotice}
          title={
            location.status === 'notAsked'
              ? LOCATION_REQUEST_TITLE
              : locationNotice.title
          }
        />
      )}
      {!locationNotice && isHeadingExpected && headingNotice && (
        <MapNotice {...headingNotice} action={calibrateAction} />
      )}
      <CalibrationSheet
        isVisible={isCalibrationVisible}
        onClose={() => setIsCalibrationVisible(false)}
      />
    </>
  );
});
