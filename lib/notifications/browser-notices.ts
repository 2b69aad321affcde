// A browser's notifications, the same whether a page or the service worker posts them.
import { callTag, type PushNotice } from '@/shared/push';

export interface Ring {
  id: string;
  title: string;
  detail: string;
}

export interface RingAnswer {
  callId: string;
  choice: 'accept' | 'decline';
}

/** What the service worker tells a page when a notification is pressed. */
export type NoticeMessage = ({ type: 'ring-answer' } & RingAnswer) | { type: 'open'; path: string };

/** What a notification carries. */
export interface NoticeData {
  path: string;
  ringingCallId?: string;
}

const NOTICE_ICON = '/app/icons/icon-192.png';

export function showRing(registration: ServiceWorkerRegistration, { id, title, detail }: Ring): Promise<void> {
  const options = {
    body: detail,
    // Several tabs and the service worker may all post it; under one tag it shows once.
    tag: callTag(id),
    icon: NOTICE_ICON,
    requireInteraction: true,
    data: { path: '/app/calls', ringingCallId: id } satisfies NoticeData,
    actions: [
      { action: 'accept', title: 'Accept' },
      { action: 'decline', title: 'Decline' },
    ],
  };
  return registration.showNotification(title, options);
}

export async function closeRing(registration: ServiceWorkerRegistration, callId: string): Promise<void> {
  for (const shown of await registration.getNotifications({ tag: callTag(callId) })) {
    if ((shown.data as NoticeData).ringingCallId) shown.close();
  }
}

export function showNotice(registration: ServiceWorkerRegistration, { title, body, tag, path }: PushNotice) {
  return registration.showNotification(title, { body, tag, icon: NOTICE_ICON, data: { path } satisfies NoticeData });
}
