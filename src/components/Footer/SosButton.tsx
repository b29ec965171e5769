import { observer } from 'mobx-react-lite';
import Animated from 'react-native-reanimated';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useHoldGesture } from '../../hooks/useHoldGesture';
import { useStores } from '../../hooks/useStores';
import { openRoute } from '../../navigation/openRoute';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { AppText } from '../AppText';
import { FooterButton } from './FooterButton';

/** A tap opens Get help. With Pro, a hold starts the signal. */
export const SosButton = observer(function SosButton() {
  const styles = useStyles();
  const { entitlement, sos } = useStores();
  const navigation = useAppNavigation();
  // `openRoute` would close a guide or Retrace that was opened from Get help.
  const openGetHelp = () => navigation.navigate('GetHelp');
  const { touchableProps, fillStyle } = useHoldGesture({
    actionLabel: 'Start SOS',
    onComplete: () => {
      sos.startSignal();
      openRoute(navigation, 'Sos');
    },
    onTap: openGetHelp,
  });

  return (
    <FooterButton
      aria-label="Get help"
      backgroundColor="danger"
      {...(entitlement.hasPro ? touchableProps : { onPress: openGetHelp })}
    >
      <Animated.View style={[styles.fill, fillStyle]} />
      <AppText variant="heading" color="onDanger">
        SOS
      </AppText>
      <AppText variant="caption" color="onDanger" style={styles.caption}>
        {entitlement.hasPro && !sos.isRunning ? 'hold' : 'help'}
      </AppText>
    </FooterButton>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  fill: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    backgroundColor: colors.backdrop,
  },
  caption: { marginTop: -3 },
}));
