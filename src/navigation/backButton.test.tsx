import { fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, DeviceEventEmitter, Platform } from 'react-native';
import AndroidBackHandler from 'react-native/Libraries/Utilities/BackHandler.android';
import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { seedCheckIn } from '../../dev/sampleData/seedCheckIn';
import { seedPopulatedUser } from '../../dev/sampleData/seedPopulatedUser';
import { createTestServices } from '../../test/support/launchStores';
import { pressButton, renderApp, runInAct } from '../../test/support/renderApp';
import { MS_PER_HOUR } from '../utils/timeConstants';

beforeEach(() => {
  // Jest resolves modules for iOS, which has no back button.
  jest.replaceProperty(Platform, 'OS', 'android');
  jest
    .spyOn(BackHandler, 'addEventListener')
    .mockImplementation(AndroidBackHandler.addEventListener);
});

function pressBackButton() {
  return runInAct(() => DeviceEventEmitter.emit('hardwareBackPress'));
}

async function openScreen({ route, params, buttonNames = [] }) {
  const services = createTestServices();
  services.torch.hasHardware = false;
  await seedPopulatedUser(services);
  const app = await renderApp({ services, route, params });
  await runInAct(() => services.location.emitFix());
  for (const name of buttonNames) {
    await pressButton(name);
  }
  return app;
}

it('returns to the previous screen', async () => {
  const { navigation } = await openScreen({ route: 'Position' });

  await pressBackButton();

  expect(navigation.getCurrentRoute().name).toBe('Home');
});

it.each([
  ['a help sheet', 'Position', 'About Position'],
  ['the alert list', 'Position', /^Alerts/],
  ['the screen light', 'Position', 'Turn light on'],
  ['the SOS screen flash', 'Sos', /^Start SOS/],
  ['a confirmation', 'Settings', /^Erase all data/],
  ['an unedited form', 'AnchorCompass', 'Pin this spot'],
])('closes %s and keeps the screen', async (_overlay, route, buttonName) => {
  const { navigation } = await openScreen({ route, buttonNames: [buttonName] });
  expect(screen.queryByRole('button', { name: 'Go back' })).toBeNull();

  await pressBackButton();

  expect(screen.getByRole('button', { name: 'Go back' })).toBeVisible();
  expect(navigation.getCurrentRoute().name).toBe(route);
});

it('returns to the previous page of the introduction', async () => {
  await renderApp({ services: createFakeServices() });
  await pressButton('Next');

  await pressBackButton();

  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 1 });
});

it('closes a sheet that was open when the overdue alarm started', async () => {
  const services = createTestServices();
  seedCheckIn(services, MS_PER_HOUR);
  await renderApp({ services, route: 'Settings' });
  await pressButton('About Settings');
  await runInAct(() => services.clock.skipBy(3 * MS_PER_HOUR));

  await pressBackButton();

  expect(
    screen.getByRole('heading', { name: 'Check-in overdue' }),
  ).toBeVisible();
});

describe.each([
  { name: 'check-in', route: 'CheckIn', fieldLabel: /^Route and party/ },
  { name: 'Medical ID', route: 'MedicalIdForm', fieldLabel: 'Allergies' },
  {
    name: 'anchor',
    route: 'AnchorCompass',
    buttonNames: ['Pin this spot'],
    fieldLabel: 'Name',
  },
  {
    name: 'anchor coordinates',
    route: 'AnchorCompass',
    params: {
      target: { name: 'Hut', lat: 36.5, lon: -84.2, elevationM: null },
    },
    fieldLabel: 'Coordinates',
  },
  {
    name: 'waypoint',
    route: 'Waypoints',
    buttonNames: [/^Add/, /coordinates/i],
    fieldLabel: 'Name',
  },
  {
    name: 'altimeter',
    route: 'Barometer',
    buttonNames: [/^Calibrate/],
    fieldLabel: /^Known elevation/,
  },
])('with text typed in the $name form', ({ fieldLabel, ...form }) => {
  const TYPED_TEXT = '1234';

  beforeEach(async () => {
    await openScreen(form);
    fireEvent.changeText(await screen.findByLabelText(fieldLabel), TYPED_TEXT);
    await pressBackButton();
  });

  it('keeps the text after a second press', async () => {
    expect(
      screen.getByRole('button', { name: 'Keep editing' }),
    ).toBeOnTheScreen();

    await pressBackButton();

    expect(screen.getByLabelText(fieldLabel)).toHaveDisplayValue(TYPED_TEXT);
  });

  it('closes the form after Discard', async () => {
    await pressButton('Discard');

    expect(
      screen.queryByDisplayValue(TYPED_TEXT, { includeHiddenElements: true }),
    ).toBeNull();
  });
});
