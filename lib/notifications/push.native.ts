// A phone's notifications, and its push address for when the app is closed.
import { addVoIPPushTokenUpdatedListener, registerVoIPPush } from 'expo-callkit-telecom';
import * as Notifications from 'expo-notifications';
import { AppState, Linking } from 'react-native';
import { permissions } from 'react-native-webrtc';
import { api } from '@/lib/api/api';
import { onEvent } from '@/lib/events/socket';
import { onSignOut, useSession } from '@/lib/session/store';
import { type NativeNoticeData, NOTICE_CHANNEL } from '@/shared/push';
import { useNotices } from './notice-store';
import { pushAddress } from './push-address';
import type { Push } from './push-contract';

const warn = (what: string) => (error: unknown) => console.warn(what, error);
const dataOf = ({ request }: Notifications.Notification): Partial<NativeNoticeData> => request.content.data ?? {};

const notePermission = ({ granted, status }: Notifications.NotificationPermissionsStatus) =>
  useNotices.setState({ permission: granted ? 'granted' : status === 'undetermined' ? 'unasked' : 'denied' });

// The open app has banners of its own. A missed call also stays in the system's list, to be found later.
Notifications.setNotificationHandler({
  handleNotification: async (notification) => ({
    shouldShowList: ['missed_call', 'voicemail'].includes(dataOf(notification).type ?? ''),
    shouldShowBanner: false,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

onSignOut(Notifications.dismissAllNotificationsAsync);

/** The microphone is asked for now too, since no question can be shown when a call is answered on the lock screen. */
async function ask(): Promise<void> {
  notePermission(await Notifications.requestPermissionsAsync());
  await permissions.request({ name: 'microphone' });
}

function watchPermission(): () => void {
  let asked = false;
  async function read() {
    // Android shows its question only once the app has a channel.
    await Notifications.setNotificationChannelAsync(NOTICE_CHANNEL, {
      name: 'Missed calls, voicemail and texts',
      importance: Notifications.AndroidImportance.HIGH,
    });
    const permission = await Notifications.getPermissionsAsync();
    notePermission(permission);
    // Android reports a question that was never asked as denied, with `canAskAgain`.
    const open = !permission.granted && permission.canAskAgain;
    if (!open || asked || AppState.currentState !== 'active') return;
    asked = true;
    await ask();
  }
  const check = () => void read().catch(warn('The notification permission could not be read.'));
  check();
  // It is changed in the system's settings, after which the app comes back to the front.
  const changes = AppState.addEventListener('change', (state) => state === 'active' && check());
  return () => changes.remove();
}

function keepRegistered(): () => void {
  let deviceToken: string | null = null;
  let tokenKnown = false;
  let sending: Promise<void> = Promise.resolve();

  async function send() {
    const body = pushAddress(deviceToken);
    if (!body || !useSession.getState().token) return;
    const { device } = await api('PUT /push/address', { body });
    useNotices.setState({ wakeable: device === 'ready' });
  }
  // In order, and only once both tokens have had their chance, so that half an address never replaces a whole one.
  function register() {
    if (tokenKnown) sending = sending.then(send).catch(warn('The push address will be sent on reconnecting.'));
  }
  function takeToken({ data }: Notifications.DevicePushToken) {
    deviceToken = data;
    register();
  }
  function fetchToken() {
    Notifications.getDevicePushTokenAsync()
      .then(({ data }) => (deviceToken = data), warn('This phone has no push token.'))
      .finally(() => {
        tokenKnown = true;
        register();
      });
  }

  const subscriptions = [addVoIPPushTokenUpdatedListener(register), Notifications.addPushTokenListener(takeToken)];
  const stopListening = onEvent('ready', () => (deviceToken ? register() : fetchToken()));
  registerVoIPPush();
  fetchToken();
  return () => {
    stopListening();
    for (const subscription of subscriptions) subscription.remove();
  };
}

function watchPresses(onOpen: (path: string) => void): () => void {
  function follow(press: Notifications.NotificationResponse | null) {
    const path = press && dataOf(press.notification).path;
    if (!path) return;
    Notifications.clearLastNotificationResponse();
    onOpen(path);
  }
  // The press that started the app came before anything listened.
  follow(Notifications.getLastNotificationResponse());
  const presses = Notifications.addNotificationResponseReceivedListener(follow);
  return () => presses.remove();
}

export const push: Push = {
  start(onOpen) {
    const stops = [watchPermission(), keepRegistered(), watchPresses(onOpen)];
    return () => stops.forEach((stop) => stop());
  },
  ask,
  show({ type, title, body, path, tag }) {
    // The server pushes the same notice to a phone that it can wake.
    if (useNotices.getState().wakeable) return;
    Notifications.scheduleNotificationAsync({
      identifier: tag,
      content: { title, body, sound: true, data: { type, path } satisfies NativeNoticeData },
      trigger: { channelId: NOTICE_CHANNEL },
    }).catch(warn('A notification could not be shown.'));
  },
  openSettings: () => Linking.openSettings(),
};
