// Seeded, generated SIP and SDP: nothing crashes, stalls or is left behind. FUZZ_RUNS sets how many inputs of each.
import { isIP } from 'node:net';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { Negotiation } from '@/server/carrier/sip/negotiation';
import { readMessage } from '@/server/carrier/sip/message';
import { readAudio } from '@/server/carrier/sip/sdp';
import { ACCOUNT, compose, responseTo, scene, sdp, seen } from './scripted-peer';

const RUNS = Number(process.env.FUZZ_RUNS ?? 2000);
const SEED = Number(process.env.FUZZ_SEED ?? 1);
const TIMEOUT = 60_000 + RUNS * 10;
const STEPS = 20;
const Contact = '<sip:far.example.com>';

const JUNK = [...' \t\n\r\0\xff"<>;,:@%\\=[/', '\r\n', '\r\n ', '-1', '0', '99999999999', '__proto__', 'constructor'];
const edits = fc.array(
  fc.tuple(fc.nat(2000), fc.nat(12), fc.constantFrom('', ...JUNK), fc.constantFrom(1, 1, 1, 3000)),
  {
    maxLength: 3,
  },
);
const damage = (text: string, changes: [number, number, string, number][]) =>
  changes.reduce((now, [place, cut, junk, times]) => {
    const at = place % (now.length + 1);
    return now.slice(0, at) + junk.repeat(times).slice(0, 9000) + now.slice(at + cut);
  }, text);
const sometimes = fc.oneof(fc.constant([]), edits);

const sdpLines = fc.shuffledSubarray([
  'a=sendonly',
  'a=inactive',
  'a=ptime:30',
  'a=maxptime:0.5',
  'a=rtpmap:0 opus/48000',
  'a=rtpmap:97 PCMA/8000',
  `a=crypto:1 AES_CM_128_HMAC_SHA1_80 inline:${'A'.repeat(40)}`,
  'c=IN IP6 ::1',
  'm=video 9 RTP/AVP 31',
  'm=audio 9 RTP/SAVP 8',
]);
const offers = fc
  .tuple(fc.constantFrom('RTP/AVP 0 8 101', 'RTP/SAVP 97 0', 'RTP/AVP 18'), sdpLines, sometimes)
  .map(([media, lines, changes]) => damage(sdp({ media, lines }), changes));

const HEADERS = Object.entries({
  Supported: 'timer',
  Allow: 'UPDATE',
  RAck: '1 1 INVITE',
  'Session-Expires': '90;refresher=uas',
  x: '99999999;refresher=uac',
  'Min-SE': '200',
  'Record-Route': '<sip:a.example.com;lr>, <sip:b.example.com>',
  'WWW-Authenticate': 'Digest realm="r", nonce="n", qop="auth", stale=true',
  Reason: 'Q.850;cause=17',
  'P-Asserted-Identity': '<tel:02079460999>',
  'Content-Type': 'multipart/mixed;boundary=b',
});

const RELIABLE = { Require: '100rel', RSeq: '1' };

const steps = fc.record({
  method: fc.constantFrom('INVITE', 'INVITE', 'ACK', 'ACK', 'CANCEL', 'BYE', 'UPDATE', 'PRACK', 'INFO', 'NOTIFY'),
  status: fc.option(fc.constantFrom(100, 180, 183, 200, 200, 200, 401, 422, 481, 486, 491, 503), { freq: 2 }),
  fields: fc
    .subarray(HEADERS, { maxLength: 4 })
    .map((some) => ({ ...Object.fromEntries(some), ...(some.length === 2 && RELIABLE) })),
  body: fc.oneof(fc.constant(''), fc.constant(sdp()), offers),
  changes: sometimes,
  pick: fc.nat(),
  act: fc.constantFrom('ring', 'playEarly', 'answer', 'answer', 'end', 'dial', 'wait', 'nothing'),
});

