import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { usePressureNotice } from '../../components/conditions/usePressureNotice';
import { EmptyState } from '../../components/EmptyState';
import type { HelpTopic } from '../../components/layout/HelpButton';
import { Screen } from '../../components/layout/Screen';
import { useLocationWatch } from '../../hooks/useLocationWatch';
import { useSharedResource } from '../../hooks/useSharedResource';
import { useStores } from '../../hooks/useStores';
import { AltimeterCalibrationSheet } from './components/AltimeterCalibrationSheet';
import { AltitudeCard } from './components/AltitudeCard';
import { GpsAltitudeFigure } from './components/GpsAltitudeFigure';
import { PressureCard } from './components/PressureCard';
import { StormBanner } from './components/StormBanner';
import { StormWatchStatus } from './components/StormWatchStatus';

const HELP_TOPICS: HelpTopic[] = [
  {
    icon: 'weather-lightning-rainy',
    title: 'Storm warnings',
    text: 'You are warned when pressure falls 3 hPa or more in 3 hours while GPS shows that you stayed level. Thunderstorms often arrive with no such fall, so keep watching the sky.',
  },
  {
    icon: 'chart-line-variant',
    title: 'Gaps in the chart',
    text: 'Pressure is measured every 15 minutes while Backbearing is open or a trip is recording. To keep watch overnight, leave a trip recording.',
  },
  {
    icon: 'image-filter-hdr-outline',
    title: 'Climbing lowers pressure too',
    text: 'The chart dips when you climb and rises when you descend. The trend appears only when you have stayed level.',
  },
  {
    icon: 'tune-vertical',
    title: 'Calibrate often',
    text: 'Weather shifts the altitude reading. Calibrate at each trailhead, summit or lake whose elevation you know.',
  },
];

export const BarometerScreen = observer(function BarometerScreen() {
  const { pressure } = useStores();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  useSharedResource(pressure.watch.resource);
  useLocationWatch('instrument');
  const notice = usePressureNotice();

  return (
    <Screen
      title="Barometer"
      helpTopics={HELP_TOPICS}
      actions={
        notice === null && (
          <Button
            label="Calibrate"
            icon="tune-vertical"
            variant="secondary"
            onPress={() => setIsSheetVisible(true)}
          />
        )
      }
    >
      <StormBanner />
      {notice ? (
        <>
          <Card>
            <GpsAltitudeFigure isLarge />
          </Card>
          <EmptyState {...notice} />
        </>
      ) : (
        <>
          <PressureCard />
          <AltitudeCard />
          <StormWatchStatus />
        </>
      )}
      <AltimeterCalibrationSheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </Screen>
  );
});
