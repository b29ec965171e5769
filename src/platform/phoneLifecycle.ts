import { AppState, type AppStateStatus } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import type { AppLifecycle } from '../services/AppLifecycle';
import { flushTimeZoneCache } from './flushTimeZoneCache';

/** iOS is `inactive`, and still visible, under a system prompt. */
function isForegroundState(state: AppStateStatus): boolean {
  return state !== 'background';
}

export const phoneLifecycle: AppLifecycle = {
  isForeground: () => isForegroundState(AppState.currentState),
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      flushTimeZoneCache();
      listener(isForegroundState(state));
    });
    return () => subscription.remove();
  },
  hideSplashScreen: () => void BootSplash.hide({ fade: true }),
};
