import { observer } from 'mobx-react-lite';
import { Banner } from '../../../components/Banner';
import { Chip, ChipRow } from '../../../components/Chip';
import { useStores } from '../../../hooks/useStores';
import type { ForecastCache } from '../../../storage/records/forecast';
import {
  FAILURE_MESSAGES,
  formatUpdateStamp,
  getTargetName,
} from './forecastTexts';

/** The age of the forecast, and any reason not to rely on it. */
export const ForecastNotices = observer(function ForecastNotices({
  cache,
}: {
  cache: ForecastCache;
}) {
  const { device, forecast, location, preferences, time } = useStores();
  const { distanceM, failedRequest, pendingTarget } = forecast;
  const stamp = formatUpdateStamp(cache.fetchedAt, time.coarseNowMs);
  const origin =
    location.status === 'live' ? 'you' : 'your last known position';
  return (
    <>
      <ChipRow>
        <Chip
          icon={device.isOnline ? 'cloud-check-outline' : 'cloud-off-outline'}
          label={device.isOnline ? stamp : `Offline · ${stamp}`}
          tone={forecast.isStale ? 'warning' : 'success'}
        />
        {pendingTarget && (
          <Chip
            icon="cloud-download-outline"
            label={
              pendingTarget.destination
                ? `Downloading ${pendingTarget.destination.name}…`
                : 'Updating…'
            }
          />
        )}
      </ChipRow>
      {failedRequest && (
        <Banner
          icon="cloud-alert-outline"
          title={
            forecast.findCache(failedRequest.target)
              ? 'Could not update the forecast'
              : `Could not download ${getTargetName(failedRequest.target)}`
          }
          message={FAILURE_MESSAGES[failedRequest.failure]}
        />
      )}
      {forecast.isFarAway && distanceM !== null && (
        <Banner
          icon="map-marker-distance"
          title="Not the weather where you are"
          message={`This forecast is for a place ${preferences.formatter.formatDistance(distanceM).text} from ${origin}.`}
        />
      )}
    </>
  );
});
