// Finding the carrier and staying in touch with it: SRV, failover, OPTIONS and REGISTER.
import { createSocket } from 'node:dgram';
import dns from 'node:dns/promises';
import { once } from 'node:events';
import { describe, expect, onTestFinished, test } from 'vitest';
import { inTryingOrder } from '@/server/carrier/sip/locate';
import { testTrunk, woundClock } from './rig';
import { ACCOUNT, scene, scriptedPeer, sdp, signedWith } from './scripted-peer';

/** Answers every query with SRV records for localhost at these ports, in rising priority, or with "no such name". */
async function nameServer(ports: number[]) {
  const socket = createSocket('udp4').bind(0, '127.0.0.1');
  await once(socket, 'listening');
  const asked: string[] = [];
  const words = (...values: number[]) => Buffer.from(values.flatMap((value) => [value >> 8, value & 255]));
  socket.on('message', (query, source) => {
    const question = query.subarray(12, query.indexOf(0, 12) + 5);
    asked.push(
      question
        .toString('latin1')
        .match(/[\w-]+/g)!
        .join('.'),
    );
    const target = Buffer.from('\x09localhost\0');
    const records = ports.map((port, priority) =>
      Buffer.concat([words(0xc00c, 33, 1, 0, 0, 6 + target.length, priority, 0, port), target]),
    );
    const header = words(query.readUInt16BE(0), ports.length > 0 ? 0x8180 : 0x8183, 1, records.length, 0, 0);
    socket.send(Buffer.concat([header, question, ...records.reverse()]), source.port, source.address);
  });
  dns.setServers([`127.0.0.1:${socket.address().port}`]);
  onTestFinished(() => void socket.close());
  return asked;
}

describe('SRV', () => {
  async function twoServers() {
    const [first, second] = [await scriptedPeer(), await scriptedPeer()];
    const ports = [first.port, second.port];
    const asked = await nameServer(ports);
    const clock = woundClock();
    const near = await testTrunk({ clock, peer: { host: 'trunk.example.com' } });
    await expect.poll(() => near.trunk.health().state).toBe('up');
    for (const peer of [first, second]) onTestFinished(peer.refuseAll);
    return { ...near, first, second, ports, asked, clock };
  }

  test('a 503 moves the call to the next server, which then goes first for a while', async () => {
    const { first, second, dial, asked } = await twoServers();
    expect(asked).toEqual(['_sip._udp.trunk.example.com']);
    const placed = dial();
    first.reply(await first.take('INVITE'), 503);
    const invite = await second.take('INVITE');
    expect(invite.uri).toContain('@trunk.example.com;');
    second.reply(invite, 200, {}, sdp());
    await placed.until('answered');
    dial();
    await second.take('INVITE');
    expect(await first.rest()).toEqual(['ACK']);
  });

  test('2 s of silence moves it too, and the first server is cancelled if it wakes', async () => {
    const { first, second, dial, clock } = await twoServers();
    const placed = dial();
    const unheard = await first.take('INVITE');
    clock.wind(1999);
    await first.rest();
    expect(second.inbox).toEqual([]);
    clock.wind(1);
    second.reply(await second.take('INVITE'), 200, {}, sdp());
    first.reply(unheard, 183, {}, sdp({ port: 31_000 }));
    await first.take('CANCEL');
    await placed.until('answered');
    expect(placed.story()).toEqual(['peer', 'answered']);
  });

  test('a server that says 100 keeps the call, and so does one that says busy', async () => {
    const { first, second, dial, clock } = await twoServers();
    const placed = dial();
    const invite = await first.take('INVITE');
    first.reply(invite, 100);
    await first.rest();
    clock.wind(20_000);
    first.reply(invite, 486);
    expect(await placed.until('ended')).toMatchObject({ how: 'busy' });
    expect(second.inbox).toEqual([]);
  });

  test('the call fails when every server has', async () => {
    const { first, second, dial, clock } = await twoServers();
    const placed = dial();
    await first.take('INVITE');
    clock.wind(2000);
    second.reply(await second.take('INVITE'), 503);
    expect(await placed.until('ended')).toMatchObject({ how: 'carrier_failure', status: 503 });
  });

  test('changed records are followed', async () => {
    const { second, ports, dial, clock } = await twoServers();
    ports.reverse();
    clock.wind(60_000);
    await expect.poll(() => (dial(), second.inbox.length)).toBeGreaterThan(0);
  });

  test('a name with a port needs no SRV record', async () => {
    const asked = await nameServer([]);
    const peer = await scriptedPeer();
    const { trunk } = await testTrunk({ peer: { host: 'localhost', port: peer.port } });
    await expect.poll(() => trunk.health().state).toBe('up');
    expect([asked, trunk.localAddress]).toEqual([[], '127.0.0.1']);
  });

  test('servers of one priority share calls by weight', () => {
    const servers = [1, 3].map((weight) => ({ address: '127.0.0.1', port: weight, priority: 0, weight }));
    const heavy = Array.from({ length: 10_000 }, () => inTryingOrder(servers)[0]).filter(({ port }) => port === 3);
    expect(heavy.length / 10_000).toBeCloseTo(0.75, 1);
  });
});

