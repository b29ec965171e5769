import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { exportText, restoreText } from '../../../test/support/backup';
import { launchStores } from '../../../test/support/launchStores';

/** Omits the header, which has the time, and the regions, which lose their tiles. */
function listEntries(text) {
  return text
    .trimEnd()
    .split('\n')
    .map((line) => JSON.parse(line))
    .filter(({ type }) => type !== 'header' && type !== 'mapRegion');
}

it('restores and reads back every field of a version 1 backup', async () => {
  const text = readFileSync(join(__dirname, 'version1.jsonl'), 'utf8');
  const { stores } = await launchStores();

  await restoreText(stores, text);

  const exportedText = await exportText(stores, { includesMedicalId: true });
  expect(listEntries(exportedText)).toMatchObject(listEntries(text));
});
