// A call as the API shows it, from the journal's facts or from the log's row.
import type { Call } from '@/shared/model';
import type { CallFacts } from '../calls/contract';
import type { calls } from './tables';

export type CallRow = Omit<typeof calls.$inferSelect, 'timeline'> & { contactName: string | null };

function audioUrls(call: { id: string; recorded: boolean; endedAt: unknown; voicemailSec: number | null }) {
  return {
    recordingUrl: call.recorded && call.endedAt ? `/calls/${call.id}/recording` : null,
    voicemailUrl: call.voicemailSec === null ? null : `/calls/${call.id}/voicemail`,
  };
}

/** The call before the log has added anything to it. */
export function callOf(facts: CallFacts): Call {
  const { recorded, members, timeline, ...call } = facts;
  return {
    ...call,
    ...audioUrls(facts),
    contactId: null,
    contactName: null,
    voicemailHeardBy: null,
    returnedBy: null,
    rating: null,
    ratedAt: null,
    disposition: null,
  };
}

export function callRecordOf(row: CallRow): Call {
  const { recorded, kind, ...call } = row;
  return {
    ...call,
    ...audioUrls(row),
    startedAt: row.startedAt.toISOString(),
    answeredAt: row.answeredAt?.toISOString() ?? null,
    endedAt: row.endedAt?.toISOString() ?? null,
    ratedAt: row.ratedAt?.toISOString() ?? null,
  };
}
