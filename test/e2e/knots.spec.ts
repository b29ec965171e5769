import { expect } from '@playwright/test';
import { test } from './support/fixtures';

async function openBowline(panel, phone) {
  await panel.openPreview();
  await phone.getByRole('button', { name: /^Knots/ }).click();
  await phone.getByRole('button', { name: /^Bowline/ }).click();
  return phone.getByRole('img', { name: 'Picture: Make a small loop' });
}

function measureStrokeLength(diagram) {
  return diagram
    .locator('path')
    .evaluateAll((paths) =>
      paths.reduce((sum, path) => sum + path.getTotalLength(), 0),
    );
}

test('a swipe opens the next step', async ({ page, panel, phone }) => {
  const diagram = await openBowline(panel, phone);

  await diagram.hover();
  await page.mouse.wheel(390, 0);

  await expect(
    phone.getByRole('heading', { name: 'Up through the loop' }),
  ).toBeVisible();
});

test('Reduce Motion shows a still diagram with no Replay', async ({
  panel,
  phone,
}) => {
  const diagram = await openBowline(panel, phone);

  await expect(diagram).toBeVisible();
  await expect(phone.getByRole('button', { name: 'Replay step' })).toBeHidden();
});

test('the rope grows during a step', async ({ page, panel, phone }) => {
  await page.emulateMedia({ reducedMotion: 'no-preference' });
  const diagram = await openBowline(panel, phone);

  await phone.getByRole('button', { name: 'Replay step' }).click();

  await expect.poll(() => measureStrokeLength(diagram)).toBeLessThan(5000);
  await expect.poll(() => measureStrokeLength(diagram)).toBeGreaterThan(15_000);
});
