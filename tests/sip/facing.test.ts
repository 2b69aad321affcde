// Two trunks facing each other, as the server and the sandbox carrier do.
import { describe, expect, test } from 'vitest';
import { BUSINESS, OUTSIDE, testTrunk } from './rig';

describe.each(['udp', 'tcp'] as const)('two trunks over %s', (transport) => {
  async function pair(options = {}) {
    const far = await testTrunk({ transport });
    const near = await testTrunk({ transport, peer: { host: '127.0.0.1', port: far.trunk.localPort }, ...options });
    far.trunk.setPeer({ host: '127.0.0.1', port: near.trunk.localPort });
    return { near, far };
  }

  test.each(['caller', 'callee'])('a call rings, is answered, and is ended by the %s', async (side) => {
    const { near, far } = await pair();
    const placed = near.dial();
    const taken = await far.incoming();
    expect(taken.call).toMatchObject({ to: OUTSIDE, from: BUSINESS, id: placed.call.id });
    taken.call.ring();
    taken.call.answer(20_002);
    await placed.until('answered');
    expect(placed.story()).toEqual(['progress', 'peer', 'answered']);
    expect(placed.audio()).toMatchObject({ address: '127.0.0.1', port: 20_002, codec: 'PCMU', srtp: null });
    expect(taken.audio()).toMatchObject({ port: 20_000, digits: { send: 101, receive: 101 }, weSend: true });

    const [leaver, other] = side === 'caller' ? [placed, taken] : [taken, placed];
    leaver.call.end();
    expect(await other.until('ended')).toMatchObject({ how: 'hung_up' });
    expect(leaver.of('ended')).toEqual([]);
    expect([near.trunk.usage().calls, far.trunk.usage().calls]).toEqual([0, 0]);
  });

  test('a call is cancelled, and another refused', async () => {
    const { near, far } = await pair();
    near.dial().call.end();
    const second = near.dial({ to: '+442079460998', from: null });
    await expect.poll(() => far.arrived.some(({ call }) => call.from === null)).toBe(true);
    far.arrived.find(({ call }) => call.from === null)!.call.refuse(486);
    expect(await second.until('ended')).toMatchObject({ how: 'busy', status: 486 });
    await expect.poll(() => far.trunk.usage().calls).toBe(0);
  });

  test('each side has the key that the other encrypts with', async () => {
    const { near, far } = await pair({ srtp: true });
    const placed = near.dial();
    const taken = await far.incoming();
    taken.call.answer(20_002);
    await placed.until('answered');
    const { suite, localKey, remoteKey } = placed.audio()!.srtp!;
    expect(taken.audio()!.srtp).toEqual({ suite, localKey: remoteKey, remoteKey: localKey });
    expect(localKey).not.toBe(remoteKey);
  });

  test('closing a trunk hangs up its calls', async () => {
    const { near, far } = await pair();
    const placed = near.dial();
    const taken = await far.incoming();
    taken.call.answer(20_002);
    await placed.until('answered');
    await near.trunk.close();
    expect(await taken.until('ended')).toMatchObject({ how: 'hung_up' });
    expect(near.trunk.usage()).toEqual({ calls: 0, transactions: 0 });
  });
});
