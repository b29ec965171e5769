import { expect } from '@playwright/test';
import { test } from './support/fixtures';

async function openBowline(panel, phone) {
  await panel.openPreview();
  await phone.getByRole('button', { name: /^Knots/ }).click();
  await phone.getByRole('button', { name: /^Bowline/ }).click();
  return phone.getByRole('img', { name: 'Picture: Make a small loop' });
}

function measureStrokeLength(picture) {
  return picture
    .locator('path')
    .evaluateAll((paths) =>
      paths.reduce((sum, path) => sum + path.getTotalLength(), 0),
    );
}

test('a swipe opens the next step', async ({ page, panel, phone }) => {
  const picture = await openBowline(panel, phone);

  await picture.hover();
  await page.mouse.wheel(390, 0);

  await expect(
    phone.getByRole('heading', { name: 'Up through the loop' }),
  ).toBeVisible();
});

test('Reduce Motion shows a still picture with no Replay', async ({
  panel,
  phone,
}) => {
  const picture = await openBowline(panel, phone);

  await expect(picture).toBeVisible();
  await expect(phone.getByRole('button', { name: 'Replay step' })).toBeHidden();
});

test('the rope grows during a step', async ({ page, panel, phone }) => {
  await page.emulateMedia({ reducedMotion: 'no-preference' });
  const picture = await openBowline(panel, phone);

  await phone.getByRole('button', { name: 'Replay step' }).click();

  await expect.poll(() => measureStrokeLength(picture)).toBeLessThan(5000);
  await expect.poll(() => measureStrokeLength(picture)).toBeGreaterThan(15_000);
});
