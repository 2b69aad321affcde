// Tells of a text while the tab is hidden. The server sends no Web Push to a browser that has a tab open.
import type { PushNotice } from '@/shared/push';

export async function showSystemNotice({ title, body, tag, path }: PushNotice): Promise<void> {
  if (globalThis.Notification?.permission !== 'granted') return;
  const worker = await navigator.serviceWorker.getRegistration('/app/');
  await worker?.showNotification(title, { body, tag, data: { path } });
}
