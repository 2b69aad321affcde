// The trunk against sipp, an independent SIP stack.
import { expect, test } from 'vitest';
import { freePorts } from '../support/launch';
import { describeWith } from '../support/programs';
import { SIPP, startSipp } from '../support/sipp';
import { BUSINESS, testTrunk } from './rig';

describeWith(SIPP, 'sipp', () => {
  test.each([
    ['caller', 'udp', 150, 10],
    ['demanding-caller', 'udp', 5, 0],
    ['demanding-caller', 'tcp', 5, 0],
  ] as const)('as a %s over %s completes %i calls at a loss of %i in 100', async (scenario, transport, calls, loss) => {
    const { trunk } = await testTrunk({ transport, sources: ['127.0.0.1'] });
    const endings: string[] = [];
    trunk.onIncoming((call) => {
      call.listen((event) => event.type === 'ended' && endings.push(event.how));
      call.ring();
      setTimeout(() => call.answer(20_000), 300);
    });
    const target = { port: trunk.localPort, number: BUSINESS, calls };
    const sipp = await startSipp({ scenario, transport, loss, target, port: await freePorts() });
    expect(await sipp.finished()).toEqual({ completed: calls, failed: 0 });
    expect(endings).toEqual(Array(calls).fill('hung_up'));
    expect(trunk.usage().calls).toBe(0);
  });

  test.each([
    ['callee', 150, 10, 'answered'],
    ['demanding-callee', 5, 0, 'progress'],
  ] as const)('as a %s completes %i calls at a loss of %i in 100', async (scenario, calls, loss, goal) => {
    const port = await freePorts();
    const sipp = await startSipp({ scenario, loss, port });
    const credentials = { user: 'acct', password: 'secret' };
    const { dial, trunk } = await testTrunk({ peer: { host: '127.0.0.1', port }, credentials, register: false });
    const placed = Array.from({ length: calls }, async (_, index) => {
      await new Promise((resolve) => setTimeout(resolve, index * 20));
      const { call, until } = dial();
      await until(goal);
      call.end();
    });
    await Promise.all(placed);
    expect(await sipp.finished()).toEqual({ completed: calls, failed: 0 });
    expect(trunk.usage().calls).toBe(0);
  });
});
