import { screen } from '@testing-library/react-native';
import { pressButton, renderApp } from '../../../test/support/renderApp';

describe('RoutesScreen', () => {
  it('leads from the empty list to the import', async () => {
    const { navigation } = await renderApp({ route: 'Routes' });
    expect(await screen.findByText('No routes yet')).toBeVisible();

    await pressButton('Import GPX');

    expect(navigation.getCurrentRoute().name).toBe('GpxImport');
  });
});
