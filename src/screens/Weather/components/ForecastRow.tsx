import dayjs from 'dayjs';
import { observer } from 'mobx-react-lite';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { formatForecastDay } from '../../../components/conditions/formatForecastDay';
import { getWeatherCondition } from '../../../components/conditions/weatherConditions';
import { Icon, type IconName } from '../../../components/Icon';
import type { ForecastDay } from '../../../domain/forecast/Forecast';
import { useIsNarrowWindow } from '../../../hooks/useIsNarrowWindow';
import { useStores } from '../../../hooks/useStores';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { ICON_SIZE, SPACING } from '../../../theme/metrics';
import { TemperatureBar, type TemperatureRange } from './TemperatureBar';

interface ForecastRowProps {
  day: ForecastDay;
  isToday: boolean;
  weekRange: TemperatureRange;
}

function Detail({ icon, text }: { icon: IconName; text: string }) {
  return (
    <View style={useStyles().detail}>
      <Icon name={icon} size={ICON_SIZE.small} color="textMuted" />
      <AppText variant="caption" color="textMuted">
        {text}
      </AppText>
    </View>
  );
}

export const ForecastRow = observer(function ForecastRow({
  day,
  isToday,
  weekRange,
}: ForecastRowProps) {
  const styles = useStyles();
  const isNarrowWindow = useIsNarrowWindow();
  const { formatter } = useStores().preferences;
  const condition = getWeatherCondition(day.code);
  const texts = formatForecastDay(day, formatter);
  const spokenTexts = formatForecastDay(day, formatter, 'unknown');
  // dayjs parses a date without a time as local midnight, unlike Date.
  const formatDayName = (pattern: string) =>
    isToday ? 'Today' : dayjs(day.date).format(pattern);
  const dayRange =
    day.tMinC === null || day.tMaxC === null
      ? null
      : { minC: day.tMinC, maxC: day.tMaxC };

  return (
    <View
      accessible
      role="group"
      aria-label={`${formatDayName('dddd')}: ${condition.label}, high ${spokenTexts.high}, low ${spokenTexts.low}, precipitation ${spokenTexts.precipitation}, wind ${spokenTexts.wind}`}
      style={styles.row}
    >
      <AppText variant="bodyStrong" style={styles.dayName}>
        {formatDayName('ddd')}
      </AppText>
      <Icon
        name={condition.icon}
        size={ICON_SIZE.large}
        color={condition.isSunny ? 'accentText' : 'successText'}
      />
      <View style={styles.details}>
        <Detail icon="water-outline" text={texts.precipitation} />
        <Detail icon="weather-windy" text={texts.wind} />
      </View>
      <View style={styles.temperatures}>
        <AppText color="textMuted" align="right" style={styles.temperature}>
          {texts.low}
        </AppText>
        {!isNarrowWindow && (
          <TemperatureBar dayRange={dayRange} weekRange={weekRange} />
        )}
        <AppText variant="bodyStrong" align="right" style={styles.temperature}>
          {texts.high}
        </AppText>
      </View>
    </View>
  );
});

const useStyles = createThemedStyles(({ fontScale }) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    paddingVertical: SPACING.sm,
  },
  dayName: { minWidth: 46 * fontScale },
  details: { minWidth: 76 * fontScale },
  detail: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  temperatures: {
    flexGrow: 1,
    flexBasis: 76 * fontScale,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.sm,
  },
  temperature: { minWidth: 30 * fontScale },
}));
