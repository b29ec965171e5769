import { observer } from 'mobx-react-lite';
import { Banner } from '../../../components/Banner';
import { describeSubscription } from '../../../components/subscription/describeSubscription';
import { OUTCOME_NOTICES } from '../../../components/subscription/outcomeNotices';
import { useStores } from '../../../hooks/useStores';

/** Tells a user who has already subscribed why the paywall shows. */
export const LapseBanner = observer(function LapseBanner() {
  const { entitlement, time } = useStores();
  if (entitlement.unpaidState !== null) {
    return <Banner {...OUTCOME_NOTICES[entitlement.unpaidState]} />;
  }
  if (entitlement.accessState === 'free') {
    return null;
  }
  const { icon, title, detail } = describeSubscription(
    entitlement.entitlement,
    time.coarseNowMs,
  );
  return <Banner icon={icon} title={title} message={detail} />;
});
