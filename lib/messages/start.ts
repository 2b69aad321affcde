// What messaging does whichever screen is open: it empties the offline queue, and tells of new texts.
import { AppState } from 'react-native';
import { showMessage } from 'react-native-flash-message';
import { type EventOf, onEvent } from '../events/socket';
import { navigate, usePlace } from '../navigation/navigate';
import { push } from '../notifications/push';
import { onSignOut, useSession } from '../session/store';
import { clearOutbox, flushOutbox, restoreOutbox } from './outbox';

const PREVIEW_LENGTH = 120;

function tell({ message: { numberId, remote }, notice }: EventOf<'message.notice'>): void {
  if (AppState.currentState !== 'active') return push.show(notice);
  const { name, params } = usePlace.getState().place ?? {};
  if (name === 'Messages' || (name === 'Thread' && params?.numberId === numberId && params.remote === remote)) return;
  showMessage({
    type: 'info',
    message: `${notice.title}: ${[...notice.body].slice(0, PREVIEW_LENGTH).join('')}`,
    duration: 5000,
    onPress: () => navigate('Thread', { numberId, remote }),
  });
}

export function startMessaging(): void {
  onSignOut(clearOutbox);
  onEvent('ready', () => void restoreOutbox());
  // The socket may be ready before the app knows who is signed in.
  useSession.subscribe(() => void flushOutbox());
  onEvent('message.notice', tell);
  void restoreOutbox();
}
