import { expect } from '@playwright/test';
import { pressButton, readDownload } from './support/actions';
import { test } from './support/fixtures';

// Each helper starts on Settings.
async function exportBackupFile(page, phone) {
  await pressButton(phone, /^Export a backup/);
  await phone.getByRole('switch', { name: /^Include Medical ID/ }).click();
  const file = await readDownload(page, () =>
    pressButton(phone, 'Save backup'),
  );
  await pressButton(phone, 'Go back');
  return file;
}

async function eraseAllData(phone) {
  await pressButton(phone, /^Erase all data/);
  await phone.getByRole('switch', { name: /cannot be undone/ }).click();
  await pressButton(phone, 'Erase everything');
  await pressButton(phone, 'Settings');
}

async function chooseBackup(page, phone, { name, text }) {
  await pressButton(phone, /^Restore a backup/);
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(phone, 'Choose a backup file'),
  ]);
  await fileChooser.setFiles({
    name,
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(text),
  });
}

/** Without the header, which has the time, and the regions, which lose their tiles. */
function listRecordLines({ text }) {
  return text
    .split('\n')
    .filter((line) => !/^\{"type":"(header|mapRegion)"/.test(line))
    .sort();
}

test.beforeEach(({ panel }) => panel.openPreview('settings/top'));

test('an erase leaves no stored data', async ({ phone }) => {
  await eraseAllData(phone);

  await pressButton(phone, /^Storage/);

  await expect(phone.getByLabel('Your data 0 kB')).toBeVisible();
});

test('export, erase and restore returns every record', async ({
  page,
  phone,
}) => {
  const backup = await exportBackupFile(page, phone);
  await eraseAllData(phone);

  await chooseBackup(page, phone, backup);
  await pressButton(phone, 'Restore');
  await expect(phone.getByText('Added 4 trips')).toBeVisible();
  await pressButton(phone, 'Done');

  expect(listRecordLines(await exportBackupFile(page, phone))).toEqual(
    listRecordLines(backup),
  );
});
