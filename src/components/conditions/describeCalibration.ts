import type { BaroCalibration } from '../../storage/records/pressure';
import type { Formatter } from '../../utils/Formatter';

const SOURCE_NAMES: Record<BaroCalibration['source'], string> = {
  knownElevation: 'a known elevation',
  gps: 'GPS',
};

export function describeCalibration(
  calibration: BaroCalibration | null,
  nowMs: number,
  formatter: Formatter,
): string {
  if (calibration === null) {
    return 'Not calibrated, so the altitude can be far off';
  }
  const time = formatter.formatDateTime(Date.parse(calibration.setAt), nowMs);
  return `Calibrated to ${SOURCE_NAMES[calibration.source]} ${time}`;
}