describe('health', () => {
  test('a carrier that ignores OPTIONS reads as down, yet calls go through and show that it is up', async () => {
    const { peer, trunk, clock, answeredOut } = await scene();
    peer.optionsStatus = null;
    clock.wind(29_000);
    expect(trunk.health()).toEqual({ state: 'down', detail: expect.stringContaining('does not answer') });
    expect((await answeredOut()).story()).toContain('answered');
    expect(trunk.health()).toEqual({ state: 'up', detail: null });
  });

  test('503 is down, and any other answer is up', async () => {
    const { peer, trunk, clock } = await scene();
    for (const [status, state] of [
      [503, 'down'],
      [404, 'up'],
    ] as const) {
      peer.optionsStatus = status;
      clock.wind(25_000);
      await expect.poll(() => trunk.health().state).toBe(state);
    }
  });

  test('with no carrier set, a call fails at once', async () => {
    expect(await (await testTrunk()).dial().until('ended')).toMatchObject({ how: 'carrier_failure' });
  });
});

describe('REGISTER', () => {
  const challenge = { 'WWW-Authenticate': 'Digest realm="r", nonce="n", qop="auth"' };

  test('it is signed, refreshed within our own binding, and withdrawn at the close', async () => {
    const { peer, trunk, pass } = await scene({ credentials: ACCOUNT, register: undefined });
    peer.reply(await peer.take('REGISTER'), 401, challenge);
    const signed = await peer.take('REGISTER');
    expect(signedWith(ACCOUNT.password, signed, 'Authorization')).toBe(true);
    expect(signed.get('Contact')).toBe(`<sip:acct@127.0.0.1:${trunk.localPort}>`);
    peer.reply(signed, 200, { Contact: `<sip:acct@127.0.0.9>;expires=3, ${signed.get('Contact')};expires=60` });
    expect(await pass(29_000)).toEqual([]);
    expect(await pass(1000)).toEqual(['REGISTER']);
    const closing = trunk.close();
    const last = await peer.take('REGISTER');
    expect([last.get('Expires'), last.get('Call-ID')]).toEqual(['0', signed.get('Call-ID')]);
    peer.refuseAll();
    await closing;
  });

  test("the carrier's minimum is taken", async () => {
    const { peer, clock } = await scene({ credentials: ACCOUNT, register: true });
    peer.reply(await peer.take('REGISTER'), 423, { 'Min-Expires': '1800' });
    await peer.rest();
    clock.wind(0);
    expect((await peer.take('REGISTER')).get('Expires')).toBe('1800');
  });

  test.each([
    [undefined, 'up'],
    [true, 'down'],
  ])(
    'a refusal with SIP_REGISTER=%s leaves the trunk %s, is not pressed, and blocks no call',
    async (register, state) => {
      const { peer, trunk, pass, answeredOut } = await scene({ credentials: ACCOUNT, register });
      peer.reply(await peer.take('REGISTER'), 403);
      expect(await pass(590_000)).toEqual([]);
      expect(trunk.health().state).toBe(state);
      expect((await answeredOut()).story()).toContain('answered');
    },
  );

  test('a passing fault is tried again soon', async () => {
    const { peer, trunk, clock } = await scene({ credentials: ACCOUNT, register: true });
    peer.reply(await peer.take('REGISTER'), 500);
    await peer.rest();
    expect(trunk.health().detail).toContain('status 500');
    clock.wind(5000);
    peer.reply(await peer.take('REGISTER'), 200);
    await expect.poll(() => trunk.health().state).toBe('up');
  });
});
