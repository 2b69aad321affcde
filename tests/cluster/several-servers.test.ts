// Two built servers on one PostgreSQL, one Redis and one recordings folder, behind deploy/kamailio.cfg.
import { expect, test } from 'vitest';
import { talk } from '../calls/office';
import { closing, openBusiness } from '../faults/business';
import { KAMAILIO, startBalancer } from '../support/kamailio';
import { freePorts, scratchFolder } from '../support/launch';
import { startTestCarrier } from '../support/outside-phone';
import { POSTGRES } from '../support/postgres';
import { describeWith } from '../support/programs';
import { REDIS, startRedis } from '../support/redis';
import { apiClient } from '../support/server';
import { newPostgres, startServerProcess } from '../support/server-process';
import { TONES } from '../support/tone';

const timeout = 150_000;

async function twoServers(numberSettings = {}) {
  const [postgres, redis, port] = await Promise.all([newPostgres(), startRedis(), freePorts()]);
  const carrier = closing(await startTestCarrier(port));
  const common = {
    DATABASE_URL: postgres.url,
    REDIS_URL: redis.url,
    RECORDINGS_DIR: scratchFolder('recordings'),
    SIP_TRUNK_URI: `sip:127.0.0.1:${port}`,
  };
  const sipPorts = [port + 1, port + 2];
  const servers = await Promise.all(sipPorts.map((sip) => startServerProcess({ ...common, SIP_PORT: String(sip) })));
  const balancer = await startBalancer(port, carrier.exchange.trunk.localPort, sipPorts);
  const business = await openBusiness(servers[0], carrier, numberSettings);

  async function ownerOf(callId: string) {
    const find = () => servers.find((server) => server.process.output().includes(callId));
    await expect.poll(find).toBeDefined();
    return find()!;
  }

  /** Kamailio takes the servers in turn, so a call soon lands on the wanted one. */
  async function talkingOn(server, agent, agentApp) {
    for (;;) {
      const call = await business.talking(agent, agentApp);
      if ((await ownerOf(call.id)) === server) return call;
      await agentApp.hangUp();
    }
  }

  return { ...business, postgres, redis, carrier, balancer, servers, talkingOn };
}

describeWith({ ...POSTGRES, ...REDIS, ...KAMAILIO }, 'several servers', () => {
  test('an agent on one answers, controls and replays a call that arrived at the other', { timeout }, async () => {
    const { servers, a, app, phone, talkingOn, logged, tonesIn } = await twoServers({ recording: true });
    const [near, far] = servers;
    const agentApp = await app(a, near);
    const { id, caller, heard } = await talkingOn(far, a, agentApp);
    await agentApp.act('dtmf', { digits: '42' });
    await caller.receives('42');
    const second = await a.send('POST', '/calls', { numberId: a.number.id, remote: phone().number });
    expect(second.body.error.code).toBe('member_busy');
    await heard();
    await agentApp.hangUp();
    await caller.ended();
    await logged(id, { state: 'completed', memberId: a.id });
    expect(await tonesIn(id, 'recording', near)).toEqual([TONES.caller, TONES.agent]);

    const customer = phone();
    await agentApp.call(a.number, customer.number);
    const outbound = (await customer.rings()).answer();
    await talk(outbound, TONES.caller, agentApp, TONES.agent);
    outbound.hangUp();
    await agentApp.reaches('ended');

    await apiClient(far.url, a.token).post('/auth/logout');
    expect(await agentApp.socket.closed).toBe(4401);
  });

  test(
    "when one dies the other's call goes on, new calls get through, and its own are closed",
    { timeout },
    async () => {
      const { servers, a, b, app, talking, talkingOn, logged } = await twoServers();
      const [survivor, victim] = servers;
      const [appA, appB] = [await app(a, survivor), await app(b, survivor)];
      const lost = await talkingOn(victim, a, appA);
      const kept = await talkingOn(survivor, b, appB);
      await victim.kill();
      await kept.heard();
      await appB.hangUp();
      // It is the dead server's turn.
      const next = await talking(b, appB);

      await lost.caller.ended();
      expect((await appA.reaches('ended')).outcome).toMatchObject({ how: 'server_stopped' });
      await logged(lost.id, { state: 'completed', ending: 'server_stopped' });
      expect((await a.get('/me')).status).toBe('available');
      await talking(a, appA);
      await next.heard();
    },
  );

  test('a call that died with its server before it was written down stops showing', { timeout }, async () => {
    const { servers, postgres, a, app, talking, talkingOn } = await twoServers();
    const [survivor, victim] = servers;
    const agentApp = await app(a, survivor);
    await postgres.stop();
    await talkingOn(victim, a, agentApp);
    await victim.kill();
    await postgres.start();
    expect((await agentApp.reaches('ended', 30_000)).outcome).toMatchObject({ how: 'server_stopped' });
    await talking(a, agentApp);
  });

  test('calls go on and are logged while Redis is down, and the servers catch up afterwards', { timeout }, async () => {
    const { servers, redis, a, b, app, phone, talking, talkingOn, logged } = await twoServers();
    const [near, far] = servers;
    const [appA, appB] = [await app(a, near), await app(b, near)];
    const [lasting, ending] = [await talkingOn(far, a, appA), await talkingOn(far, b, appB)];
    await redis.stop();
    for (const server of servers) await server.says('Redis is away');
    await Promise.all([lasting.heard(), ending.heard()]);
    await expect(appA.act('hold', { on: true })).rejects.toThrow('server_unreachable');
    ending.caller.hangUp();
    await logged(ending.id, { state: 'completed', ending: 'remote_hung_up' });

    await redis.start();
    for (const server of servers) await server.says('Redis is back');
    await appB.reaches('ended');
    await talking(b, appB);
    const second = await a.send('POST', '/calls', { numberId: a.number.id, remote: phone().number });
    expect(second.body.error.code).toBe('member_busy');
    await lasting.heard();
    await appA.hangUp();
    expect((await logged(lasting.id, { state: 'completed' })).ending).not.toBe('server_stopped');
  });
});
