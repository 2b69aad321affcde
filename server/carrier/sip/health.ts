// Asks a quiet carrier whether it is there, which also keeps NAT mappings and connections open. No call waits on this.
import type { TrunkHealth } from './contract';
import { writeHostPort } from './fields';
import { newToken } from './message';
import { askCarrier, type Asking } from './requests';
import type { Stack } from './stack';
import { stopped } from './timers';

/** Under the 30 s for which many NATs keep a UDP mapping. */
const QUIET_MS = 25_000;
const PATIENCE_MS = 4000;

export class HealthWatch {
  health: TrunkHealth = { state: 'unknown', detail: null };
  private heardAt = -Infinity;
  private answersOptions = false;
  private stopTimer = stopped;

  constructor(private readonly stack: Stack) {}

  /** Any message from the carrier but a 503 shows that it is up. */
  heard() {
    this.heardAt = this.stack.timers.now();
    if (this.health.state === 'down') this.stack.log.info('The SIP trunk is up');
    if (this.health.state !== 'up') this.health = { state: 'up', detail: null };
  }

  probe() {
    const { carrier, timers, wire } = this.stack;
    const callId = newToken();
    const askedAt = timers.now();
    let cseq = 0;
    this.wait(QUIET_MS);
    const asking: Asking = {
      draft: () => ({
        method: 'OPTIONS',
        uri: `sip:${carrier.place}${wire.transportParam}`,
        callId,
        from: `<sip:ping@${writeHostPort(wire.ownAddress())}>;tag=${callId.slice(-12)}`,
        to: `<sip:${carrier.domain}>`,
        cseq: ++cseq,
        routes: [],
        fields: { Accept: 'application/sdp' },
      }),
      response: ({ status }) => {
        this.answersOptions = true;
        if (status === 503) this.down('it says that it is unavailable (503)');
      },
      failed: (why) => this.heardAt <= askedAt && this.down(why),
      // Some carriers never answer OPTIONS, and their connections are sound.
      silent: (hop) => this.answersOptions && this.heardAt <= askedAt && wire.transport.disconnect(hop),
    };
    askCarrier(this.stack, asking, PATIENCE_MS);
  }

  private wait(ms: number) {
    const { timers } = this.stack;
    this.stopTimer();
    this.stopTimer = timers.after(ms, () => {
      const left = Math.min(this.heardAt + QUIET_MS - timers.now(), QUIET_MS);
      if (left > 0) this.wait(left);
      else this.probe();
    });
  }

  private down(why: string) {
    const detail = `The carrier can't be reached: ${why}`;
    if (this.health.state !== 'down') this.stack.log.warn(detail);
    this.health = { state: 'down', detail };
  }
}
