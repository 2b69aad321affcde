// SIP over TCP and TLS: framing, certificates and reconnection.
import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { createServer as createTlsServer } from 'node:tls';
import fc from 'fast-check';
import { describe, expect, onTestFinished, test } from 'vitest';
import { framer } from '@/server/carrier/sip/framing';
import { makeCertificate } from '../support/certificate';
import { describeWith } from '../support/programs';
import { testTrunk, woundClock } from './rig';
import { ACCOUNT, compose, responseTo, sdp, seen, type Seen } from './scripted-peer';

/** A carrier on a stream, which answers all but INVITE with 200. */
async function streamPeer(files?: { cert: string; key: string }) {
  const sockets: Socket[] = [];
  const inbox: Seen[] = [];
  const serve = (socket: Socket) => {
    sockets.push(socket);
    const message = (text: string) => {
      const request = seen(text);
      inbox.push(request);
      if (/^(OPTIONS|REGISTER|BYE)/.test(text)) socket.write(responseTo(request, 200));
    };
    socket.on('error', () => socket.destroy());
    socket.setEncoding('latin1').on('data', framer({ message, ping() {}, broken: expect.unreachable }));
  };
  const server = files ? createTlsServer(files, serve) : createServer(serve);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void server.close());
  const all = (kind: string) => inbox.filter((message) => message.kind === kind);
  return {
    port: (server.address() as AddressInfo).port,
    sockets,
    all,
    async nth(kind: string, index = 0) {
      await expect.poll(() => all(kind)[index], { message: kind }).toBeDefined();
      return all(kind)[index];
    },
  };
}

describe('framing', () => {
  test('messages come out whole however the stream is cut', () => {
    const messages = fc.array(
      fc.string({ unit: fc.constantFrom('a', '\r', '\n') }).map((body) => compose('X', {}, body)),
    );
    const cuts = fc.infiniteStream(fc.integer({ min: 1, max: 90 }));
    const whole = fc.property(messages, cuts, (sent, sizes) => {
      const got: string[] = [];
      const read = framer({ message: (text) => got.push(text), ping() {}, broken: expect.unreachable });
      for (let rest = sent.join('\r\n'); rest;) {
        const size = sizes.next().value;
        read(rest.slice(0, size));
        rest = rest.slice(size);
      }
      expect(got).toEqual(sent);
    });
    fc.assert(whole, { seed: 1, numRuns: 300 });
  });

  async function caller(localAddress = '127.0.0.1') {
    const { trunk } = await testTrunk({ transport: 'tcp', sources: ['127.0.0.1'] });
    const socket = connect({ host: '127.0.0.1', port: trunk.localPort, localAddress }).setEncoding('latin1');
    return { socket, closed: new Promise((resolve) => socket.on('error', resolve).on('close', resolve)) };
  }

  test('a ping gets a pong', async () => {
    const { socket } = await caller();
    socket.write('\r\n\r\n');
    expect(await once(socket, 'data')).toEqual(['\r\n']);
  });

  test.each([
    ['endless headers', '127.0.0.1', 'A'.repeat(40_000)],
    ['a huge body', '127.0.0.1', 'X\r\nContent-Length: 99999999\r\n\r\n'],
    ['a negative length', '127.0.0.1', 'X\r\nContent-Length: -4\r\n\r\n'],
    ['a stranger', '127.0.0.2', '\r\n\r\n'],
  ])('the connection is closed on %s', async (_, source, text) => {
    const { socket, closed } = await caller(source);
    socket.resume().write(text);
    await closed;
    expect(socket.bytesRead).toBe(0);
  });
});

describe('TCP', () => {
  test('a lost connection is made again, registered on, and used to end a call from before', async () => {
    const far = await streamPeer();
    const clock = woundClock();
    const peer = { host: '127.0.0.1', port: far.port };
    const { dial } = await testTrunk({ clock, peer, transport: 'tcp', credentials: ACCOUNT });
    const placed = dial();
    const invite = await far.nth('INVITE');
    expect([invite.uri, invite.get('Contact')]).toEqual(Array(2).fill(expect.stringContaining(';transport=tcp')));
    clock.wind(1600);
    far.sockets[0].write(responseTo(invite, 200, { Contact: '<sip:far.example.com>' }, sdp()));
    await placed.until('answered');
    far.sockets[0].destroy();
    await expect.poll(() => (clock.wind(500), far.sockets.length)).toBe(2);
    await far.nth('REGISTER', 1);
    placed.call.end();
    await far.nth('BYE');
    expect([far.all('INVITE').length, far.sockets.length]).toEqual([1, 2]);
  });

  test('a refused connection fails a call without waiting', async () => {
    const server = createServer().listen(0, '127.0.0.1');
    await once(server, 'listening');
    const peer = { host: '127.0.0.1', port: (server.address() as AddressInfo).port };
    await once(server.close(), 'close');
    const { dial, trunk } = await testTrunk({ clock: woundClock(), transport: 'tcp', peer });
    expect(await dial().until('ended')).toMatchObject({ how: 'carrier_failure' });
    expect(trunk.health().detail).toContain('ECONNREFUSED');
  });
});

describeWith({ openssl: 'openssl' }, 'TLS', () => {
  test.each([
    ['an unknown authority', 'DNS:localhost', false, 'self-signed'],
    ['another name', 'DNS:other.example.com,IP:127.0.0.1', true, 'altnames'],
  ])('a certificate of %s gets no SIP', async (_, names, trusted, why) => {
    const files = makeCertificate(names);
    const far = await streamPeer(files);
    const tls = trusted ? { ca: files.cert } : {};
    const { dial, trunk } = await testTrunk({ transport: 'tls', tls, peer: { host: 'localhost', port: far.port } });
    expect(await dial().until('ended')).toMatchObject({ how: 'carrier_failure' });
    expect(trunk.health().detail).toContain(why);
    expect([...far.all('OPTIONS'), ...far.all('INVITE')]).toEqual([]);
  });

  test.each([
    [undefined, 2],
    [true, 1],
  ])('with SIP_SRTP=%s, a carrier that refuses every offer sees %i', async (srtp, offers) => {
    const files = makeCertificate();
    const far = await streamPeer(files);
    const peer = { host: 'localhost', port: far.port };
    const placed = (await testTrunk({ transport: 'tls', tls: { ca: files.cert }, peer, srtp })).dial();
    for (const [index, protocol] of ['RTP/SAVP', 'RTP/AVP'].slice(0, offers).entries()) {
      const invite = await far.nth('INVITE', index);
      expect(invite.body).toContain(` ${protocol} `);
      expect(invite.get('Contact')).toBe(`<sip:127.0.0.1:${far.sockets[0].remotePort};transport=tls>`);
      far.sockets[0].write(responseTo(invite, 488));
    }
    await placed.until('ended');
    expect(far.all('INVITE')).toHaveLength(offers);
  });

  test('with a certificate of our own, the carrier can connect to us', async () => {
    const { cert, key } = makeCertificate();
    const near = await testTrunk({ transport: 'tls', tls: { cert, key }, sources: ['127.0.0.1'] });
    const peer = { host: '127.0.0.1', port: near.trunk.localPort };
    const placed = (await testTrunk({ transport: 'tls', tls: { ca: cert }, peer })).dial();
    const taken = await near.incoming();
    taken.call.answer(20_002);
    await placed.until('answered');
    expect(taken.audio()!.srtp!.localKey).toBe(placed.audio()!.srtp!.remoteKey);
    taken.call.end();
    expect(await placed.until('ended')).toMatchObject({ how: 'hung_up' });
  });
});
