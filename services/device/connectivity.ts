import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

/** Reports network changes, and each return to the foreground as a reason to try the network. */
export function subscribeToConnectivity(listener: (isConnected: boolean) => void): void {
  // The default reachability probe contacts a third-party host.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
  AppState.addEventListener('change', (status) => {
    if (status === 'active') listener(true);
  });
}
