import { observer } from 'mobx-react-lite';
import { StyleSheet, View } from 'react-native';
import { Figure } from '../../../components/Figure';
import { FigureGrid } from '../../../components/FigureGrid';
import { ListCard } from '../../../components/ListCard';
import { ByteFigure } from '../../../components/regions/ByteFigure';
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
          <ByteFigure label="Est. size" byteCount={estimateSizeBytes(extent)} />
          <ByteFigure label="Free space" byteCount={availableBytes} />
        </FigureGrid>
      </View>
      <ZoomRangeRow selection={selection} />
    </ListCard>
  );
});

const styles = StyleSheet.create({
  figures: { paddingVertical: SPACING.md },
});
