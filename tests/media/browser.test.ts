// Real Chromium against the engine alone, offering as the app does: no track yet, and no candidates.
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { Page } from 'playwright-core';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { turnCredentials } from '@/server/calls/media-grant';
import type { AppOffer, MediaEngine } from '@/server/media/contract';
import { startMedia } from '@/server/media/engine';
import { bindUdp } from '@/server/media/udp';
import { CHROMIUM, openBrowser, pageHears, type TestBrowser } from '../support/browser';
import { COTURN, startCoturn } from '../support/coturn';
import { describeWith } from '../support/programs';
import { TONES } from '../support/tone';
import { bridge } from './plans';
import { engineOptions, openCall } from './rig';

const { caller: CALLER, agent: AGENT, other: OTHER } = TONES;

const PAGE = `<script>
  async function makeOffer(configuration) {
    window.microphone = await navigator.mediaDevices.getUserMedia({ audio: { noiseSuppression: false } });
    window.connection = new RTCPeerConnection(configuration);
    connection.addTransceiver('audio');
    connection.ontrack = ({ track }) => (document.querySelector('audio').srcObject = new MediaStream([track]));
    const offer = await connection.createOffer();
    await connection.setLocalDescription(offer);
    return offer.sdp;
  }
  const takeAnswer = (sdp) => connection.setRemoteDescription({ type: 'answer', sdp });
  const speak = () => connection.getSenders()[0].replaceTrack(microphone.getAudioTracks()[0]);
  const statistic = async (type, name) => [...(await connection.getStats()).values()].find((each) => each.type === type)?.[name];
</script><audio autoplay></audio>`;

const run = <Result>(page: Page, name: string, ...given: unknown[]) =>
  page.evaluate<Result>(`${name}(...${JSON.stringify(given)})`);

/** Stands where a NAT would: takes the browser's packets on another port, and loses some of the audio both ways. */
async function throughNat(answer: string, loseEvery: number) {
  const serverPort = Number(/^a=candidate:.* (\d+) typ/m.exec(answer)![1]);
  const socket = (await bindUdp('127.0.0.1', 0))!;
  onTestFinished(() => void socket.close());
  let browser = { address: '', port: 0 };
  socket.on('message', (data, from) => {
    if (from.port !== serverPort) browser = from;
    const isAudio = data[0] >> 6 === 2 && (data[1] < 192 || data[1] > 223);
    if (isAudio && data.readUInt16BE(2) % loseEvery === 0) return;
    if (from.port === serverPort) socket.send(data, browser.port, browser.address);
    else socket.send(data, serverPort, '127.0.0.1');
  });
  return answer.replace(` ${serverPort} typ`, ` ${socket.address().port} typ`);
}

describeWith({ ...CHROMIUM, ...COTURN }, 'audio with Chromium', () => {
  const site = createServer((_request, response) => response.setHeader('content-type', 'text/html').end(PAGE));
  let engine: MediaEngine;
  let browser: TestBrowser;

  beforeAll(async () => {
    await once(site.listen(0, '127.0.0.1'), 'listening');
    [engine, browser] = await Promise.all([startMedia(engineOptions()), openBrowser({ website: false })]);
  });
  afterAll(() => Promise.all([browser.close(), engine.close(), site.close()]));

  async function talk(codec: AppOffer['codec'], configuration = {}, route = async (answer: string) => answer) {
    const call = openCall(engine);
    call.room.apply(bridge('caller', 'app'));
    const caller = await call.phone('caller', CALLER, { codec: 'PCMA' });
    const page = await browser.open(`http://127.0.0.1:${(site.address() as AddressInfo).port}/`);
    onTestFinished(() => page.context().close());
    const connect = async (sessionId: string) => {
      const sdp = await run<string>(page, 'makeOffer', configuration);
      await run(page, 'takeAnswer', await route(await call.room.answerOffer('app', { sessionId, sdp, codec })));
    };
    await connect('first');
    await pageHears(page, CALLER);
    expect(call.events).not.toContainEqual({ type: 'flowing', legId: 'app' });
    await run(page, 'speak');
    await caller.hears(AGENT);
    return { call, caller, page, connect };
  }

  test('G.711 passes both ways, and a new session replaces the old', async () => {
    const { caller, page, connect } = await talk('g711');
    expect(await run(page, 'statistic', 'codec', 'mimeType')).toBe('audio/PCMU');
    await page.evaluate('connection.close()');
    await caller.hearsNothing();
    caller.voice.play(OTHER);
    await connect('second');
    await run(page, 'speak');
    await Promise.all([pageHears(page, OTHER), caller.hears(AGENT)]);
  });

  test('Opus passes through a lossy NAT, with redundancy in use and the loss reported', async () => {
    const { call, caller, page } = await talk('opus', {}, (answer) => throughNat(answer, 10));
    expect(await run(page, 'statistic', 'codec', 'mimeType')).toBe('audio/opus');
    await expect.poll(() => run(page, 'statistic', 'inbound-rtp', 'fecPacketsReceived')).toBeGreaterThan(0);
    await expect.poll(() => run(page, 'statistic', 'remote-inbound-rtp', 'fractionLost')).toBeGreaterThan(0.03);
    await call.reports({ type: 'quality', legId: 'app', poor: true });
    expect(
      caller.received.slice(1).every((packet, i) => (packet.sequence - caller.received[i].sequence) % 65_536 < 5),
    ).toBe(true);
  });

  test('with no UDP, audio passes through coturn over TCP', async () => {
    const { TURN_URL, TURN_SECRET } = await startCoturn();
    const relay = { urls: TURN_URL, ...turnCredentials(TURN_SECRET, 'app', Math.floor(Date.now() / 1000) + 600) };
    const { page } = await talk('g711', { iceServers: [relay], iceTransportPolicy: 'relay' });
    expect(await run(page, 'statistic', 'local-candidate', 'relayProtocol')).toBe('tcp');
  });
});
