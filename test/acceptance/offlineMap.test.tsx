import { screen } from '@testing-library/react-native';
import { DEFAULT_POSITION } from '../../dev/fakes/FakeLocationSource';
import { FAKE_DOWNLOAD_DURATION_MS } from '../../dev/fakes/FakeTileStore';
import { computeDestination } from '../../src/domain/geodesy/greatCircle';
import { computeLineBounds } from '../../src/domain/map/bounds';
import { findGeometry, toLatLon } from '../support/map/mapFeatures';
import { pressButton, renderApp, runInAct } from '../support/renderApp';

describe('acceptance check 1: offline map', () => {
  it('has tiles and the position dot inside a 20 km² region in airplane mode', async () => {
    const { services } = await renderApp();
    await runInAct(() => services.network.setOnline(true));
    await pressButton(/^Topo Maps/);
    await runInAct(() => services.location.emitFix());
    await pressButton('Download area');
    await pressButton('Download');
    await pressButton('Start download');
    await runInAct(() => services.clock.advanceBy(FAKE_DOWNLOAD_DURATION_MS));
    expect(
      screen.getByRole('button', { name: /Ready offline.*20 km², Zoom 10–16/ }),
    ).toBeVisible();

    await runInAct(() => services.network.setOnline(false));
    await renderApp({ services, route: 'Map' });
    await screen.findByRole('button', { name: 'Map menu' });
    const map = services.MapView.getRenderer();
    const center = computeDestination(DEFAULT_POSITION, 45, 2000);
    await runInAct(() => map.simulateGesture({ center, zoom: 16 }));

    const dot = findGeometry(map.getFeatures('position'), 'dot');
    expect(map.props.isBaseMapEnabled).toBe(true);
    expect(services.tiles.hasTile(computeLineBounds([[center]]), 16)).toBe(
      true,
    );
    expect(screen.queryByText('No offline map here')).toBeNull();
    expect(toLatLon(dot.coordinates)).toEqual(DEFAULT_POSITION);
  });
});
