import { observer } from 'mobx-react-lite';
import { useEffect, useState } from 'react';
import { RefreshControl } from 'react-native';
import { IconButton } from '../../components/IconButton';
import type { HelpTopic } from '../../components/layout/HelpButton';
import { Screen } from '../../components/layout/Screen';
import { ScreenScrollView } from '../../components/layout/ScreenScrollView';
import { showToast } from '../../components/ToastHost';
import { useLocationWatch } from '../../hooks/useLocationWatch';
import { useStores } from '../../hooks/useStores';
import { useTheme } from '../../theme/theme';
import { ForecastDetails } from './components/ForecastDetails';
import { MissingForecast } from './components/MissingForecast';
import { TargetSheet } from './components/TargetSheet';

const HELP_TOPICS: HelpTopic[] = [
  {
    icon: 'map-marker-radius-outline',
    title: 'Download before you leave',
    text: 'Tap the name of the place to get the forecast for a waypoint or a map area. Each one stays on your phone for when you have no signal.',
  },
  {
    icon: 'refresh',
    title: 'Updates',
    text: 'With a connection, the forecast you are viewing updates when it is 6 hours old. Pull down to update it sooner.',
  },
  {
    icon: 'image-filter-hdr-outline',
    title: 'Higher is colder',
    text: 'Temperatures are for the elevation shown. Summits and ridges are colder and windier, and gusts are stronger than the wind listed.',
  },
  {
    icon: 'shield-lock-outline',
    title: 'What is sent',
    text: 'Open-Meteo receives only a rounded position, never your exact one.',
  },
];

export const WeatherScreen = observer(function WeatherScreen() {
  const { colors } = useTheme();
  const { device, forecast } = useStores();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [isRefreshing, setIsRefreshing] = useState(false);
  useLocationWatch('status');
  const { cache } = forecast;
  const canDownloadFirstForecast =
    cache === null && device.isOnline && forecast.userTarget !== null;

  useEffect(() => {
    if (canDownloadFirstForecast) {
      void forecast.refreshForecast();
    }
  }, [canDownloadFirstForecast, forecast]);

  async function refreshForecast(): Promise<void> {
    if (device.isOnline) {
      await forecast.refreshForecast();
    } else {
      showToast('Connect to update the forecast.', 'warning');
    }
  }

  async function handlePull(): Promise<void> {
    setIsRefreshing(true);
    await refreshForecast();
    setIsRefreshing(false);
  }

  return (
    <Screen
      title="Weather"
      helpTopics={HELP_TOPICS}
      isScrollable={false}
      headerButtons={
        cache && (
          <IconButton
            icon="refresh"
            label="Update forecast"
            onPress={() => void refreshForecast()}
          />
        )
      }
    >
      <ScreenScrollView
        refreshControl={
          <RefreshControl
            refreshing={isRefreshing}
            tintColor={colors.accent}
            colors={[colors.accent]}
            progressBackgroundColor={colors.surface}
            onRefresh={() => void handlePull()}
          />
        }
      >
        {cache ? (
          <ForecastDetails
            cache={cache}
            onChooseTarget={() => setIsSheetVisible(true)}
          />
        ) : (
          <MissingForecast onChooseTarget={() => setIsSheetVisible(true)} />
        )}
      </ScreenScrollView>
      <TargetSheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </Screen>
  );
});
