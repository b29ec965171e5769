import { Button } from '../../../components/Button';
import { Columns } from '../../../components/Columns';
import { useOpenMapDownload } from '../../../components/routes/useOpenMapDownload';
import { showToast } from '../../../components/ToastHost';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useStores } from '../../../hooks/useStores';
import { hasNewRecords } from '../../../stores/gpxImport/createImportPlan';
import type { GpxImportState } from '../../../stores/gpxImport/GpxImportStore';

export function ImportActions({ state }: { state: GpxImportState }) {
  const { gpxImport } = useStores();
  const navigation = useAppNavigation();
  const openMapDownload = useOpenMapDownload();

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
    return state.routes.length > 0 ? (
      <Button
        label="Download the map"
        icon="download-outline"
        onPress={() => openMapDownload(state.routes)}
      />
    ) : null;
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
