import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { DEFAULT_POSITION } from '../../../dev/fakes/FakeLocationSource';
import {
  createSpiralWaypoints,
  createWaypoint,
  seedWaypoints,
} from '../../../dev/sampleData/seedWaypoints';
import { createTestServices } from '../../../test/support/launchStores';
import {
  pressButton,
  renderApp,
  runInAct,
} from '../../../test/support/renderApp';
import { parseCoordinate } from '../../domain/coordinates/parseCoordinate';
import {
  computeDestination,
  computeDistanceM,
} from '../../domain/geodesy/greatCircle';
import { parseGpx } from '../../domain/gpx/parseGpx';
import { MS_PER_MINUTE } from '../../utils/timeConstants';

const CAMP = createWaypoint({
  id: 'camp',
  name: 'Camp',
  icon: 'camp',
  elevationM: 700,
  ...computeDestination(DEFAULT_POSITION, 90, 900),
});
const SPRING = createWaypoint({
  id: 'spring',
  name: 'Spring',
  ...computeDestination(DEFAULT_POSITION, 180, 200),
});

function emitFix(services, position = DEFAULT_POSITION) {
  return runInAct(() =>
    services.location.emitFix({ lat: position.lat, lon: position.lon }),
  );
}

async function renderWaypoints({
  waypoints = [CAMP, SPRING],
  hasFix = true,
} = {}) {
  const services = createTestServices();
  seedWaypoints(services, waypoints);
  const app = await renderApp({ services, route: 'Waypoints' });
  await runInAct(() => app.stores.waypoints.repository.load());
  if (hasFix) {
    await emitFix(services);
  }
  return { ...app, repository: app.stores.waypoints.repository };
}

function getRowLabels() {
  return screen
    .getAllByRole('button', { name: /^(Camp|Spring|Point \d+), / })
    .map((row) => row.props.accessibilityLabel);
}

function fillField(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

describe('the waypoint list', () => {
  it('shows distance and bearing, nearest first', async () => {
    await renderWaypoints();

    expect(getRowLabels()).toEqual([
      'Spring, 200 m, 180° true, Pin',
      'Camp, 900 m, 90° true, Camp',
    ]);
  });

  it('sorts again when the user moves', async () => {
    const { services } = await renderWaypoints();

    await emitFix(services, CAMP);

    expect(getRowLabels()[0]).toBe('Camp, 0 m, Camp');
  });

  it('sorts by name with no fix', async () => {
    await renderWaypoints({ hasFix: false });

    expect(getRowLabels()).toEqual(['Camp, Camp', 'Spring, Pin']);
  });

  it('mounts only a few rows of 5,000', async () => {
    await renderWaypoints({ waypoints: createSpiralWaypoints(5000) });

    expect(getRowLabels().length).toBeLessThan(30);
  });

  it('deletes only the waypoints that a search lists', async () => {
    const { repository } = await renderWaypoints({
      waypoints: [CAMP, ...createSpiralWaypoints(20)],
    });
    fillField('Search by name', 'point');

    await pressButton('Waypoint options');
    await pressButton('Delete 20 waypoints');
    await pressButton('Delete');

    expect(repository.items).toEqual([CAMP]);
  });
});

describe('adding a waypoint', () => {
  async function openForm(choice) {
    const app = await renderWaypoints({ waypoints: [] });
    await pressButton('Add waypoint');
    await pressButton(choice);
    return app;
  }

  it('saves the current position with a name and icon', async () => {
    const { repository } = await openForm('At my position');

    fillField('Name', ' Spring ');
    fireEvent.press(screen.getByRole('radio', { name: 'Water' }));
    await pressButton('Save waypoint');

    expect(repository.items).toMatchObject([
      { ...DEFAULT_POSITION, name: 'Spring', icon: 'water', elevationM: 812 },
    ]);
  });

  it('saves typed coordinates', async () => {
    const { repository } = await openForm('Type coordinates');

    fillField('Name', 'Cache');
    fillField('Coordinates', '36.5, -84.25');
    await pressButton('Save waypoint');

    expect(repository.items).toMatchObject([
      { lat: 36.5, lon: -84.25, elevationM: null },
    ]);
  });

  it.each([
    ['Enter a name.', ' ', '36.5, -84.25'],
    ['Use 40 characters or fewer.', 'x'.repeat(41), '36.5, -84.25'],
    ['Enter the coordinates.', 'Cache', ''],
  ])('shows %j and saves nothing', async (message, name, coordinates) => {
    const { repository } = await openForm('Type coordinates');

    fillField('Name', name);
    fillField('Coordinates', coordinates);
    await pressButton('Save waypoint');

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(repository.items).toEqual([]);
  });

  it('reports a failed save', async () => {
    const { services } = await openForm('At my position');
    services.storage.isDiskFull = true;

    fillField('Name', 'Spring');
    await pressButton('Save waypoint');

    expect(await screen.findByText(/^Not saved yet/)).toBeOnTheScreen();
  });

  it('does not offer a stale position', async () => {
    const { services } = await renderWaypoints();
    await runInAct(() => services.clock.skipBy(3 * MS_PER_MINUTE));

    await pressButton('Add waypoint');

    expect(
      screen.getByRole('button', { name: 'At my position' }),
    ).toBeDisabled();
  });
});

describe('the waypoint sheet', () => {
  async function pressCampAction(label) {
    const app = await renderWaypoints();
    await pressButton(/^Camp, /);
    await pressButton(label);
    return app;
  }

  it('passes the waypoint to the Anchor Compass', async () => {
    const { navigation } = await pressCampAction('Navigate to');

    expect(navigation.getCurrentRoute()).toMatchObject({
      name: 'AnchorCompass',
      params: {
        target: { name: 'Camp', lat: CAMP.lat, lon: CAMP.lon, elevationM: 700 },
      },
    });
  });

  it('keeps the exact position and elevation through a rename', async () => {
    const { repository } = await pressCampAction('Edit');

    fillField('Name', 'High camp');
    await pressButton('Save waypoint');

    expect(repository.findById('camp')).toEqual({ ...CAMP, name: 'High camp' });
  });

  it('clears the elevation of a moved waypoint', async () => {
    const { repository } = await pressCampAction('Edit');

    fillField('Coordinates', '36.6, -84.3');
    await pressButton('Save waypoint');

    expect(repository.findById('camp')).toMatchObject({
      lat: 36.6,
      elevationM: null,
    });
  });

  it('shares text that a coordinate field reads back', async () => {
    const { services } = await pressCampAction('Share');

    const position = parseCoordinate(services.sharing.sharedTexts[0]);

    expect(computeDistanceM(position, CAMP)).toBeLessThan(2);
  });

  it('exports the waypoint as GPX', async () => {
    const { sharedFiles } = (await pressCampAction('Export')).services.sharing;

    await waitFor(() => expect(sharedFiles).toHaveLength(1));

    expect((await parseGpx(sharedFiles[0].text)).waypoints).toMatchObject([
      { name: 'Camp', altM: 700, symbol: 'Campground' },
    ]);
  });

  it('deletes the waypoint after a confirmation', async () => {
    const { repository } = await pressCampAction('Delete');

    await pressButton('Delete waypoint');

    expect(repository.items).toEqual([SPRING]);
  });
});
