import { observer } from 'mobx-react-lite';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { LoadingState } from '../../../components/LoadingState';
import { useLocationNotice } from '../../../components/permissions/useLocationNotice';
import { useStores } from '../../../hooks/useStores';
import { FAILURE_MESSAGES } from './forecastTexts';

/** Explains why no forecast has been downloaded. */
export const MissingForecast = observer(function MissingForecast({
  onChooseTarget,
}: {
  onChooseTarget(): void;
}) {
  const { device, forecast } = useStores();
  const { failedRequest, pendingTarget, userTarget } = forecast;
  const locationNotice = useLocationNotice(
    'Backbearing uses your rough position to get the forecast for where you are.',
  );

  if (!device.isOnline) {
    return (
      <EmptyState
        icon="cloud-off-outline"
        title="Connect once to download a forecast"
        message="Seven days of weather then stay on your phone, with or without signal."
      />
    );
  }
  if (failedRequest) {
    return (
      <EmptyState
        tone="warning"
        icon="cloud-alert-outline"
        title="Could not download the forecast"
        message={FAILURE_MESSAGES[failedRequest.failure]}
        action={{
          label: 'Try again',
          onPress: () => forecast.selectTarget(failedRequest.target),
        }}
      />
    );
  }
  if (!pendingTarget && !userTarget && locationNotice) {
    return (
      <>
        <EmptyState {...locationNotice} />
        <Button
          label="Choose a saved place"
          icon="map-marker-outline"
          variant="secondary"
          onPress={onChooseTarget}
        />
      </>
    );
  }
  return <LoadingState label="Downloading the forecast" />;
});
