import { screen } from '@testing-library/react-native';
import { createTestServices } from '../../../test/support/launchStores';
import { LONDON } from '../../../test/support/positions';
import {
  pressButton,
  renderApp,
  runInAct,
  selectOption,
} from '../../../test/support/renderApp';
import { MS_PER_HOUR } from '../../utils/timeConstants';

async function openGetHelp({ countryCode = 'US', platform = 'android' } = {}) {
  const services = createTestServices({ isPro: false });
  services.device.locale.countryCode = countryCode;
  services.device.platform = platform;
  await renderApp({ services, route: 'GetHelp' });
  await runInAct(() => services.location.emitFix({ ...LONDON, accuracyM: 5 }));
  return services;
}

async function composeEmergencyText(services) {
  await pressButton('Text for help');
  await pressButton(/^Text 911/);
  return decodeURIComponent(services.links.openedUrls[0]);
}

async function openMaydayScript() {
  await selectOption('No signal');
  await pressButton(/^Mayday by radio/);
}

describe('GetHelpScreen', () => {
  it.each([
    ['US', '911'],
    ['AU', '000'],
    ['NP', '112'],
  ])('in region %s, calls %s', async (countryCode, digits) => {
    const services = await openGetHelp({ countryCode });

    await pressButton(`Call ${digits}`);

    expect(services.links.openedUrls).toEqual([`tel:${digits}`]);
  });

  it('offers the number of another country', async () => {
    await openGetHelp();

    await pressButton('Abroad?');
    await selectOption(/^New Zealand/);

    expect(screen.getByRole('button', { name: 'Call 111' })).toBeOnTheScreen();
  });

  it.each([
    ['android', '?'],
    ['ios', '&'],
  ])('on %s, fills the position into the text', async (platform, separator) => {
    const services = await openGetHelp({ platform });

    expect(await composeEmergencyText(services)).toBe(
      `sms:911${separator}body=EMERGENCY, need rescue. GPS 51.50070, -0.12460 within 5 m at 16:42. Battery 72 %.`,
    );
  });

  it('gives the age of a stale position in the text', async () => {
    const services = await openGetHelp();

    await runInAct(() => services.clock.skipBy(3 * MS_PER_HOUR));

    expect(await composeEmergencyText(services)).toContain(
      'Last GPS (3 h ago)',
    );
  });

  it('offers no text to a number that takes none', async () => {
    await openGetHelp({ countryCode: 'AU' });

    await pressButton('Text for help');

    expect(screen.getByText('Text someone you know')).toBeOnTheScreen();
    expect(screen.queryByText('Text 000')).toBeNull();
  });

  it('holds the position of the Mayday script while new fixes arrive', async () => {
    const services = await openGetHelp();
    await openMaydayScript();

    await runInAct(() => services.clock.advanceBy(1000));
    await runInAct(() =>
      services.location.emitFix({ lat: 51.5009, lon: -0.1246 }),
    );

    expect(screen.getByText(/Zero Fower Too Minutes North$/)).toBeOnTheScreen();
  });

  it('adds the first fix to an open Mayday script', async () => {
    const { services } = await renderApp({ route: 'GetHelp' });
    await openMaydayScript();

    await runInAct(() => services.location.emitFix());

    expect(screen.getByText(/^Tree Six Degrees/)).toBeOnTheScreen();
  });

  it('offers no way back without a recording', async () => {
    await openGetHelp();

    await selectOption('Lost');

    expect(screen.getByText('1. Stop')).toBeOnTheScreen();
    expect(screen.queryByText('Show the way I came')).toBeNull();
  });
});
