import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';

/** Calls back when the network changes or the app returns to the foreground. Returns the way to stop. */
export function onConnectionChange(changed: () => void): () => void {
  const network = addNetworkStateListener(changed);
  const foreground = AppState.addEventListener('change', (state) => state === 'active' && changed());
  return () => {
    network.remove();
    foreground.remove();
  };
}
