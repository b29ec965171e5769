import { flushMicrotasks } from '../../../dev/fakes/FakeClock';
import { createSampleBackup } from '../../../dev/sampleData/createSampleBackup';
import { previewBackupText } from '../../../test/support/backup';
import { launchStores } from '../../../test/support/launchStores';

describe('chooseFile', () => {
  it('rejects a file that cannot fit, without reading it', async () => {
    const { services, stores } = await launchStores();
    services.documentPicker.setNextDocument('video.mov', '', 20e9);

    await stores.restore.chooseFile();

    expect(stores.restore.state.error.reason).toBe('insufficientSpace');
  });

  it('stays idle when checking is cancelled', async () => {
    const { services, stores } = await launchStores();
    const resumeReading = services.documentPicker.setNextStalledDocument(
      'backup.jsonl',
      await createSampleBackup(),
    );
    const choosing = stores.restore.chooseFile();
    await flushMicrotasks();

    stores.restore.resetRestore();
    resumeReading();
    await choosing;

    expect(stores.restore.state.phase).toBe('idle');
  });

  it.each(['savePreview', 'resetRestore'])(
    'deletes the temporary copy in %s',
    async (methodName) => {
      const { services, stores } = await launchStores();
      await previewBackupText(stores, await createSampleBackup());
      const release = jest.spyOn(
        services.documentPicker.nextDocument,
        'release',
      );

      await stores.restore[methodName]();

      expect(release).toHaveBeenCalledTimes(1);
    },
  );
});
