import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { Banner } from '../../../components/Banner';
import { Chip, ChipRow } from '../../../components/Chip';
import { Hint } from '../../../components/Hint';
import { TripFigures } from '../../../components/trips/TripFigures';
import { formatTripStart } from '../../../components/trips/tripFormat';
import { useTrackOverview } from '../../../components/trips/useTrackOverview';
import {
  findHighestSample,
  type ProfileSample,
} from '../../../domain/track/elevationProfile';
import { useStores } from '../../../hooks/useStores';
import type { Trip } from '../../../storage/records/trip';
import { ElevationChart } from './ElevationChart';
import { TripMap } from './TripMap';

export const TripOverview = observer(function TripOverview({
  trip,
}: {
  trip: Trip;
}) {
  const { preferences, time } = useStores();
  const overview = useTrackOverview(trip.id);
  const [scrubbedSample, setScrubbedSample] = useState<ProfileSample | null>(
    null,
  );
  const profile = overview?.profile ?? [];
  const selectedSample =
    profile.length < 2 ? null : (scrubbedSample ?? findHighestSample(profile));

  return (
    <>
      <ChipRow>
        <Chip
          icon="calendar-blank-outline"
          label={formatTripStart(trip, preferences.formatter, time.coarseNowMs)}
        />
      </ChipRow>
      {overview && overview.pointCount < trip.pointCount && (
        <Banner
          icon="database-alert-outline"
          title="Part of this track could not be opened"
          message="The rest is shown and can be exported. The totals cover the whole trip."
        />
      )}
      <TripMap
        overview={overview}
        highlightedPosition={selectedSample?.position}
      />
      <TripFigures trip={trip} />
      {selectedSample && (
        <ElevationChart
          profile={profile}
          selectedSample={selectedSample}
          onSelect={setScrubbedSample}
        />
      )}
      {overview && !selectedSample && (
        <Hint icon="chart-areaspline">
          This trip has no elevations to chart.
        </Hint>
      )}
    </>
  );
});
