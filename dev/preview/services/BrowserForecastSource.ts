import type { Forecast } from '../../../src/domain/forecast/Forecast';
import type { LatLon } from '../../../src/domain/geodesy/LatLon';
import { createForecastSource } from '../../../src/platform/createForecastSource';
import { FakeForecastSource } from '../../../test/fakes/FakeForecastSource';

/** The phone's Open-Meteo client. */
export class BrowserForecastSource extends FakeForecastSource {
  /** True under Playwright, so that tests and screenshots send no request. */
  isSimulated = navigator.webdriver;
  private readonly client = createForecastSource();

  override fetchForecast(position: LatLon): Promise<Forecast> {
    const isScripted = this.failure !== null || this.latencyMs > 0;
    return this.isSimulated || isScripted
      ? super.fetchForecast(position)
      : this.client.fetchForecast(position);
  }
}
