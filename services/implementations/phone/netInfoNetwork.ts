import { buildEndpointUrl } from '@crewdocket/domain/api/endpoint';
import { healthApi } from '@crewdocket/domain/api/health';
import NetInfo from '@react-native-community/netinfo';

import type { Network } from '../../phone/system';

export function createNetInfoNetwork(serverUrl: string): Network {
  // By default NetInfo probes a Google address.
  NetInfo.configure({
    reachabilityUrl: serverUrl + buildEndpointUrl(healthApi.check, {}),
    reachabilityMethod: 'GET',
    reachabilityTest: async (response) => response.ok,
  });

  return {
    onChange: (handler) =>
      NetInfo.addEventListener(({ isConnected }) => handler(isConnected !== false)),
  };
}
