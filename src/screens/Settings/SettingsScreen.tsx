import { BatterySaverSwitch } from '../../components/battery/BatterySaverSwitch';
import type { HelpTopic } from '../../components/layout/HelpButton';
import { Screen } from '../../components/layout/Screen';
import { ListCard } from '../../components/ListCard';
import { SectionLabel } from '../../components/SectionLabel';
import { SubscriptionCard } from '../../components/subscription/SubscriptionCard';
import { AppVersion } from './components/AppVersion';
import { CoordinateOrderList } from './components/CoordinateOrderList';
import { EraseDataRow } from './components/EraseDataRow';
import { NavigationRow } from './components/NavigationRow';
import { SaveFailureBanner } from './components/SaveFailureBanner';
import { ThemePicker } from './components/ThemePicker';
import { UnitsCard } from './components/UnitsCard';
import { UnreadableRecordsBanner } from './components/UnreadableRecordsBanner';

const HELP_TOPICS: HelpTopic[] = [
  {
    icon: 'battery-heart-variant',
    title: 'Battery saver',
    text: 'A recording takes a position every 30 seconds, so its track is coarser. It never stops a recording or a check-in.',
  },
  {
    icon: 'weather-night',
    title: 'Night theme',
    text: 'Red on black keeps your eyes used to the dark. Turn the screen brightness down too.',
  },
  {
    icon: 'clock-outline',
    title: 'Times',
    text: "Times follow your phone's 12- or 24-hour setting.",
  },
  {
    icon: 'tray-arrow-up',
    title: 'Changing phones',
    text: 'There is no cloud copy. Export a backup on the old phone and restore it on the new one. Both are free.',
  },
];

export function SettingsScreen() {
  return (
    <Screen title="Settings" helpTopics={HELP_TOPICS}>
      <SaveFailureBanner />
      <UnreadableRecordsBanner />
      <SubscriptionCard />
      <ListCard>
        <BatterySaverSwitch />
      </ListCard>

      <SectionLabel>Theme</SectionLabel>
      <ThemePicker />
      <SectionLabel>Units</SectionLabel>
      <UnitsCard />
      <SectionLabel>Coordinate format order</SectionLabel>
      <CoordinateOrderList />

      <SectionLabel>This phone</SectionLabel>
      <ListCard>
        <NavigationRow
          route="Sensors"
          icon="tune-vertical"
          title="Sensor calibration"
          detail="Compass, altimeter and GPS"
        />
        <NavigationRow
          route="StorageUse"
          icon="database-outline"
          title="Storage"
          detail="What maps, trips and photos take up"
        />
      </ListCard>

      <SectionLabel>Your data</SectionLabel>
      <ListCard>
        <NavigationRow
          route="BackupExport"
          icon="tray-arrow-up"
          title="Export a backup"
          detail="Your records in one file"
        />
        <NavigationRow
          route="BackupRestore"
          icon="backup-restore"
          title="Restore a backup"
          detail="Adds what this phone does not have"
        />
        <EraseDataRow />
      </ListCard>

      <SectionLabel>About</SectionLabel>
      <ListCard>
        <NavigationRow
          route="Privacy"
          icon="shield-lock-outline"
          title="Privacy"
        />
        <NavigationRow
          route="Licenses"
          icon="script-text-outline"
          title="Licences and credits"
        />
      </ListCard>
      <AppVersion />
    </Screen>
  );
}
