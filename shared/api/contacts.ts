// Endpoints for contacts and notes.
import { z } from 'zod';
import { type Call, type Message, type Note, STAGES } from '../model';
import type { EndpointTable } from './endpoint';
import { contactRecord, id, noteRecord, pageOf, paging, record } from './records';

export type TimelineEntry = { id: string; at: string } & (
  { type: 'call'; call: Call } | { type: 'message'; message: Message } | { type: 'note'; note: Note }
);

const contactFields = z.object({
  name: z.string().trim().min(1, 'Enter a name.').max(200),
  /** Numbers in local form are read as those of the workspace's country. */
  phones: z.array(z.string().max(100)).max(20),
  email: z
    .string()
    .trim()
    .max(254)
    .regex(/^([^\s@]+@[^\s@.]+(\.[^\s@.]+)+)?$/, 'Enter an e-mail address such as name@example.com.')
    .nullable(),
  company: z.string().trim().max(200).nullable(),
  tags: z.array(z.string().trim().max(50)).max(50),
  ownerId: id.nullable(),
  stage: z.enum(STAGES),
});

export const contactEndpoints = {
  'GET /contacts': {
    summary: 'List or search contacts. One or two letters are looked for at the start of a word',
    access: 'member',
    query: paging.extend({ search: z.string().max(200).optional() }),
    reply: pageOf(contactRecord),
  },
  'POST /contacts': {
    summary: 'Create a contact',
    access: 'member',
    body: contactFields.partial().required({ name: true }),
    reply: contactRecord,
  },
  'GET /contacts/:id': { summary: 'Get a contact', access: 'member', reply: contactRecord },
  'PATCH /contacts/:id': {
    summary: 'Change a contact',
    access: 'member',
    body: contactFields.partial(),
    reply: contactRecord,
  },
  'DELETE /contacts/:id': { summary: 'Delete a contact and keep its calls and messages', access: 'member' },
  'GET /contacts/:id/timeline': {
    summary: "List a contact's calls, messages and notes, newest first",
    access: 'member',
    query: paging,
    reply: pageOf(record<TimelineEntry>('TimelineEntry')),
  },
  'GET /notes': {
    summary: 'List the notes on a call or a contact',
    access: 'member',
    query: paging.extend({ callId: id.optional(), contactId: id.optional() }),
    reply: pageOf(noteRecord),
  },
  'POST /notes': {
    summary: 'Write a note on a call or a contact',
    access: 'member',
    body: z.object({
      callId: id.nullish(),
      contactId: id.nullish(),
      text: z.string().trim().min(1, 'Write something first.').max(2000, 'A note holds at most 2,000 characters.'),
      /** Makes a repeat harmless. */
      key: z.string().max(64).optional(),
    }),
    reply: noteRecord,
  },
} as const satisfies EndpointTable;
