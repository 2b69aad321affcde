// Judges a leg's network from loss and jitter. The bounds for turning poor and for recovering lie well apart.
import { LossMeter, type InboundStream } from './inbound-stream';

export const QUALITY_CHECK_MS = 1000;

const POOR = { loss: 0.03, jitterMs: 60 };
const GOOD = { loss: 0.01, jitterMs: 30 };
const NEWEST_WEIGHT = 0.25;
/** One outage, however deep, is not enough to turn a link poor. */
const WORST_READING = 0.1;

export class LinkQuality {
  poor = false;
  private loss = 0;
  private readonly meter = new LossMeter();

  /** Called every `QUALITY_CHECK_MS`. Says whether the verdict changed. */
  check(stream: InboundStream): boolean {
    this.loss += NEWEST_WEIGHT * (Math.min(this.meter.read(stream), WORST_READING) - this.loss);
    const bounds = this.poor ? GOOD : POOR;
    const was = this.poor;
    this.poor = this.loss > bounds.loss || stream.jitterMs > bounds.jitterMs;
    return this.poor !== was;
  }
}
