import { screen } from '@testing-library/react-native';
import { createTestServices } from '../../../test/support/launchStores';
import {
  pressButton,
  renderApp,
  runInAct,
} from '../../../test/support/renderApp';
import { MS_PER_MINUTE } from '../../utils/timeConstants';

async function renderWithFix(fixOverrides) {
  const app = await renderApp({ route: 'Position' });
  await runInAct(() => app.services.location.emitFix(fixOverrides));
  return app;
}

async function renderWithStaleFix() {
  const app = await renderWithFix();
  await runInAct(() => app.services.clock.skipBy(3 * MS_PER_MINUTE));
  return app;
}

describe('PositionScreen', () => {
  it('waits for the first fix', async () => {
    await renderApp({ route: 'Position' });

    expect(
      screen.getByRole('heading', { name: 'Waiting for GPS' }),
    ).toBeOnTheScreen();
  });

  it('explains how to allow a denied permission', async () => {
    const services = createTestServices();
    services.permissions.statuses.location = 'denied';

    await renderApp({ services, route: 'Position' });

    expect(
      screen.getByText(/Allow location for Backbearing/),
    ).toBeOnTheScreen();
  });

  it('lists the formats in coordOrder', async () => {
    const { stores } = await renderWithFix();

    await runInAct(() =>
      stores.preferences.updateSettings({
        coordOrder: ['utm', 'latLon', 'mgrs', 'plusCode'],
      }),
    );

    expect(
      screen.getAllByRole('heading').map(({ props }) => props.children),
    ).toEqual([
      'Position',
      'UTM · northern hemisphere',
      'Latitude, longitude',
      'MGRS',
      'Plus Code',
    ]);
  });

  it('replaces MGRS and UTM in a UPS region', async () => {
    await renderWithFix({ lat: 85 });

    expect(screen.getAllByText('UPS region — use lat/lon')).toHaveLength(2);
  });

  it('marks a fix stale when no new one arrives', async () => {
    await renderWithStaleFix();

    expect(screen.getByText('Stale · 3 min ago')).toBeOnTheScreen();
  });

  it.each([
    [4, '16S GF 45763 42431'],
    [2000, '16S GF 45763 42431 (Accuracy: ±2.00 km)'],
  ])('copies a fix with accuracyM %d as %j', async (accuracyM, expected) => {
    const { services } = await renderWithFix({ accuracyM });

    await pressButton('Copy MGRS');

    expect(services.sharing.clipboardText).toBe(expected);
  });

  it('marks a stale fix in copied text', async () => {
    const { services } = await renderWithStaleFix();

    await pressButton('Copy Plus Code');

    expect(services.sharing.clipboardText).toBe(
      '868QFPWV+7G (STALE: last GPS fix 3 min ago)',
    );
  });

  it('shares every format with the accuracy, elevation, time and datum', async () => {
    const { services } = await renderWithFix();

    await pressButton('Share as text');

    expect(services.sharing.sharedTexts[0].split('\n')).toEqual([
      'My position',
      'Plus Code: 868QFPWV+7G',
      'MGRS: 16S GF 45763 42431',
      'UTM: 16S 745763 4042431 (northern hemisphere)',
      'Latitude, longitude: 36.49569, -84.25619',
      "Degrees and minutes: 36°29.741'N 84°15.371'W",
      'Accuracy: ±4 m',
      'Elevation: 812 m',
      expect.stringMatching(
        /^Time of fix: \d\d Oct 2027 \d\d:\d\d UTC[+-]\d\d:\d\d$/,
      ),
      'Datum: WGS 84',
    ]);
  });

  it('marks a stale fix in shared text', async () => {
    const { services } = await renderWithStaleFix();

    await pressButton('Share as text');

    expect(services.sharing.sharedTexts[0]).toMatch(
      /^Last known position\nSTALE: last GPS fix 3 min ago\n/,
    );
  });
});
