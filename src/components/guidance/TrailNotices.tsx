import { observer } from 'mobx-react-lite';
import type { Guidance } from '../../domain/guidance/TrailFollower';
import { useStores } from '../../hooks/useStores';
import { Banner } from '../Banner';

interface TrailNoticesProps {
  guidance: Guidance | null;
  isIncomplete: boolean;
}

export const TrailNotices = observer(function TrailNotices({
  guidance,
  isIncomplete,
}: TrailNoticesProps) {
  const { formatter } = useStores().preferences;
  return (
    <>
      {guidance?.status === 'offTrail' && (
        <Banner
          tone="danger"
          icon="map-marker-alert-outline"
          title={`${formatter.formatDistance(guidance.distanceToTrailM).text} off the trail`}
          message="The arrow points straight at it. Watch for cliffs and water."
        />
      )}
      {guidance?.target.isInGap && guidance.status !== 'arrived' && (
        <Banner
          icon="dots-horizontal"
          title="Gap in the trail"
          message="Nothing was recorded here, so the arrow follows a straight line. Pick a safe way."
        />
      )}
      {isIncomplete && (
        <Banner
          icon="database-alert-outline"
          title="Part of this trail could not be opened"
          message="It may have a gap or end early."
        />
      )}
    </>
  );
});
