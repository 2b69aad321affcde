// Finds contacts by name, company, e-mail, tag or any spelling of a number, ignoring case and accents.
import { and, eq, like, or, type SQL, sql } from 'drizzle-orm';
import { parsePhoneNumberFromString } from 'libphonenumber-js';
import { z } from 'zod';
import type { Checked } from '@/shared/api';
import { fold } from '@/shared/folding';
import type { Contact, Page, Workspace } from '@/shared/model';
import { plainDigits, readNumber } from '@/shared/phone';
import type { Database } from '../db/database';
import { pageBy, readCursor } from '../db/paging';
import { contactRecordOf } from './record';
import { contacts } from './tables';

const SORTED_LENGTH = 80;
const MOST_WORDS = 10;

const digitsOf = (text: string) => text.replace(/\D/g, '');
const sortNameOf = (name: string) => [...fold(name)].slice(0, SORTED_LENGTH).join('');

export function searchColumns(contact: Pick<Contact, 'name' | 'company' | 'email' | 'tags' | 'phones'>) {
  const { name, company, email, tags, phones } = contact;
  const national = phones.map((e164) => digitsOf(parsePhoneNumberFromString(e164)?.formatNational() ?? ''));
  return {
    sortName: sortNameOf(name),
    searchText: fold([name, company, email, ...tags, ...phones, ...national].join(' ')),
  };
}

const containing = (text: string) => like(contacts.searchText, `%${text.replace(/[\\%_]/g, '\\$&')}%`);

/** One or two letters must begin a word: the trigram index can't find them anywhere else, and most names hold them. */
const holding = (word: string) =>
  /^[a-z]{1,2}$/.test(word) ? or(like(contacts.searchText, `${word}%`), containing(` ${word}`)) : containing(word);

function matching(search: string, country: string): SQL | undefined {
  const words = [...new Set(fold(search).split(' '))].filter(Boolean).slice(0, MOST_WORDS);
  const asText = and(...words.map(holding));
  const read = readNumber(search, country);
  const typed = plainDigits(search);
  const spellings = 'e164' in read ? [digitsOf(read.e164)] : [];
  if (!/^[\d\s+()./-]+$/.test(typed)) return or(asText, ...spellings.map(containing));
  const digits = digitsOf(typed.replace(/^(\+\d+\s*)\(0\)/, '$1'));
  spellings.push(digits, digits.replace(/^00(?=\d{3})/, ''));
  return digits ? or(...[...new Set(spellings)].map(containing)) : asText;
}

/** In order of name. */
export async function findContacts(
  db: Database,
  workspace: Workspace,
  { search = '', cursor, limit }: Checked<'GET /contacts', 'query'>,
): Promise<Page<Contact>> {
  const sortName = sql`${contacts.sortName} collate "C"`;
  const last = cursor && readCursor(cursor, z.string().regex(/^[^\0]*$/));
  const rows = await db
    .select()
    .from(contacts)
    .where(
      and(
        eq(contacts.workspaceId, workspace.id),
        matching(search, workspace.defaultCountry),
        last ? sql`(${sortName}, ${contacts.id}) > (${last.key}, ${last.id}::uuid)` : undefined,
      ),
    )
    .orderBy(sortName, contacts.id)
    .limit(limit + 1);
  return pageBy(rows.map(contactRecordOf), limit, ({ name }) => sortNameOf(name));
}
