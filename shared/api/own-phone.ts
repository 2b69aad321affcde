// Endpoints that set up and test a member's own phone.
import { z } from 'zod';
import type { EndpointTable } from './endpoint';
import { id, reachCheckRecord } from './records';

const verification = {
  body: z.object({ forwardPhone: z.string().max(100) }),
  /** `checkId` matches the `reach.check` events that report on the call. */
  reply: z.object({ code: z.string(), checkId: id, forwardPhone: z.string() }),
};

export const ownPhoneEndpoints = {
  'POST /me/phone': { summary: 'Call a phone and ask for the code, to verify it', access: 'member', ...verification },
  'POST /members/:id/phone': { summary: "Verify a member's phone for them", access: 'admin', ...verification },
  'DELETE /me/phone': { summary: 'Forget the own phone and its PIN', access: 'member' },
  'DELETE /members/:id/phone': { summary: "Forget a member's phone and its PIN", access: 'admin' },
  'PUT /me/pin': {
    summary: 'Set the PIN for calling out from the own phone, which also unlocks it',
    access: 'member',
    body: z.object({ pin: z.string().regex(/^\d{6}$/, 'A PIN is six digits.') }),
  },
  'DELETE /me/pin': { summary: 'Remove the PIN', access: 'member' },
  'POST /me/ring-test': {
    summary: 'Ring the own phone and each device, and report on each',
    access: 'member',
    reply: reachCheckRecord,
  },
} as const satisfies EndpointTable;
