import { action, makeObservable, observable, observableRef } from 'mobx';
import type { PressureError } from '../../services/PressureSensor';
import type { Unsubscribe } from '../../utils/EventEmitter';
import type { AppStores } from '../AppStores';
import { SharedResource } from '../SharedResource';
import { subscribeWhile } from '../subscribeWhile';

/** The sensor reports every second, so an older reading means that it stalled. */
const MAX_READING_AGE_MS = 15_000;

/** The measuring range of phone barometers. A value outside it is a fault. */
const MIN_PRESSURE_HPA = 260;
const MAX_PRESSURE_HPA = 1260;

type Dependencies = Pick<AppStores, 'services' | 'permissions'>;

/** The app's single subscription to the barometer. */
export class PressureWatch {
  error: PressureError | null = null;
  /** The sensor runs while this is acquired and motion access is allowed. */
  readonly resource = new SharedResource(() => this.openSensor());
  private reading: { hPa: number; timeMs: number } | null = null;

  constructor(private readonly stores: Dependencies) {
    makeObservable<this, 'reading' | 'setState'>(this, {
      error: observable,
      reading: observableRef,
      setState: action,
    });
  }

  /** On iOS, starting the sensor would show the system prompt without context. */
  get isAllowed(): boolean {
    const status = this.stores.permissions.getStatus('motion');
    return status !== 'notAsked' && status !== 'denied';
  }

  /** Returns null unless the sensor is delivering. */
  getPressureHpa(nowMs: number): number | null {
    const { reading } = this;
    return reading && Math.abs(nowMs - reading.timeMs) <= MAX_READING_AGE_MS
      ? reading.hPa
      : null;
  }

  private openSensor(): Unsubscribe {
    return subscribeWhile(
      () => this.isAllowed,
      () =>
        this.stores.services.pressure.watchPressure(
          (pressureHpa) => this.handlePressure(pressureHpa),
          (error) => this.setState(null, error),
        ),
    );
  }

  private handlePressure(hPa: number): void {
    if (hPa >= MIN_PRESSURE_HPA && hPa <= MAX_PRESSURE_HPA) {
      const timeMs = this.stores.services.clock.getNowMs();
      this.setState({ hPa, timeMs }, null);
    }
  }

  private setState(
    reading: PressureWatch['reading'],
    error: PressureError | null,
  ): void {
    this.reading = reading;
    this.error = error;
  }
}
