import dayjs from 'dayjs';
import { observer } from 'mobx-react-lite';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { CardHeader } from '../../../components/CardHeader';
import { Columns } from '../../../components/Columns';
import { Icon } from '../../../components/Icon';
import { SectionLabel } from '../../../components/SectionLabel';
import type { Almanac } from '../../../domain/astronomy/almanac';
import {
  MAX_SOLUNAR_RATING,
  type SolunarPeriod,
} from '../../../domain/astronomy/solunar';
import { useStores } from '../../../hooks/useStores';
import { SPACING } from '../../../theme/metrics';
import type { AlmanacProps } from './AlmanacProps';
import { SolunarTimeline } from './SolunarTimeline';

const RATING_ICON_SIZE = 20;
const NO_BREAK_SPACE = '\u00a0';
const PERIOD_LABELS = { major: 'Major periods', minor: 'Minor periods' };

function getPeriodNote(
  { startMs, endMs }: SolunarPeriod,
  almanac: Almanac,
): string | null {
  if (startMs < almanac.startMs) {
    return `from ${dayjs(startMs).format('dddd')}`;
  }
  if (endMs >= almanac.endMs) {
    return `into ${dayjs(endMs).format('dddd')}`;
  }
  return dayjs(startMs).utcOffset() === dayjs(endMs).utcOffset()
    ? null
    : 'as the clocks change';
}

const PeriodList = observer(function PeriodList({
  almanac,
  kind,
}: {
  almanac: Almanac;
  kind: SolunarPeriod['kind'];
}) {
  const { formatter } = useStores().preferences;
  const periods = almanac.solunarPeriods.filter(
    (period) => period.kind === kind,
  );

  function renderPeriod(period: SolunarPeriod) {
    const note = getPeriodNote(period, almanac);
    return (
      <View key={period.startMs}>
        <AppText variant="bodyStrong">
          {`${formatter.formatTime(period.startMs)}–${formatter.formatTime(period.endMs)}`.replaceAll(
            ' ',
            NO_BREAK_SPACE,
          )}
        </AppText>
        {note !== null && (
          <AppText variant="caption" color="textMuted" style={styles.note}>
            {note}
          </AppText>
        )}
      </View>
    );
  }

  return (
    <View accessible>
      <AppText variant="caption" color="textMuted">
        {PERIOD_LABELS[kind]}
      </AppText>
      {periods.map(renderPeriod)}
      {periods.length === 0 && <AppText variant="bodyStrong">None</AppText>}
    </View>
  );
});

export function SolunarCard({ almanac, nowMs }: AlmanacProps) {
  const ratingText = `${almanac.solunarRating} of ${MAX_SOLUNAR_RATING}`;
  return (
    <Card>
      <CardHeader>
        <SectionLabel>Fishing and hunting</SectionLabel>
        <View
          accessible
          role="img"
          aria-label={`Day rating ${ratingText}`}
          style={styles.rating}
        >
          {Array.from({ length: MAX_SOLUNAR_RATING }, (_, index) => (
            <Icon
              key={index}
              name="fish"
              size={RATING_ICON_SIZE}
              color={index < almanac.solunarRating ? 'successText' : 'border'}
            />
          ))}
          <AppText variant="bodyStrong" style={styles.ratingText}>
            {ratingText}
          </AppText>
        </View>
      </CardHeader>
      <SolunarTimeline almanac={almanac} nowMs={nowMs} />
      <Columns>
        <PeriodList almanac={almanac} kind="major" />
        <PeriodList almanac={almanac} kind="minor" />
      </Columns>
    </Card>
  );
}

const styles = StyleSheet.create({
  note: { marginTop: -2, marginBottom: SPACING.sm },
  rating: { flexDirection: 'row', alignItems: 'center' },
  ratingText: { marginLeft: SPACING.sm },
});
