import NetInfo from '@react-native-community/netinfo';

import type { Connectivity } from './DeviceServices';
import { lifecycle } from './lifecycle';

// The API may be on a network without internet access, so NetInfo's periodic request to a public
// host would say nothing about it.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const connectivity: Connectivity = {
  subscribe: (listener) => {
    let wasConnected: boolean | null = null;
    // NetInfo also reports changes of the network type and the signal strength.
    const unsubscribeFromNetInfo = NetInfo.addEventListener(({ isConnected }) => {
      if (isConnected !== null && isConnected !== wasConnected) {
        wasConnected = isConnected;
        listener(isConnected);
      }
    });
    // iOS reports no change that happens while the app is in the background.
    const unsubscribeFromLifecycle = lifecycle.subscribe((isForeground) => {
      if (isForeground) {
        void NetInfo.refresh();
      }
    });
    return () => {
      unsubscribeFromNetInfo();
      unsubscribeFromLifecycle();
    };
  },
};
