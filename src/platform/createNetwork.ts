import NetInfo from '@react-native-community/netinfo';
import type { Network } from '../services/Network';

export function createNetwork(): Network {
  // The default reachability test requests a Google URL every minute.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    subscribe: (listener) =>
      NetInfo.addEventListener((state) => listener(state.isConnected === true)),
  };
}
