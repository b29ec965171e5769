import { computed, makeObservable } from 'mobx';
import { COORDINATE_FORMATS } from '../domain/coordinates/CoordinateFormat';
import { RecordRepository } from '../storage/RecordRepository';
import { SETTINGS_RECORD, type Settings } from '../storage/records/settings';
import { Formatter } from '../utils/Formatter';
import type { AppStores } from './AppStores';

export class PreferencesStore {
  private readonly repository: RecordRepository<Settings>;

  constructor(private readonly stores: Pick<AppStores, 'database' | 'device'>) {
    this.repository = new RecordRepository(stores.database, SETTINGS_RECORD);
    makeObservable(this, { settings: computed, formatter: computed });
  }

  get settings(): Settings {
    return this.repository.value ?? this.getDefaultSettings();
  }

  get formatter(): Formatter {
    return new Formatter(
      this.settings.units,
      this.stores.device.locale.uses24HourClock,
    );
  }

  load(): Promise<void> {
    return this.repository.load();
  }

  updateSettings(changes: Partial<Settings>): Promise<boolean> {
    return this.repository.save({ ...this.settings, ...changes });
  }

  /** Returns to the defaults without showing the introduction again. */
  resetSettings(): Promise<boolean> {
    return this.repository.save({
      ...this.getDefaultSettings(),
      hasSeenIntroduction: true,
    });
  }

  private getDefaultSettings(): Settings {
    return {
      units: this.stores.device.locale.usesMetricSystem ? 'metric' : 'imperial',
      coordOrder: [...COORDINATE_FORMATS],
      strobeOn: true,
      soundOn: true,
      theme: 'system',
      batterySaverOn: false,
      hasSeenIntroduction: false,
    };
  }
}
