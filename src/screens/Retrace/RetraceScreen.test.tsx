import { screen, within } from '@testing-library/react-native';
import {
  SAMPLE_RECORDING_ID,
  SAMPLE_TRIP_ID,
  seedRecording,
  seedSampleTrips,
} from '../../../dev/sampleData/seedTrips';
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
import { MS_PER_HOUR } from '../../utils/timeConstants';

async function openRetrace({
  tripId = SAMPLE_RECORDING_ID,
  isPro = false,
  uses24HourClock = true,
} = {}) {
  const services = createTestServices({ isPro });
  services.device.locale.uses24HourClock = uses24HourClock;
  await seedSampleTrips(services);
  await seedRecording(services);
  return renderApp({ services, route: 'Retrace', params: { tripId } });
}

async function renderGuidance(options = {}) {
  const context = await openRetrace(options);
  await screen.findByLabelText(/^To the start/);
  await runInAct(() => context.services.location.emitFix());
  return context;
}

describe('RetraceScreen', () => {
  it.each([
    ['the recording', SAMPLE_RECORDING_ID, false],
    ['the last saved trip', SAMPLE_TRIP_ID, false],
    ['an older trip', 'hemlock-loop', true],
  ])('opens %s (%s) when isPro is %s', async (_name, tripId, isPro) => {
    await openRetrace({ tripId, isPro });

    expect(await screen.findByLabelText(/^Breadcrumb trail/)).toBeOnTheScreen();
  });

  it('shows the paywall to a free user for an older trip', async () => {
    await openRetrace({ tripId: 'hemlock-loop' });

    expect(
      screen.getByRole('heading', { name: 'Backbearing Pro' }),
    ).toBeOnTheScreen();
  });

  it('shows the distance of the trip, and its descent as the climb left', async () => {
    const { stores } = await renderGuidance();
    const { distanceM, lossM } = stores.recording.trip;

    expect(
      screen.getByLabelText(`To the start ${(distanceM / 1000).toFixed(2)} km`),
    ).toBeOnTheScreen();
    expect(
      screen.getByLabelText(`Climb left ${Math.round(lossM)} m`),
    ).toBeOnTheScreen();
  });

  it('shows the PM of a 12-hour arrival time as its unit', async () => {
    await renderGuidance({ uses24HourClock: false });

    expect(
      within(screen.getByLabelText(/^Arrive/)).getByText('PM'),
    ).toBeOnTheScreen();
  });

  it('warns when the walk ends after dark', async () => {
    const { services } = await renderGuidance();

    await runInAct(() => services.clock.skipBy(2 * MS_PER_HOUR));

    expect(screen.getByText(/^Arriving \d+ min after dark/)).toBeOnTheScreen();
  });

  it('shows the distance to the trail when off it', async () => {
    const { services } = await renderGuidance();

    await runInAct(() => services.location.emitFix({ lat: 36.49749 }));

    expect(screen.getByText('200 m off the trail')).toBeOnTheScreen();
  });

  it('says when fixes stop arriving', async () => {
    const { services } = await renderGuidance();

    await runInAct(() => services.clock.skipBy(45_000));

    expect(screen.getByText('Old position · 45 s ago')).toBeOnTheScreen();
  });

  it('commits at most 5 times during 30 heading samples', async () => {
    const onCommit = spyOnCommits('Retrace');
    const { services } = await renderGuidance();
    await pointPhone(services, { headingDeg: 100 });
    onCommit.mockClear();

    await sweepPhone(services);

    expect(onCommit).toHaveBeenCalled();
    expect(onCommit.mock.calls.length).toBeLessThanOrEqual(5);
  });

  it.each([
    [
      'while the phone is locked',
      ({ services }) => services.lifecycle.setForeground(false),
    ],
    [
      'under another screen',
      ({ navigation }) => navigation.navigate('Position'),
    ],
  ])('keeps guiding %s', async (_name, hideScreen) => {
    const context = await renderGuidance();

    await runInAct(() => hideScreen(context));

    expect(context.stores.guidance.isGuiding).toBe(true);
  });

  it('stops guiding when it closes', async () => {
    const { stores } = await renderGuidance();

    await pressButton('Go back');

    expect(stores.guidance.isGuiding).toBe(false);
  });
});
