import { observer } from 'mobx-react-lite';
import { Banner } from '../../../components/Banner';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useStores } from '../../../hooks/useStores';

export const SaveFailureBanner = observer(function SaveFailureBanner() {
  const { database } = useStores();
  const navigation = useAppNavigation();

  if (!database.hasFailedWrites) {
    return null;
  }
  return (
    <Banner
      icon="content-save-alert-outline"
      tone="danger"
      title="Keep Backbearing open"
      message="Your latest changes are not saved, most likely because the phone is full. Delete a video or a map you do not need, and they are saved within seconds."
      action={{
        label: 'See what uses storage',
        onPress: () => navigation.navigate('StorageUse'),
      }}
    />
  );
});
