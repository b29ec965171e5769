import { useEffect, useMemo, useState } from 'react';
import { getWaypointIcon } from '../../data/waypointIcons';
import { buildRegionOverlay } from '../../domain/map/overlays/areaOverlays';
import { buildRouteOverlay } from '../../domain/map/overlays/lineOverlays';
import {
  buildLabelOverlay,
  buildWaypointOverlay,
} from '../../domain/map/overlays/pointOverlays';
import type { Polyline } from '../../domain/track/simplifyTrack';
import { useStores } from '../../hooks/useStores';
import { loadRouteLines } from './loadRouteLines';
import { useMapPalette } from './useMapPalette';

function useRouteLines(): Polyline[] {
  const { routes } = useStores();
  const { items } = routes.repository;
  const [lines, setLines] = useState<Polyline[]>([]);

  useEffect(() => {
    let isCurrent = true;
    // One route at a time, so that only one route's points are in memory.
    async function loadLines(): Promise<void> {
      const linesByRoute: Polyline[][] = [];
      for (const route of items) {
        linesByRoute.push(isCurrent ? await loadRouteLines(routes, route) : []);
      }
      if (isCurrent) {
        setLines(linesByRoute.flat());
      }
    }
    void loadLines();
    return () => {
      isCurrent = false;
    };
  }, [items, routes]);

  return lines;
}

/** The stored regions, routes and waypoints. Each overlay changes only with its records. Call it from an observer. */
export function useSavedOverlays() {
  const { regions, routes, waypoints } = useStores();
  const { readyRegions } = regions;
  const savedWaypoints = waypoints.repository.items;
  const routeLines = useRouteLines();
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
