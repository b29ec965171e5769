import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { FirstAidGuideId } from '../data/firstAid/FirstAidGuideId';
import type { LatLon } from '../domain/geodesy/LatLon';
import type { LocationFix } from '../domain/geodesy/LocationFix';
import type { Bounds } from '../domain/map/bounds';

export interface NamedPosition extends LatLon {
  name: string;
  elevationM: number | null;
}

export type RouteParams = {
  Home: undefined;
  Search: undefined;
  Settings: undefined;
  Readiness: undefined;
  BatterySaver: undefined;
  Paywall: undefined;
  Privacy: undefined;
  Licenses: undefined;
  Sensors: undefined;
  StorageUse: undefined;
  BackupExport: undefined;
  BackupRestore: undefined;

  GetHelp: undefined;
  Sos: undefined;
  CheckIn: undefined;
  MedicalId: undefined;
  MedicalIdForm: undefined;
  Position: undefined;
  /** Reads out `fix`, or the current fix when it is omitted. */
  RadioReadout: { fix: LocationFix } | undefined;

  Map:
    | { marker?: NamedPosition; regionId?: string; routeIds?: string[] }
    | undefined;
  /** The box starts around `routeBounds`, or else spans `view`. */
  RegionDownload:
    | {
        view?: { center: LatLon; zoom: number };
        routeBounds?: Bounds;
        name?: string;
      }
    | undefined;
  Regions: undefined;
  Waypoints: undefined;
  Routes: undefined;
  RouteDetail: { routeId: string };
  GpxImport: undefined;
  /** `target` is offered as a new anchor. */
  /** Opens the new anchor form, which is empty for a null `target`. */
  AnchorCompass: { target: NamedPosition | null } | undefined;
  Odometer: undefined;
  /** Follows the recording or a saved trip back to its start. */
  Retrace: { tripId: string };
  FollowRoute: { routeId: string };
  Trips: undefined;
  TripDetail: { tripId: string };
  SkyFinder: undefined;

  Weather: undefined;
  Barometer: undefined;
  SunMoon: undefined;

  FirstAid: undefined;
  FirstAidGuide: { guideId: FirstAidGuideId };
  CprMetronome: undefined;
  Knots: undefined;
  KnotGuide: { knotId: string };
  Identifier: undefined;
  Sightings: undefined;
  SightingDetail: { sightingId: string };
};

export type RouteName = keyof RouteParams;

/** A route that can be opened without parameters. */
export type ParameterlessRouteName = {
  [Name in RouteName]: undefined extends RouteParams[Name] ? Name : never;
}[RouteName];

export type ScreenProps<Name extends RouteName> = NativeStackScreenProps<
  RouteParams,
  Name
>;
