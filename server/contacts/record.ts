// The rows of a contact and a note as the API shows them.
import type { Contact, Note } from '@/shared/model';
import type { contacts, notes } from './tables';

export function contactRecordOf({ sortName, searchText, ...row }: typeof contacts.$inferSelect): Contact {
  return { ...row, createdAt: row.createdAt.toISOString(), updatedAt: row.updatedAt.toISOString() };
}

export function noteRecordOf({ workspaceId, key, ...row }: typeof notes.$inferSelect): Note {
  return { ...row, createdAt: row.createdAt.toISOString() };
}
