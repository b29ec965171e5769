import { useState } from 'react';
import { IconButton } from '../../../components/IconButton';
import { runExport } from '../../../components/runExport';
import { ConfirmSheet } from '../../../components/sheets/ConfirmSheet';
import { MenuSheet } from '../../../components/sheets/MenuSheet';
import { showToast } from '../../../components/ToastHost';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useStores } from '../../../hooks/useStores';
import { openRoute } from '../../../navigation/openRoute';
import type { Waypoint } from '../../../storage/records/waypoint';
import { formatCount } from '../../../utils/numbers';

/** Actions on the waypoints that the list shows, which a search narrows. */
export function WaypointsMenu({
  listedWaypoints,
}: {
  listedWaypoints: readonly Waypoint[];
}) {
  const { waypoints } = useStores();
  const navigation = useAppNavigation();
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const [isDeleteVisible, setIsDeleteVisible] = useState(false);
  const countText = formatCount(listedWaypoints.length, 'waypoint');

  function handleExport(): void {
    void runExport('waypoints', () =>
      waypoints.exportWaypoints(listedWaypoints, 'Waypoints'),
    );
  }

  async function handleDelete(): Promise<void> {
    await waypoints.deleteWaypoints(listedWaypoints);
    showToast(`${countText} deleted`);
  }

  return (
    <>
      <IconButton
        icon="dots-vertical"
        label="Waypoint options"
        onPress={() => setIsMenuVisible(true)}
      />
      <MenuSheet
        title="Waypoint options"
        isVisible={isMenuVisible}
        onClose={() => setIsMenuVisible(false)}
        items={[
          {
            title: 'Import GPX',
            icon: 'file-import-outline',
            onPress: () => openRoute(navigation, 'GpxImport'),
          },
          {
            title: `Export ${countText}`,
            icon: 'export-variant',
            onPress: handleExport,
          },
          {
            title: `Delete ${countText}`,
            icon: 'trash-can-outline',
            isDestructive: true,
            onPress: () => setIsDeleteVisible(true),
          },
        ]}
      />
      <ConfirmSheet
        isDestructive
        title={`Delete ${countText}?`}
        message="Every waypoint in this list will be removed from this phone. This cannot be undone."
        confirmLabel="Delete"
        isVisible={isDeleteVisible}
        onClose={() => setIsDeleteVisible(false)}
        onConfirm={handleDelete}
      />
    </>
  );
}
