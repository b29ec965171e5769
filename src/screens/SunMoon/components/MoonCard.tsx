import dayjs from 'dayjs';
import { observer } from 'mobx-react-lite';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import type { Almanac } from '../../../domain/astronomy/almanac';
import type { MoonPhaseName } from '../../../domain/astronomy/moonPhase';
import { useStores } from '../../../hooks/useStores';
import { SPACING } from '../../../theme/metrics';
import { createTimeEvent, EventRow } from './EventRow';
import { MoonDisc } from './MoonDisc';

const PHASE_LABELS: Record<MoonPhaseName, string> = {
  new: 'New moon',
  waxingCrescent: 'Waxing crescent',
  firstQuarter: 'First quarter',
  waxingGibbous: 'Waxing gibbous',
  full: 'Full moon',
  waningGibbous: 'Waning gibbous',
  lastQuarter: 'Last quarter',
  waningCrescent: 'Waning crescent',
};

function createDateEvent(label: string, timeMs: number) {
  return { label, values: [dayjs(timeMs).format('D MMM')] };
}

export const MoonCard = observer(function MoonCard({
  almanac,
}: {
  almanac: Almanac;
}) {
  const { formatter } = useStores().preferences;
  const { moonPhase } = almanac;
  return (
    <Card>
      <View style={styles.header}>
        <MoonDisc phase={moonPhase} lat={almanac.position.lat} />
        <View style={styles.text}>
          <AppText variant="heading">{PHASE_LABELS[moonPhase.name]}</AppText>
          <AppText variant="caption" color="textMuted">
            {`${Math.round(moonPhase.illuminatedFraction * 100)} % lit`}
          </AppText>
        </View>
      </View>
      <EventRow
        events={[
          createTimeEvent('Moonrise', almanac.moonrise, formatter),
          createTimeEvent('Moonset', almanac.moonset, formatter),
          createDateEvent('Next full', almanac.nextFullMoonMs),
          createDateEvent('Next new', almanac.nextNewMoonMs),
        ]}
      />
    </Card>
  );
});

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
});
