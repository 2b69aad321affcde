// Endpoints for text messages.
import { z } from 'zod';
import type { Thread } from '../model';
import type { EndpointTable } from './endpoint';
import { id, messageRecord, pageOf, paging, record } from './records';

const threadRecord = record<Thread>('Thread');
const remote = z.string().trim().min(1, 'Enter a phone number.').max(100);
const threadKey = z.object({ numberId: id, remote });

export const messageEndpoints = {
  'GET /messages': {
    summary: 'List messages, newest first',
    access: 'member',
    query: paging.extend(threadKey.partial().shape),
    reply: pageOf(messageRecord),
  },
  'POST /messages': {
    summary: 'Send a text. A repeat with the same key gives the first message again',
    access: 'member',
    body: threadKey.extend({ body: z.string(), key: z.string().min(1).max(64).optional() }),
    reply: messageRecord,
  },
  'GET /messages/:id': { summary: 'Get a message', access: 'member', reply: messageRecord },
  'POST /messages/:id/retry': { summary: 'Send a failed text again', access: 'member', reply: messageRecord },
  'GET /threads': {
    summary: 'List conversations, the latest first',
    access: 'member',
    query: paging.extend(threadKey.partial().shape),
    reply: pageOf(threadRecord),
  },
  'GET /threads/summary': {
    summary: 'Count unread conversations, and say whether this server can send texts',
    access: 'member',
    reply: z.object({ unread: z.number(), link: z.enum(['up', 'down', 'unconfigured']) }),
  },
  'POST /threads/read': { summary: 'Mark a conversation as read, for the team', access: 'member', body: threadKey },
} as const satisfies EndpointTable;
