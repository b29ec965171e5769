import {
  compareStructural,
  makeObservable,
  observableRef,
  reaction,
} from 'mobx';
import type { LocationFix } from '../domain/geodesy/LocationFix';
import { shouldReplaceFix } from '../domain/geodesy/shouldReplaceFix';
import {
  createCheckInSection,
  createPositionSection,
} from '../domain/widgets/snapshotSections';
import type { WidgetSnapshot } from '../domain/widgets/WidgetSnapshot';
import type { Unsubscribe } from '../utils/EventEmitter';
import { logError } from '../utils/logError';
import { SerialQueue } from '../utils/SerialQueue';
import { MS_PER_MINUTE } from '../utils/timeConstants';
import type { AppStores } from './AppStores';

/** iOS limits how often a background app can reload a widget. */
const POSITION_PUBLISH_INTERVAL_MS = 5 * MS_PER_MINUTE;
export const PUBLISH_RETRY_DELAY_MS = 10_000;

type Dependencies = Pick<
  AppStores,
  'services' | 'device' | 'preferences' | 'location' | 'checkIn' | 'medicalId'
>;

/** Publishes each section of the widget snapshot at launch and when it changes. */
export class WidgetStore {
  private sampledFix: LocationFix | null = null;
  private readonly queue = new SerialQueue();

  constructor(private readonly stores: Dependencies) {
    makeObservable<this, 'sampledFix'>(this, { sampledFix: observableRef });
  }

  start(): void {
    const { checkIn, medicalId, preferences } = this.stores;
    this.startFixSampling();
    this.startPublishing(
      'checkIn',
      () => checkIn.running && createCheckInSection(checkIn.running),
    );
    this.startPublishing(
      'position',
      () =>
        this.sampledFix &&
        createPositionSection(
          this.sampledFix,
          preferences.settings.coordOrder,
          preferences.formatter,
        ),
    );
    this.startPublishing('medicalId', () => medicalId.lockScreenSummary);
  }

  private startFixSampling(): void {
    const { device, location } = this.stores;
    reaction(
      () => location.lastFix,
      (fix) => {
        if (
          fix === null ||
          shouldReplaceFix(this.sampledFix, fix, POSITION_PUBLISH_INTERVAL_MS)
        ) {
          this.sampledFix = fix;
        }
      },
    );
    // The widgets become visible when the user leaves the app.
    reaction(
      () => device.isForeground,
      () => {
        this.sampledFix = location.lastFix;
      },
      { fireImmediately: true },
    );
  }

  /** While `getSection` returns undefined, the widget keeps its stored section. */
  private startPublishing<Name extends keyof WidgetSnapshot>(
    name: Name,
    getSection: () => WidgetSnapshot[Name] | undefined,
  ): void {
    const { clock, widgets } = this.stores.services;
    let cancelRetry: Unsubscribe | null = null;

    const enqueuePublication = () =>
      void this.queue.enqueue(async () => {
        cancelRetry?.();
        try {
          const section = getSection();
          if (section !== undefined) {
            await widgets.publishSection(name, section);
          }
        } catch (error) {
          logError(`Publishing widget section ${name}`, error);
          cancelRetry = clock.setTimeout(
            enqueuePublication,
            PUBLISH_RETRY_DELAY_MS,
          );
        }
      });

    reaction(getSection, enqueuePublication, {
      equals: compareStructural,
      fireImmediately: true,
    });
  }
}
