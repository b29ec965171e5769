import { GuidanceScreen } from '../../components/guidance/GuidanceScreen';
import type { HelpTopic } from '../../components/layout/HelpButton';
import type { ScreenProps } from '../../navigation/routes';

const HELP_TOPIC: HelpTopic = {
  icon: 'map-marker-path',
  title: 'From start to end',
  text: 'Join the route anywhere, and it leads on to the end. To save your own track as well, start the Odometer.',
};

export function FollowRouteScreen({ route }: ScreenProps<'FollowRoute'>) {
  return (
    <GuidanceScreen
      title="Follow route"
      source={{ kind: 'route', id: route.params.routeId }}
      destinationName="end"
      helpTopic={HELP_TOPIC}
    />
  );
}
