import { screen } from '@testing-library/react-native';
import { DEFAULT_POSITION } from '../../../dev/fakes/FakeLocationSource';
import { FAKE_DOWNLOAD_DURATION_MS } from '../../../dev/fakes/FakeTileStore';
import { seedRegion } from '../../../dev/sampleData/seedRegions';
import { createTestServices } from '../../../test/support/launchStores';
import {
  pressButton,
  renderApp,
  runInAct,
} from '../../../test/support/renderApp';

/** The box starts at 20 km², and each step out multiplies that by 4. */
async function renderEditor({
  zoomOutCount = 0,
  setUp = (_services) => undefined,
} = {}) {
  const services = createTestServices();
  services.network.setOnline(true);
  setUp(services);
  const app = await renderApp({
    services,
    route: 'RegionDownload',
    params: { view: { center: DEFAULT_POSITION, zoom: 16 } },
  });
  await screen.findByLabelText('Area 20 km²');
  await pressRepeatedly('Zoom out', zoomOutCount);
  return app;
}

async function startDownload() {
  await pressButton('Download');
  await pressButton('Start download');
}

async function pressRepeatedly(name, pressCount) {
  for (let index = 0; index < pressCount; index++) {
    await pressButton(name);
  }
}

describe('RegionDownloadScreen', () => {
  it.each([
    ['This area is too large', { zoomOutCount: 5 }],
    [
      'Not enough storage',
      { setUp: ({ device }) => (device.freeSpaceBytes = 540e6) },
    ],
    [
      'Connect to download',
      { setUp: ({ network }) => network.setOnline(false) },
    ],
  ])('shows "%s" instead of the Download button', async (title, options) => {
    await renderEditor(options);

    expect(await screen.findByText(title)).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Download' })).toBeNull();
  });

  it('counts unfinished downloads against the storage', async () => {
    await renderEditor({
      setUp(services) {
        services.device.freeSpaceBytes = 600e6;
        seedRegion(services, { state: 'queued', progress: 0 });
      },
    });

    expect(await screen.findByText('Not enough storage')).toBeVisible();
  });

  it('lowers the minimum zoom to a maximum that is chosen below it', async () => {
    const { stores } = await renderEditor();
    await pressButton(/^Zoom 10–16/);
    await pressRepeatedly('Widest view: zoom in', 5);

    await pressRepeatedly('Closest view: zoom out', 3);
    await pressButton('Done');
    await startDownload();

    expect(stores.regions.sortedRegions).toMatchObject([
      { minZoom: 13, maxZoom: 13 },
    ]);
  });

  it('shows the progress of the download', async () => {
    const { services } = await renderEditor();
    await startDownload();

    await runInAct(() =>
      services.clock.advanceBy(FAKE_DOWNLOAD_DURATION_MS / 2),
    );

    expect(
      screen.getByRole('progressbar', { name: 'Download of Area 1' }),
    ).toHaveAccessibilityValue({ now: 50 });
  });

  it('opens the forecast for the new area', async () => {
    await renderEditor();
    await startDownload();

    await pressButton('Get forecast');

    expect(
      await screen.findByRole('button', { name: 'Change place: Area 1' }),
    ).toBeVisible();
  });

  it('cancels a stalled download and returns to the selection', async () => {
    const { services } = await renderEditor();
    services.tiles.isStalled = true;
    await startDownload();

    await pressButton('Cancel');
    await pressButton('Cancel download');

    expect(
      await screen.findByRole('button', { name: 'Download' }),
    ).toBeVisible();
    expect(services.tiles.packs.size).toBe(0);
  });

  it('offers zoom 14 when Mapbox refuses the number of packs', async () => {
    const { services } = await renderEditor({ zoomOutCount: 3 });
    await startDownload();
    await runInAct(() => services.clock.advanceBy(1000));
    expect(screen.getByText('Over the Mapbox limit')).toBeVisible();

    await pressButton('Download up to zoom 14');
    await runInAct(() => services.clock.advanceBy(FAKE_DOWNLOAD_DURATION_MS));

    expect(
      screen.getByRole('button', { name: /Ready offline.*Zoom 10–14/ }),
    ).toBeVisible();
  });
});
