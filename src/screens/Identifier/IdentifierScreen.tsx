import { observer } from 'mobx-react-lite';
import { useEffect } from 'react';
import { Button } from '../../components/Button';
import { Columns } from '../../components/Columns';
import { EmptyState } from '../../components/EmptyState';
import { ExpandablePhoto } from '../../components/identifier/ExpandablePhoto';
import { LoadingState } from '../../components/LoadingState';
import { useLocationWatch } from '../../hooks/useLocationWatch';
import { useStores } from '../../hooks/useStores';
import { CaptureView } from './components/CaptureView';
import { IdentifierFrame } from './components/IdentifierFrame';
import { ResultView } from './components/ResultView';

export const IdentifierScreen = observer(function IdentifierScreen() {
  const { identifier } = useStores();
  const { state } = identifier;
  useLocationWatch('status');

  useEffect(() => {
    void identifier.prepareModels();
    return () => identifier.discardPhoto();
  }, [identifier]);

  switch (state.status) {
    case 'idle':
    case 'photoFailed':
      return <CaptureView />;
    case 'decoding':
    case 'identifying':
      return (
        <IdentifierFrame>
          {state.photo && (
            <ExpandablePhoto sightingId={state.photo.sightingId} />
          )}
          <LoadingState label="Checking the photo on this phone" />
        </IdentifierFrame>
      );
    case 'modelFailed':
      return (
        <IdentifierFrame
          actions={
            <Columns>
              <Button
                variant="secondary"
                label="New photo"
                onPress={() => identifier.discardPhoto()}
              />
              <Button
                label="Try again"
                onPress={() => identifier.repeatIdentification()}
              />
            </Columns>
          }
        >
          <EmptyState
            tone="danger"
            icon="alert-outline"
            title="The photo could not be checked"
            message="Do not eat or touch it. Your phone may be low on memory or storage."
          />
        </IdentifierFrame>
      );
    case 'identified':
    case 'saved':
      return (
        <ResultView
          sightingId={state.photo.sightingId}
          assessment={state.assessment}
          isSaved={state.status === 'saved'}
        />
      );
  }
});
