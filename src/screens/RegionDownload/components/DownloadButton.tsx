import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { Banner, type Notice } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { RenameSheet } from '../../../components/sheets/RenameSheet';
import {
  findExceededLimit,
  MAX_REGION_AREA_KM2,
  STORAGE_RESERVE_BYTES,
  type RegionLimit,
} from '../../../domain/map/regionRules';
import { useStores } from '../../../hooks/useStores';
import type { Formatter } from '../../../utils/Formatter';
import { formatBytes } from '../../../utils/numbers';
import type { RegionSelection } from '../RegionSelection';

const OFFLINE_NOTICE: Notice = {
  icon: 'cloud-off-outline',
  title: 'Connect to download',
  message: 'Maps need Wi-Fi or mobile data once.',
};

function describeLimit(limit: RegionLimit, formatter: Formatter): Notice {
  switch (limit) {
    case 'area':
      return {
        icon: 'arrow-collapse-all',
        title: 'This area is too large',
        message: `Shrink the box to ${formatter.formatArea(MAX_REGION_AREA_KM2).text} or less.`,
      };
    case 'latitude':
      return {
        icon: 'earth',
        title: 'The box is too near the pole',
        message: 'Maps end at 85° north and south.',
      };
    case 'longitude':
      return {
        icon: 'earth',
        title: 'The box crosses the edge of the map',
        message: 'At the 180° line, download each side as its own area.',
      };
    case 'storage':
      return {
        icon: 'database-alert-outline',
        title: 'Not enough storage',
        message: `Make room: ${formatBytes(STORAGE_RESERVE_BYTES)} must stay free.`,
      };
  }
}

interface DownloadButtonProps {
  initialName: string;
  selection: RegionSelection;
  availableBytes: number | null;
  onQueued(regionId: string): void;
}

/** Asks for a name and queues the download, or says why it cannot start. */
export const DownloadButton = observer(function DownloadButton({
  initialName,
  selection,
  availableBytes,
  onQueued,
}: DownloadButtonProps) {
  const { device, preferences, regions } = useStores();
  const [isNameSheetVisible, setIsNameSheetVisible] = useState(false);
  const limit = findExceededLimit(selection.extent, availableBytes);
  const notice = device.isOnline
    ? limit && describeLimit(limit, preferences.formatter)
    : OFFLINE_NOTICE;

  async function queueDownload(name: string): Promise<void> {
    onQueued(await regions.addRegion(name, selection.extent));
  }

  return (
    <>
      {notice ? (
        <Banner {...notice} />
      ) : (
        <Button
          label="Download"
          icon="download-outline"
          onPress={() => setIsNameSheetVisible(true)}
        />
      )}
      <RenameSheet
        title="Name this area"
        initialName={initialName}
        saveLabel="Start download"
        isVisible={isNameSheetVisible}
        onClose={() => setIsNameSheetVisible(false)}
        onSave={queueDownload}
      />
    </>
  );
});
