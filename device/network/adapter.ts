import { addNetworkStateListener } from 'expo-network';

import type { Network } from './types';

export function createNetwork(): Network {
  return {
    fetch: (input, init) => fetch(input, init),
    onReconnect(listener) {
      // A move from dead Wi-Fi to mobile data is connected on both sides, and counts too.
      addNetworkStateListener(({ isConnected }) => {
        if (isConnected) listener();
      });
    },
  };
}
