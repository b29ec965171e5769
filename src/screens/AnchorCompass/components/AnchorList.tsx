import { observer } from 'mobx-react-lite';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../components/IconButton';
import { ListCard } from '../../../components/ListCard';
import { useStores } from '../../../hooks/useStores';
import type { Anchor } from '../../../storage/records/anchor';
import { SPACING } from '../../../theme/metrics';
import { DestinationRow } from './DestinationRow';

interface AnchorListProps {
  onSelect(anchor: Anchor): void;
  onOpenMenu(anchor: Anchor): void;
}

export const AnchorList = observer(function AnchorList({
  onSelect,
  onOpenMenu,
}: AnchorListProps) {
  const { activeAnchor, sortedAnchors } = useStores().anchors;
  if (sortedAnchors.length === 0) {
    return null;
  }
  return (
    <ListCard>
      {sortedAnchors.map((anchor) => (
        <View key={anchor.id} style={styles.row}>
          <View style={styles.destination}>
            <DestinationRow
              destination={anchor}
              isActive={anchor === activeAnchor}
              onPress={() => onSelect(anchor)}
            />
          </View>
          <IconButton
            icon="dots-vertical"
            label={`Options for ${anchor.name}`}
            onPress={() => onOpenMenu(anchor)}
          />
        </View>
      ))}
    </ListCard>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginRight: -SPACING.md },
  destination: { flex: 1 },
});
