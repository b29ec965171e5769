import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Columns } from '../../../components/Columns';
import { Screen } from '../../../components/layout/Screen';
import { runExport } from '../../../components/runExport';
import { RecordMenu } from '../../../components/sheets/RecordMenu';
import { showToast } from '../../../components/ToastHost';
import { TrackDetails } from '../../../components/trips/TrackDetails';
import { useTrackOverview } from '../../../components/trips/useTrackOverview';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useStores } from '../../../hooks/useStores';
import type { Route } from '../../../storage/records/route';
import { RouteCoverage } from './RouteCoverage';
import { RouteFigures } from './RouteFigures';

export function SavedRoute({ route }: { route: Route }) {
  const { routes } = useStores();
  const navigation = useAppNavigation();
  const overview = useTrackOverview(routes, route.id);

  async function handleDelete(): Promise<void> {
    navigation.goBack();
    await routes.deleteRoute(route);
    showToast('Route deleted');
  }

  return (
    <Screen
      title={route.name}
      headerButtons={
        <RecordMenu
          label="Route options"
          recordName={route.name}
          typeName="route"
          items={[
            {
              title: 'Export GPX',
              icon: 'export-variant',
              onPress: () =>
                void runExport('route', () => routes.exportRoute(route)),
            },
          ]}
          deleteWarning="Waypoints that came with it stay."
          onRename={(name) => routes.renameRoute(route, name)}
          onDelete={handleDelete}
        />
      }
      actions={
        <Columns>
          <Button
            label="Open map"
            icon="map-outline"
            variant="secondary"
            onPress={() =>
              navigation.navigate(
                'Map',
                { routeIds: [route.id] },
                { pop: true },
              )
            }
          />
          <Button
            label="Follow"
            icon="navigation-variant-outline"
            onPress={() =>
              navigation.navigate('FollowRoute', { routeId: route.id })
            }
          />
        </Columns>
      }
    >
      {overview &&
        (overview.pointCount < route.pointCount ? (
          <Banner
            icon="database-alert-outline"
            title="Part of this route cannot be read"
            message="Import its GPX file again to get the whole route."
          />
        ) : (
          <RouteCoverage route={route} lines={overview.lines} />
        ))}
      <TrackDetails kind="route" overview={overview}>
        <RouteFigures route={route} />
      </TrackDetails>
    </Screen>
  );
}
