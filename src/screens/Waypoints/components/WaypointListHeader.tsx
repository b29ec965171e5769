import { observer } from 'mobx-react-lite';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../../components/Banner';
import { useLocationNotice } from '../../../components/permissions/useLocationNotice';
import { SearchField } from '../../../components/SearchField';
import { SectionLabel } from '../../../components/SectionLabel';
import { useStores } from '../../../hooks/useStores';
import { SPACING } from '../../../theme/metrics';
import { formatCount } from '../../../utils/numbers';

const MIN_SEARCHABLE_COUNT = 9;

interface WaypointListHeaderProps {
  listedCount: number;
  isSortedByDistance: boolean;
  query: string;
  onChangeQuery(query: string): void;
}

export const WaypointListHeader = observer(function WaypointListHeader({
  listedCount,
  isSortedByDistance,
  query,
  onChangeQuery,
}: WaypointListHeaderProps) {
  const savedCount = useStores().waypoints.repository.items.length;
  const notice = useLocationNotice(
    'Backbearing uses GPS to show how far away each waypoint is.',
  );
  const order = isSortedByDistance ? 'nearest first' : 'A to Z';
  return (
    <View style={styles.header}>
      {notice && <Banner {...notice} />}
      {(savedCount >= MIN_SEARCHABLE_COUNT || query !== '') && (
        <SearchField
          label="Search by name"
          placeholder="Search by name"
          value={query}
          onChangeText={onChangeQuery}
        />
      )}
      {listedCount > 0 && (
        <SectionLabel>{`${formatCount(listedCount, 'waypoint')} · ${order}`}</SectionLabel>
      )}
    </View>
  );
});

const styles = StyleSheet.create({ header: { gap: SPACING.md } });
