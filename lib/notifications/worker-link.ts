// A page's way to the service worker, which posts its notifications. An insecure origin has neither.
import type { NoticeMessage } from './browser-notices';

/** iOS offers notifications only to a site that was added to the Home Screen. */
export const canNotify = (): boolean => 'serviceWorker' in navigator && 'Notification' in window;

/** Runs `use` once the worker is ready, if notifications are allowed. */
export function withWorker(use: (worker: ServiceWorkerRegistration) => unknown): void {
  if (!canNotify() || Notification.permission !== 'granted') return;
  navigator.serviceWorker.ready.then(use).catch((error) => console.warn('A notification failed.', error));
}

export function onWorkerMessage(listener: (message: NoticeMessage) => void): () => void {
  if (!canNotify()) return () => undefined;
  const receive = (event: MessageEvent<NoticeMessage>) => listener(event.data);
  navigator.serviceWorker.addEventListener('message', receive);
  return () => navigator.serviceWorker.removeEventListener('message', receive);
}
