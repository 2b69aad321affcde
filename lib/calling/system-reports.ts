// Tells the system's side of calling what changed between two states of the store.
import type { LiveCall } from '@/shared/live-call';
import { trackedCall } from './live-calls';
import type { AppCall } from './store';
import { systemCalls } from './system-calls';
import type { SystemCall, SystemEnding } from './system-calls-contract';
import { lineOf, titleOf, whyRinging } from './wording';

const describe = (live: LiveCall): SystemCall => ({
  id: live.id,
  title: titleOf(live),
  remote: live.remote,
  detail: [live.ring && whyRinging(live), lineOf(live)].filter(Boolean).join(' · '),
});

function howItEnded({ live, role }: AppCall): SystemEnding {
  const call = trackedCall(live.id);
  if (!call || call.left === 'declined' || call.left === 'hung_up') return 'local';
  if (call.left === 'expired') return 'unanswered';
  const how = call.live.outcome?.how;
  if (!how || how === 'answered_elsewhere') return role === 'ringing' ? 'answered_elsewhere' : 'remote';
  if (role === 'ringing') return 'unanswered';
  return ['connection_lost', 'carrier_failure', 'no_audio', 'server_stopped'].includes(how) ? 'failed' : 'remote';
}

const isConnected = (call: AppCall | undefined) =>
  call?.role === 'here' && ['talking', 'reconnecting'].includes(call.live.phase);

export function reportChanges(calls: AppCall[], previous: AppCall[]): void {
  const ours = (list: AppCall[]) =>
    new Map(list.filter((call) => call.role !== 'elsewhere').map((call) => [call.live.id, call]));
  const now = ours(calls);
  const before = ours(previous);

  for (const [id, was] of before) {
    const ringsAgain = was.role === 'here' && now.get(id)?.role === 'ringing';
    if (now.has(id) && !ringsAgain) continue;
    systemCalls.reportEnded(id, howItEnded(was));
    before.delete(id);
  }
  for (const [id, call] of now) {
    const was = before.get(id);
    const isNews = !was || titleOf(was.live) !== titleOf(call.live);
    if (isNews && call.role === 'ringing') systemCalls.reportIncoming(describe(call.live));
    if (!was && call.role === 'here') systemCalls.reportOutgoing(describe(call.live));
    if (was?.role === 'ringing' && call.role === 'here') systemCalls.reportAccepted(id);
    if (isConnected(call) && !isConnected(was)) systemCalls.reportConnected(id);
    if (call.muted !== (was?.muted ?? false) || call.held !== (was?.held ?? false)) {
      systemCalls.reportControls(id, { muted: call.muted, held: call.held });
    }
  }
}
