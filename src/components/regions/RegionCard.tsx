import { observer } from 'mobx-react-lite';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { computeAreaKm2 } from '../../domain/map/bounds';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { useIsScreenActive } from '../../hooks/useIsScreenActive';
import { useStores } from '../../hooks/useStores';
import type { MapRegion } from '../../storage/records/mapRegion';
import { SPACING } from '../../theme/metrics';
import { formatBytes } from '../../utils/numbers';
import { formatDate } from '../../utils/timeFormat';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Chip, ChipRow } from '../Chip';
import { IconBadge } from '../IconBadge';
import { ProgressBar } from '../ProgressBar';
import { Touchable } from '../Touchable';
import { DownloadActions } from './DownloadActions';
import { formatZoomRange } from './formatZoomRange';
import { describeRegionStatus } from './regionStatus';

const NO_BREAK_SPACE = '\u00A0';

interface RegionCardProps {
  region: MapRegion;
  onPress(): void;
  /** An `IconButton` at the top right. */
  menu?: ReactNode;
}

export const RegionCard = observer(function RegionCard({
  region,
  onPress,
  menu,
}: RegionCardProps) {
  const { device, preferences, regions, time } = useStores();
  const isCompact = useIsCompactLayout();
  const { advice, ...status } = describeRegionStatus(region, device.isOnline);
  const size = formatBytes(region.sizeBytes);
  const details = [
    preferences.formatter.formatArea(computeAreaKm2(region.bounds)).text,
    formatZoomRange(region),
    formatDate(Date.parse(region.createdAt), time.coarseNowMs),
  ];
  const isShowingNewFailure =
    useIsScreenActive() && regions.unacknowledgedFailureId === region.id;

  useEffect(() => {
    if (isShowingNewFailure) {
      regions.acknowledgeFailure();
    }
  }, [isShowingNewFailure, regions]);

  return (
    <Card style={styles.card}>
      <View>
        <Touchable
          aria-label={[region.name, status.label, size, ...details].join(', ')}
          style={styles.summary}
          onPress={() => onPress()}
        >
          <View style={styles.titleRow}>
            {!isCompact && <IconBadge icon="map-outline" tone={status.tone} />}
            <View style={styles.title}>
              <AppText variant="heading" style={styles.name}>
                {region.name}
              </AppText>
              <AppText variant="caption" color="textMuted">
                {details
                  .map((detail) => detail.replaceAll(' ', NO_BREAK_SPACE))
                  .join(' · ')}
              </AppText>
            </View>
          </View>
          <ChipRow>
            <Chip {...status} />
            {region.sizeBytes > 0 && (
              <Chip icon="database-outline" label={size} />
            )}
          </ChipRow>
        </Touchable>
        <View style={styles.menu}>{menu}</View>
      </View>
      {region.state !== 'ready' && (
        <>
          <ProgressBar
            label={`Download of ${region.name}`}
            progress={region.progress}
          />
          {advice ? <AppText aria-live="polite">{advice}</AppText> : null}
          <DownloadActions region={region} />
        </>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  summary: { gap: SPACING.sm },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  title: { flex: 1 },
  name: { marginRight: SPACING.xl },
  menu: { position: 'absolute', top: -SPACING.md, right: -SPACING.md },
});
