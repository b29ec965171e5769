import { useState } from 'react';
import { IconButton } from '../../../components/IconButton';
import { RegionCard } from '../../../components/regions/RegionCard';
import { ConfirmSheet } from '../../../components/sheets/ConfirmSheet';
import { MenuSheet } from '../../../components/sheets/MenuSheet';
import { RenameSheet } from '../../../components/sheets/RenameSheet';
import { showToast } from '../../../components/ToastHost';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useStores } from '../../../hooks/useStores';
import type { MapRegion } from '../../../storage/records/mapRegion';

export function RegionRow({ region }: { region: MapRegion }) {
  const { regions } = useStores();
  const navigation = useAppNavigation();
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const [isRenameVisible, setIsRenameVisible] = useState(false);
  const [isDeleteVisible, setIsDeleteVisible] = useState(false);

  function showOnMap(): void {
    navigation.navigate('Map', { regionId: region.id }, { pop: true });
  }

  async function handleDelete(): Promise<void> {
    await regions.deleteRegion(region.id);
    showToast('Map deleted');
  }

  return (
    <>
      <RegionCard
        region={region}
        onPress={showOnMap}
        menu={
          <IconButton
            icon="dots-vertical"
            label={`Options for ${region.name}`}
            onPress={() => setIsMenuVisible(true)}
          />
        }
      />
      <MenuSheet
        title={region.name}
        isVisible={isMenuVisible}
        onClose={() => setIsMenuVisible(false)}
        items={[
          { title: 'Show on map', icon: 'map-outline', onPress: showOnMap },
          {
            title: 'Rename',
            icon: 'pencil-outline',
            onPress: () => setIsRenameVisible(true),
          },
          {
            title: 'Delete',
            icon: 'trash-can-outline',
            isDestructive: true,
            onPress: () => setIsDeleteVisible(true),
          },
        ]}
      />
      <RenameSheet
        title="Rename area"
        initialName={region.name}
        isVisible={isRenameVisible}
        onClose={() => setIsRenameVisible(false)}
        onSave={(name) => regions.renameRegion(region.id, name)}
      />
      <ConfirmSheet
        isDestructive
        title="Delete this map?"
        message={`“${region.name}” will be removed from this phone. You will need a connection to download it again.`}
        confirmLabel="Delete map"
        isVisible={isDeleteVisible}
        onClose={() => setIsDeleteVisible(false)}
        onConfirm={handleDelete}
      />
    </>
  );
}
