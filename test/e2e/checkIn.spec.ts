import { expect } from '@playwright/test';
import { pressButton } from './support/actions';
import { test } from './support/fixtures';

test('acceptance check 4: a missed check-in sounds the alarm and opens on the overdue screen', async ({
  panel,
  phone,
}) => {
  await panel.openPreview('checkIn/form');
  for (const graceText of ['15 min', '10 min', '5 min', '0 min']) {
    await pressButton(phone, 'Shorter grace period');
    await expect(phone.getByText(graceText, { exact: true })).toBeVisible();
  }
  await pressButton(phone, /^Back by/);
  await phone.getByLabel('Date and time').fill('2027-10-16 16:44');
  await pressButton(phone, 'Confirm');
  await pressButton(phone, 'Start check-in');
  await expect(panel.getControl('Scheduled notifications')).toHaveText(
    '60, from Sat 16:44',
  );

  await panel.getControl('GPS signal').uncheck();
  await panel.getControl('In the foreground').uncheck();
  await panel.pressButton('+1 min');
  await panel.pressButton('+1 min');
  await expect(panel.getControl('Displayed notifications')).toContainText(
    'Check-in overdue',
  );
  await panel.pressButton('Relaunch');

  await expect(
    phone.getByRole('heading', { name: 'Check-in overdue' }),
  ).toBeVisible();
  await expect(phone.getByText(/^16S GF \d{5} \d{5}$/)).toBeVisible();
  await expect(
    phone.getByRole('button', { name: 'Silence alarm' }),
  ).toBeVisible();
});
