import { makeObservable, observable, runInAction } from 'mobx';
import type { Services } from '../services/Services';
import { Database } from '../storage/Database';
import { PointChunkRepository } from '../storage/PointChunkRepository';
import { logError } from '../utils/logError';
import { withTimeout } from '../utils/withTimeout';
import { AlertStore } from './AlertStore';
import { AnchorStore } from './AnchorStore';
import { AudioStore } from './audio/AudioStore';
import { RestoreStore } from './backup/RestoreStore';
import { AlarmAudibilityStore } from './checkIn/AlarmAudibilityStore';
import { CheckInStore } from './checkIn/CheckInStore';
import { DaylightStore } from './DaylightStore';
import { DeviceStore } from './DeviceStore';
import { EntitlementStore } from './EntitlementStore';
import { ForecastStore } from './ForecastStore';
import { ForegroundServiceStore } from './ForegroundServiceStore';
import { GpxImportStore } from './gpxImport/GpxImportStore';
import { GuidanceStore } from './guidance/GuidanceStore';
import { RouteProgressStore } from './guidance/RouteProgressStore';
import { HeadingStore } from './heading/HeadingStore';
import { IdentifierStore } from './identifier/IdentifierStore';
import { SightingStore } from './identifier/SightingStore';
import { LocationStore } from './location/LocationStore';
import { MedicalIdStore } from './MedicalIdStore';
import { MetronomeStore } from './MetronomeStore';
import { PermissionStore } from './PermissionStore';
import { PreferencesStore } from './PreferencesStore';
import { PressureSampler } from './pressure/PressureSampler';
import { PressureStore } from './pressure/PressureStore';
import { RegionStore } from './regions/RegionStore';
import { RouteStore } from './routes/RouteStore';
import { SosStore } from './sos/SosStore';
import { TimeStore } from './TimeStore';
import { TorchStore } from './TorchStore';
import { TreatmentTimeStore } from './TreatmentTimeStore';
import { TripRecordingStore } from './trips/TripRecordingStore';
import { TripStore } from './trips/TripStore';
import { TurnAroundStore } from './turnAround/TurnAroundStore';
import { WaypointStore } from './WaypointStore';
import { WidgetStore } from './WidgetStore';

/** After this time the app opens without the records that are still being read. */
export const LOAD_TIMEOUT_MS = 5000;
export const MAINTENANCE_DELAY_MS = 3000;

/** The launch phases, in order. A store implements those that it needs. */
interface StoreLifecycle {
  /** Reads the few records that Home needs. The splash screen waits for it. */
  load?(): Promise<void>;
  /** Subscribes and resumes interrupted work, after every `load` or its timeout. */
  start?(): void;
  /** Work that grows with the stored data, deferred until Home is visible. */
  runMaintenance?(): Promise<void>;
}

/**
 * The root store. It lives as long as the process, outside React. A store's
 * constructor may read only the stores that are declared above it.
 */
export class AppStores {
  isReady = false;
  readonly database: Database;
  readonly device: DeviceStore;
  readonly time: TimeStore;
  readonly alerts: AlertStore;
  readonly preferences: PreferencesStore;
  readonly permissions: PermissionStore;
  readonly entitlement: EntitlementStore;
  readonly foregroundService: ForegroundServiceStore;
  readonly audio: AudioStore;
  readonly torch: TorchStore;
  readonly sos: SosStore;
  readonly metronome: MetronomeStore;
  readonly location: LocationStore;
  readonly checkIn: CheckInStore;
  readonly alarmAudibility: AlarmAudibilityStore;
  readonly medicalId: MedicalIdStore;
  readonly widgets: WidgetStore;
  readonly heading: HeadingStore;
  readonly anchors: AnchorStore;
  readonly routeProgress: RouteProgressStore;
  readonly guidance: GuidanceStore;
  readonly daylight: DaylightStore;
  readonly pressure: PressureStore;
  readonly forecast: ForecastStore;
  readonly turnAround: TurnAroundStore;
  readonly regions: RegionStore;
  readonly waypoints: WaypointStore;
  readonly pointChunks: PointChunkRepository;
  readonly routes: RouteStore;
  readonly gpxImport: GpxImportStore;
  readonly recording: TripRecordingStore;
  readonly trips: TripStore;
  readonly treatmentTimes: TreatmentTimeStore;
  readonly sightings: SightingStore;
  readonly identifier: IdentifierStore;
  readonly restore: RestoreStore;
  private readonly registeredStores: StoreLifecycle[] = [];

