import { useEffect, useState } from 'react';
import { useAppNavigation } from '../../hooks/useAppNavigation';

type SheetMode = 'detail' | 'edit' | 'delete';

/** Which of a record's sheets is open. Leaving the screen calls `onClose` in any mode. */
export function useSheetMode(
  onClose: () => void,
): [SheetMode, (mode: SheetMode) => void] {
  const navigation = useAppNavigation();
  useEffect(
    () => navigation.addListener('blur', () => onClose()),
    [navigation, onClose],
  );
  return useState<SheetMode>('detail');
}
