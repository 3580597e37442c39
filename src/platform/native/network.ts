import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import type { NetworkAdapter } from '../adapters';

export function createNetworkAdapter(apiUrl: string): NetworkAdapter {
  // The default configuration polls a Google URL. Sync requests already test reachability.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityShouldRun: () => false,
  });

  return {
    subscribe(listener) {
      // NetInfo also emits the initial state and every change of signal strength.
      let previousState: NetInfoState | undefined;
      return NetInfo.addEventListener(state => {
        const hasChanged =
          previousState !== undefined &&
          (state.isConnected !== previousState.isConnected ||
            state.type !== previousState.type);
        previousState = state;
        if (hasChanged) {
          listener(state.isConnected !== false);
        }
      });
    },
  };
}
