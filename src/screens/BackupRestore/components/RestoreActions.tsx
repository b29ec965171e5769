import { observer } from 'mobx-react-lite';
import { Button } from '../../../components/Button';
import { Columns } from '../../../components/Columns';
import { showToast } from '../../../components/ToastHost';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useStores } from '../../../hooks/useStores';
import { hasNewRecords } from '../../../stores/backup/planRestore';

export const RestoreActions = observer(function RestoreActions() {
  const { restore } = useStores();
  const navigation = useAppNavigation();
  const { state } = restore;

  async function handleRestore(): Promise<void> {
    const didSave = await restore.savePreview();
    if (navigation.isFocused()) {
      return;
    }
    if (didSave) {
      showToast('Your backup was restored');
    } else {
      showToast('The backup was not restored. Free some storage.', 'danger');
    }
  }

  if (state.phase === 'saving') {
    return null;
  }
  if (state.phase === 'saved') {
    return <Button label="Done" onPress={() => navigation.goBack()} />;
  }
  const cancelButton = (
    <Button
      label="Cancel"
      variant="secondary"
      onPress={() => restore.resetRestore()}
    />
  );
  if (state.phase === 'checking') {
    return cancelButton;
  }
  if (
    state.phase === 'preview' &&
    (hasNewRecords(state.plan) || state.plan.settings !== null)
  ) {
    return (
      <Columns>
        {cancelButton}
        <Button label="Restore" icon="check" onPress={handleRestore} />
      </Columns>
    );
  }
  return (
    <Button
      label={
        state.phase === 'idle' ? 'Choose a backup file' : 'Choose another file'
      }
      icon="folder-open-outline"
      onPress={() => void restore.chooseFile()}
    />
  );
});
