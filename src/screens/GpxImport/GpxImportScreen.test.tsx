import { screen } from '@testing-library/react-native';
import {
  createGpx,
  createTrackElement,
  createWaypointElement,
} from '../../../test/support/gpx/gpxText';
import { importGpx } from '../../../test/support/gpx/importGpx';
import { launchStores } from '../../../test/support/launchStores';
import {
  pressButton,
  renderApp,
  runInAct,
} from '../../../test/support/renderApp';

const HIKE = createGpx(
  createWaypointElement('Hütte') + createTrackElement('Ridge walk', 101),
);

async function chooseFile(text, { sizeBytes, services } = {}) {
  const app = await renderApp({ services, route: 'GpxImport' });
  app.services.documentPicker.setNextDocument('hike.gpx', text, sizeBytes);
  await pressButton('Choose a GPX file');
  return app;
}

describe('GpxImportScreen', () => {
  it('previews the routes and waypoints of a file', async () => {
    await chooseFile(HIKE);

    expect(await screen.findByText('Ridge walk')).toBeVisible();
    expect(screen.getByText('1.11 km')).toBeVisible();
    expect(screen.getByText('Hütte')).toBeVisible();
  });

  it('lists an imported route in Routes', async () => {
    await chooseFile(HIKE);

    await pressButton('Import');
    await pressButton('Open routes');

    expect(
      await screen.findByRole('button', { name: /^Ridge walk, 1.11 km/ }),
    ).toBeVisible();
  });

  it('offers no import for a file that is already saved', async () => {
    const { services, stores } = await launchStores();
    await importGpx(stores, HIKE);

    await chooseFile(HIKE, { services });

    expect(
      await screen.findByText('You already have all of this file'),
    ).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Import' })).toBeNull();
  });

  it('imports on a second attempt after storage was full', async () => {
    const { services } = await chooseFile(HIKE);
    services.storage.isDiskFull = true;
    await pressButton('Import');
    expect(await screen.findByText('Nothing was imported')).toBeVisible();

    services.storage.isDiskFull = false;
    await pressButton('Import');

    expect(
      await screen.findByText(/^Added 1 route and 1 waypoint\./),
    ).toBeVisible();
  });

  it('shows progress until reading is cancelled', async () => {
    const { services } = await renderApp({ route: 'GpxImport' });
    services.documentPicker.setNextStalledDocument('hike.gpx', HIKE);
    await pressButton('Choose a GPX file');
    expect(
      await screen.findByRole('progressbar', { value: { now: 50 } }),
    ).toBeVisible();

    await pressButton('Cancel');

    expect(screen.queryByRole('progressbar')).toBeNull();
  });

  it('discards the preview when the user leaves', async () => {
    const { navigation } = await chooseFile(HIKE);
    await screen.findByText('Ridge walk');

    await pressButton('Go back');
    await runInAct(() => navigation.navigate('GpxImport'));

    expect(
      screen.getByRole('button', { name: 'Choose a GPX file' }),
    ).toBeVisible();
  });

  it.each([
    [/This file is cut short/, HIKE.slice(0, 500)],
    [/This file is empty/, ''],
    [/It is a KML file/, '<kml/>'],
    [/saved as UTF-16/, Buffer.from(HIKE, 'utf16le').toString()],
    [
      /on line 3 was not saved as UTF-8/,
      Buffer.from(HIKE, 'latin1').toString(),
    ],
    [/Line 3 has the latitude “36,5”/, HIKE.replace('36.5', '36,5')],
    [/cannot be read beyond line 3/, HIKE.replace('Hütte', 'B & B')],
    [/Nothing to import/, createGpx('')],
  ])('names the cause with %s', async (expected, text) => {
    await chooseFile(text);

    expect(await screen.findByText(expected)).toBeVisible();
  });

  it('names the size limit', async () => {
    await chooseFile(HIKE, { sizeBytes: 50_000_001 });

    expect(await screen.findByText(/over the limit of 50 MB/)).toBeVisible();
  });
});
