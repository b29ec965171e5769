import { observer } from 'mobx-react-lite';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { CardHeader } from '../../../components/CardHeader';
import { Chip } from '../../../components/Chip';
import { PRESSURE_TRENDS } from '../../../components/conditions/pressureTrends';
import { Figure } from '../../../components/Figure';
import { UNKNOWN_FIGURE } from '../../../components/trips/tripFormat';
import { useStores } from '../../../hooks/useStores';
import { PressureChart } from './PressureChart';

export const PressureCard = observer(function PressureCard() {
  const { preferences, pressure } = useStores();
  const { formatter } = preferences;
  const { livePressureHpa } = pressure;
  const { trend } = pressure.assessment;
  return (
    <Card>
      <CardHeader>
        <View>
          <Figure
            isLarge
            label="Pressure"
            {...(livePressureHpa === null
              ? UNKNOWN_FIGURE
              : formatter.formatPressure(livePressureHpa))}
          />
          {livePressureHpa !== null && formatter.units === 'imperial' && (
            <AppText variant="captionStrong" color="textMuted">
              {formatter.formatPressureInHg(livePressureHpa).text}
            </AppText>
          )}
        </View>
        {trend ? (
          <Chip {...PRESSURE_TRENDS[trend]} />
        ) : (
          <Chip label="No trend yet" />
        )}
      </CardHeader>
      <PressureChart />
    </Card>
  );
});
