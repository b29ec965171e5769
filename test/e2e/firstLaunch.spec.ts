import { expect } from '@playwright/test';
import { pressButton } from './support/actions';
import { test } from './support/fixtures';

test('a new user reads the introduction and grants permissions in Ready to go', async ({
  panel,
  phone,
}) => {
  await panel.openPreview('firstLaunch');
  await pressButton(phone, 'Next');
  await expect(
    phone.getByRole('heading', { name: 'Help is on every screen' }),
  ).toBeInViewport();
  await pressButton(phone, 'Next');
  await pressButton(phone, 'Get started');
  await pressButton(phone, /^Ready to go: Set up GPS/);
  await expect(phone.getByText('5 things to do')).toBeVisible();

  await pressButton(phone, /^Precise location/);
  await pressButton(phone, /^Notifications/);
  await pressButton(phone, /^Alarms/);

  await expect(phone.getByText('4 of 6 checks passed')).toBeVisible();
});

test('a skipped introduction stays closed after a relaunch', async ({
  panel,
  phone,
}) => {
  await panel.openPreview('firstLaunch');
  await pressButton(phone, 'Skip');
  const firstAidTile = phone.getByRole('button', { name: 'First Aid' });
  await expect(firstAidTile).toBeVisible();

  await panel.openPreview();

  await expect(firstAidTile).toBeVisible();
});

test('Get help opens from the first page of the introduction', async ({
  panel,
  phone,
}) => {
  await panel.openPreview('firstLaunch');

  await pressButton(phone, 'Get help');

  await expect(phone.getByRole('button', { name: 'Call 911' })).toBeVisible();
});
