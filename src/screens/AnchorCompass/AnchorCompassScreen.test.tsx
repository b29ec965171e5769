import { screen, waitFor } from '@testing-library/react-native';
import { getAnimatedStyle } from 'react-native-reanimated';
import { DEFAULT_POSITION } from '../../../dev/fakes/FakeLocationSource';
import {
  CAMP_ANCHOR,
  seedSampleAnchors,
} from '../../../dev/sampleData/seedAnchors';
import {
  createSpiralWaypoints,
  seedWaypoints,
} from '../../../dev/sampleData/seedWaypoints';
import {
  pointPhone,
  spyOnCommits,
  sweepPhone,
} from '../../../test/support/guidance/compassActions';
import { createTestServices } from '../../../test/support/launchStores';
import {
  pressButton,
  renderApp,
  runInAct,
  selectOption,
  typeText,
} from '../../../test/support/renderApp';
import { normalizeBearing } from '../../domain/geodesy/angles';
import { MS_PER_MINUTE } from '../../utils/timeConstants';

const AT_CAMP = { lat: CAMP_ANCHOR.lat, lon: CAMP_ANCHOR.lon };

async function renderCompass({ fix = {}, params = undefined } = {}) {
  const services = createTestServices();
  seedSampleAnchors(services);
  seedWaypoints(services, createSpiralWaypoints(30));
  const { stores } = await renderApp({
    services,
    route: 'AnchorCompass',
    params,
  });
  await runInAct(() => fix && services.location.emitFix(fix));
  return { services, anchors: stores.anchors };
}

function getNeedleStyle() {
  return getAnimatedStyle(screen.getByTestId('compassNeedle'));
}

describe('the instrument', () => {
  it.each(['1.24 km', 'Bearing 238° true', 'Magnetic 244°', 'Height −86 m'])(
    'shows %s',
    async (label) => {
      await renderCompass();

      expect(screen.getByLabelText(label)).toBeOnTheScreen();
    },
  );

  it.each([0, 90])(
    'gives the same turn at a pitch of %d°',
    async (pitchDeg) => {
      const { services } = await renderCompass();

      await pointPhone(services, { headingDeg: 210, pitchDeg });

      expect(screen.getByText('Turn right 34°')).toBeOnTheScreen();
    },
  );

  it('rotates the needle by the turn to make', async () => {
    const { services } = await renderCompass();

    await pointPhone(services, { headingDeg: 210 });

    await waitFor(() =>
      expect(
        normalizeBearing(parseFloat(getNeedleStyle().transform[0].rotate)),
      ).toBeCloseTo(34, 0),
    );
  });

  it('hides the needle when the compass stalls', async () => {
    const { services } = await renderCompass();
    await pointPhone(services, { headingDeg: 210 });
    await waitFor(() => expect(getNeedleStyle().opacity).toBe(1));

    services.orientation.isStalled = true;
    await runInAct(() => services.clock.advanceBy(3000));

    await waitFor(() => expect(getNeedleStyle().opacity).toBe(0));
  });

  it('commits at most 5 times during 30 heading samples', async () => {
    const onCommit = spyOnCommits('AnchorCompass');
    const { services } = await renderCompass();
    await pointPhone(services, { headingDeg: 100 });
    onCommit.mockClear();

    await sweepPhone(services);

    expect(onCommit).toHaveBeenCalled();
    expect(onCommit.mock.calls.length).toBeLessThanOrEqual(5);
  });

  it('reports arrival', async () => {
    await renderCompass({ fix: AT_CAMP });

    expect(screen.getByText('You have arrived')).toBeOnTheScreen();
  });

  it('withdraws arrival when the fix is old', async () => {
    const { services } = await renderCompass({ fix: AT_CAMP });

    await runInAct(() => services.clock.skipBy(MS_PER_MINUTE));

    expect(
      screen.getByText('No position since you were there'),
    ).toBeOnTheScreen();
  });

  it('is a magnetic compass until there is a fix', async () => {
    const { services } = await renderCompass({ fix: null });

    await pointPhone(services, { headingDeg: 120 });

    expect(
      screen.getByLabelText('You are facing 120° magnetic'),
    ).toBeOnTheScreen();
  });
});

