import { useTheme } from '../theme/theme';
import { useIsNarrowWindow } from './useIsNarrowWindow';

/** True when a narrow window or large text leaves no room for optional content. */
export function useIsCompactLayout(): boolean {
  const { isLargeText } = useTheme();
  return useIsNarrowWindow() || isLargeText;
}