  constructor(readonly services: Services) {
    this.database = this.register(
      new Database(services.storage, services.clock),
    );
    this.device = this.register(new DeviceStore(this));
    this.time = this.register(new TimeStore(this));
    this.alerts = this.register(new AlertStore(this));
    this.preferences = this.register(new PreferencesStore(this));
    this.permissions = this.register(new PermissionStore(this));
    this.entitlement = this.register(new EntitlementStore(this));
    this.foregroundService = this.register(new ForegroundServiceStore(this));
    this.audio = this.register(new AudioStore(this));
    this.torch = this.register(new TorchStore(this));
    this.sos = this.register(new SosStore(this));
    this.metronome = this.register(new MetronomeStore(this));
    this.location = this.register(new LocationStore(this));
    this.checkIn = this.register(new CheckInStore(this));
    this.alarmAudibility = this.register(new AlarmAudibilityStore(this));
    this.medicalId = this.register(new MedicalIdStore(this));
    this.widgets = this.register(new WidgetStore(this));
    this.heading = this.register(new HeadingStore(this));
    this.anchors = this.register(new AnchorStore(this));
    this.routeProgress = this.register(new RouteProgressStore(this));
    this.guidance = this.register(new GuidanceStore(this));
    this.daylight = this.register(new DaylightStore(this));
    this.pressure = this.register(new PressureStore(this));
    this.register(new PressureSampler(this));
    this.forecast = this.register(new ForecastStore(this));
    this.turnAround = this.register(new TurnAroundStore(this));
    this.regions = this.register(new RegionStore(this));
    this.waypoints = this.register(new WaypointStore(this));
    this.pointChunks = this.register(new PointChunkRepository(this.database));
    this.routes = this.register(new RouteStore(this));
    this.gpxImport = this.register(new GpxImportStore(this));
    this.recording = this.register(new TripRecordingStore(this));
    this.trips = this.register(new TripStore(this));
    this.treatmentTimes = this.register(new TreatmentTimeStore(this));
    this.sightings = this.register(new SightingStore(this));
    this.identifier = this.register(new IdentifierStore(this));
    this.restore = this.register(new RestoreStore(this));
    makeObservable(this, { isReady: observable });
  }

  async initialize(): Promise<void> {
    const { clock, lifecycle } = this.services;
    await withTimeout(this.runPhase('load'), LOAD_TIMEOUT_MS, clock).catch(
      (error: unknown) => logError('Loading the stores', error),
    );
    await this.runPhase('start');
    lifecycle.subscribe((isForeground) => {
      if (isForeground) {
        void this.database.retryFailedReads();
      }
    });
    runInAction(() => {
      this.isReady = true;
    });
    clock.setTimeout(
      () => void this.runPhase('runMaintenance'),
      MAINTENANCE_DELAY_MS,
    );
  }

  private register<Store extends object>(store: Store): Store {
    this.registeredStores.push(store);
    return store;
  }

  /** A store that fails must not stop the other tools from opening. */
  private async runPhase(phase: keyof StoreLifecycle): Promise<void> {
    await Promise.all(
      this.registeredStores.map(async (store) => {
        try {
          await store[phase]?.();
        } catch (error) {
          logError(`${store.constructor.name}.${phase}`, error);
        }
      }),
    );
  }
}
