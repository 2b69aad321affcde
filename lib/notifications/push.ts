// A browser's notifications, and its Web Push subscription for when no tab is open.
import { api } from '@/lib/api/api';
import { onSignOut, useSession } from '@/lib/session/store';
import { type Permission, useNotices } from './notice-store';
import type { Push } from './push-contract';
import { showNotice } from './browser-notices';
import { canNotify, onWorkerMessage, withWorker } from './worker-link';
import { clearShelf, putOnShelf } from './worker-shelf';

const PERMISSIONS: Record<NotificationPermission, Permission> = {
  granted: 'granted',
  denied: 'denied',
  default: 'unasked',
};

async function subscribe({ pushManager }: ServiceWorkerRegistration): Promise<void> {
  const { token } = useSession.getState();
  if (!token) return;
  await putOnShelf('token', token);
  const { vapidPublicKey, configured } = await api('GET /push');
  if (!configured.web) return;
  const options = { userVisibleOnly: true, applicationServerKey: vapidPublicKey };
  const subscription = await pushManager.subscribe(options).catch(async (error: Error) => {
    // The browser still holds a subscription made with another key, as after the server was set up afresh.
    if (error.name !== 'InvalidStateError') throw error;
    await (await pushManager.getSubscription())?.unsubscribe();
    return pushManager.subscribe(options);
  });
  const { p256dh = '', auth = '' } = subscription.toJSON().keys ?? {};
  const { device } = await api('PUT /push/address', {
    body: { service: 'web', endpoint: subscription.endpoint, keys: { p256dh, auth } },
  });
  useNotices.setState({ wakeable: device === 'ready' });
}

function readPermission(): void {
  const permission = canNotify() ? PERMISSIONS[Notification.permission] : 'unsupported';
  if (permission === useNotices.getState().permission) return;
  useNotices.setState({ permission, wakeable: false });
  withWorker(subscribe);
}

onSignOut(() => {
  withWorker(async (worker) => (await worker.getNotifications()).forEach((shown) => shown.close()));
  return canNotify() && clearShelf();
});

export const push: Push = {
  start(onOpen) {
    readPermission();
    // The permission is changed in the browser's own settings, after which the page gets the focus back.
    addEventListener('focus', readPermission);
    const stopListening = onWorkerMessage((message) => message.type === 'open' && onOpen(message.path));
    return () => {
      removeEventListener('focus', readPermission);
      stopListening();
    };
  },
  async ask() {
    await Notification.requestPermission();
    readPermission();
  },
  show: (notice) => withWorker((worker) => showNotice(worker, notice)),
  openSettings: null,
};
