// A carrier that does only what a test tells it to. It shares no code with the trunk, so the two can't agree on a mistake.
import { createHash, randomUUID } from 'node:crypto';
import { createSocket } from 'node:dgram';
import { once } from 'node:events';
import { expect, onTestFinished } from 'vitest';
import type { TrunkOptions } from '@/server/carrier/sip/trunk';
import { BUSINESS, OUTSIDE, testTrunk, woundClock } from './rig';

type Fields = Record<string, string | string[] | undefined>;

export function seen(text: string) {
  const [head, body] = text.split('\r\n\r\n');
  const [line, ...lines] = head.split('\r\n');
  const all = (name: string) => lines.filter((l) => l.startsWith(`${name}: `)).map((l) => l.slice(name.length + 2));
  const [cseq, method] = all('CSeq')[0].split(' ');
  const [first, second] = line.split(' ');
  const kind = first === 'SIP/2.0' ? `${second} ${method}` : first;
  return { text, body, kind, uri: second, cseq: Number(cseq), all, get: (name: string) => all(name)[0] };
}
export type Seen = ReturnType<typeof seen>;

export function compose(line: string, fields: Fields, body = '') {
  const all = { 'Content-Type': body ? 'application/sdp' : undefined, ...fields, 'Content-Length': `${body.length}` };
  const lines = Object.entries(all).flatMap(([name, value]) => [value ?? []].flat().map((v) => `${name}: ${v}`));
  return [line, ...lines, '', body].join('\r\n');
}

export const responseTo = (request: Seen, status: number, fields: Fields = {}, body = '', tag = 'far') =>
  compose(
    `SIP/2.0 ${status} Scripted`,
    {
      Via: request.all('Via'),
      From: request.get('From'),
      To: request.get('To').includes(';tag=') ? request.get('To') : `${request.get('To')};tag=${tag}`,
      'Call-ID': request.get('Call-ID'),
      CSeq: request.get('CSeq'),
      ...fields,
    },
    body,
  );

export function sdp({ port = 30_000, address = '127.0.0.1', media = 'RTP/AVP 0 8 101', lines = [] as string[] } = {}) {
  const top = ['v=0', `o=- 1 ${port} IN IP4 127.0.0.1`, 's=-', `c=IN IP4 ${address}`, 't=0 0'];
  return [...top, `m=audio ${port} ${media}`, 'a=rtpmap:101 telephone-event/8000', ...lines, ''].join('\r\n');
}

