import { screen } from '@testing-library/react-native';
import {
  SAMPLE_PHOTOS,
  setUpSamplePhoto,
} from '../../../dev/sampleData/samplePhotos';
import { seedSighting } from '../../../dev/sampleData/seedSightings';
import { createTestServices } from '../../../test/support/launchStores';
import { pressButton, renderApp } from '../../../test/support/renderApp';

describe('SightingsScreen', () => {
  it('shows a sighting that was just saved', async () => {
    const { services } = await renderApp({ route: 'Sightings' });
    setUpSamplePhoto(services, SAMPLE_PHOTOS.foxglove);
    expect(await screen.findByText('No sightings yet')).toBeVisible();

    await pressButton('Identify something');
    await pressButton('Take photo');
    await pressButton('Save sighting');
    await pressButton('Sightings');

    expect(
      await screen.findByRole('button', { name: /Purple foxglove/ }),
    ).toHaveTextContent(/Deadly poisonous/);
  });

  it('marks an uncertain name', async () => {
    const services = createTestServices();
    await seedSighting(services, 'snake');

    await renderApp({ services, route: 'Sightings' });

    expect(await screen.findByText('Uncertain: King snake')).toBeVisible();
  });
});
