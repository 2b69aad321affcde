// Which push services this server has keys for.
import type { PushService } from '@/shared/push';
import type { PushAddress } from '../accounts/tables';
import type { Settings } from '../settings';

/** Web Push needs only keys that the server generates. */
export const configuredServices = (settings: Settings): Record<PushService, boolean> => ({
  apns: settings.APNS_KEY_FILE !== undefined,
  fcm: settings.FCM_SERVICE_ACCOUNT_FILE !== undefined,
  web: true,
});

export const canWake = (settings: Settings, address: PushAddress | null): boolean =>
  address !== null &&
  configuredServices(settings)[address.service] &&
  (address.service !== 'apns' || address.voipToken !== null);
