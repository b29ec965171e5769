import { expect } from '@playwright/test';
import { pressButton, readDownload } from './support/actions';
import { createWalkFile } from './support/createWalkFile';
import { test } from './support/fixtures';

test('a hike with a relaunch halfway is saved in Trips and exported', async ({
  page,
  panel,
  phone,
}) => {
  const walk = createWalkFile(2000);
  await panel.openPreview('trips/empty');
  await pressButton(phone, 'Go back');
  await panel.loadReplay(walk.file, 300);
  await pressButton(phone, /^Odometer/);
  await pressButton(phone, 'Start');

  await panel.replayUntilPoint(walk.pointCount / 2);
  await panel.pressButton('Relaunch');
  await pressButton(phone, /^Odometer/);
  await panel.replayToEnd();
  await pressButton(phone, 'Stop');
  await pressButton(phone, 'Save trip');
  await pressButton(phone, 'Go back');
  await pressButton(phone, /^Trips/);
  await pressButton(phone, /, (1\.9[6-9]|2\.0[0-4]) km, /);
  const gpxFile = await readDownload(page, () =>
    pressButton(phone, 'Export GPX'),
  );

  expect(gpxFile.text.match(/<trkseg>/g)).toHaveLength(2);
});
