import { screen } from '@testing-library/react-native';
import { createSampleBackup } from '../../../dev/sampleData/createSampleBackup';
import {
  createPopulatedServices,
  previewBackupText,
  restoreText,
} from '../../../test/support/backup';
import { renderApp, runInAct } from '../../../test/support/renderApp';

let backupText;

beforeAll(async () => {
  backupText = await createSampleBackup();
});

it('previews the items that will be added', async () => {
  const { stores } = await renderApp({ route: 'BackupRestore' });

  await runInAct(() => previewBackupText(stores, backupText));

  expect(screen.getByLabelText('4 trips')).toBeVisible();
});

it('previews the items that the phone already has', async () => {
  const services = await createPopulatedServices();
  const { stores } = await renderApp({ services, route: 'BackupRestore' });

  await runInAct(() => previewBackupText(stores, backupText));

  expect(screen.getByText(/^Already on this phone: 4 trips, /)).toBeVisible();
});

it('names the cause of a rejected file', async () => {
  const { stores } = await renderApp({ route: 'BackupRestore' });

  await runInAct(() => previewBackupText(stores, backupText.slice(0, -500)));

  expect(screen.getByText('This backup is cut short')).toBeVisible();
});

it('says after a restore that the maps need downloading', async () => {
  const { stores } = await renderApp({ route: 'BackupRestore' });

  await runInAct(() => restoreText(stores, backupText));

  expect(screen.getByText(/^Download 2 map areas again/)).toBeVisible();
});
