import { screen, waitFor } from '@testing-library/react-native';
import { createPopulatedServices } from '../../../test/support/backup';
import {
  pressButton,
  renderApp,
  runInAct,
} from '../../../test/support/renderApp';

async function renderExport(options = undefined) {
  return renderApp({
    services: await createPopulatedServices(options),
    route: 'BackupExport',
  });
}

it('exports for a user without Pro', async () => {
  const { services } = await renderExport({ isPro: false });

  await pressButton('Share backup');

  await waitFor(() => expect(services.sharing.sharedFiles).toHaveLength(1), {
    timeout: 30_000,
  });
});

it('confirms a saved backup', async () => {
  const { services } = await renderExport();
  jest.spyOn(services.sharing, 'saveFile').mockResolvedValue(true);

  await pressButton('Save backup');

  expect(screen.getByText('Your backup was saved')).toBeOnTheScreen();
});

it('confirms nothing when the user cancels saving', async () => {
  const { services } = await renderExport();
  jest.spyOn(services.sharing, 'saveFile').mockResolvedValue(false);

  await pressButton('Save backup');

  expect(screen.queryByText('Your backup was saved')).toBeNull();
});

it('starts with the Medical ID switched off', async () => {
  await renderExport();

  expect(
    screen.getByRole('switch', { name: /^Include Medical ID/ }),
  ).not.toBeChecked();
});

it('reports a failed write', async () => {
  const { services } = await renderExport();
  jest
    .spyOn(services.sharing, 'shareFile')
    .mockRejectedValue(new Error('ENOSPC'));

  await pressButton('Share backup');

  expect(screen.getByText('No backup was made')).toBeVisible();
});

it('cancels the export when another screen opens', async () => {
  const { services, navigation } = await renderExport();
  let resolvePhoto;
  const photo = new Promise((resolve) => (resolvePhoto = resolve));
  jest.spyOn(services.photoFiles, 'readBase64').mockReturnValue(photo);
  const shareFile = jest.spyOn(services.sharing, 'shareFile');
  await pressButton('Share backup');

  await runInAct(() => navigation.navigate('GetHelp'));
  resolvePhoto(null);

  await expect(shareFile.mock.results[0].value).rejects.toThrow('aborted');
});
