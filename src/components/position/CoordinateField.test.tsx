import { screen } from '@testing-library/react-native';
import { observer } from 'mobx-react-lite';
import {
  pressButton,
  runInAct,
  typeText,
} from '../../../test/support/renderApp';
import { renderInScreen } from '../../../test/support/renderInScreen';
import { useLocationWatch } from '../../hooks/useLocationWatch';
import { MS_PER_MINUTE } from '../../utils/timeConstants';
import { Button } from '../Button';
import { Sheet } from '../sheets/Sheet';
import { CoordinateField } from './CoordinateField';
import { useCoordinateInput } from './useCoordinateInput';

const Form = observer(function Form({ initialPosition, onSave }) {
  const input = useCoordinateInput(initialPosition);
  return (
    <>
      <CoordinateField input={input} />
      <Button label="Save" onPress={() => onSave(input.position)} />
    </>
  );
});

function FormScreen(formProps) {
  useLocationWatch('instrument');
  return (
    <Sheet isVisible title="New place" onClose={jest.fn()}>
      <Form {...formProps} />
    </Sheet>
  );
}

async function renderForm(initialPosition) {
  const onSave = jest.fn();
  const { services } = await renderInScreen(() => (
    <FormScreen initialPosition={initialPosition} onSave={onSave} />
  ));
  await runInAct(() => services.location.emitFix());
  return { services, onSave };
}

describe('CoordinateField in a sheet', () => {
  it('shows the format, distance and true bearing', async () => {
    await renderForm();

    typeText('Coordinates', '36.50019, -84.25619');

    expect(screen.getByText('Decimal degrees')).toBeOnTheScreen();
    expect(
      screen.getByText(/500 m from you, bearing 0° true/),
    ).toBeOnTheScreen();
  });

  it('says when the distance is from a stale fix', async () => {
    const { services } = await renderForm();
    typeText('Coordinates', '36.50019, -84.25619');

    await runInAct(() => services.clock.skipBy(3 * MS_PER_MINUTE));

    expect(screen.getByText(/from your last known position/)).toBeOnTheScreen();
  });

  it('warns about a distant position', async () => {
    await renderForm();

    typeText('Coordinates', '38.5, -84.25');

    expect(screen.getByText(/That is far away/)).toBeOnTheScreen();
  });

  it('completes a short Plus Code from the last fix', async () => {
    const { onSave } = await renderForm();
    typeText('Coordinates', 'fpwv+7g');

    await pressButton('Save');

    expect(onSave).toHaveBeenCalledWith({
      lat: expect.closeTo(36.4957, 4),
      lon: expect.closeTo(-84.2562, 4),
    });
  });

  it('names the cause and gives the form no position for invalid text', async () => {
    const { onSave } = await renderForm({ lat: 36.5, lon: -84.25 });
    typeText('Coordinates', '16S GF 45763 4243');

    await pressButton('Save');

    expect(
      screen.getByText(/MGRS needs 4, 6, 8 or 10 digits/),
    ).toBeOnTheScreen();
    expect(onSave).toHaveBeenCalledWith(null);
  });

  it('returns an unedited initialPosition without rounding', async () => {
    const initialPosition = { lat: 36.123456789, lon: -84.987654321 };
    const { onSave } = await renderForm(initialPosition);

    await pressButton('Save');

    expect(onSave).toHaveBeenCalledWith(initialPosition);
  });
});
