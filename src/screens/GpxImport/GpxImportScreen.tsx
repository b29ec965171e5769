import { observer } from 'mobx-react-lite';
import { useEffect } from 'react';
import { Banner } from '../../components/Banner';
import { EmptyState } from '../../components/EmptyState';
import type { HelpTopic } from '../../components/layout/HelpButton';
import { Screen } from '../../components/layout/Screen';
import { useStores } from '../../hooks/useStores';
import { MAX_FILE_BYTES } from '../../stores/gpxImport/GpxImportError';
import type { GpxImportState } from '../../stores/gpxImport/GpxImportStore';
import { formatBytes } from '../../utils/numbers';
import { ImportActions } from './components/ImportActions';
import { ImportPreview } from './components/ImportPreview';
import { ImportProgress } from './components/ImportProgress';
import { ImportResult } from './components/ImportResult';
import { describeImportError } from './describeImportError';

const HELP_TOPICS: HelpTopic[] = [
  {
    icon: 'file-outline',
    title: 'Get a GPX file',
    text: `In your route planner or GPS unit, choose Export GPX and save the file on this phone. It can be up to ${formatBytes(MAX_FILE_BYTES)}.`,
  },
  {
    icon: 'routes',
    title: 'Where things go',
    text: 'Planned routes and recorded tracks go to Routes. Marked places go to Waypoints.',
  },
  {
    icon: 'check-all',
    title: 'All or nothing',
    text: 'You never get half a route. Anything that you already have is left out, so importing twice is safe.',
  },
];

function ImportContent({ state }: { state: GpxImportState }) {
  switch (state.phase) {
    case 'idle':
      return (
        <EmptyState
          icon="file-import-outline"
          title="Bring your route along"
          message="Add routes, tracks and waypoints from a GPX file. You see a preview first."
        />
      );
    case 'reading':
      return (
        <ImportProgress title="Reading the file" fileName={state.fileName} />
      );
    case 'failed':
      return (
        <EmptyState
          icon="file-alert-outline"
          tone="danger"
          {...describeImportError(state.error)}
        />
      );
    case 'preview':
      return (
        <>
          {state.didSaveFail && (
            <Banner
              icon="database-alert-outline"
              tone="danger"
              title="Nothing was imported"
              message="The phone could not save it. Free some storage, then try again."
            />
          )}
          <ImportPreview plan={state.plan} />
        </>
      );
    case 'saving':
      return (
        <ImportProgress
          title="Saving to this phone"
          fileName={state.fileName}
        />
      );
    case 'saved':
      return <ImportResult {...state} />;
  }
}

export const GpxImportScreen = observer(function GpxImportScreen() {
  const { gpxImport } = useStores();
  const { state } = gpxImport;

  useEffect(() => () => gpxImport.resetImport(), [gpxImport]);

  return (
    <Screen
      title="Import GPX"
      helpTopics={HELP_TOPICS}
      actions={<ImportActions state={state} />}
    >
      <ImportContent state={state} />
    </Screen>
  );
});
