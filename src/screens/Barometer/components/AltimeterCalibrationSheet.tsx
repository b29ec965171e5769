import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { Button } from '../../../components/Button';
import { FormSheet } from '../../../components/sheets/FormSheet';
import type { SheetVisibilityProps } from '../../../components/sheets/Sheet';
import { TextField } from '../../../components/TextField';
import { showToast } from '../../../components/ToastHost';
import { parseElevation } from '../../../domain/barometer/parseElevation';
import { useStores } from '../../../hooks/useStores';
import type { BaroCalibration } from '../../../storage/records/pressure';
import { getGpsAltitude } from './getGpsAltitude';

const ERROR_MESSAGES = {
  empty: 'Enter the elevation where you are.',
  notANumber: 'Enter a number, such as 1250.',
  ambiguous:
    'The point could mark thousands or decimals. Enter a whole number.',
  implausible:
    'That does not fit the air pressure here. Check the number and its unit.',
  noReading: 'The pressure sensor has no reading yet. Try again in a moment.',
};

const CalibrationForm = observer(function CalibrationForm({
  onClose,
}: Pick<SheetVisibilityProps, 'onClose'>) {
  const { location, preferences, pressure, services } = useStores();
  const { formatter } = preferences;
  const [text, setText] = useState('');
  const [error, setError] = useState<keyof typeof ERROR_MESSAGES | null>(null);
  const gpsAltitude = getGpsAltitude(location);

  function calibrateAltitude(
    elevationM: number,
    source: BaroCalibration['source'],
  ): void {
    const result = pressure.calibrateAltitude(elevationM, source);
    if (result === 'calibrated') {
      showToast(`Altitude set to ${formatter.formatLength(elevationM).text}`);
      onClose();
    } else {
      setError(result);
    }
  }

  function handleSubmit(): void {
    const result = parseElevation(text, formatter.units);
    if ('error' in result) {
      setError(result.error);
    } else {
      calibrateAltitude(result.elevationM, 'knownElevation');
    }
  }

  return (
    <>
      <TextField
        label={`Known elevation in ${formatter.units === 'metric' ? 'metres' : 'feet'}`}
        hint="From a sign or a map. This is more accurate than GPS."
        value={text}
        errorMessage={error && ERROR_MESSAGES[error]}
        // The numeric keypad of iOS has no minus sign.
        keyboardType={
          services.device.platform === 'ios'
            ? 'numbers-and-punctuation'
            : 'numeric'
        }
        returnKeyType="done"
        onChangeText={(newText) => {
          setText(newText);
          setError(null);
        }}
        onSubmitEditing={handleSubmit}
      />
      <Button label="Set elevation" onPress={handleSubmit} />
      <Button
        label={
          gpsAltitude
            ? `Use GPS: ${formatter.formatLength(gpsAltitude.altM).text}`
            : 'No GPS altitude yet'
        }
        icon="crosshairs-gps"
        variant="secondary"
        isDisabled={gpsAltitude === null}
        onPress={() =>
          gpsAltitude && calibrateAltitude(gpsAltitude.altM, 'gps')
        }
      />
    </>
  );
});

export function AltimeterCalibrationSheet(props: SheetVisibilityProps) {
  return (
    <FormSheet title="Calibrate altitude" {...props}>
      <CalibrationForm onClose={props.onClose} />
    </FormSheet>
  );
}
