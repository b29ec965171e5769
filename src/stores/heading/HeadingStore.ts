import {
  action,
  computed,
  makeObservable,
  observable,
  observableStruct,
} from 'mobx';
import { AttitudeFilter } from '../../domain/compass/AttitudeFilter';
import {
  CalibrationMonitor,
  type CalibrationState,
} from '../../domain/compass/CalibrationMonitor';
import {
  computeGeomagneticField,
  type GeomagneticField,
} from '../../domain/compass/geomagneticField';
import {
  createCompassSample,
  createCourseSample,
  roundHeading,
  type Heading,
  type HeadingSample,
} from '../../domain/compass/heading';
import type { OrientationSample } from '../../domain/compass/OrientationSample';
import type { LocationFix } from '../../domain/geodesy/LocationFix';
import {
  computeCameraDirection,
  roundSkyDirection,
  type SkyDirection,
} from '../../domain/sky/skyDirection';
import { EventEmitter, type Unsubscribe } from '../../utils/EventEmitter';
import type { AppStores } from '../AppStores';
import { SharedResource } from '../SharedResource';

const READING_INTERVAL_MS = 250;

/** A sample older than this is withdrawn, so that it is never shown as live. */
export const COMPASS_TIMEOUT_MS = 2000;
export const COURSE_TIMEOUT_MS = 5000;

export type HeadingStatus =
  /** There is no consumer, or the first sample has not arrived yet. */
  | 'idle'
  | 'compass'
  /** The compass delivers no samples. */
  | 'stalled'
  /** The phone has no compass, and the heading is the direction of travel. */
  | 'gpsCourse'
  /** The phone has no compass, and is at rest or has no usable fix. */
  | 'noCourse';

/** The app's one source of heading. Screens use `useHeading` or `useTrueAttitude`. */
export class HeadingStore {
  status: HeadingStatus = 'idle';
  /** For text: whole degrees, updated 4 times a second. Null when there is no live heading. */
  reading: Heading | null = null;
  /** Null unless `status` is `compass`. */
  calibration: CalibrationState | null = null;
  /** The last finding, kept after the sensor stops. Null until it has run. */
  lastCalibration: CalibrationState | 'noCompass' | null = null;
  /** Where the rear camera points, rounded and updated like `reading`. Null without a true attitude. */
  cameraDirection: SkyDirection | null = null;
  /** Runs the orientation sensor and the location watch while acquired. */
  readonly watch = new SharedResource(() => this.startWatch());
  private sample: HeadingSample | null = null;
  private updatedAtMs = 0;
  private cancelTimer: Unsubscribe | null = null;
  private readonly samples = new EventEmitter<HeadingSample | null>();
  private attitudeFilter = new AttitudeFilter();
  private calibrationMonitor = new CalibrationMonitor();

  constructor(
    private readonly stores: Pick<AppStores, 'services' | 'location'>,
  ) {
    makeObservable<this, 'publishSample' | 'updateReading'>(this, {
      status: observable,
      reading: observableStruct,
      calibration: observable,
      lastCalibration: observable,
      cameraDirection: observableStruct,
      // Each sensor sample reads it outside a reaction.
      geomagneticField: computed({ keepAlive: true }),
      publishSample: action,
      updateReading: action,
    });
  }

  /** The modelled field at the last known position, or null when there is none. */
  get geomagneticField(): GeomagneticField | null {
    const { location, services } = this.stores;
    return location.lastFix === null
      ? null
      : computeGeomagneticField(location.lastFix, services.clock.getNowMs());
  }

  /**
   * Delivers the current sample and then every new one, with null for no live
   * heading. It does not start the sensor: see `watch`.
   */
  subscribeToSamples(
    listener: (sample: HeadingSample | null) => void,
  ): Unsubscribe {
    listener(this.sample);
    return this.samples.subscribe(listener);
  }

  get isCompassAbsent(): boolean {
    return this.status === 'gpsCourse' || this.status === 'noCourse';
  }

  private startWatch(): Unsubscribe {
    const { location, services } = this.stores;
    this.attitudeFilter = new AttitudeFilter();
    this.calibrationMonitor = new CalibrationMonitor();
    this.updatedAtMs = services.clock.getMonotonicMs();
    const subscriptions = [
      location.acquire('instrument'),
      location.subscribeToFixes((fix) => this.handleFix(fix)),
      services.orientation.watchOrientation(
        (sample) => this.handleOrientation(sample),
        () => this.publishSample('noCourse', null),
      ),
    ];
    this.scheduleTick();
    return () => {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      this.cancelTimer?.();
      this.publishSample('idle', null);
    };
  }

  private handleOrientation(orientation: OrientationSample): void {
    const timeMs = this.stores.services.clock.getMonotonicMs();
    const field = this.geomagneticField;
    const attitude = this.attitudeFilter.addSample(
      orientation.attitude,
      timeMs,
    );
    this.publishSample(
      'compass',
      createCompassSample(attitude, field?.declinationDeg ?? null),
      this.calibrationMonitor.addSample(
        orientation,
        field?.strengthUt ?? null,
        timeMs,
      ),
    );
  }

  private handleFix(fix: LocationFix): void {
    if (this.isCompassAbsent) {
      const sample = createCourseSample(
        fix,
        this.stores.services.clock.getNowMs(),
      );
      this.publishSample(sample === null ? 'noCourse' : 'gpsCourse', sample);
    }
  }

  private scheduleTick(): void {
    this.cancelTimer = this.stores.services.clock.setTimeout(() => {
      this.scheduleTick();
      this.expireSample();
      this.updateReading();
    }, READING_INTERVAL_MS);
  }

  private expireSample(): void {
    const ageMs =
      this.stores.services.clock.getMonotonicMs() - this.updatedAtMs;
    const timeoutMs = this.isCompassAbsent
      ? COURSE_TIMEOUT_MS
      : COMPASS_TIMEOUT_MS;
    if (ageMs >= timeoutMs) {
      this.publishSample(this.isCompassAbsent ? 'noCourse' : 'stalled', null);
    }
  }

  private publishSample(
    status: HeadingStatus,
    sample: HeadingSample | null,
    calibration: CalibrationState | null = null,
  ): void {
    this.status = status;
    this.calibration = calibration;
    this.lastCalibration = this.isCompassAbsent
      ? 'noCompass'
      : (calibration ?? this.lastCalibration);
    this.sample = sample;
    this.updatedAtMs = this.stores.services.clock.getMonotonicMs();
    // The label must not lag behind the dial when the heading starts, ends or changes reference.
    if (sample?.north !== this.reading?.north) {
      this.updateReading();
    }
    this.samples.emit(sample);
  }

  private updateReading(): void {
    this.reading = this.sample === null ? null : roundHeading(this.sample);
    const attitude = this.sample?.trueAttitude;
    this.cameraDirection = attitude
      ? roundSkyDirection(computeCameraDirection(attitude))
      : null;
  }
}
