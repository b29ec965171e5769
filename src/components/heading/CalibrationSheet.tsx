import { observer } from 'mobx-react-lite';
import { useEffect } from 'react';
import { useStores } from '../../hooks/useStores';
import { AppText } from '../AppText';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { Hint } from '../Hint';
import { Sheet, type SheetVisibilityProps } from '../sheets/Sheet';
import { FigureEightIllustration } from './FigureEightIllustration';
import { CALIBRATION_NOTICES, STATUS_NOTICES } from './headingNotices';

const CalibrationPrompt = observer(function CalibrationPrompt({
  onClose,
}: Pick<SheetVisibilityProps, 'onClose'>) {
  const { device, heading } = useStores();
  const { isForeground } = device;

  // The sheet's portal is outside the screen, so `useSharedResource` does not apply.
  useEffect(
    () => (isForeground ? heading.watch.acquire() : undefined),
    [heading, isForeground],
  );

  if (heading.isCompassAbsent) {
    return (
      <EmptyState
        icon="compass-off-outline"
        title="This phone has no compass"
        message="There is nothing to calibrate. GPS finds your direction while you walk."
        action={{ label: 'Done', onPress: onClose }}
      />
    );
  }
  const isCalibrated = heading.calibration === 'good';
  const notice =
    heading.calibration === null
      ? STATUS_NOTICES[heading.status]
      : CALIBRATION_NOTICES[heading.calibration];
  return (
    <>
      <FigureEightIllustration />
      <AppText variant="step" align="center">
        Sweep your phone in a wide figure of eight, turning your wrist as you
        go.
      </AppText>
      <Hint icon="magnet">
        Step away from vehicles and power lines. Keep clear of knives, radios
        and magnetic cases.
      </Hint>
      {notice && (
        <Banner {...notice} tone={isCalibrated ? 'success' : 'warning'} />
      )}
      <Button
        label={isCalibrated ? 'Done' : 'Not now'}
        variant={isCalibrated ? 'primary' : 'secondary'}
        onPress={onClose}
      />
    </>
  );
});

/** Runs the compass while it is visible, so it can open from any screen. */
export function CalibrationSheet(props: SheetVisibilityProps) {
  return (
    <Sheet title="Calibrate the compass" {...props}>
      <CalibrationPrompt onClose={props.onClose} />
    </Sheet>
  );
}
