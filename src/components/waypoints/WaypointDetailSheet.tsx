import { observer } from 'mobx-react-lite';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useStores } from '../../hooks/useStores';
import type { NamedPosition } from '../../navigation/routes';
import type { Waypoint } from '../../storage/records/waypoint';
import { ActionRow } from '../ActionRow';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import { runExport } from '../runExport';
import { SectionLabel } from '../SectionLabel';
import { ConfirmSheet } from '../sheets/ConfirmSheet';
import { Sheet } from '../sheets/Sheet';
import { useSheetMode } from '../sheets/useSheetMode';
import { showToast } from '../ToastHost';
import { WaypointFormSheet } from './WaypointFormSheet';
import { WaypointSummary } from './WaypointSummary';

interface SharedProps {
  /** Adds "Show on map", for a screen other than the map. */
  hasMapButton?: boolean;
  onClose(): void;
}

function WaypointSheets({
  waypoint,
  hasMapButton,
  onClose,
}: SharedProps & { waypoint: Waypoint }) {
  const { waypoints } = useStores();
  const navigation = useAppNavigation();
  const [mode, setMode] = useSheetMode(onClose);
  const { name, lat, lon, elevationM } = waypoint;
  const position: NamedPosition = { name, lat, lon, elevationM };

  async function handleDelete(): Promise<void> {
    onClose();
    await waypoints.deleteWaypoints([waypoint]);
    showToast('Waypoint deleted');
  }

  return (
    <>
      <Sheet title={name} isVisible={mode === 'detail'} onClose={onClose}>
        <WaypointSummary waypoint={waypoint} />
        <Button
          label="Navigate to"
          icon="navigation-variant-outline"
          onPress={() =>
            navigation.navigate(
              'AnchorCompass',
              { target: position },
              { pop: true },
            )
          }
        />
        {hasMapButton && (
          <Button
            label="Show on map"
            icon="map-outline"
            variant="secondary"
            onPress={() =>
              navigation.navigate('Map', { marker: position }, { pop: true })
            }
          />
        )}
        <ActionRow
          actions={[
            {
              label: 'Edit',
              icon: 'pencil-outline',
              onPress: () => setMode('edit'),
            },
            {
              label: 'Share',
              icon: 'share-variant-outline',
              onPress: () => waypoints.shareWaypoint(waypoint),
            },
            {
              label: 'Export',
              icon: 'export-variant',
              onPress: () =>
                runExport('waypoint', () =>
                  waypoints.exportWaypoints([waypoint], name),
                ),
            },
            {
              label: 'Delete',
              icon: 'trash-can-outline',
              isDestructive: true,
              onPress: () => setMode('delete'),
            },
          ]}
        />
        {waypoint.description ? (
          <Card>
            <SectionLabel>Description</SectionLabel>
            <AppText selectable>{waypoint.description}</AppText>
          </Card>
        ) : null}
      </Sheet>
      <WaypointFormSheet
        waypoint={waypoint}
        isVisible={mode === 'edit'}
        onClose={() => setMode('detail')}
      />
      <ConfirmSheet
        isDestructive
        title="Delete this waypoint?"
        message={`“${name}” will be removed from this phone. This cannot be undone.`}
        confirmLabel="Delete waypoint"
        isVisible={mode === 'delete'}
        onClose={() => setMode('detail')}
        onConfirm={handleDelete}
      />
    </>
  );
}

/** A waypoint's position and actions. It is hidden while `waypointId` is null. */
export const WaypointDetailSheet = observer(function WaypointDetailSheet({
  waypointId,
  ...sharedProps
}: SharedProps & { waypointId: string | null }) {
  const { repository } = useStores().waypoints;
  const waypoint = waypointId === null ? null : repository.findById(waypointId);
  return (
    waypoint && (
      <WaypointSheets key={waypoint.id} waypoint={waypoint} {...sharedProps} />
    )
  );
});
