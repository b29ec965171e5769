import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { AppText } from '../AppText';

/** A coordinate value, set smaller on a narrow phone so that it stays on one line. */
export function CoordinateText({ children }: { children: string }) {
  const isNarrow = useIsNarrowWindow();
  return (
    <AppText variant={isNarrow ? 'coordinateSmall' : 'coordinate'}>
      {children}
    </AppText>
  );
}
