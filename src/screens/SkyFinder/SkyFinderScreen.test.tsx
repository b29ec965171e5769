import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getAnimatedStyle } from 'react-native-reanimated';
import { seedSettings } from '../../../dev/sampleData/seedRecords';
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
} from '../../../test/support/renderApp';

const NIGHT_MS = Date.parse('2027-10-17T04:00:00Z');
const AFTERNOON_MS = Date.parse('2027-10-16T20:42:00Z');

/** Declination is 6° west, and the latitude is 36.5°. */
const TOWARDS_POLE = { headingDeg: 6, pitchDeg: 126.5 };

async function renderSky({
  fix = {},
  timeMs = NIGHT_MS,
  setUp = (_services) => {},
} = {}) {
  const services = createTestServices({ isPro: false });
  services.clock.setWallClock(timeMs);
  setUp(services);
  await renderApp({ services, route: 'SkyFinder' });
  await runInAct(() => services.location.emitFix(fix));
  await runInAct(() =>
    fireEvent(screen.getByLabelText(/^Sky chart/), 'layout', {
      nativeEvent: { layout: { width: 300, height: 400 } },
    }),
  );
  await pointPhone(services, TOWARDS_POLE);
  return services;
}

function renderWithCameraStatus(status) {
  return renderSky({
    setUp({ permissions }) {
      permissions.statuses.camera = status;
    },
  });
}

function getStyle(testId) {
  return getAnimatedStyle(screen.getByTestId(testId));
}

describe('the overlay', () => {
  it('centres Polaris when the camera points at the pole', async () => {
    await renderSky();

    await waitFor(() =>
      expect(getStyle('polarisMarker').transform).toEqual([
        { translateX: expect.closeTo(150, -1) },
        { translateY: expect.closeTo(200, -1) },
      ]),
    );
  });

  it('shows an arrow when the target is off screen', async () => {
    const services = await renderSky();

    await pointPhone(services, { headingDeg: 120 });

    await waitFor(() => expect(getStyle('edgeArrow').opacity).toBe(1));
  });

  it('marks north to the left of a flat phone that points east', async () => {
    const services = await renderSky();

    await pointPhone(services, { headingDeg: 96, pitchDeg: 0 });

    await waitFor(() => {
      const [{ translateX }, { translateY }] = getStyle('dialLabelN').transform;
      expect(translateY).toBeCloseTo(200, -1);
      expect(translateX).toBeLessThan(110);
    });
  });

  it('shows the offset from true north', async () => {
    const services = await renderSky();

    await pointPhone(services, { headingDeg: 357 });

    expect(screen.getByText('9° left of true north')).toBeOnTheScreen();
  });

  it.each([
    ['South pole', { fix: { lat: -50.9, lon: -73.4 } }],
    ['Sun', { timeMs: AFTERNOON_MS }],
  ])('targets the %s for %j', async (name, options) => {
    await renderSky(options);

    expect(
      screen.getByLabelText(`Sky chart with a marker: ${name}`),
    ).toBeOnTheScreen();
  });

  it('switches to the moon', async () => {
    await renderSky();

    await runInAct(() =>
      fireEvent.press(screen.getByRole('radio', { name: 'Moon' })),
    );

    expect(screen.getByText(/^The moon is at \d+° true/)).toBeOnTheScreen();
  });

  it('is a fixed chart on a phone without a compass', async () => {
    await renderSky({
      setUp({ orientation }) {
        orientation.isPresent = false;
      },
    });

    expect(
      screen.getByText(/The chart does not turn with you/),
    ).toBeOnTheScreen();
    await waitFor(() => expect(getStyle('polarisMarker').opacity).toBe(1));
  });

  it('commits at most 5 times during 30 heading samples', async () => {
    const onCommit = spyOnCommits('SkyFinder');
    const services = await renderSky();
    onCommit.mockClear();

    await sweepPhone(services);

    expect(onCommit).toHaveBeenCalled();
    expect(onCommit.mock.calls.length).toBeLessThanOrEqual(5);
  });

  it('waits for a position', async () => {
    await renderApp({ route: 'SkyFinder' });

    expect(
      screen.getByRole('heading', { name: 'Waiting for GPS' }),
    ).toBeOnTheScreen();
  });
});

describe('the camera', () => {
  it('runs when it is allowed', async () => {
    const services = await renderSky();

    expect(services.CameraView.hardware.isRunning).toBe(true);
  });

  it('is replaced by a plain sky when it is denied', async () => {
    const services = await renderWithCameraStatus('denied');

    expect(services.CameraView.hardware.isRunning).toBe(false);
    await waitFor(() => expect(getStyle('polarisMarker').opacity).toBe(1));
  });

  it('starts once the user allows it', async () => {
    const services = await renderWithCameraStatus('notAsked');

    await pressButton('Turn camera on');
    await pressButton('Allow camera');

    expect(services.CameraView.hardware.isRunning).toBe(true);
  });

  it('starts off in the night theme', async () => {
    const { CameraView } = await renderSky({
      setUp: (services) => seedSettings(services, { theme: 'night' }),
    });

    expect(CameraView.hardware.isRunning).toBe(false);
  });

  it('reports a failed session', async () => {
    await renderSky({
      setUp({ CameraView }) {
        CameraView.hardware.sessionError = new Error('Camera in use');
      },
    });

    expect(screen.getByText(/The camera did not start/)).toBeOnTheScreen();
  });
});
