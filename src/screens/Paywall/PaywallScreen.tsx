import { observer } from 'mobx-react-lite';
import { IconBadge } from '../../components/IconBadge';
import { Screen } from '../../components/layout/Screen';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { SectionLabel } from '../../components/SectionLabel';
import { SubscriptionCard } from '../../components/subscription/SubscriptionCard';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useStores } from '../../hooks/useStores';
import { openRoute } from '../../navigation/openRoute';
import { PRO_TOOLS } from '../../navigation/proRoutes';
import { Paywall, PAYWALL_TITLE } from './Paywall';

/** The paywall when no tool was tapped. A subscriber sees the tools instead. */
export const PaywallScreen = observer(function PaywallScreen() {
  const { entitlement } = useStores();
  const navigation = useAppNavigation();

  if (entitlement.accessState !== 'active') {
    return <Paywall featuredTool={null} />;
  }
  return (
    <Screen title={PAYWALL_TITLE}>
      <SubscriptionCard />
      <SectionLabel>Your Pro tools</SectionLabel>
      <ListCard>
        {PRO_TOOLS.map((tool) => (
          <ListRow
            key={tool.route}
            title={tool.name}
            detail={tool.summary}
            leading={<IconBadge icon={tool.icon} />}
            onPress={() => openRoute(navigation, tool.route)}
          />
        ))}
      </ListCard>
    </Screen>
  );
});
