import { render } from '@testing-library/react-native';
import { seedSettings } from '../../dev/sampleData/seedRecords';
import {
  createTestServices,
  launchStores,
} from '../../test/support/launchStores';
import { StoresContext } from '../hooks/useStores';
import { ThemeProvider } from './ThemeProvider';

it.each([
  [{ theme: 'system' }, null],
  [{ theme: 'light' }, 'light'],
  [{ theme: 'night' }, 'dark'],
  [{ theme: 'system', batterySaverOn: true }, 'dark'],
])(
  'for %j, sets the native color scheme to %s',
  async (settings, expectedScheme) => {
    const services = createTestServices();
    seedSettings(services, settings);
    const { stores } = await launchStores(services);

    render(
      <StoresContext value={stores}>
        <ThemeProvider />
      </StoresContext>,
    );

    expect(services.device.colorScheme).toBe(expectedScheme);
  },
);
