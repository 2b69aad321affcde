// Schemas of the records in `model.ts` and `live-call.ts`, for describing answers.
import { z } from 'zod';
import type { LiveCall, MediaGrant, ReachCheck } from '../live-call';
import type * as Model from '../model';

export const id = z.uuid('That is not a valid id.');

/** Answers are built from typed code and never parsed, so a record needs only its type and its name. */
export const record = <Type>(name: string) => z.custom<Type>().meta({ id: name });

export const pageOf = <Item extends z.ZodType>(item: Item) =>
  z.object({ items: z.array(item), next: z.string().nullable() });

export const paging = z.object({
  cursor: z.string().max(500).optional(),
  limit: z.coerce.number().int().min(1).max(200).default(50),
});

export const workspaceRecord = record<Model.Workspace>('Workspace');
export const memberRecord = record<Model.Member>('Member');
export const deviceRecord = record<Model.Device>('Device');
export const availableNumberRecord = record<Model.AvailableNumber>('AvailableNumber');
export const numberRecord = record<Model.PhoneNumber>('PhoneNumber');
export const contactRecord = record<Model.Contact>('Contact');
export const callRecord = record<Model.Call>('Call');
export const callDetailRecord = record<Model.CallDetail>('CallDetail');
export const noteRecord = record<Model.Note>('Note');
export const messageRecord = record<Model.Message>('Message');
export const dailyStatRecord = record<Model.DailyStat>('DailyStat');
export const integrationRecord = record<Model.Integration>('Integration');
export const liveCallRecord = record<LiveCall>('LiveCall');
export const mediaGrantRecord = record<MediaGrant>('MediaGrant');
export const reachCheckRecord = record<ReachCheck>('ReachCheck');
