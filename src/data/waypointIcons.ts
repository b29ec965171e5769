import type { IconName } from '../components/Icon';

export interface WaypointIcon {
  /** Stored in `Waypoint.icon`, so it never changes. */
  id: string;
  label: string;
  glyph: IconName;
  /** GPX `sym` values in Garmin's vocabulary. The first one is exported. */
  gpxSymbols: readonly [string, ...string[]];
}

export const DEFAULT_WAYPOINT_ICON: WaypointIcon = {
  id: 'pin',
  label: 'Pin',
  glyph: 'map-marker',
  gpxSymbols: ['Waypoint'],
};

export const WAYPOINT_ICONS: readonly WaypointIcon[] = [
  DEFAULT_WAYPOINT_ICON,
  {
    id: 'camp',
    label: 'Camp',
    glyph: 'tent',
    gpxSymbols: ['Campground', 'Campsite', 'Camp'],
  },
  {
    id: 'water',
    label: 'Water',
    glyph: 'water',
    gpxSymbols: ['Water Source', 'Drinking Water', 'Water'],
  },
  {
    id: 'vehicle',
    label: 'Vehicle',
    glyph: 'car',
    gpxSymbols: ['Car', 'Parking Area', 'Parking', 'Truck'],
  },
  {
    id: 'trail',
    label: 'Trail',
    glyph: 'sign-direction',
    gpxSymbols: ['Trail Head', 'Trailhead'],
  },
  {
    id: 'summit',
    label: 'Summit',
    glyph: 'image-filter-hdr',
    gpxSymbols: ['Summit', 'Peak'],
  },
  {
    id: 'shelter',
    label: 'Shelter',
    glyph: 'home-variant',
    gpxSymbols: ['Lodge', 'Lodging', 'Shelter'],
  },
  {
    id: 'viewpoint',
    label: 'View',
    glyph: 'binoculars',
    gpxSymbols: ['Scenic Area', 'Viewpoint'],
  },
  {
    id: 'crossing',
    label: 'Bridge',
    glyph: 'bridge',
    gpxSymbols: ['Crossing', 'Bridge'],
  },
  {
    id: 'danger',
    label: 'Danger',
    glyph: 'alert',
    gpxSymbols: ['Danger Area', 'Dangerous Area', 'Skull and Crossbones'],
  },
];

const ICONS_BY_GPX_SYMBOL = new Map(
  WAYPOINT_ICONS.flatMap((icon) =>
    icon.gpxSymbols.map((symbol) => [symbol.toLowerCase(), icon] as const),
  ),
);

/** Returns the pin for an unknown `iconId`. */
export function getWaypointIcon(iconId: string): WaypointIcon {
  return (
    WAYPOINT_ICONS.find((icon) => icon.id === iconId) ?? DEFAULT_WAYPOINT_ICON
  );
}

/** Returns the pin for an unknown `symbol`. */
export function getIconForGpxSymbol(symbol: string): WaypointIcon {
  return ICONS_BY_GPX_SYMBOL.get(symbol.toLowerCase()) ?? DEFAULT_WAYPOINT_ICON;
}
