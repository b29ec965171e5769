import { AppText } from '../../../components/AppText';
import { Banner } from '../../../components/Banner';
import { Chip, ChipRow } from '../../../components/Chip';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { RouteCard } from '../../../components/routes/RouteCard';
import { SectionLabel } from '../../../components/SectionLabel';
import { Breadcrumb } from '../../../components/trips/Breadcrumb';
import { WaypointBadge } from '../../../components/waypoints/WaypointBadge';
import { formatHemisphereDegrees } from '../../../domain/coordinates/degrees';
import {
  hasNewRecords,
  type ImportPlan,
} from '../../../stores/gpxImport/createImportPlan';
import { formatCount, formatNumber } from '../../../utils/numbers';
import { formatItemCounts } from '../formatItemCounts';

const MAX_ROW_COUNT = 10;

function HiddenRowCount({ totalCount }: { totalCount: number }) {
  return totalCount > MAX_ROW_COUNT ? (
    <AppText color="textMuted" align="center">
      {`and ${formatNumber(totalCount - MAX_ROW_COUNT)} more`}
    </AppText>
  ) : null;
}

function DuplicateBanner({ plan }: { plan: ImportPlan }) {
  const { duplicateRoutes, duplicateWaypointCount } = plan;
  const counts = formatItemCounts(
    duplicateRoutes.length,
    duplicateWaypointCount,
  );
  if (counts === '') {
    return null;
  }
  const onlyRoute = duplicateRoutes.length === 1 ? duplicateRoutes[0] : null;
  const routeNote = onlyRoute
    ? ` The route is saved as “${onlyRoute.name}”.`
    : '';
  return (
    <Banner
      icon="check-all"
      tone="success"
      title={
        hasNewRecords(plan)
          ? 'You already have part of this file'
          : 'You already have all of this file'
      }
      message={`${counts} will not be added again.${routeNote}`}
    />
  );
}

export function ImportPreview({ plan }: { plan: ImportPlan }) {
  const { newRoutes, newWaypoints } = plan;
  return (
    <>
      <ChipRow>
        <Chip icon="file-outline" label={plan.fileName || 'GPX file'} />
      </ChipRow>
      <DuplicateBanner plan={plan} />
      <Breadcrumb
        lines={plan.overview.lines}
        waypoints={plan.overview.markers}
        emptyText="Nothing to draw"
      />
      {newRoutes.length > 0 && (
        <>
          <SectionLabel>{formatCount(newRoutes.length, 'route')}</SectionLabel>
          {newRoutes.slice(0, MAX_ROW_COUNT).map(({ route }) => (
            <RouteCard
              key={route.id}
              route={route}
              caption={
                formatCount(route.pointCount, 'point') +
                (route.segmentCount > 1
                  ? ` in ${formatCount(route.segmentCount, 'part')}`
                  : '')
              }
            />
          ))}
          <HiddenRowCount totalCount={newRoutes.length} />
        </>
      )}
      {newWaypoints.length > 0 && (
        <>
          <SectionLabel>
            {formatCount(newWaypoints.length, 'waypoint')}
          </SectionLabel>
          <ListCard>
            {newWaypoints.slice(0, MAX_ROW_COUNT).map((waypoint) => (
              <ListRow
                key={waypoint.id}
                title={waypoint.name}
                detail={formatHemisphereDegrees(waypoint)}
                leading={<WaypointBadge iconId={waypoint.icon} />}
              />
            ))}
          </ListCard>
          <HiddenRowCount totalCount={newWaypoints.length} />
        </>
      )}
    </>
  );
}
