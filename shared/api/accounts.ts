// Endpoints for sign-in, the workspace, its members and their devices.
import { z } from 'zod';
import { COUNTRIES } from '../countries';
import { knownTimeZone } from '../hours';
import { CHOSEN_STATUSES, FORWARD_MODES, ROLES } from '../model';
import type { EndpointTable } from './endpoint';
import { deviceRecord, memberRecord, pageOf, workspaceRecord } from './records';

const email = z
  .string()
  .trim()
  .toLowerCase()
  .max(254)
  .pipe(z.email('Enter an e-mail address such as name@example.com.'));
const password = z.string().min(8, 'Use at least 8 characters.').max(200, 'Use at most 200 characters.');
const name = z.string().trim().min(1, 'Enter a name.').max(100, 'Use at most 100 characters.');
const linkToken = z.string().max(200);
const deviceName = z.string().max(100).optional();
const signedIn = z.object({ token: z.string() });
const workspaceFields = z.object({
  name,
  defaultCountry: z
    .string()
    .trim()
    .toUpperCase()
    .refine((code) => COUNTRIES.includes(code), 'Choose a supported country, by its two-letter code such as GB.'),
  timeZone: z.string().trim().max(64).refine(knownTimeZone, 'Choose a time zone such as Europe/London.').optional(),
});

const ownChanges = z
  .object({
    name,
    status: z.enum(CHOSEN_STATUSES),
    forwardMode: z.enum(FORWARD_MODES).nullable(),
    confirmByKey: z.boolean(),
    notifications: z
      .object({ missedCalls: z.boolean(), voicemail: z.boolean(), messages: z.boolean(), callerText: z.boolean() })
      .partial(),
  })
  .partial();

export const accountEndpoints = {
  'GET /health': {
    summary: 'Say that the server is ready',
    access: 'public',
    reply: z.object({ ok: z.literal(true) }),
  },
  'GET /server': {
    summary: 'Say what this server offers',
    access: 'public',
    reply: z.object({
      product: z.literal('cloud-phone-system'),
      version: z.string(),
      publicUrl: z.string(),
      sandbox: z.boolean(),
      openSignup: z.boolean(),
      mail: z.boolean(),
      sms: z.boolean(),
      /** Countries whose emergency numbers the website may send to the trunk. */
      emergencyCountries: z.array(z.string()),
    }),
  },
  'POST /auth/register': {
    summary: 'Create an account. `invitation` is the token of an invitation or of the first-account link',
    access: 'public',
    body: z.object({ name, email, password, invitation: linkToken.optional(), deviceName }),
    reply: signedIn,
  },
  'POST /auth/invitation': {
    summary: 'Look at an invitation before accepting it. The first-account link names nobody',
    access: 'public',
    body: z.object({ token: linkToken }),
    reply: z.object({ email: z.string().nullable(), workspaceName: z.string().nullable(), hasAccount: z.boolean() }),
  },
  'POST /auth/login': {
    summary: 'Sign in, and accept an invitation if one is given',
    access: 'public',
    body: z.object({
      email,
      password: z.string().min(1, 'Enter your password.').max(200),
      invitation: linkToken.optional(),
      deviceName,
    }),
    reply: signedIn,
  },
  'POST /auth/logout': { summary: 'Sign this device out', access: 'account' },
  'POST /auth/forgot': { summary: 'Mail a reset link', access: 'public', body: z.object({ email }) },
  'POST /auth/reset': {
    summary: 'Set a new password and sign every device out',
    access: 'public',
    body: z.object({ token: linkToken, password }),
  },
  'GET /session': {
    summary: 'Say who is signed in. `member` and `workspace` are null until there is a workspace',
    access: 'account',
    reply: z.object({
      account: z.object({ name: z.string(), email: z.string() }),
      deviceId: z.string(),
      member: memberRecord.nullable(),
      workspace: workspaceRecord.nullable(),
    }),
  },
  'POST /workspaces': {
    summary: 'Create a workspace and become its Admin',
    access: 'account',
    body: workspaceFields,
    reply: workspaceRecord,
  },
  'PATCH /workspace': {
    summary: 'Change the workspace',
    access: 'admin',
    body: workspaceFields.partial(),
    reply: workspaceRecord,
  },
  'GET /me': { summary: 'Get the signed-in member', access: 'member', reply: memberRecord },
  'PATCH /me': {
    summary: 'Change own status and preferences',
    access: 'member',
    body: ownChanges,
    reply: memberRecord,
  },
  'GET /me/devices': { summary: 'List signed-in devices', access: 'account', reply: pageOf(deviceRecord) },
  'DELETE /me/devices/:id': { summary: 'Sign a device out', access: 'account' },
  'GET /members': {
    summary: 'List members and open invitations. `removed` names former members, for history',
    access: 'member',
    reply: pageOf(memberRecord).extend({ removed: z.array(z.object({ id: z.string(), name: z.string() })) }),
  },
  'POST /members': {
    summary: 'Invite a member. `invitationLink` is given when no mail could be sent',
    access: 'admin',
    body: z.object({ email, role: z.enum(ROLES) }),
    reply: memberRecord.and(z.object({ invitationLink: z.string().nullable() })),
  },
  'PATCH /members/:id': {
    summary: 'Change a member',
    access: 'admin',
    body: ownChanges.extend({ role: z.enum(ROLES).optional() }),
    reply: memberRecord,
  },
  'DELETE /members/:id': { summary: 'Remove a member or withdraw an invitation', access: 'admin' },
} as const satisfies EndpointTable;
