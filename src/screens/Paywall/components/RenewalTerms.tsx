import { AppText } from '../../../components/AppText';
import { LinkRow } from '../../../components/LinkRow';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useStores } from '../../../hooks/useStores';

const STORE_TERMS = {
  ios: {
    text: 'Payment is charged to your Apple Account. The plan renews automatically unless you cancel it in the App Store at least 24 hours before the period ends.',
    url: 'https://www.apple.com/legal/internet-services/itunes/dev/stdeula/',
  },
  android: {
    text: 'Payment is charged to your Google Play account. The plan renews automatically unless you cancel it in Google Play before the period ends.',
    url: 'https://play.google.com/about/play-terms/',
  },
};

export function RenewalTerms() {
  const { billing, device } = useStores().services;
  const navigation = useAppNavigation();
  const { text, url } = STORE_TERMS[device.platform];
  return (
    <>
      <AppText variant="caption" color="textMuted" align="center">
        {text}
      </AppText>
      <ListCard>
        <ListRow
          title="Privacy"
          detail="No account and no analytics"
          onPress={() => navigation.navigate('Privacy')}
        />
        <LinkRow title="Terms of use" url={url} />
        <LinkRow title="Manage subscriptions" url={billing.managementUrl} />
      </ListCard>
    </>
  );
}
