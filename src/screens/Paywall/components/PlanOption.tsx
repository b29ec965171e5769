import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Chip } from '../../../components/Chip';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import {
  getBillingPeriod,
  type Product,
} from '../../../domain/entitlement/products';
import { useIsNarrowWindow } from '../../../hooks/useIsNarrowWindow';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { RADIUS, SPACING } from '../../../theme/metrics';

const PLAN_NAMES = { year: 'Yearly', month: 'Monthly' };

interface PlanOptionProps {
  product: Product;
  savingPct: number | null;
  isSelected: boolean;
  onPress(): void;
}

export function PlanOption({
  product,
  savingPct,
  isSelected,
  onPress,
}: PlanOptionProps) {
  const styles = useStyles();
  const isNarrowWindow = useIsNarrowWindow();
  const period = getBillingPeriod(product.productId);
  const priceLabel = `${PLAN_NAMES[period]}, ${product.displayPrice} a ${period}`;
  const savingLabel = savingPct === null ? null : `Save ${savingPct} %`;

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={savingLabel ? `${priceLabel}, ${savingLabel}` : priceLabel}
      onPress={onPress}
      style={[styles.option, isSelected && styles.selected]}
    >
      <View style={styles.row}>
        <AppText variant="bodyStrong">{PLAN_NAMES[period]}</AppText>
        <Icon
          name={isSelected ? 'check-circle' : 'circle-outline'}
          color={isSelected ? 'accentText' : 'textMuted'}
        />
      </View>
      <AppText variant={isNarrowWindow ? 'heading' : 'figure'}>
        {product.displayPrice}
      </AppText>
      <View style={styles.row}>
        <AppText variant="caption" color="textMuted">
          {`a ${period}`}
        </AppText>
        {savingLabel !== null && <Chip label={savingLabel} tone="success" />}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  option: {
    flexGrow: 1,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.card,
    borderWidth: 2,
    borderColor: colors.border,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.surface },
  row: {
    minHeight: 26,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.xs,
  },
}));
