import { fireEvent, screen } from '@testing-library/react-native';
import { SAMPLE_REGION } from '../../dev/sampleData/seedRegions';
import { createWaypoint } from '../../dev/sampleData/seedWaypoints';
import { Button } from '../../src/components/Button';
import { runInAct } from '../support/renderApp';
import { renderInScreen } from '../support/renderInScreen';

// These actions create a record per call, so they rely on `Button`. The kill tests repeat the others.
it.each([
  ['waypoint:', ({ waypoints }) => waypoints.addWaypoint(createWaypoint())],
  ['mapRegion:', ({ regions }) => regions.addRegion('Ridge', SAMPLE_REGION)],
])('a double tap stores one key with prefix %s', async (keyPrefix, addItem) => {
  const { stores } = await renderInScreen(() => (
    <Button label="Save" onPress={() => addItem(stores)} />
  ));
  const button = screen.getByRole('button', { name: 'Save' });

  await runInAct(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });

  expect(await stores.database.listKeys(keyPrefix)).toHaveLength(1);
});
