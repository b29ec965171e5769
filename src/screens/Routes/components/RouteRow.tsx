import { observer } from 'mobx-react-lite';
import { RouteCard } from '../../../components/routes/RouteCard';
import { Touchable } from '../../../components/Touchable';
import { useStores } from '../../../hooks/useStores';
import type { Route } from '../../../storage/records/route';
import { formatRelativeDate } from '../../../utils/timeFormat';

interface RouteRowProps {
  route: Route;
  onSelect(routeId: string): void;
}

export const RouteRow = observer(function RouteRow({
  route,
  onSelect,
}: RouteRowProps) {
  const { preferences, time } = useStores();
  const distance = preferences.formatter.formatDistance(route.distanceM).text;
  const date = formatRelativeDate(
    Date.parse(route.createdAt),
    time.coarseNowMs,
  );
  return (
    <Touchable
      aria-label={`${route.name}, ${distance}, imported ${date}`}
      onPress={() => onSelect(route.id)}
    >
      <RouteCard route={route} caption={`Imported ${date}`} />
    </Touchable>
  );
});
