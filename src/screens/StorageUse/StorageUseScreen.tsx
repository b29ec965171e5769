import { observer } from 'mobx-react-lite';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Figure } from '../../components/Figure';
import type { HelpTopic } from '../../components/layout/HelpButton';
import { Screen } from '../../components/layout/Screen';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { LoadingState } from '../../components/LoadingState';
import { useFreeSpaceBytes } from '../../components/regions/useFreeSpaceBytes';
import { ITEM_PRESENTATION } from '../../components/userData/itemPresentation';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { openRoute } from '../../navigation/openRoute';
import { ITEM_TYPES, type ItemType } from '../../storage/backup/backupFormat';
import {
  sumStorageBytes,
  type StorageUse,
} from '../../stores/userData/measureStorageUse';
import type { ColorName } from '../../theme/colors';
import { formatBytes, formatCount } from '../../utils/numbers';
import { DeleteMapsButton } from './components/DeleteMapsButton';
import { LegendBadge, StorageBar } from './components/StorageBar';
import { useStorageUse } from './useStorageUse';

const HELP_TOPICS: HelpTopic[] = [
  {
    icon: 'database-outline',
    title: 'What is counted',
    text: 'What you have saved or downloaded, not the app itself. The sizes of trips and routes are close estimates.',
  },
  {
    icon: 'map-outline',
    title: 'Freeing space',
    text: 'Offline maps usually take the most. Delete the areas of past trips, and keep the one you are in.',
  },
];

const ITEM_COLORS: Record<ItemType, ColorName> = {
  mapRegion: 'successText',
  trip: 'accent',
  route: 'warningText',
  sighting: 'dangerText',
  waypoint: 'textMuted',
  anchor: 'text',
};

/** Rounds up, so that a few small records do not read as 0 kB. */
function formatSize(sizeBytes: number): string {
  return formatBytes(Math.ceil(sizeBytes / 1000) * 1000);
}

const StorageDetails = observer(function StorageDetails({
  storageUse,
}: {
  storageUse: StorageUse;
}) {
  const navigation = useAppNavigation();
  const freeSpaceBytes = useFreeSpaceBytes();
  const [value = '', unit] = formatSize(sumStorageBytes(storageUse)).split(' ');
  const rows = ITEM_TYPES.map((type) => ({
    ...ITEM_PRESENTATION[type],
    ...storageUse[type],
    color: ITEM_COLORS[type],
  })).sort((first, second) => second.sizeBytes - first.sizeBytes);

  return (
    <>
      <Card>
        <Figure isLarge label="Your data" value={value} unit={unit} />
        <StorageBar segments={rows} />
        {freeSpaceBytes !== null && (
          <AppText variant="caption" color="textMuted">
            {formatBytes(freeSpaceBytes)} free on this phone
          </AppText>
        )}
      </Card>
      <ListCard>
        {rows.map(
          ({ title, noun, icon, route, color, itemCount, sizeBytes }) => (
            <ListRow
              key={title}
              title={title}
              detail={`${formatCount(itemCount, noun)} · ${formatSize(sizeBytes)}`}
              leading={<LegendBadge color={color} icon={icon} />}
              onPress={() => openRoute(navigation, route)}
            />
          ),
        )}
      </ListCard>
      {storageUse.mapRegion.itemCount > 0 && <DeleteMapsButton />}
    </>
  );
});

export const StorageUseScreen = observer(function StorageUseScreen() {
  const navigation = useAppNavigation();
  const storageUse = useStorageUse();
  return (
    <Screen title="Storage" helpTopics={HELP_TOPICS}>
      {storageUse === 'loading' && <LoadingState label="Measuring your data" />}
      {storageUse === 'failed' && (
        <EmptyState
          icon="database-alert-outline"
          tone="danger"
          title="Could not measure your data"
          message="It is still saved on this phone."
          action={{
            label: 'Try again',
            onPress: () => navigation.replace('StorageUse'),
          }}
        />
      )}
      {typeof storageUse === 'object' && (
        <StorageDetails storageUse={storageUse} />
      )}
    </Screen>
  );
});
