import { observer } from 'mobx-react-lite';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import type { MapController } from '../../../components/map/MapController';
import { Touchable } from '../../../components/Touchable';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { getFloatingShadow } from '../../../theme/getFloatingShadow';
import { MIN_TOUCH_SIZE, RADIUS } from '../../../theme/metrics';

/** Its arrow always points to true north on the map. */
export const NorthButton = observer(function NorthButton({
  controller,
}: {
  controller: MapController;
}) {
  const styles = useStyles();
  const rotate = `${-controller.camera.bearingDeg}deg`;
  return (
    <Touchable
      aria-label={controller.isNorthUp ? 'Turn map as I turn' : 'North up'}
      style={[styles.button, controller.isHeadingUp && styles.headingUpButton]}
      onPress={() => controller.toggleOrientation()}
    >
      <View style={[styles.needle, { transform: [{ rotate }] }]}>
        <AppText variant="badge" style={styles.letter}>
          N
        </AppText>
        <Icon name="navigation" color="dangerText" />
      </View>
    </Touchable>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    backgroundColor: colors.surface,
    boxShadow: getFloatingShadow(colors),
  },
  headingUpButton: { borderWidth: 3, borderColor: colors.accent },
  needle: { alignItems: 'center' },
  letter: { marginBottom: -3 },
}));
