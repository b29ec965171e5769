import { observer } from 'mobx-react-lite';
import { formatByteFigure } from '../../../components/regions/formatByteFigure';
import { useFreeSpaceBytes } from '../../../components/regions/useFreeSpaceBytes';
import { TotalCard } from '../../../components/TotalCard';
import { useStores } from '../../../hooks/useStores';
import { formatBytes, formatCount } from '../../../utils/numbers';

export const StorageSummary = observer(function StorageSummary() {
  const { regions } = useStores();
  const freeSpaceBytes = useFreeSpaceBytes();
  const countText = formatCount(regions.sortedRegions.length, 'map');
  return (
    <TotalCard
      {...formatByteFigure(regions.totalSizeBytes)}
      caption={
        freeSpaceBytes === null
          ? countText
          : `${countText} · ${formatBytes(freeSpaceBytes)} free`
      }
    />
  );
});
