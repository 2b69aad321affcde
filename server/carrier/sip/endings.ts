// What a refusal of our INVITE means to the person who dialled.
import type { SipEnding } from './contract';
import { readValue } from './fields';
import type { SipResponse } from './message';

const MEANINGS: { how: SipEnding; statuses: number[]; causes: number[] }[] = [
  { how: 'busy', statuses: [486, 600], causes: [17] },
  { how: 'declined', statuses: [603, 607, 608], causes: [] },
  { how: 'invalid_number', statuses: [404, 410, 414, 484, 485, 604], causes: [1, 22, 28] },
  { how: 'no_answer', statuses: [480, 487], causes: [18, 19, 20] },
];

/** A gateway's Q.850 cause (RFC 6432) is more exact than the status that it was mapped to. */
export function endingOf({ status, headers }: SipResponse, rang: boolean): SipEnding {
  const reason = headers
    .list('reason')
    .map(readValue)
    .find(({ value }) => value.toUpperCase() === 'Q.850');
  const cause = Number(reason?.params.get('cause'));
  const meaning =
    MEANINGS.find(({ causes }) => causes.includes(cause)) ?? MEANINGS.find(({ statuses }) => statuses.includes(status));
  return meaning?.how ?? (status === 408 && rang ? 'no_answer' : 'carrier_failure');
}
