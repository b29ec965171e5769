import { observer } from 'mobx-react-lite';
import { HeadingNotice } from '../../../components/heading/HeadingNotice';
import { CoverageNotice } from '../../../components/map/CoverageNotice';
import type { MapController } from '../../../components/map/MapController';
import { MapNotice } from '../../../components/map/MapNotice';
import { useLocationNotice } from '../../../components/permissions/useLocationNotice';
import { useStores } from '../../../hooks/useStores';

export const MapNotices = observer(function MapNotices({
  controller,
}: {
  controller: MapController;
}) {
  const { heading } = useStores();
  const locationNotice = useLocationNotice(
    'The map uses your location to show where you are and to draw your trail.',
  );
  // A phone with no compass would otherwise show its notice on every visit.
  const isHeadingExpected = controller.isHeadingUp || !heading.isCompassAbsent;
  return (
    <>
      <CoverageNotice controller={controller} />
      {locationNotice && <MapNotice {...locationNotice} />}
      {!locationNotice && isHeadingExpected && (
        <HeadingNotice NoticeComponent={MapNotice} />
      )}
    </>
  );
});
