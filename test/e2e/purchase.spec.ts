import { expect } from '@playwright/test';
import { pressButton } from './support/actions';
import { test } from './support/fixtures';
import { getMapCanvas } from './support/mapActions';

test.beforeEach(async ({ panel, phone }) => {
  await panel.openPreview('home/free');
  await panel.getControl('Online').check();
  await pressButton(phone, 'Topo Maps, needs Pro');
});

test('a purchase opens the map and survives an offline relaunch', async ({
  panel,
  phone,
}) => {
  await phone.getByRole('radio', { name: /^Monthly/ }).click();
  await pressButton(phone, 'Subscribe');
  await expect(getMapCanvas(phone)).toBeVisible();

  await panel.getControl('Online').uncheck();
  await panel.getControl('Store response').selectOption('none');
  await panel.pressButton('Relaunch');
  await pressButton(phone, 'Topo Maps');

  await expect(getMapCanvas(phone)).toBeVisible();
});

test('a refused payment can be retried', async ({ panel, phone }) => {
  await panel.getControl('Payment result').selectOption('refused');
  await pressButton(phone, 'Subscribe');
  await expect(phone.getByText('The store refused the purchase')).toBeVisible();

  await panel.getControl('Payment result').selectOption('purchased');
  await pressButton(phone, 'Subscribe');

  await expect(getMapCanvas(phone)).toBeVisible();
});

test('the map locks when the grace period is over', async ({
  panel,
  phone,
}) => {
  await pressButton(phone, 'Subscribe');
  await expect(getMapCanvas(phone)).toBeVisible();

  await panel.pressButton('Expired 8 days ago');

  await expect(phone.getByText('Pro has ended')).toBeVisible();
});
