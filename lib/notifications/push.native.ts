// A phone's notifications.
import * as Notifications from 'expo-notifications';
import { Linking } from 'react-native';
import type { NativeNoticeData } from '@/shared/push';
import { useNotices } from './notice-store';
import type { Push } from './push-contract';

const notePermission = ({ granted, status }: Notifications.NotificationPermissionsStatus) =>
  useNotices.setState({ permission: granted ? 'granted' : status === 'undetermined' ? 'unasked' : 'denied' });

export const push: Push = {
  start(onOpen) {
    Notifications.getPermissionsAsync().then(notePermission, console.warn);
    const presses = Notifications.addNotificationResponseReceivedListener(({ notification }) =>
      onOpen((notification.request.content.data as NativeNoticeData).path),
    );
    return () => presses.remove();
  },
  ask: async () => notePermission(await Notifications.requestPermissionsAsync()),
  show({ type, title, body, path, tag }) {
    const content = { title, body, data: { type, path } };
    Notifications.scheduleNotificationAsync({ identifier: tag, content, trigger: null }).catch(console.warn);
  },
  openSettings: () => Linking.openSettings(),
};
