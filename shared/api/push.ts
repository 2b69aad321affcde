// Endpoints for push notifications.
import { z } from 'zod';
import type { EndpointTable } from './endpoint';

const apnsToken = z
  .string()
  .regex(/^([0-9a-f]{2}){16,100}$/i, 'That is not an APNs device token.')
  .toLowerCase();

const pushAddress = z.discriminatedUnion('service', [
  z.object({ service: z.literal('apns'), voipToken: apnsToken.nullable(), alertToken: apnsToken.nullable() }),
  z.object({ service: z.literal('fcm'), token: z.string().regex(/^[\w:.-]{1,4096}$/, 'That is not an FCM token.') }),
  z.object({
    service: z.literal('web'),
    endpoint: z.url({ protocol: /^https$/, error: 'A push endpoint is an https URL.' }).max(2000),
    keys: z.object({ p256dh: z.string().max(100), auth: z.string().max(50) }),
  }),
]);

const pushStatus = z.object({
  /** Which services this server has keys for. */
  configured: z.object({ apns: z.boolean(), fcm: z.boolean(), web: z.boolean() }),
  /** The `applicationServerKey` for browsers, in base64url. */
  vapidPublicKey: z.string(),
  /** Whether a push can wake the device that asks. */
  device: z.enum(['ready', 'unregistered', 'unconfigured']),
});

export const pushEndpoints = {
  'GET /push': { summary: 'Say whether push is set up, here and for this device', access: 'member', reply: pushStatus },
  'PUT /push/address': {
    summary: "Store this device's push address",
    access: 'member',
    body: pushAddress,
    reply: pushStatus,
  },
  'DELETE /push/address': { summary: 'Stop pushing to this device', access: 'member' },
} as const satisfies EndpointTable;
