import { observer } from 'mobx-react-lite';
import { RouteCard } from '../../../components/routes/RouteCard';
import { Touchable } from '../../../components/Touchable';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useStores } from '../../../hooks/useStores';
import type { Route } from '../../../storage/records/route';
import { formatRelativeDate } from '../../../utils/timeFormat';

export const RouteRow = observer(function RouteRow({
  route,
}: {
  route: Route;
}) {
  const { preferences, time } = useStores();
  const navigation = useAppNavigation();
  const distance = preferences.formatter.formatDistance(route.distanceM).text;
  const date = formatRelativeDate(
    Date.parse(route.createdAt),
    time.coarseNowMs,
  );
  return (
    <Touchable
      aria-label={`${route.name}, ${distance}, imported ${date}`}
      onPress={() => navigation.navigate('RouteDetail', { routeId: route.id })}
    >
      <RouteCard route={route} caption={`Imported ${date}`} />
    </Touchable>
  );
});
