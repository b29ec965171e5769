import { usePositionSharing } from '../../components/position/usePositionSharing';
import { useStores } from '../../hooks/useStores';

/** Returns a function that shares a text, followed by the last known position if there is one. */
export function useShareWithPosition(): (text: string) => Promise<void> {
  const { checkIn, services } = useStores();
  const { sharePosition } = usePositionSharing();
  return (text) => {
    const fix = checkIn.lastKnownFix;
    return fix === null
      ? services.sharing.shareText(text)
      : sharePosition(fix, text);
  };
}
