import { observer } from 'mobx-react-lite';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { formatForecastDay } from '../../../components/conditions/formatForecastDay';
import { getWeatherCondition } from '../../../components/conditions/weatherConditions';
import { Gradient } from '../../../components/Gradient';
import { Icon } from '../../../components/Icon';
import type { ForecastDay } from '../../../domain/forecast/Forecast';
import { useIsCompactLayout } from '../../../hooks/useIsCompactLayout';
import { useStores } from '../../../hooks/useStores';
import { RADIUS, SPACING } from '../../../theme/metrics';

const CONDITION_ICON_SIZE = 72;

export const TodayCard = observer(function TodayCard({
  day,
}: {
  day: ForecastDay;
}) {
  const { formatter } = useStores().preferences;
  const isCompact = useIsCompactLayout();
  const { high, low, wind } = formatForecastDay(day, formatter);
  const { label, icon } = getWeatherCondition(day.code);
  return (
    <View accessible style={styles.card}>
      <Gradient
        topColor="tileTop"
        bottomColor="tileBottom"
        borderRadius={RADIUS.card}
      />
      <View style={styles.text}>
        <AppText variant="bodyStrong">Today</AppText>
        <AppText variant="display">
          {high}
          <AppText variant="figure">{`  / ${low}`}</AppText>
        </AppText>
        <AppText>
          {day.windKph === null
            ? label
            : `${label}${isCompact ? '\nWind' : ' · wind'} to ${wind}`}
        </AppText>
      </View>
      <Icon name={icon} size={CONDITION_ICON_SIZE} />
    </View>
  );
});

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  text: { flex: 1 },
});
