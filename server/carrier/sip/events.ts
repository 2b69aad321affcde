// Hands one call's events to its listener: later than what caused them, in order, and never after the end.
import type { Logger } from 'pino';
import type { RtpPeer } from '../../media/contract';
import type { SipEnding, SipEvent } from './contract';
import type { Orphan } from './orphans';

export class CallEvents {
  listener: (event: SipEvent) => void = () => {};
  private silenced = false;
  private lastPeer = '';

  constructor(private readonly log: Logger) {}

  emit(event: SipEvent) {
    queueMicrotask(() => {
      if (this.silenced) return;
      this.silenced = event.type === 'ended';
      try {
        this.listener(event);
      } catch (error) {
        this.log.error({ err: error, event: event.type }, 'A call failed to handle an event from the trunk');
      }
    });
  }

  peer(peer: RtpPeer) {
    const text = JSON.stringify(peer);
    if (text !== this.lastPeer) this.emit({ type: 'peer', peer });
    this.lastPeer = text;
  }

  save(dialog: Orphan) {
    this.emit({ type: 'saved', dialog });
  }

  ended(how: SipEnding, status: number | null = null) {
    this.emit({ type: 'ended', how, status });
  }

  silence() {
    this.silenced = true;
  }
}
