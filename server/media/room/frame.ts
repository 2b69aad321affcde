// A stretch of audio on its way from one leg to another.
import type { G711 } from '../g711';

export const FRAME_MS = 20;
/** As much G.711 as fits a packet that no network has to split. */
export const LONGEST_FRAME_MS = 150;

export interface Frame {
  payload: Buffer;
  codec: G711;
  /** Frames of one stream share a numbering. A new stream starts with any numbers. */
  stream: symbol;
  /** Rises by one a frame and never wraps, so a gap is a loss. */
  index: number;
  timestamp: number;
  /** The first frame after a pause that its sender meant. */
  marker: boolean;
  /** When it came, by `performance.now()`. */
  at: number;
}
