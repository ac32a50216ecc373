import { buildEndpointUrl } from '@crewdocket/domain/api/endpoint';
import { healthApi } from '@crewdocket/domain/api/health';
import NetInfo from '@react-native-community/netinfo';
import { isEqual } from 'es-toolkit/predicate/isEqual';

import type { Network } from '../../phone/system';

export function createNetInfoNetwork(serverUrl: string): Network {
  // By default NetInfo probes a Google address.
  NetInfo.configure({
    reachabilityUrl: serverUrl + buildEndpointUrl(healthApi.check, {}),
    reachabilityMethod: 'GET',
    reachabilityTest: async (response) => response.ok,
  });

  return {
    onChange(handler) {
      let previousLink: object | undefined;
      return NetInfo.addEventListener(({ type, isConnected, isInternetReachable }) => {
        // NetInfo also reports changes of signal strength, which are no reason to sync.
        const link = { type, isConnected, isInternetReachable };
        if (!isEqual(link, previousLink)) {
          previousLink = link;
          handler(isConnected !== false);
        }
      });
    },
  };
}
