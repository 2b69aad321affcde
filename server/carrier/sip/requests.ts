// Sends a request through whatever stands in its way: digest challenges, and servers that are down.
import type { ClientTransaction, Outcomes, SentRequest } from './client-transactions';
import { Challenges } from './digest';
import type { Draft, SipResponse } from './message';
import type { Stack } from './stack';
import { stopped } from './timers';
import type { Hop } from './transport';

export interface Asking extends Outcomes {
  /** Called for each try, and gives a higher CSeq each time. */
  draft(): Draft;
  sent?(request: SentRequest): void;
  /** A response to a try that was given up. */
  late?(response: SipResponse, sent: ClientTransaction): void;
  /** The last server said nothing at all. */
  silent?(hop: Hop): void;
}

const FAILOVER_MS = 2000;
/** With no other server to try, five sendings over UDP must all be lost before a call fails. */
const LAST_SERVER_MS = 8000;

/** Asks one hop, again with credentials if it wants them. Gives the try that is current. */
export function ask(stack: Stack, hop: Hop, asking: Asking, wanted = () => true): () => ClientTransaction {
  const challenges = new Challenges(stack.credentials);
  const outcomes: Outcomes = {
    failed: asking.failed,
    response(response, sent) {
      // A carrier that challenges OPTIONS has shown that it is up.
      if (response.method !== 'OPTIONS' && wanted() && challenges.learn(response)) current = send();
      else asking.response(response, sent);
    },
  };
  const send = () => stack.clients.send(challenges.sign(asking.draft()), hop, outcomes, asking.sent);
  let current = send();
  return () => current;
}

/** Asks the carrier's servers in turn, moving on after a 503 or silence. Gives a function that cancels an INVITE. */
export function askCarrier(stack: Stack, asking: Asking, lastServerMs = LAST_SERVER_MS): () => void {
  const { carrier, timers, wire } = stack;
  let cancelled = false;
  let cancelTry = stopped;

  function tryNext([hop, ...others]: Hop[]) {
    if (cancelled) return;
    if (!hop) return asking.failed(carrier.problem);
    let left = false;
    let stopWaiting = stopped;
    const leave = (report: () => void) => {
      if (left) return;
      left = true;
      stopWaiting();
      carrier.noteResult(hop, false);
      if (others.length > 0) tryNext(others);
      else report();
    };
    const failed = (why: string) => leave(() => asking.failed(`${hop.address} port ${hop.port}: ${why}`));
    const draft = () => {
      stopWaiting();
      stopWaiting = timers.after(others.length > 0 ? FAILOVER_MS : lastServerMs, () => {
        failed('it does not answer');
        current().abandon();
        if (others.length === 0) asking.silent?.(hop);
      });
      return asking.draft();
    };
    const response = (answer: SipResponse, sent: ClientTransaction) => {
      if (left) return asking.late?.(answer, sent);
      stopWaiting();
      if (answer.status === 503) return leave(() => asking.response(answer, sent));
      carrier.noteResult(hop, true);
      asking.response(answer, sent);
    };
    const current = ask(stack, hop, { draft, response, failed, sent: asking.sent }, () => !left && !cancelled);
    cancelTry = () => current().cancel();
  }

  const start = () => tryNext(carrier.hops());
  if (carrier.servers.length > 0) start();
  else carrier.lookup.then(start).catch((error: unknown) => wire.log.error({ err: error }, 'A SIP request failed'));

  return () => {
    cancelled = true;
    cancelTry();
  };
}
