import { screen } from '@testing-library/react-native';
import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { seedCheckIn } from '../../../dev/sampleData/seedCheckIn';
import {
  pressButton,
  renderApp,
  runInAct,
} from '../../../test/support/renderApp';
import { DEEP_LINKS } from '../../navigation/deepLinks';
import { MS_PER_HOUR } from '../../utils/timeConstants';

const FIRST_TITLE = 'Find your way with no signal';

function renderFirstLaunch(services = createFakeServices()) {
  return renderApp({ services, route: null });
}

it('opens on a first launch', async () => {
  await renderFirstLaunch();

  expect(screen.getByRole('heading', { name: FIRST_TITLE })).toBeVisible();
});

it('shows the tools after the last page', async () => {
  await renderFirstLaunch();

  await pressButton('Next');
  await pressButton('Next');
  await pressButton('Get started');

  expect(screen.getByRole('button', { name: 'First Aid' })).toBeVisible();
});

it('does not open again after Skip and a relaunch', async () => {
  const { services } = await renderFirstLaunch();
  await pressButton('Skip');

  await renderApp({ services });

  expect(screen.queryByText(FIRST_TITLE)).toBeNull();
});

it('can be skipped when storage is full', async () => {
  const { services } = await renderFirstLaunch();
  services.storage.isDiskFull = true;

  await pressButton('Skip');

  expect(screen.getByRole('button', { name: 'First Aid' })).toBeVisible();
});

it('opens Get help with one press', async () => {
  await renderFirstLaunch();

  await pressButton('Get help');

  expect(screen.getByRole('button', { name: 'Call 911' })).toBeVisible();
});

it.each(Object.entries(DEEP_LINKS))(
  'opens %s when its link starts the app',
  async (route, url) => {
    const services = createFakeServices();
    services.links.initialUrl = url;

    const { navigation } = await renderFirstLaunch(services);

    expect(navigation.getCurrentRoute().name).toBe(route);
    expect(screen.queryByText(FIRST_TITLE)).toBeNull();
  },
);

it('follows a link that arrives while it is open', async () => {
  const { services } = await renderFirstLaunch();

  await runInAct(() => services.links.emitUrl(DEEP_LINKS.FirstAid));

  expect(screen.getByRole('heading', { name: 'First Aid' })).toBeVisible();
});

it('is covered by an overdue alarm', async () => {
  const services = createFakeServices();
  seedCheckIn(services, -MS_PER_HOUR);

  await renderFirstLaunch(services);

  expect(
    screen.getByRole('heading', { name: 'Check-in overdue' }),
  ).toBeVisible();
  expect(screen.queryByText(FIRST_TITLE)).toBeNull();
});
