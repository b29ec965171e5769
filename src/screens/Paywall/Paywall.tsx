import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Screen } from '../../components/layout/Screen';
import { OUTCOME_NOTICES } from '../../components/subscription/outcomeNotices';
import type { Tool } from '../../data/tools';
import { getBillingPeriod } from '../../domain/entitlement/products';
import { useStores } from '../../hooks/useStores';
import { useTheme } from '../../theme/theme';
import { FreeHelpCard } from './components/FreeHelpCard';
import { LapseBanner } from './components/LapseBanner';
import { PaywallHero } from './components/PaywallHero';
import { PlanPicker } from './components/PlanPicker';
import { ProToolList } from './components/ProToolList';
import { RenewalTerms } from './components/RenewalTerms';
import { HELP_TOPICS } from './helpTopics';
import { useProducts } from './useProducts';
import { useTransaction } from './useTransaction';

export const PAYWALL_TITLE = 'Backbearing Pro';

export const Paywall = observer(function Paywall({
  featuredTool,
}: {
  featuredTool: Tool | null;
}) {
  const { entitlement } = useStores();
  const { isLargeText } = useTheme();
  const { result, reloadProducts } = useProducts();
  const { isRunning, outcome, runTransaction } = useTransaction();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const products = result && 'products' in result ? result.products : [];
  const product =
    products.find(({ productId }) => productId === selectedId) ?? products[0];

  const toolList = <ProToolList featuredTool={featuredTool} />;
  const actions = (product || outcome) && (
    <>
      {outcome && <Banner {...OUTCOME_NOTICES[outcome]} />}
      {product && (
        <>
          <Button
            label={isRunning ? 'Waiting for the store…' : 'Subscribe'}
            onPress={() =>
              runTransaction(() =>
                entitlement.purchaseProduct(product.productId),
              )
            }
          />
          <AppText variant="caption" color="textMuted" align="center">
            {`Renews at ${product.displayPrice} a ${getBillingPeriod(product.productId)}. Cancel any time.`}
          </AppText>
        </>
      )}
    </>
  );

  return (
    <Screen
      title={PAYWALL_TITLE}
      helpTopics={HELP_TOPICS}
      actions={!isLargeText && actions}
    >
      {featuredTool?.route === 'Sos' && <FreeHelpCard />}
      {outcome === null && <LapseBanner />}
      <PaywallHero tool={featuredTool} />
      <PlanPicker
        result={result}
        selectedProduct={product}
        onSelect={setSelectedId}
        onRetry={reloadProducts}
      />
      {/* Actions are not pinned at large text sizes, so they follow the plans. */}
      {isLargeText ? actions : toolList}
      <Button
        label="Restore purchase"
        icon="restore"
        variant="secondary"
        onPress={() => runTransaction(() => entitlement.restorePurchases())}
      />
      {isLargeText && toolList}
      <RenewalTerms />
    </Screen>
  );
});
