import { expect } from '@playwright/test';
import { pressButton } from './support/actions';
import { createWalkFile } from './support/createWalkFile';
import { test } from './support/fixtures';
import { measureNeedleDeg } from './support/measureNeedleDeg';

/** The declination at the default position is 6° west. */
const TRUE_NORTH_MAGNETIC_DEG = 6;

/** A new install, offline, at 18:42 with 12 % battery. The sun sets at 18:59. */
test.beforeEach(async ({ panel }) => {
  await panel.openPreview('firstLaunch');
  await panel.getControl('Online').uncheck();
  await panel.pressButton('+1 h');
  await panel.pressButton('+1 h');
  await panel.setNumber('Battery (%)', 12);
});

test('a lost user with no trail texts their position, saves the battery and waits', async ({
  panel,
  phone,
}) => {
  await test.step('finds the position without reading the introduction', async () => {
    await pressButton(phone, 'Get help');
    await pressButton(phone, 'Allow location');

    await expect(phone.getByText('36.49569, -84.25619')).toBeInViewport();
    await expect(phone.getByText(/^Sunset in 1\d min$/)).toBeInViewport();
  });

  await test.step('writes to 911', async () => {
    await pressButton(phone, 'Text for help');
    await pressButton(phone, /^Text 911/);

    await expect(panel.getControl('Opened URL')).toHaveText(
      /^sms:911\?.*GPS%2036\.49569%2C%20-84\.25619.*Battery%2012/,
    );
  });

  await test.step('turns on Battery saver', async () => {
    await phone.getByRole('switch', { name: /^Battery saver/ }).click();

    await expect(phone.getByText('Battery saver is on')).toBeVisible();
  });

  await test.step('reads what to do without scrolling', async () => {
    await phone.getByRole('radio', { name: 'Lost' }).click();

    await expect(phone.getByText(/stay where you are/)).toBeInViewport();
  });

  await test.step('learns to signal with the free light', async () => {
    await phone.getByRole('radio', { name: 'No signal' }).click();
    await pressButton(phone, /^SOS light and sound/);
    await expect(phone.getByText(/flash SOS by hand/)).toBeInViewport();

    await pressButton(phone, 'Turn light on');

    await expect(panel.getControl('Torch')).toHaveText('on');
  });

  await test.step('finds north by Polaris after dark', async () => {
    await pressButton(phone, 'Go back');
    await panel.pressButton('+1 h');
    await phone.getByRole('radio', { name: 'Lost' }).click();
    await pressButton(phone, 'Find north');

    await panel.setNumber('Magnetic heading', TRUE_NORTH_MAGNETIC_DEG);
    // The pole's altitude equals the latitude, and an upright phone has a pitch of 90°.
    await panel.setNumber('Pitch', 90 + 36);

    await expect(phone.getByText('Facing true north')).toBeVisible();
    await expect(phone.getByText('Polaris: on target')).toBeVisible();
  });

  await test.step('locks the phone, which stops the GPS', async () => {
    await panel.getControl('In the foreground').uncheck();

    await expect(panel.getControl('Requested accuracy')).toHaveText('none');
  });
});

test('a lost user with a recording follows Retrace to the start', async ({
  panel,
  phone,
}) => {
  await test.step('records 600 m due north', async () => {
    await pressButton(phone, 'Skip');
    await panel.loadReplay(createWalkFile(600).file, 300);
    await pressButton(phone, /^Odometer/);
    await pressButton(phone, 'Allow location');
    await pressButton(phone, 'Start');
    await expect(phone.getByRole('button', { name: 'Pause' })).toBeVisible();
    await panel.replayToEnd();
  });

  await test.step('is pointed due south while facing east', async () => {
    await panel.setNumber('Magnetic heading', TRUE_NORTH_MAGNETIC_DEG + 90);
    await pressButton(phone, 'Get help');
    await phone.getByRole('switch', { name: /^Battery saver/ }).click();
    await phone.getByRole('radio', { name: 'Lost' }).click();
    await pressButton(phone, 'Show the way I came');

    await expect(phone.getByText('Turn right 90°')).toBeVisible();
    await expect.poll(() => measureNeedleDeg(phone)).toBe(90);
    await expect(phone.getByLabel(/^To the start (59|60)\d m$/)).toBeVisible();
  });

  await test.step('arrives', async () => {
    await panel.pressButton('+10 min');
    await panel.setNumber('Latitude', 36.49569);

    await expect(phone.getByText('You have arrived')).toBeVisible();
  });
});
