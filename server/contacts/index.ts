// The CRM: contacts, which the whole workspace shares, and notes.
import { and, eq, isNull } from 'drizzle-orm';
import type { Checked } from '@/shared/api';
import type { contactEndpoints } from '@/shared/api/contacts';
import type { ChangedTopic } from '@/shared/events';
import { fold } from '@/shared/folding';
import type { Contact } from '@/shared/model';
import { readNumber } from '@/shared/phone';
import { visibleCall } from '../call-log/reading';
import { type Database, onlyRow } from '../db/database';
import { pageBy } from '../db/paging';
import { invalidField, notFound } from '../http/api-error';
import type { Actor, Handlers } from '../http/handlers';
import type { Office, Platform } from '../platform';
import { linkHistory, readNotes, readTimeline } from './history';
import { contactRecordOf, noteRecordOf } from './record';
import { findContacts, searchColumns } from './search';
import { contacts, notes } from './tables';

type Changes = Checked<'PATCH /contacts/:id', 'body'>;
type Fields = Required<Changes>;

const BLANK: Fields = { name: '', phones: [], email: null, company: null, tags: [], ownerId: null, stage: 'lead' };

function readPhone(typed: string, country: string): string {
  const read = readNumber(typed, country);
  if ('problem' in read) throw invalidField('phones', `${typed.trim()}: ${read.problem}`);
  return read.e164;
}

/** The columns of a contact once the changes are made to it. */
function columnsOf(present: Fields, changes: Changes, { workspace, members }: Office) {
  const { name, phones, email, company, tags, ownerId, stage } = { ...present, ...changes };
  if (ownerId && ownerId !== present.ownerId && !members.has(ownerId)) {
    throw invalidField('ownerId', 'Choose a member of this workspace.');
  }
  const e164s = phones.filter((typed) => typed.trim()).map((typed) => readPhone(typed, workspace.defaultCountry));
  const fields = {
    ...{ name, ownerId, stage },
    phones: [...new Set(e164s)],
    email: email || null,
    company: company || null,
    tags: tags.filter((tag, index) => tag && tags.findIndex((other) => fold(other) === fold(tag)) === index),
  };
  return { ...fields, ...searchColumns(fields) };
}

async function contactOf(db: Database, { member }: Actor, id: string, lock?: 'no key update' | 'update' | 'key share') {
  const query = db
    .select()
    .from(contacts)
    .where(and(eq(contacts.id, id), eq(contacts.workspaceId, member.workspaceId)));
  const [row] = await (lock ? query.for(lock) : query);
  if (!row) throw notFound('contact');
  return contactRecordOf(row);
}

export function startContacts({ db, clock, events }: Platform) {
  const now = () => new Date(clock.now());
  const tell = ({ member }: Actor, topic: ChangedTopic) =>
    events.emit(member.workspaceId, { to: 'everyone' }, { type: 'changed', topic });

  async function save(actor: Actor, write: (tx: Database) => Promise<(typeof contacts.$inferSelect)[]>) {
    const saved = await db.transaction(async (tx): Promise<Contact> => {
      const contact = contactRecordOf(onlyRow(await write(tx)));
      await linkHistory(tx, contact);
      return contact;
    });
    tell(actor, 'contacts');
    return saved;
  }

  const handlers: Handlers<typeof contactEndpoints> = {
    'GET /contacts': ({ actor, query }) => findContacts(db, actor.office.workspace, query),

    'POST /contacts': ({ actor, body }) => {
      const made = { workspaceId: actor.member.workspaceId, createdAt: now(), updatedAt: now() };
      const values = { ...columnsOf(BLANK, body, actor.office), ...made };
      return save(actor, (tx) => tx.insert(contacts).values(values).returning());
    },

    'GET /contacts/:id': ({ actor, params }) => contactOf(db, actor, params.id),

    'PATCH /contacts/:id': ({ actor, params: { id }, body }) =>
      save(actor, async (tx) => {
        const present = await contactOf(tx, actor, id, 'no key update');
        const values = { ...columnsOf(present, body, actor.office), updatedAt: now() };
        return tx.update(contacts).set(values).where(eq(contacts.id, id)).returning();
      }),

    'DELETE /contacts/:id': async ({ actor, params: { id } }) => {
      await db.transaction(async (tx) => {
        await contactOf(tx, actor, id, 'update');
        // Foreign keys unlink its calls, its messages and the notes on its calls.
        await tx.delete(notes).where(and(eq(notes.contactId, id), isNull(notes.callId)));
        await tx.delete(contacts).where(eq(contacts.id, id));
      });
      tell(actor, 'contacts');
    },

    'GET /contacts/:id/timeline': async ({ actor, params, query }) => {
      await contactOf(db, actor, params.id);
      return readTimeline(db, actor, params.id, query);
    },

    'GET /notes': async ({ actor, query: { callId, contactId, ...paging } }) => {
      if (callId) await visibleCall(db, actor, callId);
      if (contactId) await contactOf(db, actor, contactId);
      const which = and(
        callId ? eq(notes.callId, callId) : undefined,
        contactId ? eq(notes.contactId, contactId) : undefined,
      );
      return pageBy(await readNotes(db, actor, which, paging), paging.limit, (note) => note.createdAt);
    },

    'POST /notes': async ({ actor, body: { callId, contactId, text, key } }) => {
      if (!callId && !contactId) throw invalidField('contactId', 'A note belongs to a call or to a contact.');
      const { id: authorId, workspaceId } = actor.member;
      const note = await db.transaction(async (tx) => {
        const call = callId ? (await visibleCall(tx, actor, callId)).call : null;
        if (contactId) await contactOf(tx, actor, contactId, 'key share');
        const rows = await tx
          .insert(notes)
          .values({
            workspaceId,
            authorId,
            callId,
            contactId: contactId ?? call?.contactId,
            text,
            key,
            createdAt: now(),
          })
          // The text may have been corrected between two tries.
          .onConflictDoUpdate({ target: [notes.authorId, notes.key], set: { text } })
          .returning();
        return noteRecordOf(onlyRow(rows));
      });
      tell(actor, 'notes');
      return note;
    },
  };
  return { handlers };
}
