import NetInfo from '@react-native-community/netinfo';
import type {ConnectivityService} from './index';

export function createConnectivityService(): ConnectivityService {
  // Left alone, the library polls a Google address on iOS.
  NetInfo.configure({reachabilityShouldRun: () => false});

  return {
    onChange: handler =>
      NetInfo.addEventListener(state => handler(state.isConnected !== false)),
  };
}
