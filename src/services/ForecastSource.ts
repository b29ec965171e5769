import type { Forecast } from '../domain/forecast/Forecast';
import type { LatLon } from '../domain/geodesy/LatLon';

export interface ForecastSource {
  /** Rejects with `ForecastError`. It always settles, because it has a timeout. */
  fetchForecast(position: LatLon): Promise<Forecast>;
}
