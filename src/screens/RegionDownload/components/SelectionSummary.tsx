import { observer } from 'mobx-react-lite';
import { StyleSheet, View } from 'react-native';
import { Figure } from '../../../components/Figure';
import { FigureGrid } from '../../../components/FigureGrid';
import { ListCard } from '../../../components/ListCard';
import { formatByteFigure } from '../../../components/regions/formatByteFigure';
import { UNKNOWN_FIGURE } from '../../../components/trips/tripFormat';
import { computeAreaKm2 } from '../../../domain/map/bounds';
import { estimateSizeBytes } from '../../../domain/map/regionRules';
import { useStores } from '../../../hooks/useStores';
import { SPACING } from '../../../theme/metrics';
import type { RegionSelection } from '../RegionSelection';
import { ZoomRangeRow } from './ZoomRangeRow';

interface SelectionSummaryProps {
  selection: RegionSelection;
  availableBytes: number | null;
}

export const SelectionSummary = observer(function SelectionSummary({
  selection,
  availableBytes,
}: SelectionSummaryProps) {
  const { formatter } = useStores().preferences;
  const { extent } = selection;
  return (
    <ListCard>
      <View style={styles.figures}>
        <FigureGrid>
          <Figure
            label="Area"
            {...formatter.formatArea(computeAreaKm2(extent.bounds))}
          />
          <Figure
            label="Est. size"
            {...formatByteFigure(estimateSizeBytes(extent))}
          />
          <Figure
            label="Free space"
            {...(availableBytes === null
              ? UNKNOWN_FIGURE
              : formatByteFigure(availableBytes))}
          />
        </FigureGrid>
      </View>
      <ZoomRangeRow selection={selection} />
    </ListCard>
  );
});

const styles = StyleSheet.create({
  figures: { paddingVertical: SPACING.md },
});
