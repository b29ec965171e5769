import { expect } from '@playwright/test';
import { createSampleGpx } from '../../dev/sampleData/createSampleGpx';
import { parseGpx } from '../../src/domain/gpx/parseGpx';
import {
  chooseFile,
  pressButton,
  readDownload,
  toGpxFile,
} from './support/actions';
import { test } from './support/fixtures';

/** Starts on the Routes screen. */
async function openFile(page, phone, xml) {
  await pressButton(phone, 'Import GPX');
  await chooseFile(
    page,
    () => pressButton(phone, 'Choose a GPX file'),
    toGpxFile(xml),
  );
}

async function importFile(page, phone, xml) {
  await openFile(page, phone, xml);
  await pressButton(phone, 'Import');
  await expect(phone.getByText('Added 2 routes and 3 waypoints')).toBeVisible();
}

test.beforeEach(({ panel }) => panel.openPreview('routes/empty'));

test('an imported route exports with the same points', async ({
  page,
  phone,
}) => {
  const xml = await createSampleGpx();
  await importFile(page, phone, xml);
  await pressButton(phone, 'Open routes');
  await pressButton(phone, /^Walnut Ridge, day 1/);
  await pressButton(phone, 'Route options');

  const { text } = await readDownload(page, () =>
    pressButton(phone, 'Export GPX'),
  );

  expect((await parseGpx(text)).routes).toEqual(
    (await parseGpx(xml)).routes.slice(0, 1),
  );
});

test('imported waypoints are listed nearest first', async ({ page, phone }) => {
  await importFile(page, phone, await createSampleGpx());

  await pressButton(phone, 'Open waypoints');

  await expect(phone.getByRole('button', { name: /° true/ })).toContainText([
    'Trailhead parking',
    'Ridge camp',
    'Piped spring',
  ]);
});

test('a file that is imported twice is recognized', async ({ page, phone }) => {
  const xml = await createSampleGpx();
  await importFile(page, phone, xml);
  await pressButton(phone, 'Open routes');

  await openFile(page, phone, xml);

  await expect(
    phone.getByText('You already have all of this file'),
  ).toBeVisible();
});

test('a truncated file saves nothing', async ({ page, phone }) => {
  await openFile(page, phone, (await createSampleGpx()).slice(0, -2000));
  await expect(phone.getByText('This file is cut short')).toBeVisible();

  await pressButton(phone, 'Go back');

  await expect(phone.getByText('No routes yet')).toBeVisible();
});
