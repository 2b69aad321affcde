// Tells when the connection may have died unnoticed: the app came back to the front.
import { AppState } from 'react-native';

export function onWake(listener: () => void): void {
  AppState.addEventListener('change', (state) => {
    if (state === 'active') listener();
  });
}
