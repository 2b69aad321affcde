// Contact forms and notes as they are being typed. They are kept here so that leaving a screen loses nothing.
import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';
import { onSignOut } from '../session/store';
import type { ContactForm } from './form';

interface Drafts {
  /** Only the fields that were touched, so that saving does not undo a colleague's change to another. */
  forms: Record<string, Partial<ContactForm> | undefined>;
  /** By contact id. The key makes a second try at saving harmless. */
  notes: Record<string, { text: string; key: string } | undefined>;
}

export const useContactDrafts = create<Drafts>(() => ({ forms: {}, notes: {} }));

onSignOut(() => useContactDrafts.setState({ forms: {}, notes: {} }));

export function keepForm(name: string, form: Partial<ContactForm> | undefined): void {
  useContactDrafts.setState(({ forms }) => ({ forms: { ...forms, [name]: form } }));
}

export function keepNote(contactId: string, text: string): void {
  useContactDrafts.setState(({ notes }) => ({
    notes: { ...notes, [contactId]: text ? { text, key: notes[contactId]?.key ?? randomUUID() } : undefined },
  }));
}
