import { observer } from 'mobx-react-lite';
import { IconBadge } from '../../../components/IconBadge';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { formatHemisphereDegrees } from '../../../domain/coordinates/degrees';
import { useStores } from '../../../hooks/useStores';
import type { Sighting } from '../../../storage/records/sighting';
import type { Formatter } from '../../../utils/Formatter';

/** "You were at", because a picked photo may have been taken elsewhere. */
function formatLocation(
  { lat, lon, accuracyM }: Sighting,
  formatter: Formatter,
): string {
  if (lat === null || lon === null) {
    return 'No location: GPS was off or had no fix.';
  }
  const accuracy =
    accuracyM === null ? '' : ` ${formatter.formatAccuracy(accuracyM)}`;
  return `You were at ${formatHemisphereDegrees({ lat, lon })}${accuracy}`;
}

export const SightingMetadata = observer(function SightingMetadata({
  sighting,
}: {
  sighting: Sighting;
}) {
  const { preferences, time } = useStores();
  const { formatter } = preferences;
  return (
    <ListCard>
      <ListRow
        title={`Checked ${formatter.formatDateTime(Date.parse(sighting.t), time.coarseNowMs)}`}
        detail={formatLocation(sighting, formatter)}
        leading={
          <IconBadge
            tone="neutral"
            icon={
              sighting.lat === null
                ? 'map-marker-off-outline'
                : 'map-marker-outline'
            }
          />
        }
      />
    </ListCard>
  );
});
