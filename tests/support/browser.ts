// Chromium with real WebRTC, a microphone that plays a tone, and a way to tell what a page hears.
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { chromium, type Page } from 'playwright-core';
import { buildWav } from '@/server/media/wav';
import { packageFile } from '@/server/paths';
import { findProgram } from './find-program';
import { TONES } from './tone';
import { PATIENCE_MS, until } from './until';
import { buildWebsite } from './website';

/** For `describeWith`. */
export const CHROMIUM = { chromium: 'chromium' };

export const QUIET_FLAGS = [
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-sync',
  '--disable-quic',
  '--no-first-run',
];
const CALL_FLAGS = ['--autoplay-policy=no-user-gesture-required', '--allow-loopback-in-peer-connection'];

export interface PageOptions {
  width?: number;
  height?: number;
  colorScheme?: 'light' | 'dark';
  permissions?: string[];
}

/** Noise suppression removes a steady tone, so this one swells and fades like syllables. */
function microphoneFile(folder: string, hertz: number) {
  const syllable = 0.3 * 8000;
  const samples = new Int16Array(20 * syllable).map((_, i) => {
    const swell = Math.max(0, Math.sin((1.25 * Math.PI * (i % syllable)) / syllable));
    return 16_000 * swell * Math.sin((2 * Math.PI * hertz * i) / 8000);
  });
  const file = join(folder, 'microphone.wav');
  writeFileSync(file, buildWav(samples));
  return file;
}

/** Runs in the page before its own scripts, and taps each audio track that it receives. */
export const TAP = `(() => {
  const taps = [];
  let context;
  window.testConnections = [];
  window.RTCPeerConnection = class extends RTCPeerConnection {
    constructor(...given) {
      super(...given);
      testConnections.push(this);
      this.addEventListener('track', ({ track }) => {
        context ??= new AudioContext();
        const analyser = new AnalyserNode(context, { fftSize: 4096, smoothingTimeConstant: 0 });
        const source = context.createMediaStreamSource(new MediaStream([track]));
        source.connect(analyser);
        taps.push({ connection: this, source, analyser });
      });
    }
  };
  window.testLoudest = () => {
    void context?.resume();
    let loudest = { hertz: 0, level: -200 };
    for (const { connection, analyser } of taps) {
      if (connection.signalingState === 'closed') continue;
      const levels = new Float32Array(analyser.frequencyBinCount);
      analyser.getFloatFrequencyData(levels);
      levels.forEach((level, bin) => {
        if (level > loudest.level) loudest = { level, hertz: (bin * context.sampleRate) / analyser.fftSize };
      });
    }
    return loudest.level > -60 ? loudest.hertz : null;
  };
})()`;

type Account = { email: string; password: string };

export async function submitSignIn(page: Page, { email, password }: Account) {
  await page.getByLabel('E-mail', { exact: true }).fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
  await page.waitForURL((url) => !url.pathname.endsWith('/sign-in'));
}

/**
 * `microphone` is the tone that it plays, or false for a browser that refuses access to it. An `ordinary` one has that
 * device and the flags that it takes to drive it, and no others, so it belongs in a namespace with no way out.
 */
export async function openBrowser({
  microphone = TONES.agent as number | false,
  website = true,
  ordinary = false,
  moreFlags = [] as string[],
} = {}) {
  if (website) await buildWebsite();
  const folder = mkdtempSync(join(tmpdir(), 'cloud-phone-browser-'));
  const device = microphone ? [`--use-file-for-fake-audio-capture=${microphoneFile(folder, microphone)}`] : [];
  const flags = ordinary
    ? ['--headless', '--no-sandbox', '--remote-debugging-pipe', `--user-data-dir=${folder}`]
    : [...QUIET_FLAGS, ...CALL_FLAGS, microphone ? '--use-fake-ui-for-media-stream' : '--deny-permission-prompts'];
  const browser = await chromium.launch({
    executablePath: findProgram('chromium'),
    ignoreDefaultArgs: ordinary,
    args: [...flags, '--use-fake-device-for-media-stream', ...device, ...moreFlags],
  });
  /** Uncaught errors of every page. */
  const errors: string[] = [];

  /** A page with storage of its own. */
  async function open(url: string, { width = 1280, height = width < 900 ? 844 : 800, ...rest }: PageOptions = {}) {
    const context = await browser.newContext({ viewport: { width, height }, locale: 'en-GB', ...rest });
    context.setDefaultTimeout(2 * PATIENCE_MS);
    context.on('weberror', (failure) => errors.push(failure.error().stack || failure.error().message));
    await context.addInitScript(TAP);
    const page = await context.newPage();
    await page.goto(url);
    return page;
  }

  /** Signs in through the form, then goes to `path` if one is given. */
  async function signIn(
    server: { url: string },
    account: Account,
    { path, ...options }: PageOptions & { path?: string } = {},
  ) {
    const page = await open(`${server.url}/app/sign-in`, options);
    await submitSignIn(page, account);
    if (path) await page.goto(server.url + path);
    return page;
  }

  async function close() {
    await browser.close();
    rmSync(folder, { recursive: true, force: true });
  }

  return { browser, errors, open, signIn, close };
}

export type TestBrowser = Awaited<ReturnType<typeof openBrowser>>;

/** Waits until `readings` in a row of the page's loudest frequency pass. */
async function listen(
  page: Page,
  wanted: string,
  readings: number,
  passes: (hertz: number | null) => boolean,
  ms?: number,
) {
  let streak = 0;
  let last: number | null = null;
  const probe = async () => {
    last = await page.evaluate<number | null>('testLoudest()');
    streak = passes(last) ? streak + 1 : 0;
    return streak >= readings;
  };
  await until(probe, () => `The page should hear ${wanted}, and hears ${last ? `${last} Hz` : 'nothing'}`, ms);
}

export const pageHears = (page: Page, hertz: number, timeoutMs?: number) =>
  listen(page, `${hertz} Hz`, 5, (heard) => heard !== null && Math.abs(heard - hertz) < 25, timeoutMs);

export const pageHearsSound = (page: Page, timeoutMs?: number) =>
  listen(page, 'a sound', 3, (heard) => heard !== null, timeoutMs);

export const pageHearsNothing = (page: Page, timeoutMs?: number) =>
  listen(page, 'nothing', 20, (heard) => heard === null, timeoutMs);

/** Saves test-results/NAME.png. */
export const screenshot = (page: Page, name: string, options: { fullPage?: boolean } = {}) =>
  page.screenshot({ path: packageFile(`test-results/${name}.png`), animations: 'disabled', ...options });
