// Keeps what the app shows in step with the server: each event names what to reload.
import type { Reply } from '@/shared/api';
import type { ChangedTopic } from '@/shared/events';
import type { Member } from '@/shared/model';
import { queriesUnder, queryClient } from '../api/query-client';
import { type Session, useSession } from '../session/store';
import { onEvent } from './socket';

const TOPICS: Record<ChangedTopic, string[]> = {
  workspace: ['/session', '/dialling-policy', '/stats'],
  members: ['/members', '/session', '/numbers'],
  devices: ['/me/devices', '/push'],
  contacts: ['/contacts', '/calls', '/threads', '/messages', '/notes'],
  notes: ['/notes', '/contacts/:id/timeline'],
  threads: ['/threads', '/messages'],
  stats: ['/stats'],
  integrations: ['/integrations'],
};
const EVERYTHING = '/';
const PAUSE_MS = 300;

const due = new Set<string>();
let reloading = false;

/** However many events come, one round of reloads runs at a time. */
async function reload(...paths: string[]): Promise<void> {
  for (const path of paths) due.add(path);
  if (reloading) return;
  reloading = true;
  while (due.size > 0) {
    const round = [...due];
    const queries = queriesUnder(round);
    // An answer already on its way may be older than the event, so it is awaited and then asked for again.
    if (queryClient.isFetching(queries) === 0) due.clear();
    await queryClient.invalidateQueries(queries, { cancelRefetch: false });
    await new Promise((resolve) => setTimeout(resolve, PAUSE_MS));
  }
  reloading = false;
}

export function noteMember(member: Member): void {
  const me = useSession.getState().session?.member;
  if (me?.id === member.id) {
    queryClient.setQueryData<Session>(['GET /session', {}], (session) => session && { ...session, member });
    if (me.role !== member.role) void reload(EVERYTHING);
  }
  const key = ['GET /members', {}];
  const team = queryClient.getQueryData<Reply<'GET /members'>>(key);
  const listed = team?.items.some(({ id, active }) => id === member.id && active === member.active);
  if (!team || !listed || queryClient.isFetching({ queryKey: key }) > 0) return void reload('/members');
  queryClient.setQueryData(key, { ...team, items: team.items.map((old) => (old.id === member.id ? member : old)) });
}

export function keepFresh(): void {
  onEvent('ready', () => reload(EVERYTHING));
  onEvent('call.state', () => reload('/calls', '/contacts/:id/timeline', '/stats'));
  onEvent('message.status', () => reload('/messages', '/threads', '/contacts/:id/timeline'));
  onEvent('number.state', () => reload('/numbers', '/calls', '/threads'));
  onEvent('member.status', ({ member }) => noteMember(member));
  onEvent('changed', ({ topic }) => reload(...TOPICS[topic]));
}
