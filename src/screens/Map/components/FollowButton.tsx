import { observer } from 'mobx-react-lite';
import { IconButton } from '../../../components/IconButton';
import type { MapController } from '../../../components/map/MapController';
import { useStores } from '../../../hooks/useStores';
import { useIsCenteredOnUser } from './useIsCenteredOnUser';

export const FollowButton = observer(function FollowButton({
  controller,
}: {
  controller: MapController;
}) {
  const { location, permissions } = useStores();
  const isCenteredOnUser = useIsCenteredOnUser(controller);

  function handlePress(): void {
    controller.startFollowing();
    if (location.status === 'notAsked' || location.status === 'denied') {
      void permissions.requestPermission('location');
    }
  }

  return (
    <IconButton
      isFloating
      icon={isCenteredOnUser ? 'crosshairs-gps' : 'crosshairs'}
      color={isCenteredOnUser ? 'accentText' : 'text'}
      label={isCenteredOnUser ? 'Following my position' : 'Follow my position'}
      onPress={handlePress}
    />
  );
});
