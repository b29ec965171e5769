import { View } from 'react-native';
import { Banner } from '../../../components/Banner';
import { Columns } from '../../../components/Columns';
import { LoadingState } from '../../../components/LoadingState';
import { OUTCOME_NOTICES } from '../../../components/subscription/outcomeNotices';
import {
  getYearlySavingPct,
  PRODUCT_IDS,
  type Product,
} from '../../../domain/entitlement/products';
import type { ProductsResult } from '../../../stores/EntitlementStore';
import { PlanOption } from './PlanOption';

interface PlanPickerProps {
  /** Null while loading. */
  result: ProductsResult | null;
  selectedProduct: Product | undefined;
  onSelect(productId: string): void;
  onRetry(): void;
}

export function PlanPicker({
  result,
  selectedProduct,
  onSelect,
  onRetry,
}: PlanPickerProps) {
  if (result === null) {
    return <LoadingState label="Getting prices from the store…" />;
  }
  if ('failure' in result) {
    const retryAction = { label: 'Try again', onPress: onRetry };
    return (
      <Banner
        {...OUTCOME_NOTICES[result.failure]}
        action={result.failure === 'offline' ? undefined : retryAction}
      />
    );
  }
  const savingPct = getYearlySavingPct(result.products);
  return (
    <View role="radiogroup" aria-label="Plan">
      <Columns>
        {result.products.map((product) => (
          <PlanOption
            key={product.productId}
            product={product}
            savingPct={
              product.productId === PRODUCT_IDS.year ? savingPct : null
            }
            isSelected={product === selectedProduct}
            onPress={() => onSelect(product.productId)}
          />
        ))}
      </Columns>
    </View>
  );
}
