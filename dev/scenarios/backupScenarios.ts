import {
  createSampleBackup,
  SAMPLE_BACKUP_NAME,
} from '../sampleData/createSampleBackup';
import type { Scenario, ScenarioContext } from './Scenario';

async function chooseBackup(
  { services, stores }: ScenarioContext,
  editText = (text: string) => text,
): Promise<void> {
  const text = editText(await createSampleBackup());
  services.documentPicker.setNextDocument(SAMPLE_BACKUP_NAME, text);
  await stores.restore.chooseFile();
}

const EMPTY_PHONE = { route: 'BackupRestore', records: 'empty' } as const;

export const BACKUP_SCENARIOS: Scenario[] = [
  { name: 'backup/export', route: 'BackupExport' },
  {
    name: 'backup/writing',
    route: 'BackupExport',
    run({ services }) {
      services.photoFiles.readBase64 = () => new Promise(() => undefined);
    },
    steps: [{ press: 'Save backup' }, { waitForText: 'Writing your backup' }],
  },
  {
    name: 'backup/writeFailed',
    route: 'BackupExport',
    run({ services }) {
      services.sharing.shareFile = () => Promise.reject(new Error('ENOSPC'));
    },
    steps: [{ press: 'Save backup' }, { waitForText: 'No backup was made' }],
  },
  { ...EMPTY_PHONE, name: 'backup/restore' },
  {
    ...EMPTY_PHONE,
    name: 'backup/checking',
    async run({ services, stores }) {
      services.documentPicker.setNextStalledDocument(
        SAMPLE_BACKUP_NAME,
        await createSampleBackup(),
      );
      void stores.restore.chooseFile();
    },
    steps: [{ waitForText: '50' }],
  },
  { ...EMPTY_PHONE, name: 'backup/preview', run: chooseBackup },
  { name: 'backup/duplicates', route: 'BackupRestore', run: chooseBackup },
  {
    ...EMPTY_PHONE,
    name: 'backup/truncated',
    run: (context) => chooseBackup(context, (text) => text.slice(0, -500)),
  },
  {
    ...EMPTY_PHONE,
    name: 'backup/notBackup',
    run: (context) => chooseBackup(context, () => '<gpx/>'),
  },
  {
    ...EMPTY_PHONE,
    name: 'backup/diskFull',
    async run(context) {
      await chooseBackup(context);
      context.services.storage.isDiskFull = true;
    },
    steps: [{ press: 'Restore' }, { waitForText: 'Nothing was restored' }],
  },
  {
    ...EMPTY_PHONE,
    name: 'backup/saved',
    async run(context) {
      await chooseBackup(context);
      context.stores.restore.updateSelection({ includesSettings: false });
      await context.stores.restore.savePreview();
    },
  },
];
