import { observer } from 'mobx-react-lite';
import { useMemo } from 'react';
import { Banner } from '../../../components/Banner';
import { Chip, ChipRow } from '../../../components/Chip';
import { useAreRegionsLoaded } from '../../../components/map/useAreRegionsLoaded';
import { useOpenMapDownload } from '../../../components/routes/useOpenMapDownload';
import { getLineCoverage } from '../../../domain/map/lineCoverage';
import type { Polyline } from '../../../domain/track/simplifyTrack';
import { useStores } from '../../../hooks/useStores';
import type { Route } from '../../../storage/records/route';

const WARNING_TITLES = {
  none: 'No offline map for this route',
  partial: 'Part of this route has no offline map',
};

interface RouteCoverageProps {
  route: Route;
  lines: readonly Polyline[];
}

export const RouteCoverage = observer(function RouteCoverage({
  route,
  lines,
}: RouteCoverageProps) {
  const { device, regions, services } = useStores();
  const { readyRegions } = regions;
  const areRegionsLoaded = useAreRegionsLoaded();
  const openMapDownload = useOpenMapDownload();
  const coverage = useMemo(
    () =>
      getLineCoverage(
        readyRegions.map(({ bounds }) => bounds),
        lines,
      ),
    [lines, readyRegions],
  );

  if (!services.tiles.isConfigured || !areRegionsLoaded) {
    return null;
  }
  if (coverage === 'full') {
    return (
      <ChipRow>
        <Chip icon="check" tone="success" label="Map ready offline" />
      </ChipRow>
    );
  }
  return (
    <Banner
      icon="map-marker-off-outline"
      title={WARNING_TITLES[coverage]}
      action={
        device.isOnline
          ? {
              label: 'Download its map',
              icon: 'download-outline',
              onPress: () => openMapDownload([route]),
            }
          : undefined
      }
    />
  );
});
