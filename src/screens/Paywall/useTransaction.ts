import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { OUTCOME_NOTICES } from '../../components/subscription/outcomeNotices';
import { showToast } from '../../components/ToastHost';
import type { TransactionOutcome } from '../../stores/EntitlementStore';

type SendRequest = () => Promise<TransactionOutcome>;

/** Tracks the paywall's latest purchase or restore. */
export function useTransaction(): {
  isRunning: boolean;
  outcome: TransactionOutcome | null;
  runTransaction(sendRequest: SendRequest): Promise<void>;
} {
  const [isRunning, setIsRunning] = useState(false);
  const [outcome, setOutcome] = useState<TransactionOutcome | null>(null);

  async function runTransaction(sendRequest: SendRequest): Promise<void> {
    if (isRunning) {
      return;
    }
    setIsRunning(true);
    setOutcome(null);
    const result = await sendRequest();
    const { title } = OUTCOME_NOTICES[result];
    setIsRunning(false);
    if (result === 'success') {
      // The unlocked tool has replaced the paywall by now.
      showToast(title);
    } else {
      setOutcome(result);
      AccessibilityInfo.announceForAccessibility(title);
    }
  }

  return { isRunning, outcome, runTransaction };
}
