import NetInfo from '@react-native-community/netinfo';

import type { Connectivity } from './DeviceServices';

// The API may be on a network without internet access, so NetInfo's periodic request to a public
// host would say nothing about it.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const connectivity: Connectivity = {
  subscribe: (listener) => {
    let wasConnected: boolean | null = null;
    // NetInfo also reports changes of the network type and the signal strength.
    return NetInfo.addEventListener(({ isConnected }) => {
      if (isConnected !== null && isConnected !== wasConnected) {
        wasConnected = isConnected;
        listener(isConnected);
      }
    });
  },
};
