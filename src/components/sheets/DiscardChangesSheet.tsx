import {
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useState } from 'react';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { ConfirmSheet } from './ConfirmSheet';

interface DiscardChangesSheetProps {
  hasChanges: boolean;
  title: string;
  message: string;
}

/** Asks before the screen closes while `hasChanges`. */
export function DiscardChangesSheet({
  hasChanges,
  title,
  message,
}: DiscardChangesSheetProps) {
  const navigation = useAppNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );
  usePreventRemove(hasChanges, ({ data }) => setBlockedAction(data.action));

  return (
    <ConfirmSheet
      title={title}
      message={message}
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      isDestructive
      isVisible={blockedAction !== null}
      onConfirm={() => blockedAction && navigation.dispatch(blockedAction)}
      onClose={() => setBlockedAction(null)}
    />
  );
}
