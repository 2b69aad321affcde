// Stands in for the native modules of notifications, background tasks, playback and the keychain.
import { Platform } from 'react-native';
import { nativeEvents } from './events';

const presses = nativeEvents();
const tasks = nativeEvents();

export const system = {
  keychain: new Map<string, string>(),
  notifications: 'undetermined',
  /** What the member says when asked. */
  allowsNotifications: true,
  posted: [] as any[],
  /** Android's headless tasks that were started. */
  headlessTasks: [] as string[],
  pressNotification: (data: object) =>
    presses.emit('onDidReceiveNotificationResponse', { notification: { request: { content: { data } } } }),
  pushData: (data: object) =>
    tasks.emit('task', { data: { data: { dataString: JSON.stringify(data) } }, executionInfo: { taskName: 'push' } }),
};

const permission = () => ({
  status: system.notifications,
  granted: system.notifications === 'granted',
  canAskAgain: system.notifications === 'undetermined',
});
const nothing = async () => {};

export const systemModules = {
  ExpoSecureStore: {
    getValueWithKeyAsync: async (key: string) => system.keychain.get(key) ?? null,
    setValueWithKeyAsync: async (value: string, key: string) => void system.keychain.set(key, value),
    deleteValueWithKeyAsync: async (key: string) => void system.keychain.delete(key),
  },
  ExpoNotificationPermissionsModule: {
    getPermissionsAsync: async () => permission(),
    async requestPermissionsAsync() {
      system.notifications = system.allowsNotifications ? 'granted' : 'denied';
      return permission();
    },
  },
  ExpoPushTokenManager: {
    ...nativeEvents(),
    getDevicePushTokenAsync: async () => (Platform.OS === 'ios' ? 'b2'.repeat(32) : 'fcm-token'),
  },
  ExpoNotificationsEmitter: { ...presses, getLastNotificationResponse: () => null, clearLastNotificationResponse() {} },
  ExpoNotificationScheduler: {
    scheduleNotificationAsync: async (_id: string, content: object) => system.posted.push(content),
  },
  ExpoNotificationPresenter: { dismissAllNotificationsAsync: nothing },
  ExpoNotificationChannelManager: { setNotificationChannelAsync: nothing },
  ExpoNotificationChannelGroupManager: {},
  ExpoNotificationsHandlerModule: nativeEvents(),
  ExpoBackgroundNotificationTasksModule: { registerTaskAsync: nothing },
  NotificationsServerRegistrationModule: { getRegistrationInfoAsync: async () => null },
  ExpoTaskManager: { ...tasks, EVENT_NAME: 'task', notifyTaskFinishedAsync: nothing },
  ExponentAV: nativeEvents(),
  ExpoVideoView: {},
  CallTask: { start: async (name: string) => system.headlessTasks.push(name) },
};
