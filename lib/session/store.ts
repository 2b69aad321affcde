// Who is signed in on this device.
import { create } from 'zustand';
import type { Reply } from '@/shared/api';
import { writeToken } from './token-storage';

export type Session = Reply<'GET /session'>;

interface SessionState {
  /** False until the stored token has been read. */
  restored: boolean;
  token: string | null;
  /** Null while signed out, and until the server or the cache has said whose the token is. */
  session: Session | null;
  /** True while signing out, when the server's closing of the socket is no surprise. */
  leaving: boolean;
  /** How the last sign-in ended. */
  ended: 'signed_out' | 'expired' | null;
}

export const useSession = create<SessionState>(() => ({
  restored: false,
  token: null,
  session: null,
  leaving: false,
  ended: null,
}));

export type Standing = 'guest' | 'newcomer' | 'member';

export function standingOf({ session }: SessionState): Standing {
  if (!session) return 'guest';
  return session.member ? 'member' : 'newcomer';
}

const cleanUps = new Set<() => unknown>();

/** Registers what must be wiped when the sign-in ends, for whatever reason. The token is already gone by then. */
export function onSignOut(cleanUp: () => unknown): void {
  cleanUps.add(cleanUp);
}

export async function dropSession(ended: SessionState['ended']): Promise<void> {
  useSession.setState(({ leaving }) => ({ token: null, session: null, ended: leaving ? 'signed_out' : ended }));
  const results = await Promise.allSettled([...cleanUps].map(async (cleanUp) => cleanUp()));
  for (const result of results) if (result.status === 'rejected') console.error(result.reason);
}

export async function forgetSession(ended: SessionState['ended']): Promise<void> {
  await Promise.all([dropSession(ended), writeToken(null)]);
}