test(
  'any order of whole and damaged messages leaves a working trunk and nothing behind',
  async () => {
    const { peer, trunk, clock, arrived, dial, expectNothingLeft, answeredIn } = await scene({ credentials: ACCOUNT });
    const reached = new Set<string>();
    const story = fc.asyncProperty(fc.array(steps, { minLength: STEPS, maxLength: STEPS }), async (script) => {
      const placed = [dial()];
      const talks = [peer.conversation({ Contact })];
      const invites = [talks[0].request('INVITE', script[0].fields, sdp())];
      const asked = [await peer.take('INVITE')];
      for (const { method, status, fields, body, changes, pick, act } of script) {
        const any = <T>(items: T[]) => items[pick % items.length];
        const talk = any(talks);
        const twin = /ACK|CANCEL/.test(method) ? any(invites) : null;
        const Via = twin?.get('Via') ?? `SIP/2.0/UDP 127.0.0.1:${peer.port};branch=z9hG4bK${pick};rport`;
        const CSeq = `${twin?.cseq ?? ++talk.cseq} ${method}`;
        const text = status
          ? responseTo(any(asked.slice(-3)), status, fields, body, `fork${pick % 2}`)
          : compose(`${method} ${talk.uri} SIP/2.0`, { Via, ...talk.fields, Contact, CSeq, ...fields }, body);
        if (!status && method === 'INVITE') invites.push(seen(text));
        // The first Via stays whole, so that no answer goes to a port that isn't the test's.
        const kept = text.indexOf('\r\nFrom:') + 2;
        peer.send(text.slice(0, kept) + damage(text.slice(kept), changes));

        for (const message of await peer.flush()) {
          reached.add(message.kind);
          if (/^(18.|200) INVITE/.test(message.kind)) talks[0].join(message);
          if (/^(INVITE|UPDATE|BYE|PRACK|CANCEL)$/.test(message.kind)) asked.push(message);
        }
        if (talks.length === 1) talks.push(peer.calleeOf(asked[0], 'fork0'));
        if (act === 'dial') placed.push(dial());
        else if (act === 'wait') clock.wind(any([600, 9000, 46_000]));
        else if (act === 'end') any([...arrived, ...placed]).call.end();
        else if (act !== 'nothing') any(arrived)?.call[act](20_000);
      }
      for (const { call, story } of [...arrived.splice(0), ...placed]) {
        call.end();
        expect(story().slice(0, -1)).not.toContain('ended');
      }
      await expectNothingLeft();
    });
    await fc.assert(story, { seed: SEED, numRuns: RUNS / STEPS, endOnFailure: true });
    expect([...reached]).toEqual(
      expect.arrayContaining(['200 INVITE', '200 BYE', '487 INVITE', 'ACK', 'BYE', 'PRACK']),
    );
    expect((await answeredIn()).audio()).toBeDefined();
    expect(trunk.usage().calls).toBe(1);
  },
  TIMEOUT,
);

test(
  'a damaged start line or Via is read or refused, never thrown at',
  () => {
    const fields = { Via: 'SIP/2.0/UDP [::1]:5060;branch=z', From: 'a', To: 'b', 'Call-ID': 'c', CSeq: '1 BYE' };
    const readable = fc.property(fc.constantFrom('BYE sip:h SIP/2.0', 'SIP/2.0 200 OK'), edits, (line, changes) => {
      const port = readMessage(damage(compose(line, fields), changes))?.via.port ?? 5060;
      return port > 0 && port < 65_536;
    });
    fc.assert(readable, { seed: SEED, numRuns: RUNS });
  },
  TIMEOUT,
);

test(
  'any offer is refused, or gives a peer that media can use and an answer that we could read',
  () => {
    const usable = fc.property(offers, (offer) => {
      const negotiation = new Negotiation(() => '127.0.0.1', 'when_offered');
      negotiation.port = 20_000;
      const remote = negotiation.read(offer);
      if (!remote) return;
      const { address, port, payloadType, packetMs, codec, srtp } = negotiation.takeOffer(remote);
      expect(isIP(address) && port > 0 && port < 65_536 && payloadType < 128 && packetMs % 10 === 0).toBe(true);
      const answer = readAudio(negotiation.describe(), false)!;
      expect([answer.formats, answer.crypto?.key]).toEqual([[{ payloadType, codec }], srtp?.localKey]);
    });
    fc.assert(usable, { seed: SEED, numRuns: RUNS });
  },
  TIMEOUT,
);
