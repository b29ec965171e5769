import { useAppNavigation } from '../../hooks/useAppNavigation';
import { openRoute } from '../../navigation/openRoute';
import { AppText } from '../AppText';
import { FooterButton } from './FooterButton';

export function SosButton() {
  const navigation = useAppNavigation();
  return (
    <FooterButton
      aria-label="Get help"
      backgroundColor="danger"
      onPress={() => openRoute(navigation, 'GetHelp')}
    >
      <AppText variant="heading" color="onDanger">
        SOS
      </AppText>
    </FooterButton>
  );
}
