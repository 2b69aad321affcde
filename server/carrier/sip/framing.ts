// Cuts a TCP or TLS stream into SIP messages (RFC 3261 §18.3).
import { readCount } from './fields';
import { MAX_MESSAGE_BYTES, readHead } from './message';

export interface Frames {
  message(text: string): void;
  /** The double line end of RFC 5626 §3.5.1. */
  ping(): void;
  /** There is no telling where the next message starts, so the connection must go. */
  broken(why: string): void;
}

const BLANK_LINE = '\r\n\r\n';

export function framer(frames: Frames): (chunk: string) => void {
  let held = '';
  let searched = 0;
  let size: number | null = null;

  return (chunk) => {
    held += chunk;
    while (held) {
      if (size === null) {
        const gap = /^[\r\n]*/.exec(held)?.[0] ?? '';
        if (gap.includes(BLANK_LINE)) frames.ping();
        held = held.slice(gap.length);
        const headEnd = held.indexOf(BLANK_LINE, searched);
        if (headEnd < 0) {
          searched = Math.max(0, held.length - BLANK_LINE.length);
          return held.length > MAX_MESSAGE_BYTES ? frames.broken('headers without an end') : undefined;
        }
        const head = readHead(held.slice(0, headEnd));
        const length = head && readCount(head.headers.first('content-length') ?? '0');
        if (length === null) return frames.broken('unreadable headers');
        size = headEnd + BLANK_LINE.length + length;
        if (size > MAX_MESSAGE_BYTES) return frames.broken(`a message over ${MAX_MESSAGE_BYTES} bytes`);
      }
      if (held.length < size) return;
      const text = held.slice(0, size);
      held = held.slice(size);
      searched = 0;
      size = null;
      frames.message(text);
    }
  };
}
