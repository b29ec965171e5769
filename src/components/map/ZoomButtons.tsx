import { View } from 'react-native';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { getFloatingShadow } from '../../theme/getFloatingShadow';
import { RADIUS } from '../../theme/metrics';
import { Divider } from '../Divider';
import { IconButton } from '../IconButton';
import type { MapController } from './MapController';

export function ZoomButtons({ controller }: { controller: MapController }) {
  const styles = useStyles();
  return (
    <View style={styles.group}>
      <IconButton
        icon="plus"
        label="Zoom in"
        onPress={() => controller.changeZoom(1)}
      />
      <Divider />
      <IconButton
        icon="minus"
        label="Zoom out"
        onPress={() => controller.changeZoom(-1)}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  group: {
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
    boxShadow: getFloatingShadow(colors),
  },
}));
