import { expect } from '@playwright/test';
import sharp from 'sharp';
import { FLY_AGARIC_SVG } from '../../dev/sampleData/sampleDrawings';
import { pressButton } from './support/actions';
import { test } from './support/fixtures';

const INFERENCE_TIMEOUT_MS = 60_000;

async function pickPhoto(page, phone, buffer) {
  await phone.getByRole('button', { name: /^Identifier/ }).click();
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(phone, 'Pick photo'),
  ]);
  await fileChooser.setFiles({
    name: 'photo.jpg',
    mimeType: 'image/jpeg',
    buffer,
  });
}

test('a picked photo is identified, saved and shown after a reload', async ({
  page,
  panel,
  phone,
}) => {
  await panel.openPreview();
  await pickPhoto(
    page,
    phone,
    await sharp(Buffer.from(FLY_AGARIC_SVG)).jpeg().toBuffer(),
  );
  await expect(
    phone.getByRole('alert', { name: 'Warning: Poisonous' }),
  ).toBeVisible({ timeout: INFERENCE_TIMEOUT_MS });
  await pressButton(phone, 'Save sighting');
  await pressButton(phone, 'View sighting');
  await expect(phone.getByText(/^You were at/)).toBeVisible();

  await panel.openPreview();
  await phone.getByRole('button', { name: /^Identifier/ }).click();
  await pressButton(phone, 'Sightings');

  await expect(phone.locator('img[src^="data:image/jpeg"]')).toHaveCount(1);
});

test('a file that is not an image is reported', async ({
  page,
  panel,
  phone,
}) => {
  await panel.openPreview();

  await pickPhoto(page, phone, Buffer.from('not an image'));

  await expect(phone.getByText('That photo could not be opened')).toBeVisible();
});
