import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/layout/Screen';
import { KNOTS } from '../../data/knots/knots';
import type { ScreenProps } from '../../navigation/routes';
import { KnotGuide } from './components/KnotGuide';

export function KnotGuideScreen({
  route,
  navigation,
}: ScreenProps<'KnotGuide'>) {
  const knot = KNOTS.find(({ id }) => id === route.params.knotId);
  if (knot) {
    return <KnotGuide key={knot.id} knot={knot} />;
  }
  return (
    <Screen title="Knots">
      <EmptyState
        icon="help-circle-outline"
        title="Knot not found"
        message="There is no guide for this knot."
        action={{
          label: 'See all knots',
          onPress: () => navigation.popTo('Knots'),
        }}
      />
    </Screen>
  );
}
