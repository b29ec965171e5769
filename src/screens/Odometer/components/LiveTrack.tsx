import { observer } from 'mobx-react-lite';
import { Breadcrumb } from '../../../components/trips/Breadcrumb';
import { useStores } from '../../../hooks/useStores';
import { hasUsableFix } from '../../../stores/trips/recordingStatus';

export const LiveTrack = observer(function LiveTrack() {
  const { location, recording } = useStores();
  const { breadcrumb } = recording;
  if (breadcrumb === null || breadcrumb.isLoading) {
    return <Breadcrumb lines={[]} emptyText="Opening your trail…" />;
  }
  return (
    <Breadcrumb
      lines={breadcrumb.finishedParts}
      tail={breadcrumb.tail}
      position={hasUsableFix({ location }) ? location.lastFix : null}
      emptyText="Your trail appears here once GPS finds you."
    />
  );
});
