import { observer } from 'mobx-react-lite';
import { MissingRecordScreen } from '../../components/layout/MissingRecordScreen';
import { useStores } from '../../hooks/useStores';
import type { ScreenProps } from '../../navigation/routes';
import { SavedRoute } from './components/SavedRoute';

export const RouteDetailScreen = observer(function RouteDetailScreen({
  route: { params },
}: ScreenProps<'RouteDetail'>) {
  const { repository } = useStores().routes;
  const route = repository.findById(params.routeId);

  if (route === null) {
    return (
      <MissingRecordScreen
        recordName="Route"
        repository={repository}
        listRoute="Routes"
      />
    );
  }
  return <SavedRoute key={route.id} route={route} />;
});
