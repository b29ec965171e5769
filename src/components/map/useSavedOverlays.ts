import { useEffect, useMemo } from 'react';
import { getWaypointIcon } from '../../data/waypointIcons';
import { buildRegionOverlay } from '../../domain/map/overlays/areaOverlays';
import { buildRouteOverlay } from '../../domain/map/overlays/lineOverlays';
import {
  buildLabelOverlay,
  buildWaypointOverlay,
} from '../../domain/map/overlays/pointOverlays';
import { useStores } from '../../hooks/useStores';
import { useMapPalette } from './useMapPalette';
import { useTrackLines } from './useTrackLines';

/** The stored regions, routes and waypoints. Each overlay changes only with its records. Call it from an observer. */
export function useSavedOverlays() {
  const { regions, routes, waypoints } = useStores();
  const { readyRegions } = regions;
  const savedWaypoints = waypoints.repository.items;
  const routeLines = useTrackLines(routes, routes.repository.items);
  const palette = useMapPalette();

  useEffect(() => {
    void routes.repository.load();
    void waypoints.repository.load();
  }, [routes, waypoints]);

  return {
    regions: useMemo(
      () => buildRegionOverlay(readyRegions, palette),
      [readyRegions, palette],
    ),
    routes: useMemo(
      () => buildRouteOverlay(routeLines, palette),
      [routeLines, palette],
    ),
    waypoints: useMemo(
      () =>
        buildWaypointOverlay(
          savedWaypoints,
          ({ icon }) => getWaypointIcon(icon).glyph,
          palette,
        ),
      [savedWaypoints, palette],
    ),
    waypointLabels: useMemo(
      () => buildLabelOverlay('waypointLabels', savedWaypoints, palette),
      [savedWaypoints, palette],
    ),
  };
}
