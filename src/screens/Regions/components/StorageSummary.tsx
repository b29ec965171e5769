import { observer } from 'mobx-react-lite';
import { Card } from '../../../components/Card';
import { Columns } from '../../../components/Columns';
import { ByteFigure } from '../../../components/regions/ByteFigure';
import { useFreeSpaceBytes } from '../../../components/regions/useFreeSpaceBytes';
import { useStores } from '../../../hooks/useStores';

export const StorageSummary = observer(function StorageSummary() {
  const { regions } = useStores();
  const freeSpaceBytes = useFreeSpaceBytes();
  return (
    <Card>
      <Columns>
        <ByteFigure label="Maps" byteCount={regions.totalSizeBytes} />
        <ByteFigure label="Free space" byteCount={freeSpaceBytes} />
      </Columns>
    </Card>
  );
});
