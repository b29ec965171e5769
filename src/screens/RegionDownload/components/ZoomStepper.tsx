import { View } from 'react-native';
import { Figure } from '../../../components/Figure';
import { IconButton } from '../../../components/IconButton';
import {
  MAX_REGION_ZOOM,
  MIN_REGION_ZOOM,
} from '../../../domain/map/regionRules';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { RADIUS, SPACING } from '../../../theme/metrics';

interface ZoomStepperProps {
  label: string;
  zoom: number;
  onChange(zoom: number): void;
}

export function ZoomStepper({ label, zoom, onChange }: ZoomStepperProps) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <View aria-live="polite" style={styles.figure}>
        <Figure label={label} value={`Zoom ${zoom}`} />
      </View>
      <View style={styles.buttons}>
        <IconButton
          icon="minus"
          label={`${label}: zoom out`}
          isDisabled={zoom === MIN_REGION_ZOOM}
          onPress={() => onChange(zoom - 1)}
        />
        <IconButton
          icon="plus"
          label={`${label}: zoom in`}
          isDisabled={zoom === MAX_REGION_ZOOM}
          onPress={() => onChange(zoom + 1)}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: SPACING.md,
  },
  figure: { flex: 1 },
  buttons: {
    flexDirection: 'row',
    borderRadius: RADIUS.round,
    backgroundColor: colors.surfaceMuted,
  },
}));
