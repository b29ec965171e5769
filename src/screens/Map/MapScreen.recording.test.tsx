import { waitFor } from '@testing-library/react-native';
import { seedRegion } from '../../../dev/sampleData/seedRegions';
import {
  seedRecording,
  seedSampleTrips,
} from '../../../dev/sampleData/seedTrips';
import { seedSampleWaypoints } from '../../../dev/sampleData/seedWaypoints';
import { renderMapScreen } from '../../../test/support/map/renderMapScreen';
import { pressButton, runInAct } from '../../../test/support/renderApp';
import { simulateWalk } from '../../../test/support/trips/simulateWalk';

describe('recording', () => {
  it('records, pauses and saves a trip', async () => {
    const { services, stores } = await renderMapScreen();

    await pressButton('Record');
    await runInAct(() => simulateWalk(services, 60));
    await pressButton('Pause');
    await pressButton('Stop');
    await pressButton('Save trip');

    await waitFor(() => expect(stores.trips.savedTrips).toHaveLength(1));
  });

  it.each(['motion', 'notifications'])(
    'requests the %s permission for a first trip',
    async (kind) => {
      const { services } = await renderMapScreen(({ permissions }) => {
        permissions.statuses[kind] = 'notAsked';
      });

      await pressButton('Record');

      expect(services.permissions.statuses[kind]).toBe('granted');
    },
  );

  it('draws the two sample trips that are under 7 days old', async () => {
    const { map } = await renderMapScreen(seedSampleTrips);

    await waitFor(() => expect(map.getFeatures('recentTrips')).toHaveLength(2));
  });

  it('replaces only the tail and the position while walking', async () => {
    const { services, map } = await renderMapScreen((services) => {
      seedSampleWaypoints(services);
      seedRegion(services);
      return seedRecording(services);
    });
    await waitFor(() => expect(map.getFeatures('track')).toHaveLength(1));
    const previousOverlays = map.props.overlays;

    await runInAct(() => simulateWalk(services, 60));

    const replacedOverlays = map.props.overlays.filter(
      (overlay) => !previousOverlays.includes(overlay),
    );
    expect(replacedOverlays.map(({ id }) => id)).toEqual([
      'trackTail',
      'position',
    ]);
  });
});