/** Checks a digest as a server would. */
export function signedWith(password: string, request: Seen, header: string, hashName = 'md5') {
  const pairs = [...request.get(header).matchAll(/(\w+)=(?:"([^"]*)"|([^,]*))/g)];
  const d = Object.fromEntries(pairs.map(([, name, quoted, bare]) => [name, quoted ?? bare]));
  const hash = (text: string) => createHash(hashName).update(text).digest('hex');
  const middle = d.qop ? `${d.nonce}:${d.nc}:${d.cnonce}:${d.qop}` : d.nonce;
  const expected = hash(
    `${hash(`${d.username}:${d.realm}:${password}`)}:${middle}:${hash(`${request.kind}:${d.uri}`)}`,
  );
  return d.uri === request.uri && d.response === expected;
}

export async function scriptedPeer(address = '127.0.0.1') {
  const socket = createSocket({ type: 'udp4', recvBufferSize: 1 << 22 }).bind(0, address);
  await once(socket, 'listening');
  onTestFinished(() => void socket.close());
  const { port } = socket.address();
  const inbox: Seen[] = [];
  const contact = `<sip:far@${address}:${port}>`;

  const peer = {
    port,
    contact,
    inbox,
    trunkPort: 0,
    /** Null leaves the trunk's OPTIONS in the inbox. */
    optionsStatus: 200 as number | null,
    send: (text: string) => socket.send(Buffer.from(text, 'latin1'), peer.trunkPort, '127.0.0.1'),
    reply: (request: Seen, status: number, fields: Fields = {}, body = '', tag = 'far') =>
      peer.send(responseTo(request, status, { Contact: contact, ...fields }, body, tag)),

    /** Takes the oldest message of a kind: a method, or a status and method. */
    async take(kind: string) {
      const arrived = async () => inbox.some((m) => m.kind === kind) || once(socket, 'message').then(arrived);
      const late = setTimeout(
        () => socket.emit('error', new Error(`No ${kind} in: ${inbox.map((m) => m.kind)}`)),
        10_000,
      );
      await arrived().finally(() => clearTimeout(late));
      const at = inbox.findIndex((m) => m.kind === kind);
      return inbox.splice(at, 1)[0];
    },

    /** Waits until the trunk has dealt with all that was sent, and takes what it sent meanwhile. */
    async flush() {
      peer.conversation().request('OPTIONS');
      await peer.take('200 OPTIONS');
      return inbox.splice(0);
    },
    rest: async () => (await peer.flush()).map(({ kind }) => kind),

    /** This side's requests under one Call-ID. */
    conversation(shared: Fields = {}) {
      const fields: Fields = {
        From: `<sip:${OUTSIDE}@carrier.example.com>;tag=far`,
        To: `<sip:${BUSINESS}@127.0.0.1>`,
        'Call-ID': randomUUID(),
        Contact: contact,
        ...shared,
      };
      const talk = {
        fields,
        cseq: 0,
        uri: `sip:${BUSINESS}@127.0.0.1`,
        request(method: string, own: Fields = {}, body = '') {
          const Via = `SIP/2.0/UDP ${address}:${port};branch=z9hG4bK${randomUUID()}`;
          const CSeq = `${++talk.cseq} ${method}`;
          const text = compose(`${method} ${talk.uri} SIP/2.0`, { Via, ...fields, CSeq, ...own }, body);
          peer.send(text);
          return seen(text);
        },
        ack(response: Seen, body = '') {
          const Via = response.kind === '200 INVITE' ? {} : { Via: response.get('Via') };
          talk.request('ACK', { To: response.get('To'), CSeq: `${response.cseq} ACK`, ...Via }, body);
        },
        cancel: (invite: Seen) => talk.request('CANCEL', { Via: invite.get('Via'), CSeq: `${invite.cseq} CANCEL` }),
        join(response: Seen) {
          fields.To = response.get('To');
          return response;
        },
      };
      return talk;
    },

    /** The callee's side of a dialog that the trunk opened. */
    calleeOf: (invite: Seen, tag = 'far') =>
      peer.conversation({
        From: `${invite.get('To')};tag=${tag}`,
        To: invite.get('From'),
        'Call-ID': invite.get('Call-ID'),
      }),
  };

  socket.on('message', (data, source) => {
    const message = seen(data.toString('latin1'));
    peer.trunkPort = source.port;
    if (message.kind === 'OPTIONS' && peer.optionsStatus) peer.reply(message, peer.optionsStatus);
    else inbox.push(message);
    if (!/^(\d|ACK)/.test(message.kind)) requests.push(message);
    if (leaving) refuseAll();
  });

  const requests: Seen[] = [];
  let leaving = false;
  /** Spares a closing trunk its wait for answers. */
  function refuseAll() {
    leaving = true;
    for (const request of requests.splice(0)) peer.reply(request, 481);
  }
  return Object.assign(peer, { refuseAll });
}

export const ACCOUNT = { user: 'acct', password: 's3cret é' };

/** A trunk on a wound clock, facing a scripted carrier. */
export async function scene(options: Omit<TrunkOptions, 'log'> = {}) {
  const clock = woundClock();
  const peer = await scriptedPeer();
  const near = await testTrunk({ clock, peer: { host: '127.0.0.1', port: peer.port }, register: false, ...options });
  onTestFinished(peer.refuseAll);
  await expect.poll(() => near.trunk.health().state, { interval: 2 }).toBe('up');

  return {
    ...near,
    clock,
    peer,
    /** Lets time pass once the trunk has caught up, and gives the kinds of what it sent in that time. */
    async pass(ms: number) {
      await peer.rest();
      clock.wind(ms);
      return peer.rest();
    },
    async answeredIn(fields: Fields = {}, offer = sdp()) {
      const talk = peer.conversation();
      talk.request('INVITE', fields, offer);
      const taken = await near.incoming();
      taken.call.answer(20_000);
      const ok = talk.join(await peer.take('200 INVITE'));
      talk.ack(ok);
      await peer.rest();
      return { ...taken, talk, ok };
    },
    async answeredOut(fields: Fields = {}, answer = sdp()) {
      const placed = near.dial();
      const invite = await peer.take('INVITE');
      peer.reply(invite, 200, fields, answer);
      const ack = await peer.take('ACK');
      return { ...placed, talk: peer.calleeOf(invite), invite, ack };
    },
    /** After the transactions' time, only the health timer and the last check's own transaction may be left. */
    async expectNothingLeft() {
      await peer.rest();
      clock.wind(70_000);
      await peer.rest();
      expect(near.trunk.usage()).toEqual({ calls: 0, transactions: 1 });
      expect(clock.pending()).toBe(2);
    },
  };
}
