import { getBoundsCenter } from '../../domain/map/bounds';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useStores } from '../../hooks/useStores';
import { openRoute } from '../../navigation/openRoute';
import type { MapRegion } from '../../storage/records/mapRegion';
import type { ForecastTarget } from '../../stores/ForecastStore';

export function toForecastTarget({
  id,
  name,
  bounds,
}: MapRegion): ForecastTarget {
  return {
    ...getBoundsCenter(bounds),
    destination: { id: `region:${id}`, name },
  };
}

/** Returns a function that opens Weather with the forecast for the centre of a region. */
export function useOpenRegionForecast(): (region: MapRegion) => void {
  const { forecast } = useStores();
  const navigation = useAppNavigation();
  return function openRegionForecast(region) {
    void forecast.selectTarget(toForecastTarget(region));
    openRoute(navigation, 'Weather');
  };
}
