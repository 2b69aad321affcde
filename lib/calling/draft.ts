// A media session opened while the member is still dialling, so that a call answered at once loses no words.
import { ApiError } from '@/lib/api/api-error';
import { request, useConnection } from '@/lib/events/socket';
import { type CallLink, offerToCall, openCallLink } from './call-link';
import { reconcile } from './live-calls';
import { useCalling } from './store';

/** The server lets a draft lapse after two minutes. */
const USABLE_MS = 100_000;
const ANSWER_WAIT_MS = 3000;

export interface Draft {
  link: CallLink;
  /** Null if the server refused, and the call must do without. */
  id: Promise<string | null>;
}

let waiting: (Draft & { lapse: ReturnType<typeof setTimeout> }) | null = null;

export function discardDraft(): void {
  takeWaiting()?.link.close();
}

function takeWaiting(): Draft | null {
  const draft = waiting;
  waiting = null;
  clearTimeout(draft?.lapse);
  return draft;
}

function openDraft(): Draft {
  let settle: (id: string | null) => void;
  const id = new Promise<string | null>((resolve) => (settle = resolve));
  let asked = false;
  // An offer that never leaves, for want of a grant or of WebRTC itself, must not keep the call waiting.
  setTimeout(() => settle(null), ANSWER_WAIT_MS);
  const giveUp = () => waiting?.link === link && discardDraft();

  const link = openCallLink(async (offer) => {
    const first = !asked;
    asked = true;
    try {
      const known = first ? null : await id;
      if (known) return await offerToCall(known, offer);
      const draft = await request('POST /calls/drafts', { body: offer });
      settle(draft.id);
      return draft.sdp;
    } catch (error) {
      if (first) settle(null);
      if (first || (error instanceof ApiError && error.status === 404)) giveUp();
      throw error;
    }
  }, reconcile);
  return { link, id };
}

/** Call when the member starts to dial or nears a Call button. It is cheap to repeat. */
export function prepareCall(): void {
  const { calls, placing } = useCalling.getState();
  if (waiting || placing || calls.length > 0 || !useConnection.getState().connected) return;
  waiting = { ...openDraft(), lapse: setTimeout(discardDraft, USABLE_MS) };
}

/** The caller now owns the link. */
export const takeDraft = (): Draft => takeWaiting() ?? openDraft();
