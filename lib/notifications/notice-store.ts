// Whether notifications are allowed here, and the notices that wait to be seen.
import { create } from 'zustand';
import type { PushNotice } from '@/shared/push';

export type Permission = 'granted' | 'denied' | 'unasked' | 'unsupported';

interface Notices {
  /** Null until it has been looked up. */
  permission: Permission | null;
  /** Whether a push can wake this device while the app is closed. */
  wakeable: boolean;
  /** The warning about blocked notifications was put away, until the next start. */
  warningDismissed: boolean;
  /** The same, for the offer to turn them on. */
  offerDismissed: boolean;
  missed: PushNotice | null;
  emergency: string | null;
}

export const NO_NOTICES: Notices = {
  permission: null,
  wakeable: false,
  warningDismissed: false,
  offerDismissed: false,
  missed: null,
  emergency: null,
};

export const useNotices = create<Notices>(() => NO_NOTICES);

export const dismissNotice = (name: 'missed' | 'emergency'): void => useNotices.setState({ [name]: null });
