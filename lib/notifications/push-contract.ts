// What the app needs of the platform's notifications. `push.ts` is the browser's and `push.native.ts` the phone's.
import type { Sent } from '@/shared/api';
import type { PushNotice } from '@/shared/push';

export type PushAddress = Sent<'PUT /push/address', 'body'>;

export interface Push {
  /** Keeps the notice store's `permission` and `wakeable` true and this device registered, until stopped. */
  start(onOpen: (path: string) => void): () => void;
  /** Asks for permission. Call it from a press. */
  ask(): Promise<void>;
  /** Posts a system notification, if that is allowed. */
  show(notice: PushNotice): void;
  /** Opens the system's settings for this app, where an app can. */
  openSettings: (() => Promise<void>) | null;
}
