import { View, type ViewProps } from 'react-native';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { RADIUS } from '../../theme/metrics';

/** A card that clips a map within a screen. */
export function MapFrame({ style, ...viewProps }: ViewProps) {
  const styles = useStyles();
  return <View style={[styles.frame, style]} {...viewProps} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceMuted,
  },
}));
