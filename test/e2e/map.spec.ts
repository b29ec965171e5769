import { expect } from '@playwright/test';
import { pressButton } from './support/actions';
import { test } from './support/fixtures';
import {
  dragFromCenter,
  expectMapContent,
  getMapCanvas,
} from './support/mapActions';

const DEFAULT_PLUS_CODE = '868QFPWV+7G';

async function readAreaKm2(phone) {
  const label = await phone
    .getByLabel(/^Area .* km²$/)
    .getAttribute('aria-label');
  return parseFloat(label.replace('Area ', ''));
}

test('acceptance check 1: a downloaded region renders in airplane mode', async ({
  panel,
  phone,
}) => {
  await panel.openPreview('map/freshInstall');
  await pressButton(phone, /^Topo Maps/);
  await expect(phone.getByText(DEFAULT_PLUS_CODE).last()).toBeVisible();
  await pressButton(phone, 'Download area');
  await pressButton(phone, 'Download');
  await pressButton(phone, 'Start download');
  await expect(
    phone.getByRole('button', { name: /Ready offline.*20 km², Zoom 10–16/ }),
  ).toBeVisible();

  await panel.getControl('Online').uncheck();
  // The relaunch discards the tiles that the renderer loaded while online.
  await panel.pressButton('Relaunch');
  await pressButton(phone, /^Topo Maps/);
  await dragFromCenter(getMapCanvas(phone), 60, -90);

  await expect(
    phone.getByRole('button', { name: 'Follow my position' }),
  ).toBeVisible();
  await expectMapContent(phone, { hasTerrain: true, hasPositionDot: true });
  await expect(phone.getByText('No offline map here')).toHaveCount(0);
});

test('without a region, airplane mode leaves the position on a blank map', async ({
  panel,
  phone,
}) => {
  await panel.openPreview('map/freshInstall');
  await pressButton(phone, /^Topo Maps/);
  await expectMapContent(phone, { hasTerrain: true, hasPositionDot: true });

  await panel.getControl('Online').uncheck();

  await expect(phone.getByText('No offline map here')).toBeVisible();
  await expectMapContent(phone, { hasTerrain: false, hasPositionDot: true });
});

test('a region is still ready after a page load', async ({ panel, phone }) => {
  await panel.openPreview('regions/populated');

  await panel.openPreview();
  await pressButton(phone, /^Topo Maps/);

  await expectMapContent(phone, { hasTerrain: true, hasPositionDot: true });
});

test('dragging a corner outwards enlarges the area', async ({
  panel,
  phone,
}) => {
  await panel.openPreview('regionDownload/selecting');

  await dragFromCenter(phone.getByTestId('corner-top-left'), -50, -50);

  await expect.poll(() => readAreaKm2(phone)).toBeGreaterThan(27);
});

test('drawing replaces the box', async ({ panel, phone }) => {
  await panel.openPreview('regionDownload/selecting');
  await pressButton(phone, 'Draw a new box');

  // Half the side of the initial box of 20 km².
  await dragFromCenter(getMapCanvas(phone), -104, 104);

  await expect.poll(() => readAreaKm2(phone)).toBeCloseTo(5, 0);
});

test('a long press adds a waypoint that a tap opens', async ({
  panel,
  phone,
}) => {
  await panel.openPreview('map/populated');
  await expectMapContent(phone, { hasTerrain: true, hasPositionDot: true });
  const position = { x: 100, y: 400 };

  await getMapCanvas(phone).click({ position, delay: 900 });
  await phone.getByRole('textbox', { name: 'Name' }).fill('Ford');
  await pressButton(phone, 'Save waypoint');

  await expect(async () => {
    await getMapCanvas(phone).click({ position, timeout: 2000 });
    await expect(phone.getByRole('heading', { name: 'Ford' })).toBeVisible({
      timeout: 5000,
    });
  }).toPass();
});
