// Speaks each prompt into assets/prompts/NAME.ulaw: raw G.711 µ-law at 8 kHz, trimmed and levelled.
// Needs Debian's festival, festvox-us-slt-hts and sox. Give names to render only those.
import { execFileSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { encodeG711 } from '../server/media/g711';
import { promptSentences, SPOKEN_CHARACTERS } from '../server/media/prompts';
import { readWav } from '../server/media/wav';
import { packageFile } from '../server/paths';

/** About -18 dBm0, the usual level of speech on a phone line. */
const SPEECH_RMS = 2300;
const HIGHEST_PEAK = 26_000;
const TRIM = ['silence', '1', '0.005', '0.3%'];
/** Prompts are played back to back, so each keeps a short breath at both ends. */
const EFFECTS = ['highpass', '150', 'rate', '8000', ...TRIM, 'reverse', ...TRIM, 'reverse', 'pad', '0.04', '0.1'];

function level(samples: Int16Array): Int16Array {
  const voiced = samples.filter((sample) => Math.abs(sample) > 100);
  const rms = Math.sqrt(voiced.reduce((sum, sample) => sum + sample ** 2, 0) / voiced.length);
  const peak = voiced.reduce((most, sample) => Math.max(most, Math.abs(sample)), 0);
  const gain = Math.min(SPEECH_RMS / rms, HIGHEST_PEAK / peak);
  return samples.map((sample) => Math.round(sample * gain));
}

// Alone, "a" would be read as the article.
const characters = [...SPOKEN_CHARACTERS].map((name) => [name, name === 'a' ? 'ay' : name.toUpperCase()] as const);
const wanted = process.argv.slice(2);
const prompts = [...Object.entries(promptSentences), ...characters].filter(
  ([name]) => wanted.length === 0 || wanted.includes(name),
);

const folder = mkdtempSync(join(tmpdir(), 'prompts-'));
try {
  const script = prompts.map(
    ([name, text]) => `(utt.save.wave (SynthText ${JSON.stringify(text)}) "${name}.wav" 'riff)`,
  );
  writeFileSync(join(folder, 'speak.scm'), ['(voice_cmu_us_slt_arctic_hts)', ...script].join('\n'));
  execFileSync('festival', ['--batch', 'speak.scm'], { cwd: folder, stdio: 'inherit' });
  mkdirSync(packageFile('assets/prompts'), { recursive: true });
  for (const [name] of prompts) {
    execFileSync('sox', ['--no-dither', `${name}.wav`, 'narrow.wav', 'gain', '-3', ...EFFECTS], { cwd: folder });
    const samples = level(readWav(readFileSync(join(folder, 'narrow.wav'))));
    writeFileSync(packageFile(`assets/prompts/${name}.ulaw`), encodeG711(samples, 'PCMU'));
  }
} finally {
  rmSync(folder, { recursive: true });
}
console.log(`Rendered ${prompts.length} prompts`);