describe('pinning', () => {
  it('saves the current position under the typed name', async () => {
    const { anchors } = await renderCompass();

    await pressButton('Pin this spot');
    typeText('Name', ' Food cache ');
    await pressButton('Pin anchor');

    expect(anchors.activeAnchor).toMatchObject({
      name: 'Food cache',
      ...DEFAULT_POSITION,
    });
  });

  it('warns about a poor fix', async () => {
    await renderCompass({ fix: { accuracyM: 85 } });

    await pressButton('Pin this spot');

    expect(screen.getByText('The anchor could be 85 m off')).toBeOnTheScreen();
  });

  it('warns about a fix from a minute ago', async () => {
    const { services } = await renderCompass();
    await runInAct(() => services.clock.skipBy(MS_PER_MINUTE));

    await pressButton('Pin this spot');

    expect(
      screen.getByText(/would mark where you were then/),
    ).toBeOnTheScreen();
  });

  it('uses a better fix that arrives while the form is open', async () => {
    const { services, anchors } = await renderCompass({
      fix: { accuracyM: 85 },
    });
    await pressButton('Pin this spot');

    await runInAct(() => services.location.emitFix({ lat: 36.496 }));
    await pressButton('Pin anchor');

    expect(anchors.activeAnchor.lat).toBe(36.496);
  });

  it('is disabled without a fix', async () => {
    await renderCompass({ fix: null });

    await pressButton('Pin this spot');

    expect(screen.getByRole('button', { name: 'Pin anchor' })).toBeDisabled();
  });
});

describe('managing anchors', () => {
  async function openAnchorList() {
    const context = await renderCompass();
    await pressButton(/^Camp, Pinned/);
    return context;
  }

  it('activates another anchor', async () => {
    await openAnchorList();

    await selectOption(/^Truck/);

    expect(screen.getByLabelText('4.00 km')).toBeOnTheScreen();
  });

  it('adds typed coordinates', async () => {
    const { anchors } = await openAnchorList();

    await pressButton('Type coordinates');
    typeText('Coordinates', 'N 36° 30,0′ W 84° 15,0′');
    await pressButton('Set anchor');

    expect(anchors.activeAnchor).toMatchObject({ lat: 36.5, lon: -84.25 });
  });

  it('refuses impossible coordinates', async () => {
    await openAnchorList();

    await pressButton('Type coordinates');
    typeText('Coordinates', '91N 10E');

    expect(screen.getByRole('button', { name: 'Set anchor' })).toBeDisabled();
  });

  it('adds a waypoint found by search', async () => {
    const { anchors } = await openAnchorList();

    await pressButton('Pick a waypoint');
    typeText('Search', 'point 27');
    await pressButton(/^Point 27/);

    expect(anchors.activeAnchor.name).toBe('Point 27');
  });

  it('adds the target parameter without rounding it', async () => {
    const target = {
      name: 'Spring',
      lat: 36.4912345,
      lon: -84.2516789,
      elevationM: 668,
    };
    const { anchors } = await renderCompass({ params: { target } });

    await pressButton('Set anchor');

    expect(anchors.activeAnchor).toMatchObject(target);
  });

  it('renames an anchor', async () => {
    const { anchors } = await openAnchorList();

    await pressButton('Options for Truck');
    await pressButton('Rename');
    typeText('Name', 'Trailhead');
    await pressButton('Save');

    expect(anchors.sortedAnchors.map(({ name }) => name)).toEqual([
      'Camp',
      'Trailhead',
    ]);
  });

  it('deletes an anchor after confirmation', async () => {
    const { anchors } = await openAnchorList();

    await pressButton('Options for Truck');
    await pressButton('Delete');
    await pressButton('Delete anchor');

    expect(anchors.sortedAnchors).toEqual([CAMP_ANCHOR]);
  });
});
