// Playwright drives only its own build of Firefox, so this uses Puppeteer.
import { launch } from 'puppeteer-core';
import { expect, onTestFinished, test } from 'vitest';
import { eventually, office } from '../calls/office';
import { TAP } from '../support/browser';
import { describeWith, findProgram } from '../support/programs';
import { PASSWORD, startTestServer } from '../support/server';
import { hasTone, TONES } from '../support/tone';
import { buildWebsite } from '../support/website';

const PREFERENCES = {
  'media.navigator.streams.fake': true,
  'media.navigator.audio.fake_frequency': TONES.agent,
  'media.navigator.permission.disabled': true,
  'media.getusermedia.audio.processing.noise.enabled': false,
  'media.peerconnection.ice.loopback': true,
  'media.autoplay.default': 0,
  // Every other host is sent to a closed port on loopback, so that the browser calls nobody.
  'network.proxy.type': 1,
  'network.proxy.http': '127.0.0.1',
  'network.proxy.http_port': 9,
  'network.proxy.ssl': '127.0.0.1',
  'network.proxy.ssl_port': 9,
  'network.proxy.failover_direct': false,
};

/** With no sound card Firefox never runs an AudioContext, so what the page plays is recorded and decoded. */
const RECORD_A_SECOND = `(async () => {
  const { srcObject } = [...document.querySelectorAll('audio')].find((audio) => !audio.muted && !audio.paused);
  const recorder = new MediaRecorder(srcObject);
  recorder.start();
  setTimeout(() => recorder.stop(), 1000);
  const { data } = await new Promise((done) => (recorder.ondataavailable = done));
  const audio = await new OfflineAudioContext(1, 8000, 8000).decodeAudioData(await data.arrayBuffer());
  return Array.from(audio.getChannelData(0), (sample) => Math.round(sample * 32767));
})()`;

describeWith({ 'firefox-esr': 'firefox-esr' }, 'Firefox', () => {
  test('takes a call with audio both ways', { timeout: 300_000 }, async () => {
    const [server] = await Promise.all([startTestServer(), buildWebsite()]);
    const browser = await launch({
      browser: 'firefox',
      executablePath: findProgram('firefox-esr'),
      extraPrefsFirefox: PREFERENCES,
      timeout: 120_000,
    });
    onTestFinished(async () => void (await browser.close(), await server.close()), 60_000);
    const { a, phone, number } = await office(server);
    const page = await browser.newPage();
    page.setDefaultTimeout(60_000);
    await page.evaluateOnNewDocument(TAP);
    await page.goto(`${server.url}/app/sign-in`);
    const labelled = (label) => page.locator(`[aria-label="${label}"]`);
    await labelled('E-mail').fill(a.email);
    await labelled('Password').fill(PASSWORD);
    await page.keyboard.press('Enter');
    await eventually(async () => expect((await a.get('/me')).appReachable).toBe(true), 60_000);
    const caller = await phone().dial(number.e164);
    await labelled('Accept').click();
    await caller.hears(TONES.agent);
    const heard = async () => Int16Array.from((await page.evaluate(RECORD_A_SECOND)) as number[]);
    await eventually(async () => expect(hasTone(await heard(), TONES.caller)).toBe(true));
  });
});
