import { observer } from 'mobx-react-lite';
import { StyleSheet } from 'react-native';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useStores } from '../../hooks/useStores';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { Card } from '../Card';
import { Columns } from '../Columns';
import { IconBadge } from '../IconBadge';
import { ListRow } from '../ListRow';
import { showToast } from '../ToastHost';
import { describeSubscription } from './describeSubscription';
import { OUTCOME_NOTICES } from './outcomeNotices';

export const SubscriptionCard = observer(function SubscriptionCard() {
  const { entitlement, services, time } = useStores();
  const navigation = useAppNavigation();
  const { accessState, unpaidState } = entitlement;
  const { icon, tone, title, detail } = describeSubscription(
    entitlement.entitlement,
    time.coarseNowMs,
  );

  async function restorePurchases(): Promise<void> {
    const notice = OUTCOME_NOTICES[await entitlement.restorePurchases()];
    showToast(`${notice.title}. ${notice.message}`, notice.tone);
  }

  return (
    <Card style={styles.card}>
      <ListRow
        title={title}
        detail={detail}
        leading={<IconBadge icon={icon} tone={tone} />}
      />
      {unpaidState && <Banner {...OUTCOME_NOTICES[unpaidState]} />}
      {accessState !== 'active' && (
        <Button
          label={accessState === 'free' ? 'Upgrade to Pro' : 'Renew Pro'}
          onPress={() => navigation.navigate('Paywall')}
        />
      )}
      <Columns>
        {(accessState !== 'free' || unpaidState !== null) && (
          <Button
            label="Manage"
            icon="open-in-new"
            variant="secondary"
            onPress={() =>
              services.links.openUrl(services.billing.managementUrl)
            }
          />
        )}
        <Button
          label="Restore"
          icon="restore"
          variant="secondary"
          onPress={restorePurchases}
        />
      </Columns>
    </Card>
  );
});

const styles = StyleSheet.create({ card: { paddingTop: 0 } });
