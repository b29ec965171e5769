import { useWindowDimensions } from 'react-native';
import { AppText } from '../AppText';

/** The narrowest screen on which a card holds 21 characters at full size. */
const MIN_FULL_SIZE_WIDTH = 360;

/** A coordinate value, set smaller on a narrow phone so that it stays on one line. */
export function CoordinateText({ children }: { children: string }) {
  const isNarrow = useWindowDimensions().width < MIN_FULL_SIZE_WIDTH;
  return (
    <AppText variant={isNarrow ? 'coordinateSmall' : 'coordinate'}>
      {children}
    </AppText>
  );
}
