import { useState, type ReactNode } from 'react';
import {
  findHighestSample,
  type ProfileSample,
} from '../../domain/track/elevationProfile';
import type { TrackOverview } from '../../domain/track/trackOverview';
import { Hint } from '../Hint';
import { ElevationChart } from './ElevationChart';
import { TrackMap, type TrackKind } from './TrackMap';

interface TrackDetailsProps {
  kind: TrackKind;
  /** Null while loading. */
  overview: TrackOverview | null;
  /** The totals, between the map and the chart. */
  children: ReactNode;
}

/** A map and an elevation chart that mark the same point. */
export function TrackDetails({ kind, overview, children }: TrackDetailsProps) {
  const [scrubbedSample, setScrubbedSample] = useState<ProfileSample | null>(
    null,
  );
  const profile = overview?.profile ?? [];
  const selectedSample =
    profile.length < 2 ? null : (scrubbedSample ?? findHighestSample(profile));

  return (
    <>
      <TrackMap
        kind={kind}
        overview={overview}
        highlightedPosition={selectedSample?.position}
      />
      {children}
      {selectedSample && (
        <ElevationChart
          profile={profile}
          selectedSample={selectedSample}
          onSelect={setScrubbedSample}
        />
      )}
      {overview && !selectedSample && (
        <Hint icon="chart-areaspline">{`This ${kind} has no elevations to chart.`}</Hint>
      )}
    </>
  );
}
