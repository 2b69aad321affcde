// What the server pushes to closed apps, as the service worker and the phone app read it.

export type PushService = 'apns' | 'fcm' | 'web';

/** Something to show. `path` is the screen to open, as in `/app/calls/ID`; a later one with the same `tag` replaces it. */
export interface PushNotice {
  type: 'missed_call' | 'voicemail' | 'message';
  title: string;
  body: string;
  path: string;
  tag: string;
}

export interface PushRing {
  type: 'ring';
  callId: string;
  /** Who is calling. */
  title: string;
  /** The business number that they dialled, or why this member is rung. */
  body: string;
  path: string;
  tag: string;
  expiresAt: string;
}

/** The body of a Web Push message. Each must show a notification, so none is sent to cancel a ring. */
export type WebPushPayload = PushRing | PushNotice;

/** The `incomingCall` of an APNs VoIP or FCM push, in the shape that the system call screen's module parses. */
export interface NativeRing {
  /** A UUID, new for each ring. Android drops a repeated one. */
  eventId: string;
  /** The live call's id. */
  serverCallId: string;
  hasVideo: false;
  startedAt: string;
  /** `id` is the caller's number where there is one. It is not sent as `phoneNumber`, or iOS would hide the name. */
  caller: { id: string; displayName: string };
  metadata: { expiresAt: string };
}

/** `notification.request.content.data` of a notice on a phone. */
export type NativeNoticeData = Pick<PushNotice, 'type' | 'path'>;

/** Android only: sent as data when a ring is over, for a background task to take the call screen down. */
export interface NativeRingOver {
  type: 'ring_over';
  callId: string;
}

/** The Android notification channel of notices. The app creates it. */
export const NOTICE_CHANNEL = 'notices';

/** Links that open the phone app look like `cloudphone://app/calls`. */
export const APP_SCHEME = 'cloudphone';

export const callTag = (callId: string) => `call-${callId}`;
export const threadTag = (numberId: string, remote: string) => `thread-${numberId}-${remote}`;
export const threadPath = (numberId: string, remote: string) =>
  `/app/messages/${numberId}/${encodeURIComponent(remote)}`;
