import { observer } from 'mobx-react-lite';
import { formatFixAge } from '../../domain/coordinates/positionText';
import {
  isStaleFix,
  MAX_ACCURACY_M,
  type LocationFix,
} from '../../domain/geodesy/LocationFix';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { useStores } from '../../hooks/useStores';
import { Chip, ChipRow } from '../Chip';

/** The accuracy, age and elevation of `fix`, and its datum where that fits the line. */
export const FixChips = observer(function FixChips({
  fix,
}: {
  fix: LocationFix;
}) {
  const { preferences, time } = useStores();
  const isCompact = useIsCompactLayout();
  const { formatter } = preferences;
  const accuracy = formatter.formatAccuracy(fix.accuracyM);
  const age = formatFixAge(fix, time.nowMs);
  const isStale = isStaleFix(fix, time.nowMs);

  return (
    <ChipRow>
      {fix.accuracyM > MAX_ACCURACY_M ? (
        <Chip
          icon="crosshairs-question"
          label={`Poor · ${accuracy}`}
          tone="warning"
        />
      ) : (
        <Chip
          icon="crosshairs-gps"
          label={accuracy}
          tone={isStale ? 'neutral' : 'success'}
        />
      )}
      {isStale ? (
        <Chip
          icon="clock-alert-outline"
          label={`Stale · ${age}`}
          tone="warning"
        />
      ) : (
        <Chip icon="clock-outline" label={age} />
      )}
      {fix.altM !== null && (
        <Chip
          icon="image-filter-hdr-outline"
          label={formatter.formatLength(fix.altM).text}
        />
      )}
      {!isCompact && !isStale && <Chip label="WGS 84" />}
    </ChipRow>
  );
});
