import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { Hint } from '../../../components/Hint';
import { IconBadge } from '../../../components/IconBadge';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { ProBadge } from '../../../components/ProBadge';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useStores } from '../../../hooks/useStores';
import { MaydaySheet } from './MaydaySheet';

export const SignalOptions = observer(function SignalOptions() {
  const { entitlement, sos } = useStores();
  const navigation = useAppNavigation();
  const [isMaydayVisible, setIsMaydayVisible] = useState(false);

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
          onPress={() => setIsMaydayVisible(true)}
        />
        <ListRow
          title="Signal by hand"
          detail="Whistle, mirror and ground signals"
          leading={<IconBadge icon="whistle-outline" />}
          onPress={() =>
            navigation.navigate('FirstAidGuide', { guideId: 'distressSignals' })
          }
        />
      </ListCard>
      <Hint icon="signal-off">
        Try the call even with no bars. It may get through on another network or
        by satellite.
      </Hint>
      <MaydaySheet
        isVisible={isMaydayVisible}
        onClose={() => setIsMaydayVisible(false)}
      />
    </>
  );
});
