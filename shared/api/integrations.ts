// Endpoints for webhooks and connectors.
import { z } from 'zod';
import { INTEGRATION_EVENTS } from '../model';
import type { EndpointTable } from './endpoint';
import { integrationRecord, pageOf } from './records';

const webhookFields = z.object({
  name: z.string().trim().max(100),
  targetUrl: z.string().trim().min(1, 'Enter the URL to post events to.').max(2000),
  events: z.array(z.enum(INTEGRATION_EVENTS)).min(1, 'Choose at least one event.').max(20),
});

export const integrationEndpoints = {
  'GET /integrations': {
    summary: "List the workspace's webhooks and every connector on offer",
    access: 'admin',
    reply: pageOf(integrationRecord),
  },
  'POST /integrations': {
    summary: 'Add a webhook',
    access: 'admin',
    body: webhookFields.partial().required({ targetUrl: true }),
    reply: integrationRecord,
  },
  'PATCH /integrations/:id': {
    summary: 'Change a webhook',
    access: 'admin',
    body: webhookFields.partial(),
    reply: integrationRecord,
  },
  'DELETE /integrations/:id': { summary: 'Remove a webhook, or disconnect a connector', access: 'admin' },
  'POST /integrations/:id/connect': {
    summary: "Give the vendor's authorisation page for a connector",
    access: 'admin',
    body: z.object({ returnTo: z.enum(['website', 'app']).default('website') }),
    reply: z.object({ url: z.string() }),
  },
  'GET /integrations/oauth/callback': {
    summary: 'Where the vendor sends the browser back. Redirects to the app with the answer',
    access: 'public',
    query: z.object({ state: z.string().max(2000) }),
  },
  'POST /integrations/oauth/finish': {
    summary: "Exchange the vendor's answer for tokens. Only the Admin who began may finish",
    access: 'admin',
    body: z.object({ answer: z.string().max(8000) }),
    reply: integrationRecord,
  },
} as const satisfies EndpointTable;
