// Where recordings, voicemail and greetings lie under the recordings folder. All are WAV files.
import { join } from 'node:path';

export type AudioKind = 'recording' | 'voicemail' | 'greeting';

/** `id` is the call that made the file. Two characters of it name a subfolder, which keeps folders small. */
export const audioFile = (recordingsDir: string, kind: AudioKind, id: string): string =>
  join(recordingsDir, id.slice(0, 2), `${id}.${kind}.wav`);
