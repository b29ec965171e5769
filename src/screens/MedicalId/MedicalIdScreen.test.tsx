import { fireEvent, screen } from '@testing-library/react-native';
import { seedMedicalId } from '../../../dev/sampleData/seedMedicalId';
import { createTestServices } from '../../../test/support/launchStores';
import {
  pressButton,
  renderApp,
  runInAct,
} from '../../../test/support/renderApp';

async function renderMedicalId(
  overrides = {},
  services = createTestServices(),
) {
  await seedMedicalId(services, overrides);
  return renderApp({ services, route: 'MedicalId' });
}

it('calls a contact', async () => {
  const { services } = await renderMedicalId();

  await pressButton(/^Call Sam/);

  expect(services.links.openedUrls).toEqual(['tel:+18655550142']);
});

it('labels an empty field "Not given"', async () => {
  await renderMedicalId({ allergies: '' });

  expect(screen.getByText('Not given')).toBeVisible();
});

it('explains the widget on iOS', async () => {
  const services = createTestServices();
  services.device.platform = 'ios';

  await renderMedicalId({}, services);

  expect(screen.getByText('Add the Lock Screen widget')).toBeVisible();
});

it('warns when notifications are denied', async () => {
  const services = createTestServices();
  services.permissions.statuses.notifications = 'denied';

  await renderMedicalId({}, services);

  expect(screen.getByText('Notifications are off')).toBeVisible();
});

it('leaves the switch on when turning it off is not saved', async () => {
  const { services } = await renderMedicalId();
  services.keychain.writeError = new Error('Write failed');

  await runInAct(() => fireEvent.press(screen.getByRole('switch')));

  expect(screen.getByRole('switch')).toBeChecked();
});

it('deletes after confirmation', async () => {
  await renderMedicalId();

  await pressButton('Delete Medical ID');
  await pressButton('Delete');

  expect(screen.getByText('No Medical ID yet')).toBeVisible();
});

describe('a failed keychain read', () => {
  function renderFailure() {
    const services = createTestServices();
    services.keychain.readError = new Error('Read failed');
    return renderMedicalId({}, services);
  }

  it('shows an error and offers no empty form', async () => {
    await renderFailure();

    expect(screen.getByText('Could not open your Medical ID')).toBeVisible();
    expect(screen.queryByRole('button', { name: /Create|Edit/ })).toBeNull();
  });

  it('can be retried', async () => {
    const { services } = await renderFailure();
    services.keychain.readError = null;

    await pressButton('Try again');

    expect(screen.getByText('Robin Okafor')).toBeVisible();
  });
});
