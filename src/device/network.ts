import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { Platform } from 'react-native';
import type { Network } from '@/services/ports/system';

// Where the phone doesn't know, trying a call tells more than refusing it. Android says "not connected"
// until it has first looked, and on any kind of network that the library can't name.
const isOnline = ({ isConnected, type }: NetInfoState) =>
  (Platform.OS === 'android' && type === 'unknown') || isConnected !== false;

export function createNetwork(): Network {
  // On iOS the library would otherwise call a Google host every minute.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    isOnline: async () => isOnline(await NetInfo.fetch()),
    onChange(listener) {
      // The library also reports each change of signal strength.
      let last: boolean | undefined;
      return NetInfo.addEventListener((state) => {
        if (isOnline(state) === last) return;
        last = isOnline(state);
        listener(last);
      });
    },
  };
}
