import { expect } from '@playwright/test';
import { test } from './support/fixtures';

function getStatusStrip(phone) {
  return phone.getByRole('button', { name: /^Ready to go/ });
}

test('the status strip follows the battery level', async ({ panel, phone }) => {
  await panel.openPreview();

  await panel.getControl('Battery (%)').fill('9');
  await panel.getControl('Battery (%)').blur();

  await expect(getStatusStrip(phone)).toContainText('9 %');
});

test('the status strip reports a revoked location permission', async ({
  panel,
  phone,
}) => {
  await panel.openPreview();

  await panel.getControl('location').selectOption('denied');

  await expect(getStatusStrip(phone)).toContainText('GPS not allowed');
});

test('the fix turns stale when the signal is lost', async ({
  panel,
  phone,
}) => {
  await panel.openPreview();
  await expect(getStatusStrip(phone)).toContainText('GPS ±4 m');

  await panel.getControl('GPS signal').uncheck();
  await panel.pressButton('+10 min');

  await expect(getStatusStrip(phone)).toContainText('GPS stale');
});

test('a relaunch while offline keeps Pro', async ({ panel, phone }) => {
  await panel.openPreview('home/free');
  const proBadges = phone.getByText(/^Pro$/i);
  await expect(proBadges).not.toHaveCount(0);
  await panel.getControl('Has Pro').check();

  await panel.pressButton('Relaunch');

  await expect(getStatusStrip(phone)).toContainText('Offline');
  await expect(proBadges).toHaveCount(0);
});

test('a page load without a scenario keeps the stored records', async ({
  panel,
}) => {
  await panel.openPreview('home/free');

  await panel.openPreview();

  await expect(panel.getControl('Has Pro')).not.toBeChecked();
});

test('the grid fits above the footer with every live value', async ({
  panel,
  phone,
}) => {
  await panel.openPreview('home/onTrail');
  await expect(phone.getByText('Ready offline')).toBeVisible();

  const lastTile = await phone
    .getByRole('button', { name: 'Knots' })
    .boundingBox();
  const footerButton = await phone
    .getByRole('button', { name: 'Get help' })
    .boundingBox();

  expect(lastTile.y + lastTile.height).toBeLessThan(footerButton.y);
});
