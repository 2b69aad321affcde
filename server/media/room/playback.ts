// Plays a list of clips, then a loop. Every clip is held as µ-law, and prompts and tones are shared by all calls.
import { readdirSync, readFileSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { join, parse } from 'node:path';
import { packageFile } from '../../paths';
import type { Clip } from '../contract';
import { encodeG711, SAMPLES_PER_MS } from '../g711';
import { readWav } from '../wav';
import { TONES } from './tones';

/** Audio, or a pause of so many samples. */
type Part = Buffer | number;

export class SoundLibrary {
  private readonly prompts = new Map<string, Buffer>();
  private readonly tones = new Map<string, Buffer>();

  /** Loads everything now, so that no call waits and none is held up later. */
  constructor(private readonly warn: (message: string) => void) {
    const folder = packageFile('assets/prompts');
    for (const file of readdirSync(folder)) this.prompts.set(parse(file).name, readFileSync(join(folder, file)));
    for (const [name, synthesise] of Object.entries(TONES)) this.tones.set(name, encodeG711(synthesise(), 'PCMU'));
  }

  /** A clip that can't be had is reported and left out, so that the call goes on. */
  async load(clip: Clip): Promise<Part> {
    if ('pauseMs' in clip) return Math.round(clip.pauseMs * SAMPLES_PER_MS);
    try {
      if ('file' in clip) return encodeG711(readWav(await readFile(clip.file)), 'PCMU');
      const audio = 'tone' in clip ? this.tones.get(clip.tone) : this.prompts.get(clip.prompt);
      if (!audio) throw new Error('it is not in assets/prompts');
      return audio;
    } catch (error) {
      this.warn(`Cannot play ${JSON.stringify(clip)}: ${String(error)}`);
      return 0;
    }
  }
}

const lengthOf = (part: Part) => (typeof part === 'number' ? part : part.length);

export class Playback {
  /** Null until the clips are loaded. */
  private parts: Part[] | null = null;
  private loop: Part[] = [];
  private place = 0;
  private offset = 0;
  private ended = false;

  constructor(
    library: SoundLibrary,
    sound: { clips: Clip[]; loop?: Clip[] },
    private readonly onEnded: () => void,
  ) {
    const load = (clips: Clip[]) => Promise.all(clips.map((clip) => library.load(clip)));
    void Promise.all([load(sound.clips), load(sound.loop ?? [])]).then(([parts, loop]) => {
      this.parts = parts;
      this.loop = loop.filter((part) => lengthOf(part) > 0);
    });
  }

  /** Writes the next audio over `frame`, which holds silence. */
  read(frame: Buffer): void {
    let filled = 0;
    while (this.parts && filled < frame.length) {
      const part = this.parts[this.place];
      if (part === undefined) {
        if (!this.ended) this.onEnded();
        this.ended = true;
        this.parts = this.loop.length > 0 ? this.loop : null;
        this.place = 0;
        continue;
      }
      const count = Math.max(0, Math.min(frame.length - filled, lengthOf(part) - this.offset));
      if (typeof part !== 'number') part.copy(frame, filled, this.offset, this.offset + count);
      filled += count;
      this.offset += count;
      if (this.offset < lengthOf(part)) continue;
      this.place++;
      this.offset = 0;
    }
  }
}
