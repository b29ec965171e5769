import { render, screen } from '@testing-library/react-native';
import { StatusBar } from 'react-native';
import { seedSettings } from '../../dev/sampleData/seedRecords';
import {
  createTestServices,
  launchStores,
} from '../../test/support/launchStores';
import { StoresContext } from '../hooks/useStores';
import { ThemeProvider } from './ThemeProvider';

async function renderProvider(settings) {
  const services = createTestServices();
  seedSettings(services, settings);
  const { stores } = await launchStores(services);
  render(
    <StoresContext value={stores}>
      <ThemeProvider />
    </StoresContext>,
  );
  return services;
}

it.each([
  [{ theme: 'system' }, null],
  [{ theme: 'light' }, 'light'],
  [{ theme: 'night' }, 'dark'],
  [{ theme: 'system', batterySaverOn: true }, 'dark'],
])(
  'for %j, sets the native color scheme to %s',
  async (settings, expectedScheme) => {
    const services = await renderProvider(settings);

    expect(services.device.colorScheme).toBe(expectedScheme);
  },
);

it.each([
  ['light', 'dark-content'],
  ['dark', 'light-content'],
  ['night', 'light-content'],
])('gives the %s theme a %s status bar', async (theme, expectedStyle) => {
  await renderProvider({ theme });

  expect(screen.UNSAFE_getByType(StatusBar).props.barStyle).toBe(expectedStyle);
});
