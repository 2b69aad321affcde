// The service worker's part in notifications: it shows what is pushed, and acts on what is pressed.
import type { WebPushPayload } from '@/shared/push';
import { closeRing, type NoticeData, type NoticeMessage, showNotice, showRing } from './browser-notices';
import { putOnShelf, readShelf } from './worker-shelf';

// The app compiles against the page's types, which can't be loaded beside a worker's. This is the little that is used.
interface Lasting {
  waitUntil(work: Promise<unknown>): void;
}
interface Page {
  url: string;
  focus(): Promise<unknown>;
  postMessage(message: NoticeMessage): void;
}
interface WorkerScope {
  registration: ServiceWorkerRegistration;
  clients: {
    matchAll(options: { type: 'window'; includeUncontrolled: true }): Promise<Page[]>;
    openWindow(url: string): Promise<unknown>;
  };
  addEventListener(type: 'push', listener: (event: Lasting & { data: { json(): WebPushPayload } }) => void): void;
  addEventListener(
    type: 'notificationclick',
    listener: (event: Lasting & { action: string; notification: Notification }) => void,
  ): void;
}

const scope = self as unknown as WorkerScope;
/** Bounds on how long a ring stays up, since this device's clock may be wrong. */
const RING_MS = { least: 5000, most: 60_000 };

async function show(payload: WebPushPayload): Promise<void> {
  if (payload.type !== 'ring') return showNotice(scope.registration, payload);
  await showRing(scope.registration, { id: payload.callId, title: payload.title, detail: payload.body });
  // No push says that a ring is over, since Safari withdraws push from a site whose pushes show nothing.
  const remaining = Math.min(RING_MS.most, Math.max(RING_MS.least, Date.parse(payload.expiresAt) - Date.now()));
  await new Promise((over) => setTimeout(over, remaining));
  await closeRing(scope.registration, payload.callId);
}

async function declineAlone(callId: string): Promise<void> {
  await fetch(`/calls/${encodeURIComponent(callId)}/actions`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', Authorization: `Bearer ${await readShelf('token')}` },
    body: JSON.stringify({ action: 'decline' }),
  });
}

async function press(action: string, { path, ringingCallId: callId }: NoticeData): Promise<unknown> {
  const windows = await scope.clients.matchAll({ type: 'window', includeUncontrolled: true });
  // The most recently used comes first.
  const page = windows.find(({ url }) => url.startsWith(scope.registration.scope));
  if (callId && action === 'decline') {
    return page ? page.postMessage({ type: 'ring-answer', callId, choice: 'decline' }) : declineAlone(callId);
  }
  const answer = callId && action === 'accept' ? ({ callId, choice: 'accept' } as const) : null;
  if (!page) {
    if (answer) await putOnShelf('answer', answer);
    return scope.clients.openWindow(path);
  }
  if (answer) page.postMessage({ type: 'ring-answer', ...answer });
  else if (!callId) page.postMessage({ type: 'open', path });
  return page.focus();
}

scope.addEventListener('push', (event) => event.waitUntil(show(event.data.json())));

scope.addEventListener('notificationclick', (event) => {
  event.notification.close();
  event.waitUntil(press(event.action, event.notification.data));
});
