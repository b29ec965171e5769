import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { openRoute } from '../../../navigation/openRoute';
import { createThemedStyles } from '../../../theme/createThemedStyles';

/** Comes before the offer, because whoever opens SOS may be in danger. */
export function FreeHelpCard() {
  const navigation = useAppNavigation();
  return (
    <Card style={useStyles().card}>
      <AppText role="heading" variant="heading" color="dangerText">
        In danger? These are free.
      </AppText>
      <Button
        label="Call or text for help"
        icon="phone"
        variant="danger"
        onPress={() => openRoute(navigation, 'GetHelp')}
      />
      <Button
        label="Other ways to signal"
        icon="whistle-outline"
        variant="secondary"
        onPress={() =>
          navigation.navigate('FirstAidGuide', { guideId: 'distressSignals' })
        }
      />
      <AppText variant="caption">
        To flash SOS by hand, tap Light below, then cover and uncover it: three
        short, three long, three short.
      </AppText>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { borderColor: colors.danger, backgroundColor: colors.dangerSurface },
}));
