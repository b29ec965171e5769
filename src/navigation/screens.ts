import type { ComponentType } from 'react';
import { AnchorCompassScreen } from '../screens/AnchorCompass/AnchorCompassScreen';
import { BackupExportScreen } from '../screens/BackupExport/BackupExportScreen';
import { BackupRestoreScreen } from '../screens/BackupRestore/BackupRestoreScreen';
import { BarometerScreen } from '../screens/Barometer/BarometerScreen';
import { BatterySaverScreen } from '../screens/BatterySaver/BatterySaverScreen';
import { CheckInScreen } from '../screens/CheckIn/CheckInScreen';
import { CprMetronomeScreen } from '../screens/CprMetronome/CprMetronomeScreen';
import { FirstAidScreen } from '../screens/FirstAid/FirstAidScreen';
import { FirstAidGuideScreen } from '../screens/FirstAidGuide/FirstAidGuideScreen';
import { FollowRouteScreen } from '../screens/FollowRoute/FollowRouteScreen';
import { GetHelpScreen } from '../screens/GetHelp/GetHelpScreen';
import { GpxImportScreen } from '../screens/GpxImport/GpxImportScreen';
import { HomeScreen } from '../screens/Home/HomeScreen';
import { IdentifierScreen } from '../screens/Identifier/IdentifierScreen';
import { KnotGuideScreen } from '../screens/KnotGuide/KnotGuideScreen';
import { KnotsScreen } from '../screens/Knots/KnotsScreen';
import { LicensesScreen } from '../screens/Licenses/LicensesScreen';
import { MapScreen } from '../screens/Map/MapScreen';
import { MedicalIdScreen } from '../screens/MedicalId/MedicalIdScreen';
import { MedicalIdFormScreen } from '../screens/MedicalIdForm/MedicalIdFormScreen';
import { OdometerScreen } from '../screens/Odometer/OdometerScreen';
import { PaywallScreen } from '../screens/Paywall/PaywallScreen';
import { PositionScreen } from '../screens/Position/PositionScreen';
import { PrivacyScreen } from '../screens/Privacy/PrivacyScreen';
import { RadioReadoutScreen } from '../screens/RadioReadout/RadioReadoutScreen';
import { ReadinessScreen } from '../screens/Readiness/ReadinessScreen';
import { RegionDownloadScreen } from '../screens/RegionDownload/RegionDownloadScreen';
import { RegionsScreen } from '../screens/Regions/RegionsScreen';
import { RetraceScreen } from '../screens/Retrace/RetraceScreen';
import { RouteDetailScreen } from '../screens/RouteDetail/RouteDetailScreen';
import { RoutesScreen } from '../screens/Routes/RoutesScreen';
import { SearchScreen } from '../screens/Search/SearchScreen';
import { SensorsScreen } from '../screens/Sensors/SensorsScreen';
import { SettingsScreen } from '../screens/Settings/SettingsScreen';
import { SightingDetailScreen } from '../screens/SightingDetail/SightingDetailScreen';
import { SightingsScreen } from '../screens/Sightings/SightingsScreen';
import { SkyFinderScreen } from '../screens/SkyFinder/SkyFinderScreen';
import { SosScreen } from '../screens/Sos/SosScreen';
import { StorageUseScreen } from '../screens/StorageUse/StorageUseScreen';
import { SunMoonScreen } from '../screens/SunMoon/SunMoonScreen';
import { TripDetailScreen } from '../screens/TripDetail/TripDetailScreen';
import { TripsScreen } from '../screens/Trips/TripsScreen';
import { WaypointsScreen } from '../screens/Waypoints/WaypointsScreen';
import { WeatherScreen } from '../screens/Weather/WeatherScreen';
import type { RouteName, ScreenProps } from './routes';

type ScreenRegistry = {
  [Name in RouteName]: () => ComponentType<ScreenProps<Name>>;
};

/** With Metro's inline requires, a screen's module loads when it first opens. */
export const SCREENS: ScreenRegistry = {
  Home: () => HomeScreen,
  Search: () => SearchScreen,
  Readiness: () => ReadinessScreen,
  BatterySaver: () => BatterySaverScreen,
  Paywall: () => PaywallScreen,
  Privacy: () => PrivacyScreen,
  Settings: () => SettingsScreen,
  Licenses: () => LicensesScreen,
  Sensors: () => SensorsScreen,
  StorageUse: () => StorageUseScreen,
  BackupExport: () => BackupExportScreen,
  BackupRestore: () => BackupRestoreScreen,
  GetHelp: () => GetHelpScreen,
  Sos: () => SosScreen,
  FirstAid: () => FirstAidScreen,
  FirstAidGuide: () => FirstAidGuideScreen,
  CprMetronome: () => CprMetronomeScreen,
  CheckIn: () => CheckInScreen,
  MedicalId: () => MedicalIdScreen,
  MedicalIdForm: () => MedicalIdFormScreen,
  Knots: () => KnotsScreen,
  KnotGuide: () => KnotGuideScreen,
  Position: () => PositionScreen,
  RadioReadout: () => RadioReadoutScreen,
  Waypoints: () => WaypointsScreen,
  Routes: () => RoutesScreen,
  RouteDetail: () => RouteDetailScreen,
  GpxImport: () => GpxImportScreen,
  Map: () => MapScreen,
  RegionDownload: () => RegionDownloadScreen,
  Regions: () => RegionsScreen,
  Odometer: () => OdometerScreen,
  AnchorCompass: () => AnchorCompassScreen,
  FollowRoute: () => FollowRouteScreen,
  Retrace: () => RetraceScreen,
  SkyFinder: () => SkyFinderScreen,
  TripDetail: () => TripDetailScreen,
  Trips: () => TripsScreen,
  Barometer: () => BarometerScreen,
  SunMoon: () => SunMoonScreen,
  Weather: () => WeatherScreen,
  Identifier: () => IdentifierScreen,
  Sightings: () => SightingsScreen,
  SightingDetail: () => SightingDetailScreen,
};
