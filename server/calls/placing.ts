// Starting a call for a member, on the server that holds their draft if they have one.
import { randomUUID } from 'node:crypto';
import type { LiveKind } from '@/shared/live-call';
import type { PhoneNumber } from '@/shared/model';
import { ApiError } from '../http/api-error';
import { type Opening, setupOf } from './flow/begin';
import type { RunningCall } from './running-call';
import type { CallServices } from './services';
import type { Switchboard } from './switchboard';

/** A request that has passed its checks. */
export interface Placement {
  workspaceId: string;
  memberId: string;
  draftId: string | undefined;
  kind: Exclude<LiveKind, 'test'>;
  number: PhoneNumber | null;
  /** The caller ID, for a leg on the trunk. */
  line: string | null;
  remote: string | null;
  colleagueId: string | null;
  emergency: boolean;
  /** An API client that names no app can't be expected to bring audio before the call is dialled. */
  from: { leg: 'app'; clientId: string; waitForAudio: boolean } | { leg: 'phone'; phone: string };
}

export async function place(
  services: CallServices,
  switchboard: Switchboard,
  placement: Placement,
): Promise<RunningCall> {
  const { workspaceId, memberId, draftId = '', kind, number, line, remote, colleagueId, emergency, from } = placement;
  const placedAlready = () => {
    const call = switchboard.calls.get(draftId);
    return call?.involves(memberId) ? call : undefined;
  };
  const offered = switchboard.drafts.get(draftId);
  const draft = offered?.memberId === memberId ? offered : undefined;
  const id = draft?.id ?? randomUUID();
  const reserved = !placedAlready() && (await services.reservations.take(memberId, id));
  const repeat = placedAlready();
  if (repeat) return repeat;
  if (!reserved && !emergency)
    throw new ApiError(
      409,
      'member_busy',
      'You are on another call, or one is ringing for you. Finish or decline it first.',
    );

  let call: RunningCall;
  try {
    const room = draft && switchboard.takeDraft(draft) ? draft.room : switchboard.openRoom();
    call = switchboard.add({ id, workspaceId, number, emergency }, room);
  } catch (error) {
    await services.reservations.release(memberId, id);
    throw error;
  }
  const opening: Opening =
    from.leg === 'app'
      ? { type: 'from_app', memberId, clientId: from.clientId, flowing: [...call.room.flowing] }
      : { type: 'from_phone', memberId, phone: from.phone };
  const record = kind === 'outside' && !emergency && number?.recording === true;
  const waitForAudio = from.leg === 'app' && from.waitForAudio && !emergency;
  call.start(setupOf({ id, kind, direction: 'outbound', line, remote, colleagueId, record, waitForAudio }), opening);
  void call.nameRemote(remote);
  return call;
}
