import NetInfo from '@react-native-community/netinfo';
import { createStore } from 'zustand';

import type { Network } from '../networkServices';

export function createNetwork(): Network {
  // By default NetInfo polls a Google URL. Without that probe it reports
  // `isInternetReachable: false` on iOS, so only `isConnected` is read.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const onlineStore = createStore<boolean>(() => true);
  NetInfo.addEventListener(({ isConnected }) =>
    onlineStore.setState(isConnected !== false),
  );
  return {
    isOnline: onlineStore.getState,
    subscribeToChanges: listener =>
      onlineStore.subscribe(isOnline => listener(isOnline)),
  };
}
