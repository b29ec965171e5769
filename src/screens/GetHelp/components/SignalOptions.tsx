import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { IconBadge } from '../../../components/IconBadge';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { ProBadge } from '../../../components/ProBadge';
import type { LocationFix } from '../../../domain/geodesy/LocationFix';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useStores } from '../../../hooks/useStores';
import { MaydaySheet } from './MaydaySheet';

export const SignalOptions = observer(function SignalOptions() {
  const { entitlement, location, sos } = useStores();
  const navigation = useAppNavigation();
  const [mayday, setMayday] = useState<{ fix: LocationFix | null } | null>(
    null,
  );

  return (
    <>
      <ListCard>
        <ListRow
          title="SOS light and sound"
          detail={
            sos.isRunning
              ? 'Signalling now'
              : 'For people who can see or hear you'
          }
          leading={<IconBadge icon="alarm-light-outline" tone="danger" />}
          trailing={
            entitlement.hasPro || sos.isRunning ? undefined : <ProBadge />
          }
          onPress={() => navigation.navigate('Sos')}
        />
        <ListRow
          title="Mayday by radio"
          detail="What to say, with your position"
          leading={<IconBadge icon="radio-handheld" />}
          onPress={() => setMayday({ fix: location.lastFix })}
        />
        <ListRow
          title="Whistle, mirror and ground signals"
          leading={<IconBadge icon="whistle-outline" />}
          onPress={() =>
            navigation.navigate('FirstAidGuide', { guideId: 'distressSignals' })
          }
        />
      </ListCard>
      <MaydaySheet
        fix={mayday?.fix ?? null}
        isVisible={mayday !== null}
        onClose={() => setMayday(null)}
      />
    </>
  );
});
