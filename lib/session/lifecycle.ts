// Starts the app's sign-in from storage, and begins and ends later ones.
import { QueryObserver } from '@tanstack/react-query';
import { api, onUnreachable } from '../api/api';
import { ApiError } from '../api/api-error';
import { queryClient } from '../api/query-client';
import { restoreServerAddress } from '../api/server-address';
import { keepStoringCache, restoreCache, wipeCache } from '../api/stored-cache';
import { onWake } from '../device/wake';
import { keepFresh } from '../events/freshness';
import { closeSocket, openSocket, probe } from '../events/socket';
import { dropSession, forgetSession, onSignOut, type Session, useSession } from './store';
import { onTokenChange, readToken, writeToken } from './token-storage';

const SESSION_QUERY = { queryKey: ['GET /session', {}], queryFn: () => api('GET /session') };
const RETRY_MS = 3000;

let stopWatching = () => {};

function adopt(token: string): void {
  useSession.setState({ token });
  const observer = new QueryObserver<Session>(queryClient, {
    ...SESSION_QUERY,
    staleTime: 0,
    // Until there is a member there is no socket to notice that the server is back.
    refetchInterval: ({ state }) => !state.data?.member && state.error !== null && RETRY_MS,
  });
  const show = ({ data }: { data?: Session }) => {
    if (!data?.account) return;
    const joined = data.member && !useSession.getState().session?.member;
    useSession.setState({ session: data, ended: null });
    if (joined) openSocket(token);
  };
  stopWatching = observer.subscribe(show);
  show(observer.getCurrentResult());
}

export const reloadSession = (): Promise<void> => queryClient.refetchQueries({ queryKey: SESSION_QUERY.queryKey });

async function restore(): Promise<void> {
  try {
    const [token] = await Promise.all([readToken(), restoreServerAddress(), restoreCache()]);
    if (token) adopt(token);
    else await wipeCache();
  } catch (error) {
    // A keychain that is still locked says nothing about the sign-in.
    console.warn('The sign-in could not be read yet', error);
    await new Promise((resolve) => setTimeout(resolve, RETRY_MS));
    return restore();
  }
  keepStoringCache();
  useSession.setState({ restored: true });
}

async function followOtherTab(): Promise<void> {
  const token = await readToken();
  const { token: own } = useSession.getState();
  if (token === own) return;
  if (own) await dropSession('signed_out');
  if (token) adopt(token);
}

let started: Promise<void> | undefined;

/** Resolves once the stored sign-in is in force. A push that starts the app with no screen calls it too. */
export function startSession(): Promise<void> {
  if (started) return started;
  keepFresh();
  onWake(probe);
  onUnreachable(probe);
  onTokenChange(() => void followOtherTab());
  onSignOut(() => {
    stopWatching();
    closeSocket();
    return wipeCache();
  });
  return (started = restore());
}

export async function signIn(token: string): Promise<void> {
  await writeToken(token);
  adopt(token);
}

/** The server is told first, so that it stops ringing this device. `anyway` goes on when it can't be told. */
export async function signOut({ anyway = false } = {}): Promise<void> {
  useSession.setState({ leaving: true });
  try {
    await api('POST /auth/logout', {}, { timeout: 5000 });
  } catch (error) {
    const alreadyOut = error instanceof ApiError && error.status === 401;
    if (!anyway && !alreadyOut) throw error;
  } finally {
    useSession.setState({ leaving: false });
  }
  if (useSession.getState().token) await forgetSession('signed_out');
}
