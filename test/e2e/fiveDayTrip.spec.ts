import { expect } from '@playwright/test';
import { computeDistanceM } from '../../src/domain/geodesy/greatCircle';
import { parseGpx } from '../../src/domain/gpx/parseGpx';
import { chooseFile, pressButton, readDownload } from './support/actions';
import {
  computeLengthM,
  createPlanFile,
  createReplayFile,
  DAILY_POINTS,
} from './support/fiveDayPlan';
import { test } from './support/fixtures';
import { expectMapContent } from './support/mapActions';

const REPLAY_SPEED = 1000;
const STORM_DURATION_H = 4;
const STORM_FALL_HPA_PER_H = 1.2;

async function pressButtons(phone, ...names) {
  for (const name of names) {
    await pressButton(phone, name);
  }
}

/** Powers the phone off, and on again at 08:00 at the start of the day's walk. */
async function skipToDay(panel, dayNumber) {
  await panel.getControl('Powered on').uncheck();
  await panel.pressButton('Tomorrow 08:00');
  await panel.loadReplay(
    await createReplayFile(DAILY_POINTS[dayNumber - 1]),
    REPLAY_SPEED,
  );
  await panel.getControl('Powered on').check();
}

async function replayInBackground(panel) {
  await panel.getControl('In the foreground').uncheck();
  await panel.replayToEnd();
  await panel.getControl('In the foreground').check();
}

async function simulateStorm(panel) {
  const pressureField = panel.getControl('Pressure (hPa)');
  const initialPressureHpa = Number(await pressureField.inputValue());
  for (let hour = 1; hour <= STORM_DURATION_H; hour++) {
    await pressureField.fill(
      String(initialPressureHpa - hour * STORM_FALL_HPA_PER_H),
    );
    await panel.pressButton('+1 h');
  }
}

test('a five-day trip is planned online, recorded offline and exported whole', async ({
  page,
  panel,
  phone,
}) => {
  test.slow();

  await test.step('subscribe on the first launch', async () => {
    await panel.openPreview('firstLaunch');
    await panel.getControl('Online').check();
    await pressButtons(phone, 'Skip', 'Topo Maps, needs Pro', 'Subscribe');
  });

  await test.step('import the routes', async () => {
    await pressButtons(phone, 'Map menu', /^Import GPX/);
    await chooseFile(
      page,
      () => pressButton(phone, 'Choose a GPX file'),
      await createPlanFile(),
    );
    await pressButton(phone, 'Import');
    await expect(phone.getByText('Added 5 routes.')).toBeVisible();
  });

  await test.step('download the map and its forecast', async () => {
    await pressButtons(phone, 'Download the map', 'Download');
    await phone.getByRole('textbox', { name: 'Name' }).fill('Walnut Ridge');
    await pressButton(phone, 'Start download');
    await expect(phone.getByText('Ready offline')).toBeVisible();
    await pressButton(phone, 'Get forecast');
    await expect(phone.getByText('Updated just now')).toBeVisible();
  });

  await test.step('day 1: go offline, start a check-in and record', async () => {
    await panel.getControl('Online').uncheck();
    await panel.getControl('Store response').selectOption('none');
    await skipToDay(panel, 1);
    await pressButtons(phone, /^Check-in/, /^Back by/);
    await phone.getByLabel('Date and time').fill('2027-10-21 17:00');
    await pressButtons(phone, 'Confirm', 'Start check-in');
    await expect(panel.getControl('Scheduled notifications')).toContainText(
      'from Thu',
    );
    await pressButtons(phone, 'Go back', /^Odometer/, 'Start');
    await replayInBackground(panel);
    await pressButtons(phone, 'Turn off the turn-around alert', 'Pause');
  });

  await test.step('day 2: record on the offline map', async () => {
    await skipToDay(panel, 2);
    await pressButtons(phone, /^Topo Maps/, 'Resume');
    await replayInBackground(panel);
    await expectMapContent(phone, { hasTerrain: true, hasPositionDot: true });
  });

  await test.step('day 3: continue the unpaused recording, and meet a storm', async () => {
    await skipToDay(panel, 3);
    await pressButton(phone, /^Barometer/);
    await replayInBackground(panel);
    await simulateStorm(panel);
    await expect(panel.getControl('Displayed notifications')).toContainText(
      'Storm warning',
    );
    await expect(phone.getByText('while you stayed level')).toBeVisible();
  });

  await test.step('day 4: read the remaining days of the forecast', async () => {
    await skipToDay(panel, 4);
    await pressButton(phone, /^Weather/);
    await expect(phone.getByText('Offline · Updated 3 days ago')).toBeVisible();
    await expect(phone.getByRole('group', { name: /, high / })).toContainText([
      'Today',
      'Thu',
      'Fri',
    ]);
    await replayInBackground(panel);
  });

  await test.step('day 5: save the trip and check in', async () => {
    await skipToDay(panel, 5);
    await pressButton(phone, /^Odometer/);
    await replayInBackground(panel);
    await pressButtons(phone, 'Stop', 'Save trip', 'Go back', /^Check-in/);
    await expect(panel.getControl('Scheduled notifications')).toContainText(
      'from Thu',
    );
    await pressButton(phone, 'Check in');
    await expect(panel.getControl('Scheduled notifications')).toHaveText(
      'none',
    );
  });

  await test.step('export one segment for each day', async () => {
    await pressButtons(
      phone,
      'Go back',
      /^Trips/,
      /^Sunday morning, 17–21 October/,
    );
    const file = await readDownload(page, () =>
      pressButton(phone, 'Export GPX'),
    );

    const [{ segments }] = (await parseGpx(file.text)).tracks;
    expect(segments).toHaveLength(DAILY_POINTS.length);
    for (const [dayIndex, points] of DAILY_POINTS.entries()) {
      const segment = segments[dayIndex];
      expect(computeLengthM(segment) / computeLengthM(points)).toBeCloseTo(
        1,
        1,
      );
      expect(computeDistanceM(segment.at(-1), points.at(-1))).toBeLessThan(30);
    }
  });
});
