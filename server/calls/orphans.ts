// The honest end of a call whose server died: it lasted until the last moment that the server was known to run.
import { existsSync } from 'node:fs';
import { wavSeconds } from '../media/wav';
import { audioFile } from './audio-files';
import type { CallFacts } from './contract';
import { secondsOf } from './flow/facts';

export async function closeOrphan(facts: CallFacts, lastAlive: Date, recordingsDir: string): Promise<CallFacts> {
  if (facts.endedAt) return facts;
  const endedAt = lastAlive.toISOString();
  const durationSec = facts.answeredAt ? secondsOf(lastAlive.getTime() - Date.parse(facts.answeredAt)) : 0;
  const message = audioFile(recordingsDir, 'voicemail', facts.id);
  const voicemailSec = existsSync(message) ? Math.round(await wavSeconds(message)) : 0;
  const uncredited = durationSec - facts.members.reduce((sum, { talkSec }) => sum + talkSec, 0);
  const unanswered = facts.direction === 'inbound' ? 'missed' : 'failed';
  return {
    ...facts,
    state: voicemailSec > 0 ? 'voicemail' : facts.answeredAt ? 'completed' : unanswered,
    ending: facts.ending ?? 'server_stopped',
    endedAt,
    durationSec,
    voicemailSec: voicemailSec || null,
    recorded: existsSync(audioFile(recordingsDir, 'recording', facts.id)),
    members: facts.members.map((member) =>
      member.memberId === facts.memberId && member.talked
        ? { ...member, talkSec: Math.max(0, member.talkSec + uncredited) }
        : member,
    ),
    timeline: [...facts.timeline, { type: 'ended', how: 'server_stopped', at: endedAt }],
  };
}
