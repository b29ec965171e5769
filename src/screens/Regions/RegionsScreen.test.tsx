import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { FAKE_DOWNLOAD_DURATION_MS } from '../../../dev/fakes/FakeTileStore';
import { seedSampleRegions } from '../../../dev/sampleData/seedRegions';
import { createTestServices } from '../../../test/support/launchStores';
import {
  pressButton,
  renderApp,
  runInAct,
} from '../../../test/support/renderApp';

function renderRegions(setUp = (_services) => undefined) {
  const services = createTestServices();
  seedSampleRegions(services);
  setUp(services);
  return renderApp({ services, route: 'Regions' });
}

describe('RegionsScreen', () => {
  it('lists the name, state, size and date', async () => {
    await renderRegions();

    expect(
      await screen.findByRole('button', {
        name: 'Cross Mountain, Ready offline, 49 MB, 131 km², Zoom 10–16, 9 October',
      }),
    ).toBeVisible();
  });

  it('shows a pressed region on the map', async () => {
    const { services } = await renderRegions();

    await pressButton(/^Walnut Ridge,/);

    await waitFor(() =>
      expect(services.MapView.getRenderer().camera.center.lat).toBeCloseTo(
        36.65,
      ),
    );
  });

  it('keeps a new name after a relaunch', async () => {
    const { services } = await renderRegions();
    await pressButton('Options for Walnut Ridge');
    await pressButton('Rename');

    fireEvent.changeText(screen.getByLabelText('Name'), 'North ridge');
    await pressButton('Save');

    await renderApp({ services, route: 'Regions' });
    expect(await screen.findByText('North ridge')).toBeVisible();
  });

  it('deletes the tiles only after confirmation', async () => {
    const { services } = await renderRegions();
    await pressButton('Options for Walnut Ridge');
    await pressButton('Delete');
    expect(services.tiles.packs.has('walnut-ridge')).toBe(true);

    await pressButton('Delete map');

    expect(services.tiles.packs.has('walnut-ridge')).toBe(false);
    expect(screen.getByText('1 map · 18.4 GB free')).toBeVisible();
  });

  it('downloads a missing map again', async () => {
    const { services } = await renderRegions(({ network, tiles }) => {
      network.setOnline(true);
      tiles.packs.delete('walnut-ridge');
    });
    await screen.findByRole('button', {
      name: /^Walnut Ridge, Map is missing/,
    });

    await pressButton('Resume');
    await runInAct(() => services.clock.advanceBy(FAKE_DOWNLOAD_DURATION_MS));

    expect(
      screen.getByRole('button', { name: /^Walnut Ridge, Ready offline/ }),
    ).toBeVisible();
  });
});
