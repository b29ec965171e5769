import { observer } from 'mobx-react-lite';
import { useStores } from '../../hooks/useStores';
import { IconBadge } from '../IconBadge';
import { ListCard } from '../ListCard';
import { ListRow } from '../ListRow';
import { ProBadge } from '../ProBadge';

export const GoToCoordinatesCard = observer(function GoToCoordinatesCard({
  onPress,
}: {
  onPress(): void;
}) {
  const { entitlement } = useStores();
  return (
    <ListCard>
      <ListRow
        title="Go to their coordinates"
        detail="Only if rescuers ask you to move"
        leading={<IconBadge icon="navigation-variant-outline" />}
        trailing={entitlement.hasPro ? undefined : <ProBadge />}
        onPress={onPress}
      />
    </ListCard>
  );
});
