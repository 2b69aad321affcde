// Messages that pass by themselves.
import { showMessage } from 'react-native-flash-message';
import { isPassing, messageOf } from './api/api-error';
import { haptic } from './device/haptics';

export function flash(message: string): void {
  haptic('success');
  showMessage({ message, type: 'success', duration: 2500 });
}

/** Takes an error or a sentence. `retry` is offered when the server, not the request, was at fault. */
export function flashError(error: unknown, retry?: () => void): void {
  haptic('warning');
  showMessage({
    message: typeof error === 'string' ? error : messageOf(error),
    type: 'danger',
    duration: 7000,
    onPress: isPassing(error) ? retry : undefined,
  });
}
