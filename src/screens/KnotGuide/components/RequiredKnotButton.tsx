import { Button } from '../../../components/Button';
import type { KnotId } from '../../../data/knots/Knot';
import { KNOTS } from '../../../data/knots/knots';
import { useAppNavigation } from '../../../hooks/useAppNavigation';

/** Opens another guide on top of this one, which keeps its step. */
export function RequiredKnotButton({ knotId }: { knotId: KnotId | undefined }) {
  const navigation = useAppNavigation();
  const knot = KNOTS.find(({ id }) => id === knotId);
  if (!knot) {
    return null;
  }
  return (
    <Button
      label={`Learn the ${knot.name.toLowerCase()}`}
      variant="secondary"
      onPress={() => navigation.push('KnotGuide', { knotId: knot.id })}
    />
  );
}
