import { Button } from '../../../components/Button';
import { Columns } from '../../../components/Columns';
import { showToast } from '../../../components/ToastHost';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useStores } from '../../../hooks/useStores';
import type { Route } from '../../../storage/records/route';
import { hasNewRecords } from '../../../stores/gpxImport/createImportPlan';
import type { GpxImportState } from '../../../stores/gpxImport/GpxImportStore';

interface SavedActionsProps {
  routes: readonly Route[];
  waypointCount: number;
}

/** `popTo` replaces this screen when its target is not in the stack. */
function SavedActions({ routes, waypointCount }: SavedActionsProps) {
  const navigation = useAppNavigation();
  const [firstRoute] = routes;
  return (
    <>
      {firstRoute && (
        <>
          <Button
            label="Show on map"
            icon="map-outline"
            onPress={() => navigation.popTo('Map', { routeId: firstRoute.id })}
          />
          <Button
            label="Open routes"
            variant="secondary"
            onPress={() => navigation.popTo('Routes')}
          />
        </>
      )}
      {waypointCount > 0 && (
        <Button
          label="Open waypoints"
          variant={firstRoute ? 'secondary' : 'primary'}
          onPress={() => navigation.popTo('Waypoints')}
        />
      )}
    </>
  );
}

export function ImportActions({ state }: { state: GpxImportState }) {
  const { gpxImport } = useStores();
  const navigation = useAppNavigation();

  async function handleImport(): Promise<void> {
    const didSave = await gpxImport.savePreview();
    if (!didSave && !navigation.isFocused()) {
      showToast('The GPX file was not imported. Free some storage.', 'danger');
    }
  }

  if (state.phase === 'saving') {
    return null;
  }
  if (state.phase === 'saved') {
    return <SavedActions {...state} />;
  }
  const cancelButton = (
    <Button
      label="Cancel"
      variant="secondary"
      onPress={() => gpxImport.resetImport()}
    />
  );
  if (state.phase === 'reading') {
    return cancelButton;
  }
  if (state.phase === 'preview' && hasNewRecords(state.plan)) {
    return (
      <Columns>
        {cancelButton}
        <Button label="Import" icon="check" onPress={handleImport} />
      </Columns>
    );
  }
  return (
    <Button
      label={
        state.phase === 'idle' ? 'Choose a GPX file' : 'Choose another file'
      }
      icon="folder-open-outline"
      onPress={() => void gpxImport.chooseFile()}
    />
  );
}
