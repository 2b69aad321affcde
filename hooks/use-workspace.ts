// The signed-in member, their colleagues and their numbers. For screens that only members can open.
import { useMemo } from 'react';
import { useConnection } from '@/lib/events/socket';
import { useSession } from '@/lib/session/store';
import type { Member, Workspace } from '@/shared/model';
import { useApi } from './use-api';

export function useMe(): Member {
  const member = useSession(({ session }) => session?.member);
  if (!member) throw new Error('This screen needs a signed-in member.');
  return member;
}

export function useWorkspace(): Workspace {
  const workspace = useSession(({ session }) => session?.workspace);
  if (!workspace) throw new Error('This screen needs a workspace.');
  return workspace;
}

/** `members` leaves out open invitations. `nameOf` also knows former members. */
export function useMembers() {
  const query = useApi('GET /members');
  const { data } = query;
  const known = useMemo(() => {
    const names = new Map([...(data?.items ?? []), ...(data?.removed ?? [])].map(({ id, name }) => [id, name]));
    return {
      members: data?.items.filter((member) => member.active) ?? [],
      nameOf: (id: string | null | undefined): string => names.get(id ?? '') ?? 'A colleague',
    };
  }, [data]);
  return { query, ...known };
}

/** `numbers` are all that the member may see; `mine` are the active ones assigned to them. */
export function useNumbers() {
  const query = useApi('GET /numbers');
  const { id } = useMe();
  const { data } = query;
  const known = useMemo(() => {
    const numbers = data?.items ?? [];
    return { numbers, mine: numbers.filter((number) => number.state === 'active' && number.assignees.includes(id)) };
  }, [data, id]);
  return { query, ...known };
}

/** What this server offers, once known. */
export const useServer = () => useApi('GET /server').data;

export const useOnline = (): boolean => useConnection(({ online }) => online);
