// Rate & note. What is typed is kept on the device until it is saved or discarded, whatever calls come in between.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { api } from '@/lib/api/api';
import { refresh } from '@/lib/api/query-client';
import { newKey } from '@/lib/calling/key';
import { onSignOut } from '@/lib/session/store';
import type { CallEnding, LegEnding } from '@/shared/model';

export const DISPOSITIONS = ['Resolved', 'Follow up', 'Sale', 'Not interested', 'Wrong number'];
export const LONGEST_NOTE = 2000;
const REMEMBERED_SKIPS = 100;

export interface WrapUpDraft {
  /** The other party, to say whose note this is. */
  title: string;
  rating: number | null;
  disposition: string | null;
  note: string;
  /** Makes a repeated save harmless. It changes with the note. */
  key: string;
}

export interface OpenWrapUp {
  callId: string;
  title: string;
  how: CallEnding | LegEnding | null;
}

interface WrapUps {
  drafts: Record<string, WrapUpDraft>;
  /** Calls that the member chose not to rate, and is not asked about again. */
  skipped: string[];
  open: OpenWrapUp | null;
}

const NONE: WrapUps = { drafts: {}, skipped: [], open: null };

export const useWrapUps = create<WrapUps>()(
  persist(() => NONE, {
    name: 'wrap-ups',
    storage: createJSONStorage(() => AsyncStorage),
    partialize: ({ drafts, skipped }) => ({ drafts, skipped }),
  }),
);

onSignOut(() => useWrapUps.setState(NONE));

export function openWrapUp(callId: string, title: string, how: OpenWrapUp['how'] = null): void {
  useWrapUps.setState({ open: { callId, title, how } });
}

/** Closes the form and keeps what was typed. */
export function putWrapUpAway(): void {
  if (useWrapUps.getState().open) useWrapUps.setState({ open: null });
}

function setDraft(callId: string, draft: WrapUpDraft | null): void {
  useWrapUps.setState(({ drafts: { [callId]: _old, ...others } }) => ({
    drafts: draft ? { ...others, [callId]: draft } : others,
  }));
}

export function editDraft(
  callId: string,
  title: string,
  change: Partial<Pick<WrapUpDraft, 'rating' | 'disposition' | 'note'>>,
): void {
  const blank = { rating: null, disposition: null, note: '', key: newKey() };
  const draft = { ...blank, ...useWrapUps.getState().drafts[callId], ...change, title };
  if (change.note !== undefined) draft.key = newKey();
  setDraft(callId, draft.rating || draft.disposition || draft.note ? draft : null);
}

/** Forgets the draft, and stops asking about the call. */
export function closeWrapUp(callId: string): void {
  setDraft(callId, null);
  useWrapUps.setState(({ open, skipped }) => ({
    open: open?.callId === callId ? null : open,
    skipped: [...skipped.filter((id) => id !== callId), callId].slice(-REMEMBERED_SKIPS),
  }));
}

/** Rejects with the server's reason, and then keeps whatever is not saved yet. */
export async function saveWrapUp(callId: string): Promise<void> {
  const draft = useWrapUps.getState().drafts[callId];
  if (!draft) return;
  const { title, note, key, rating, disposition } = draft;
  try {
    // The note goes first: it can be saved even when the day for rating has passed.
    if (note.trim()) await api('POST /notes', { body: { callId, text: note, key } });
    if (useWrapUps.getState().drafts[callId]?.note === note) editDraft(callId, title, { note: '' });
    if (rating || disposition) {
      const body = { rating: rating ?? undefined, disposition: disposition ?? undefined };
      await api('PATCH /calls/:id', { params: { id: callId }, body });
    }
    // Words typed while this was on its way stay for the next save.
    if (useWrapUps.getState().drafts[callId]?.note) editDraft(callId, title, { rating: null, disposition: null });
    else closeWrapUp(callId);
  } finally {
    void refresh('/calls', '/notes', '/contacts');
  }
}
