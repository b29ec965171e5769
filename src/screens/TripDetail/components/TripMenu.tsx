import { useState } from 'react';
import { IconButton } from '../../../components/IconButton';
import { ConfirmSheet } from '../../../components/sheets/ConfirmSheet';
import { MenuSheet } from '../../../components/sheets/MenuSheet';
import { RenameSheet } from '../../../components/sheets/RenameSheet';
import { showToast } from '../../../components/ToastHost';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useStores } from '../../../hooks/useStores';
import type { Trip } from '../../../storage/records/trip';

export function TripMenu({ trip }: { trip: Trip }) {
  const { trips } = useStores();
  const navigation = useAppNavigation();
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const [isRenameVisible, setIsRenameVisible] = useState(false);
  const [isDeleteVisible, setIsDeleteVisible] = useState(false);

  async function handleDelete(): Promise<void> {
    navigation.goBack();
    await trips.deleteTrip(trip);
    showToast('Trip deleted');
  }

  return (
    <>
      <IconButton
        icon="dots-vertical"
        label="Trip options"
        onPress={() => setIsMenuVisible(true)}
      />
      <MenuSheet
        title={trip.name}
        isVisible={isMenuVisible}
        onClose={() => setIsMenuVisible(false)}
        items={[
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
        title="Rename trip"
        initialName={trip.name}
        isVisible={isRenameVisible}
        onClose={() => setIsRenameVisible(false)}
        onSave={(name) => trips.renameTrip(trip, name)}
      />
      <ConfirmSheet
        isDestructive
        title="Delete this trip?"
        message={`“${trip.name}” and its track will be removed from this phone. This cannot be undone.`}
        confirmLabel="Delete trip"
        isVisible={isDeleteVisible}
        onClose={() => setIsDeleteVisible(false)}
        onConfirm={handleDelete}
      />
    </>
  );
}
