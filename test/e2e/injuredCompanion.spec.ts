import { expect } from '@playwright/test';
import { pressButton } from './support/actions';
import { test } from './support/fixtures';
import { measureNeedleDeg } from './support/measureNeedleDeg';

/**
 * By Vincenty's formula this is 1,270 m from the default position, at 42.2°
 * true. The declination there is 6° west.
 */
const LANDING_SITE = { lat: 36.50417, lon: -84.24667 };

/** Each names `LANDING_SITE`. */
const RESCUER_MESSAGES = [
  '16 sierra golf foxtrot 46589 43396',
  'GF 46589 43396',
  'Helicopter will land at 36.50417, -84.24667 at 18:30.',
  '36 degrees 30 decimal 25 north, 84 degrees 14 decimal 8 west',
];

test('a user treats bleeding, calls by radio and walks to the coordinates that are read back', async ({
  panel,
  phone,
}) => {
  await panel.openPreview('home/populated');
  await panel.getControl('Online').uncheck();
  const sheet = phone.getByRole('dialog');

  await test.step('follows the bleeding guide and records the tourniquet', async () => {
    await pressButton(phone, 'Get help');
    await pressButton(phone, 'Bleeding');
    await expect(
      phone.getByRole('heading', { name: 'Press hard' }),
    ).toBeInViewport();
    await pressButton(phone, 'Next: Place a tourniquet');
    await pressButton(phone, 'Next: Twist until it stops');
    await pressButton(phone, 'Record tourniquet time');
  });

  await test.step('reads the position and the tourniquet time from the Mayday script', async () => {
    await pressButton(phone, 'Get help');
    await phone.getByRole('radio', { name: 'No signal' }).click();
    await pressButton(phone, /^Mayday by radio/);

    await expect(sheet).toContainText(
      'Tree Six Degrees Too Niner Decimal Seven Fower Wun Minutes North',
    );
    await expect(sheet).toContainText(
      'Ait Fower Degrees Wun Fife Decimal Tree Seven Wun Minutes West',
    );
    await expect(sheet).toContainText(/Tourniquet at 16:4\d/);
  });

  await test.step('is stopped when the longitude is given without west', async () => {
    await pressButton(phone, /^Go to their coordinates/);
    await sheet
      .getByRole('textbox', { name: 'Coordinates' })
      .fill('36 30.25 84 14.80');

    await expect(sheet).toContainText('A minus sign looks missing');
    await expect(
      sheet.getByRole('button', { name: 'Set anchor' }),
    ).toBeDisabled();
  });

  for (const message of RESCUER_MESSAGES) {
    await test.step(`enters "${message}"`, async () => {
      await sheet.getByRole('textbox', { name: 'Coordinates' }).fill(message);

      await expect(sheet).toContainText('1.27 km from you, bearing 42° true');
    });
  }

  await test.step('gets the true and magnetic bearings', async () => {
    await pressButton(phone, 'Set anchor');

    await expect(phone.getByLabel('Bearing 42° true')).toBeVisible();
    await expect(phone.getByLabel('Magnetic 48°')).toBeVisible();
  });

  for (const [headingDeg, expectedNeedleDeg, expectedText] of [
    [318, 90, 'Turn right 90°'],
    [228, 180, 'Turn around'],
    [108, 300, 'Turn left 60°'],
    [48, 0, 'Straight ahead'],
  ] as const) {
    await test.step(`faces ${headingDeg}° magnetic`, async () => {
      await panel.setNumber('Magnetic heading', headingDeg);

      await expect(phone.getByText(expectedText)).toBeVisible();
      await expect.poll(() => measureNeedleDeg(phone)).toBe(expectedNeedleDeg);
    });
  }

  await test.step('arrives after a relaunch, with the tourniquet time', async () => {
    await panel.pressButton('+1 h');
    await panel.setNumber('Latitude', LANDING_SITE.lat);
    await panel.setNumber('Longitude', LANDING_SITE.lon);
    await panel.pressButton('Relaunch');
    await pressButton(phone, /^Anchor Compass/);

    await expect(phone.getByText('You have arrived')).toBeVisible();
    await expect(phone.getByText(/^Tourniquet at 16:4\d$/)).toBeVisible();
  });
});
