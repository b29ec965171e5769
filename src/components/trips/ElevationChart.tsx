import { observer } from 'mobx-react-lite';
import {
  findHighestSample,
  findLowestSample,
  findNearestSample,
  type ProfileSample,
} from '../../domain/track/elevationProfile';
import { useStores } from '../../hooks/useStores';
import { getElement } from '../../utils/arrays';
import type { UnitSystem } from '../../utils/Formatter';
import { formatNumber } from '../../utils/numbers';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { CardHeader } from '../CardHeader';
import { computeAxisTicks } from '../charts/computeAxisTicks';
import { LineChart, type AxisTick, type ChartPoint } from '../charts/LineChart';
import { SectionLabel } from '../SectionLabel';
import { LENGTH_UNITS, selectLengthUnit } from './lengthUnits';

const CHART_HEIGHT = 128;

interface ElevationChartProps {
  profile: readonly ProfileSample[];
  selectedSample: ProfileSample;
  onSelect(sample: ProfileSample): void;
}

function toChartPoint({ distanceM, altM }: ProfileSample): ChartPoint {
  return { x: distanceM, y: altM };
}

function createDistanceTicks(distanceM: number, units: UnitSystem): AxisTick[] {
  const { symbol, lengthM } = selectLengthUnit(units, distanceM);
  return computeAxisTicks(0, distanceM / lengthM, 5, 1)
    .filter((tick) => tick * lengthM <= distanceM)
    .map((tick, index, ticks) => ({
      value: tick * lengthM,
      label:
        formatNumber(tick) + (index === ticks.length - 1 ? ` ${symbol}` : ''),
    }));
}

function createElevationTicks(
  minAltM: number,
  maxAltM: number,
  units: UnitSystem,
): AxisTick[] {
  const { lengthM } = LENGTH_UNITS[units].short;
  return computeAxisTicks(minAltM / lengthM, maxAltM / lengthM, 4, 10).map(
    (tick) => ({
      value: tick * lengthM,
      label: formatNumber(tick),
    }),
  );
}

export const ElevationChart = observer(function ElevationChart({
  profile,
  selectedSample,
  onSelect,
}: ElevationChartProps) {
  const { formatter } = useStores().preferences;
  const { distanceM } = getElement(profile, profile.length - 1);
  const minAltM = findLowestSample(profile).altM;
  const maxAltM = findHighestSample(profile).altM;
  const selectionText = `${formatter.formatLength(selectedSample.altM).text} at ${formatter.formatDistance(selectedSample.distanceM).text}`;
  return (
    <Card>
      <CardHeader>
        <SectionLabel>Elevation</SectionLabel>
        <AppText variant="captionStrong">{selectionText}</AppText>
      </CardHeader>
      <LineChart
        label={`Elevation chart, between ${formatter.formatLength(minAltM).text} and ${formatter.formatLength(maxAltM).text}`}
        segments={[profile.map(toChartPoint)]}
        xDomain={[0, distanceM]}
        xTicks={createDistanceTicks(distanceM, formatter.units)}
        yTicks={createElevationTicks(minAltM, maxAltM, formatter.units)}
        color="accent"
        height={CHART_HEIGHT}
        marker={toChartPoint(selectedSample)}
        markerText={selectionText}
        onScrub={(scrubbedDistanceM) =>
          onSelect(findNearestSample(profile, scrubbedDistanceM))
        }
      />
    </Card>
  );
});
