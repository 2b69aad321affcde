// The one way to reach a call: by its id, on whichever server owns it.
import { setTimeout as sleep } from 'node:timers/promises';
import type { Call } from '@/shared/model';
import { ApiError, forbidden, notFound } from '../http/api-error';
import type { AppOffer } from '../media/contract';
import type { MemberAction } from './flow/events';
import { place, type Placement } from './placing';
import type { RunningCall } from './running-call';
import type { CallServices } from './services';
import type { Switchboard } from './switchboard';

/** An answer waits this long for the log, so that reading the call straight back shows it. The call itself never waits. */
const LOG_WAIT_MS = 1000;

const logged = (call: RunningCall) => Promise.race([call.stored, sleep(LOG_WAIT_MS, null, { ref: false })]);
const ended = () => new ApiError(409, 'call_ended', 'This call has ended.');
const notYours = () => forbidden('You are not part of this call.');

export function createCommands(services: CallServices, switchboard: Switchboard) {
  const { cluster, registry } = services;

  /** Registers a command, and gives the function that runs it on a call's owner. */
  function command<Input extends object, Output>(
    name: string,
    run: (input: Input & { callId: string }) => Promise<Output>,
  ) {
    cluster.answer(`call.${name}`, run);
    return async (workspaceId: string, callId: string, input: Input): Promise<Output> => {
      const call = registry.find(callId);
      if (call?.workspaceId !== workspaceId) throw registry.endedIn(workspaceId, callId) ? ended() : notFound('call');
      const message = { ...input, callId };
      return call.serverId === cluster.serverId ? run(message) : cluster.ask(call.serverId, `call.${name}`, message);
    };
  }

  const act = command<{ event: MemberAction }, void>('act', async ({ callId, event }) => {
    const call = switchboard.calls.get(callId);
    if (!call) throw ended();
    if (!call.involves(event.memberId)) throw notYours();
    call.act(event);
    if (event.action.action === 'hangup') await logged(call);
  });

  const offer = command<{ memberId: string; clientId: string; offer: AppOffer }, string>(
    'offer',
    async ({ callId, memberId, clientId, offer }) => {
      const [call, draft] = [switchboard.calls.get(callId), switchboard.drafts.get(callId)];
      const room = call?.feed.sees(memberId) ? call.room : draft?.memberId === memberId ? draft.room : undefined;
      if (!room) throw call?.involves(memberId) ? ended() : notYours();
      return room.answerOffer(memberId, clientId, offer);
    },
  );

  async function placeHere({ placement }: { placement: Placement }): Promise<{ id: string; record: Call | null }> {
    const call = await place(services, switchboard, placement);
    await logged(call);
    return { id: call.subject.id, record: call.record() };
  }
  const placeOnDraft = command('place', placeHere);

  return {
    offer,
    async caughtUp(callId: string): Promise<void> {
      const call = switchboard.calls.get(callId);
      if (call) await logged(call);
    },
    async act(workspaceId: string, callId: string, event: MemberAction): Promise<void> {
      const leaves = ['hangup', 'decline', 'acknowledge'].includes(event.action.action);
      if (!leaves || !registry.endedIn(workspaceId, callId)) await act(workspaceId, callId, { event });
    },
    place(placement: Placement) {
      const { workspaceId, draftId = '' } = placement;
      return registry.find(draftId)?.workspaceId === workspaceId
        ? placeOnDraft(workspaceId, draftId, { placement })
        : placeHere({ placement });
    },
  };
}

export type Commands = ReturnType<typeof createCommands>;
