import { ActionRow } from '../../../components/ActionRow';
import { Button } from '../../../components/Button';
import { runExport } from '../../../components/runExport';
import { ConfirmSheet } from '../../../components/sheets/ConfirmSheet';
import { RenameSheet } from '../../../components/sheets/RenameSheet';
import { Sheet } from '../../../components/sheets/Sheet';
import { useSheetMode } from '../../../components/sheets/useSheetMode';
import { showToast } from '../../../components/ToastHost';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useStores } from '../../../hooks/useStores';
import type { Route } from '../../../storage/records/route';
import { RouteSummary } from './RouteSummary';

interface RouteSheetProps {
  route: Route;
  onClose(): void;
}

export function RouteSheet({ route, onClose }: RouteSheetProps) {
  const { routes } = useStores();
  const navigation = useAppNavigation();
  const [mode, setMode] = useSheetMode(onClose);
  const params = { routeId: route.id };

  async function handleDelete(): Promise<void> {
    onClose();
    await routes.deleteRoute(route);
    showToast('Route deleted');
  }

  return (
    <>
      <Sheet title={route.name} isVisible={mode === 'detail'} onClose={onClose}>
        <RouteSummary route={route} />
        <Button
          label="Follow"
          icon="navigation-variant-outline"
          onPress={() => navigation.navigate('FollowRoute', params)}
        />
        <Button
          label="Show on map"
          icon="map-outline"
          variant="secondary"
          onPress={() => navigation.navigate('Map', params, { pop: true })}
        />
        <ActionRow
          actions={[
            {
              label: 'Rename',
              icon: 'pencil-outline',
              onPress: () => setMode('edit'),
            },
            {
              label: 'Export',
              icon: 'export-variant',
              onPress: () =>
                runExport('route', () => routes.exportRoute(route)),
            },
            {
              label: 'Delete',
              icon: 'trash-can-outline',
              isDestructive: true,
              onPress: () => setMode('delete'),
            },
          ]}
        />
      </Sheet>
      <RenameSheet
        title="Rename route"
        initialName={route.name}
        isVisible={mode === 'edit'}
        onClose={() => setMode('detail')}
        onSave={(name) => routes.renameRoute(route, name)}
      />
      <ConfirmSheet
        isDestructive
        title="Delete this route?"
        message={`“${route.name}” will be removed from this phone. Waypoints that came with it stay.`}
        confirmLabel="Delete route"
        isVisible={mode === 'delete'}
        onClose={() => setMode('detail')}
        onConfirm={handleDelete}
      />
    </>
  );
}
