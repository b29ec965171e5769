import { observer } from 'mobx-react-lite';
import { useEffect } from 'react';
import { Banner } from '../../components/Banner';
import { EmptyState } from '../../components/EmptyState';
import type { HelpTopic } from '../../components/layout/HelpButton';
import { Screen } from '../../components/layout/Screen';
import { TaskProgress } from '../../components/TaskProgress';
import { useSharedResource } from '../../hooks/useSharedResource';
import { useStores } from '../../hooks/useStores';
import type { RestoreState } from '../../stores/backup/RestoreStore';
import { RestoreActions } from './components/RestoreActions';
import { RestorePreview } from './components/RestorePreview';
import { RestoreResult } from './components/RestoreResult';
import { describeRestoreError } from './describeRestoreError';

const HELP_TOPICS: HelpTopic[] = [
  {
    icon: 'plus-circle-outline',
    title: 'It only adds',
    text: 'The records on this phone are kept, and none is added twice. Items that you deleted after the backup come back.',
  },
  {
    icon: 'check-all',
    title: 'All or nothing',
    text: 'The whole file is checked first. If restoring fails or the phone turns off, your records are as they were.',
  },
  {
    icon: 'map-outline',
    title: 'Maps and Pro',
    text: 'Offline maps need downloading again. Pro comes back through your app store.',
  },
];

const RestoreProgress = observer(function RestoreProgress(props: {
  title: string;
  detail: string;
}) {
  const { device, restore } = useStores();
  useSharedResource(device.keepAwake);
  return <TaskProgress {...props} progressPct={restore.progressPct} />;
});

function RestoreContent({ state }: { state: RestoreState }) {
  switch (state.phase) {
    case 'idle':
      return (
        <EmptyState
          icon="backup-restore"
          title="Bring your records back"
          message="Choose a Backbearing backup. You see what it adds before anything changes."
        />
      );
    case 'checking':
      return (
        <RestoreProgress title="Checking the backup" detail={state.fileName} />
      );
    case 'failed':
      return (
        <EmptyState
          icon="file-alert-outline"
          tone="danger"
          {...describeRestoreError(state.error)}
        />
      );
    case 'preview':
      return (
        <>
          {state.didSaveFail && (
            <Banner
              icon="database-alert-outline"
              tone="danger"
              title="Nothing was restored"
              message="The phone could not save it. Free some storage, then try again."
            />
          )}
          <RestorePreview plan={state.plan} />
        </>
      );
    case 'saving':
      return <RestoreProgress title="Restoring" detail={state.fileName} />;
    case 'saved':
      return <RestoreResult plan={state.plan} />;
  }
}

export const BackupRestoreScreen = observer(function BackupRestoreScreen() {
  const { restore } = useStores();

  useEffect(() => () => restore.resetRestore(), [restore]);

  return (
    <Screen
      title="Restore a backup"
      helpTopics={HELP_TOPICS}
      actions={<RestoreActions />}
    >
      <RestoreContent state={restore.state} />
    </Screen>
  );
});
