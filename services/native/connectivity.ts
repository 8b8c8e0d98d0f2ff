import NetInfo from '@react-native-community/netinfo';

import type { Connectivity } from '../connectivity';

export function createNativeConnectivity(): Connectivity {
  // By default, NetInfo polls a Google address on iOS to test reachability.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    // An unknown state counts as online, so a request is tried and reports its own failure.
    subscribe: listener => NetInfo.addEventListener(state => listener(state.isConnected !== false)),
  };
}
