import { observer } from 'mobx-react-lite';
import { Banner } from '../../../components/Banner';
import { describeStorm, STORM_TITLE } from '../../../domain/alerts/stormAlert';
import { useStores } from '../../../hooks/useStores';

/** The current warning, or else the last one until its episode ends. */
export const StormBanner = observer(function StormBanner() {
  const { preferences, pressure, time } = useStores();
  const { formatter } = preferences;
  const { storm } = pressure.assessment;
  const lastStormMs = pressure.getLastStormMs(time.coarseNowMs);
  if (storm !== null) {
    return (
      <Banner
        tone="danger"
        icon="weather-lightning-rainy"
        title={STORM_TITLE}
        message={describeStorm(storm, formatter)}
      />
    );
  }
  return lastStormMs === null ? null : (
    <Banner
      icon="weather-lightning-rainy"
      title={`Pressure was falling fast at ${formatter.formatTime(lastStormMs)}`}
      message="The storm may still be on its way."
    />
  );
});
