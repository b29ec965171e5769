import type { TransactionOutcome } from '../../stores/EntitlementStore';
import type { Tone } from '../../theme/colors';
import type { Notice } from '../Banner';

export const OUTCOME_NOTICES: Record<
  TransactionOutcome,
  Notice & { message: string; tone: Tone }
> = {
  success: {
    icon: 'check',
    tone: 'success',
    title: 'Pro is active',
    message: 'Every tool is open.',
  },
  pending: {
    icon: 'clock-outline',
    tone: 'warning',
    title: 'Waiting for your payment',
    message: 'Pro opens by itself once the payment is approved.',
  },
  suspended: {
    icon: 'pause-circle-outline',
    tone: 'warning',
    title: 'Your subscription is on hold',
    message: 'Resume it or update your payment method in the store.',
  },
  noSubscription: {
    icon: 'account-search-outline',
    tone: 'neutral',
    title: 'No subscription to restore',
    message: 'Check that this phone uses the store account that bought Pro.',
  },
  cancelled: {
    icon: 'close-circle-outline',
    tone: 'neutral',
    title: 'Cancelled',
    message: 'You have not been charged.',
  },
  refused: {
    icon: 'credit-card-off-outline',
    tone: 'danger',
    title: 'The store refused the purchase',
    message: 'Check your payment method and purchase restrictions.',
  },
  offline: {
    icon: 'wifi-off',
    tone: 'warning',
    title: 'You are offline',
    message: 'Connect to subscribe or restore. The free tools still work.',
  },
  timeout: {
    icon: 'timer-sand',
    tone: 'warning',
    title: 'The store is not answering',
    message: 'Try again. If you have paid, Pro opens when it answers.',
  },
  unreachable: {
    icon: 'cloud-alert-outline',
    tone: 'warning',
    title: 'Could not reach the store',
    message: 'Check your connection and try again.',
  },
  unavailable: {
    icon: 'store-off-outline',
    tone: 'warning',
    title: 'Purchases are not available',
    message: "Sign in to this phone's app store, then try again.",
  },
};
