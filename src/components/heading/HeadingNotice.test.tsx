import { screen } from '@testing-library/react-native';
import { View } from 'react-native';
import { createTestServices } from '../../../test/support/launchStores';
import { pressButton, runInAct } from '../../../test/support/renderApp';
import { renderInScreen } from '../../../test/support/renderInScreen';
import { useHeading } from '../../hooks/useHeading';
import { MS_PER_DAY } from '../../utils/timeConstants';
import { HeadingNotice } from './HeadingNotice';

function CompassScreen() {
  useHeading();
  return (
    <View testID="notice">
      <HeadingNotice />
    </View>
  );
}

async function renderNotice(sensorState = {}, fix = {}) {
  const services = createTestServices();
  Object.assign(services.orientation, sensorState);
  await renderInScreen(CompassScreen, services);
  await runInAct(() => fix && services.location.emitFix(fix));
  await runInAct(() => services.clock.advanceBy(2000));
  return services;
}

describe('HeadingNotice', () => {
  it('is empty for a good true heading', async () => {
    await renderNotice();

    expect(screen.getByTestId('notice')).toBeEmptyElement();
  });

  it.each([
    ['Showing magnetic north', {}, null],
    ['Compass needs calibrating', { accuracy: 'low' }, {}],
    ['Magnetic interference', { fieldStrengthUt: 140 }, {}],
    ['Close to the magnetic pole', {}, { lat: 80, lon: -100 }],
    ['Compass is not responding', { isStalled: true }, {}],
    ['Walk to get a direction', { isPresent: false }, {}],
    [
      'Using your direction of travel',
      { isPresent: false },
      { speedMps: 1, courseDeg: 10 },
    ],
  ])('shows "%s" for sensor %j and fix %j', async (title, sensorState, fix) => {
    await renderNotice(sensorState, fix);

    expect(screen.getByText(title)).toBeOnTheScreen();
  });

  it.each([{ accuracy: 'low' }, { fieldStrengthUt: 140 }])(
    'illustrates the calibration for sensor %j',
    async (sensorState) => {
      await renderNotice(sensorState);

      expect(
        screen.getByLabelText('A phone moving in a figure of eight'),
      ).toBeOnTheScreen();
    },
  );

  it('warns when the declination comes from an old position', async () => {
    const services = await renderNotice();

    await runInAct(() => services.clock.skipBy(MS_PER_DAY));

    expect(screen.getByText('True north may be off')).toBeOnTheScreen();
  });

  it('confirms in the calibration sheet when accuracy recovers', async () => {
    const services = await renderNotice({ accuracy: 'low' });
    await pressButton(/^Calibrate/);

    services.orientation.accuracy = 'high';
    await runInAct(() => services.clock.advanceBy(2000));

    expect(screen.getByText('Compass is calibrated')).toBeOnTheScreen();
  });
});
