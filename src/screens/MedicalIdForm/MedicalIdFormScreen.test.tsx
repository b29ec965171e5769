import { screen } from '@testing-library/react-native';
import {
  pressButton,
  renderApp,
  typeText,
} from '../../../test/support/renderApp';

async function renderForm() {
  const app = await renderApp({ route: 'MedicalId' });
  await pressButton('Create Medical ID');
  return app;
}

async function enterDateOfBirth(date) {
  await pressButton(/^Date of birth/);
  typeText('Date', date);
  await pressButton('Confirm');
}

it('saves the date of birth and shows the age', async () => {
  await renderForm();

  await enterDateOfBirth('1988-03-04');
  await pressButton('Save');

  expect(screen.getByText('Age 39 · born 4 March 1988')).toBeVisible();
});

it('rejects a date of birth in the future', async () => {
  await renderForm();

  await enterDateOfBirth('2088-03-04');
  await pressButton('Save');

  expect(screen.getByText('That date is in the future.')).toBeVisible();
});

it.each([
  [
    'Phone number of contact 1',
    'ask Sam',
    'Enter one phone number, in digits.',
  ],
  ['Phone number of contact 1', '555 0142', 'Enter a name.'],
  ['Allergies', 'x'.repeat(501), 'Use 500 characters or fewer.'],
])(
  'shows the error of an invalid %s (case %#)',
  async (label, text, message) => {
    const { stores } = await renderForm();
    await pressButton('Add emergency contact');

    typeText(label, text);
    await pressButton('Save');

    expect(screen.getByText(message)).toBeVisible();
    expect(stores.medicalId.record).toBeNull();
  },
);

it('ignores a blank contact', async () => {
  const { stores } = await renderForm();
  typeText('Allergies', 'Latex');
  await pressButton('Add emergency contact');

  await pressButton('Save');

  expect(stores.medicalId.record.contacts).toEqual([]);
});

it('does not save a blank form', async () => {
  const { services } = await renderForm();

  await pressButton('Save');

  expect(services.keychain.items.size).toBe(0);
});

it('keeps the text when the save fails', async () => {
  const { services } = await renderForm();
  services.keychain.writeError = new Error('Write failed');
  typeText('Allergies', 'Latex');

  await pressButton('Save');

  expect(screen.getByText(/^Could not save/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Allergies')).toHaveDisplayValue('Latex');
});

it.each([
  ['Keep editing', 'MedicalIdForm'],
  ['Discard', 'MedicalId'],
])(
  'going back with changes and choosing %s shows %s',
  async (choice, route) => {
    const { navigation } = await renderForm();
    typeText('Allergies', 'Latex');

    await pressButton('Go back');
    await pressButton(choice);

    expect(navigation.getCurrentRoute().name).toBe(route);
  },
);
