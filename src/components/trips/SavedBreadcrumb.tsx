import type { LatLon } from '../../domain/geodesy/LatLon';
import type { TrackOverview } from '../../domain/track/trackOverview';
import { Breadcrumb } from './Breadcrumb';

interface SavedBreadcrumbProps {
  /** Null while loading. */
  overview: TrackOverview | null;
  highlightedPosition?: LatLon;
}

/** The track of a saved trip. */
export function SavedBreadcrumb({
  overview,
  highlightedPosition,
}: SavedBreadcrumbProps) {
  return (
    <Breadcrumb
      lines={overview?.lines ?? []}
      highlightedPosition={highlightedPosition}
      emptyText={overview ? 'No track to show' : 'Opening the track…'}
    />
  );
}
