import NetInfo from '@react-native-community/netinfo';
import type { NetworkService } from '..';

export const network: NetworkService = {
  subscribe(serverUrl, listener) {
    // The default probe goes to Google, and says nothing about a company's own server.
    NetInfo.configure({
      useNativeReachability: false,
      reachabilityUrl: `${serverUrl}/healthz`,
      reachabilityMethod: 'GET',
      reachabilityTest: async response => response.status === 200,
    });
    // Either flag is null until it is known.
    return NetInfo.addEventListener(state =>
      listener(
        state.isConnected !== false && state.isInternetReachable !== false,
      ),
    );
  },
};
