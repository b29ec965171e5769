import { MS_PER_DAY } from '../../../src/utils/timeConstants';
import { PAYMENT_RESULTS, STORE_RESPONSES } from '../../fakes/FakeBilling';
import type { SimulatedPhone } from '../SimulatedPhone';
import {
  bindProperty,
  createButton,
  createCheckbox,
  createReadout,
  createSelect,
  type Control,
} from './controlElements';

export function createProControls(phone: SimulatedPhone): Control[] {
  const { billing, clock, network } = phone.services;

  /** Disabled offline, where the app accepts no earlier expiry. */
  function createExpiryButton(daysSinceExpiry: number): Control {
    return createButton(
      `Expired ${daysSinceExpiry} days ago`,
      () =>
        billing.setPurchase({
          expiryTimeMs: clock.getNowMs() - daysSinceExpiry * MS_PER_DAY,
          willRenew: false,
        }),
      () => network.isOnline,
    );
  }

  return [
    createCheckbox('Has Pro', {
      get: () => phone.stores.entitlement.hasPro,
      set: (isPro) =>
        billing.setPurchase({
          state: isPro ? 'purchased' : 'revoked',
          expiryTimeMs: clock.getNowMs() + 365 * MS_PER_DAY,
        }),
    }),
    createReadout('Pro access', () => phone.stores.entitlement.accessState),
    createSelect(
      'Store response',
      STORE_RESPONSES,
      bindProperty(billing, 'response'),
    ),
    createSelect(
      'Payment result',
      PAYMENT_RESULTS,
      bindProperty(billing, 'paymentResult'),
    ),
    createExpiryButton(3),
    createExpiryButton(8),
  ];
}
