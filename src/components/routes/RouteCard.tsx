import { observer } from 'mobx-react-lite';
import { useStores } from '../../hooks/useStores';
import type { Route } from '../../storage/records/route';
import { TrackCard, type TrackStatistic } from '../trips/TrackCard';

interface RouteCardProps {
  route: Route;
  caption: string;
}

export const RouteCard = observer(function RouteCard({
  route,
  caption,
}: RouteCardProps) {
  const { formatter } = useStores().preferences;
  const { distanceM, gainM, lossM } = route;
  const statistics: TrackStatistic[] = [
    {
      icon: 'arrow-left-right',
      text: formatter.formatDistance(distanceM).text,
    },
  ];
  if (gainM !== null && lossM !== null) {
    statistics.push(
      { icon: 'arrow-top-right', text: formatter.formatLength(gainM).text },
      { icon: 'arrow-bottom-right', text: formatter.formatLength(lossM).text },
    );
  }
  return <TrackCard track={route} caption={caption} statistics={statistics} />;
});
