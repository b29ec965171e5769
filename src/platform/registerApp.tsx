import { AppRegistry } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';
import { name as appName } from '../../app.json';
import { App } from '../App';
import type { Services } from '../services/Services';
import { AppStores } from '../stores/AppStores';

/** Starts the stores outside React, so that they run with no screen mounted. */
export function registerApp(services: Services): void {
  const stores = new AppStores(services);
  void stores.initialize();

  function Root() {
    return <App stores={stores} safeAreaMetrics={initialWindowMetrics} />;
  }

  AppRegistry.registerComponent(appName, () => Root);
}
