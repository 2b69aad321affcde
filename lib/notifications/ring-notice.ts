// The browser notification for a ringing call, the same whether a page or the service worker posts it.

export interface Ring {
  id: string;
  title: string;
  detail: string;
}

export type RingChoice = 'accept' | 'decline';

/** What the service worker tells a page when a notification is pressed. */
export type NoticeMessage = { type: 'ring-choice'; callId: string; choice: RingChoice } | { type: 'open'; path: string };

/** What a notification carries. `path` is under the app's base, as in `calls/<id>`. */
export interface NoticeData {
  path: string;
  ringingCallId?: string;
}

export const NOTICE_ICON = '/app/icons/icon-192.png';

/** One tag for all that is said of a call, so that "Missed call" replaces its ring and several tabs post one. */
export const tagOfCall = (callId: string): string => `call-${callId}`;

export function showRing(registration: ServiceWorkerRegistration, { id, title, detail }: Ring): Promise<void> {
  const options = {
    body: detail,
    tag: tagOfCall(id),
    icon: NOTICE_ICON,
    requireInteraction: true,
    data: { path: 'calls', ringingCallId: id } satisfies NoticeData,
    actions: [
      { action: 'accept', title: 'Accept' },
      { action: 'decline', title: 'Decline' },
    ],
  };
  return registration.showNotification(title, options);
}

export async function closeRing(registration: ServiceWorkerRegistration, callId: string): Promise<void> {
  for (const shown of await registration.getNotifications({ tag: tagOfCall(callId) })) {
    if ((shown.data as NoticeData).ringingCallId) shown.close();
  }
}
