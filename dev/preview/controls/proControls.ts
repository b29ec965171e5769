import { toIsoString } from '../../../src/utils/timeFormat';
import type { SimulatedPhone } from '../SimulatedPhone';
import { createCheckbox, type Control } from './controlElements';

export function createProControls(phone: SimulatedPhone): Control[] {
  return [
    createCheckbox('Has Pro', {
      get: () => phone.stores.entitlement.hasPro,
      set: (isPro) =>
        phone.stores.entitlement.saveEntitlement({
          isPro,
          productId: null,
          expiresAt: null,
          lastVerifiedAt: toIsoString(phone.services.clock.getNowMs()),
        }),
    }),
  ];
}
