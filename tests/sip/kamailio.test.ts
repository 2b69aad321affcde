// The trunk's signalling through Kamailio, with baresip or a second trunk beyond it.
import { expect, test } from 'vitest';
import { BARESIP, startBaresip } from '../support/baresip';
import { KAMAILIO, startBalancer, startCarrierProxy } from '../support/kamailio';
import { freePorts } from '../support/launch';
import { describeWith } from '../support/programs';
import { BUSINESS, OUTSIDE, testTrunk } from './rig';

describeWith({ ...KAMAILIO, ...BARESIP }, 'Kamailio', () => {
  test.each([
    ['udp', 'MD5'],
    ['tcp', 'SHA-256'],
    ['tls', 'MD5'],
  ] as const)('as a carrier over %s with %s digests carries calls both ways', async (transport, algorithm) => {
    const srtp = transport === 'tls';
    const phone = await startBaresip({ number: OUTSIDE, toneHz: 440, srtp });
    const carrier = await startCarrierProxy(transport, phone.port, algorithm);
    const { trunk, dial, incoming } = await testTrunk(carrier.options);
    await carrier.registered();
    // baresip's audio needs somewhere of this test's own to go.
    const rtpPort = await freePorts();

    const placed = dial({ rtpPort });
    await placed.until('answered');
    expect(Boolean(placed.audio()!.srtp)).toBe(srtp);
    await expect.poll(() => phone.events('CALL_ESTABLISHED')[0]?.peeruri).toContain(BUSINESS);
    phone.command('hold');
    await expect.poll(() => placed.audio()!.weSend).toBe(false);
    phone.hangUp();
    expect(await placed.until('ended')).toMatchObject({ how: 'hung_up' });

    phone.dial(BUSINESS, carrier.port);
    const taken = await incoming();
    expect(taken.call).toMatchObject({ to: BUSINESS, from: OUTSIDE });
    taken.call.answer(rtpPort);
    await expect.poll(() => phone.events('CALL_ESTABLISHED')).toHaveLength(2);
    taken.call.end();
    await expect.poll(() => phone.events('CALL_CLOSED')).toHaveLength(2);
    expect(carrier.output()).toContain(`relayed BYE over ${transport}`);
    expect(trunk.health().state).toBe('up');
    await trunk.close();
    await expect.poll(carrier.output).toContain('registered for 0 s');
  });

  test('as a balancer spreads calls, passes over a draining server, and lets one end an orphan of the other', async () => {
    const peer = { host: '127.0.0.1', port: await freePorts() };
    const [carrier, a, b] = [await testTrunk({ peer }), await testTrunk({ peer }), await testTrunk({ peer })];
    const balancer = await startBalancer(peer.port, carrier.trunk.localPort, [a.trunk.localPort, b.trunk.localPort]);

    const placed = [carrier.dial(), carrier.dial()];
    const taken = [await a.incoming(), await b.incoming()];
    for (const { call } of taken) call.answer(20_000);
    await Promise.all(placed.map(({ until }) => until('answered')));
    b.trunk.hangUpOrphan(taken[0].saved());
    taken[1].call.end();
    await Promise.all(placed.map(({ until }) => until('ended')));

    a.trunk.setAccepting(false);
    await expect.poll(balancer.output).toContain(`down sip:127.0.0.1:${a.trunk.localPort}`);
    carrier.dial();
    carrier.dial();
    await expect.poll(() => b.arrived).toHaveLength(2);

    const outbound = a.dial();
    (await carrier.incoming()).call.answer(20_000);
    await outbound.until('answered');
  });
});
