import { expect } from '@playwright/test';
import { pressButton } from './support/actions';
import { test } from './support/fixtures';

// Chromium allows one time zone override, so the context must not set its own.
test.use({ timezoneId: '' });

test('a check-in keeps its deadline when the time zone changes', async ({
  page,
  panel,
  phone,
}) => {
  const session = await page.context().newCDPSession(page);
  const setTimeZone = (timezoneId: string) =>
    session.send('Emulation.setTimezoneOverride', { timezoneId });
  await setTimeZone('America/New_York');
  await panel.openPreview('checkIn/form');
  await pressButton(phone, /^Back by/);
  await phone.getByLabel('Date and time').fill('2027-10-16 18:00');
  await pressButton(phone, 'Confirm');
  await pressButton(phone, 'Start check-in');
  await expect(phone.getByRole('timer')).toContainText('Back by 18:00');

  await test.step('stays silent when the new local time passes the old alarm time', async () => {
    await setTimeZone('America/Halifax');
    await panel.pressButton('+1 h');

    await expect(phone.getByRole('timer')).toContainText('Back by 19:00');
    await expect(panel.getControl('Playing')).toHaveText('none');
  });

  await test.step('sounds after a relaunch in the new zone', async () => {
    await panel.pressButton('Relaunch');
    await pressButton(phone, /^Check-in/);
    await panel.pressButton('+1 h');

    await expect(
      phone.getByText('Due back 19:00. No alert was sent.'),
    ).toBeVisible();
    await expect(panel.getControl('Playing')).toHaveText('alarm');
  });
});
