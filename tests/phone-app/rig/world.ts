// A child process with all that is outside the phone: the real server, outside phones, and the far side of WebRTC.
import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';
import { bundleServer } from '@/scripts/bundle-server';
import { ringPush } from '@/server/push/payloads';
import { MediaClient } from '@/tests/support/media-client';
import { type OutsideCall, type OutsidePhone, outsidePhone } from '@/tests/support/outside-phone';
import { type Json, PASSWORD, startTestServer, type TestTeam } from '@/tests/support/server';
import { buyNumber, openApp, type TestApp } from '@/tests/support/test-app';
import { Ear, TONES } from '@/tests/support/tone';
import { until } from '@/tests/support/until';

if (process.argv[2] === 'bundle') {
  await bundleServer();
  process.exit();
}

const server = await startTestServer();

/** The phone's data connection, which can be cut. */
const sockets = new Set<Socket>();
let online = true;
const network = createServer((near) => {
  if (!online) return near.destroy();
  const far = connect(Number(new URL(server.url).port), '127.0.0.1');
  near.pipe(far).pipe(near);
  for (const end of [near, far]) {
    sockets.add(end);
    end.on('error', () => end.destroy()).on('close', () => (sockets.delete(end), near.destroy(), far.destroy()));
  }
});
await once(network.listen(0, '127.0.0.1'), 'listening');

type Role = 'admin' | 'manager' | 'agent';
let team: TestTeam;
let number: Json;
let phone: OutsidePhone;
let call: OutsideCall;
let otherDevice: TestApp | undefined;
const speaker = new Ear('The phone');
const sessions = new Map<number, { client: MediaClient; audible: boolean }>();

const world = {
  address: () => `http://127.0.0.1:${(network.address() as AddressInfo).port}`,
  setOnline(on: boolean) {
    online = on;
    if (!on) for (const socket of sockets) socket.destroy();
  },
  /** A workspace with one number, which rings its agent, and a customer's phone. */
  async newTeam() {
    world.tidy();
    team = await server.team({ agents: 1 });
    number = await buyNumber(team.admin, { assignees: [team.agent.id] });
    phone = outsidePhone(server);
    const login = (role: Role) => ({ email: team[role].email, password: PASSWORD, token: team[role].token });
    return { number, customer: phone.number, agent: login('agent'), manager: login('manager'), admin: login('admin') };
  },
  tidy() {
    online = true;
    otherDevice?.close();
    otherDevice = undefined;
    phone?.close();
  },
  api: (role: Role, method: 'get' | 'post' | 'patch', path: string, body?: object) => team[role][method](path, body),
  async pushAddress() {
    const { items } = await team.agent.get('/me/devices');
    return items.map(({ id }: Json) => server.platform.directory.pushAddress(id)).find(Boolean);
  },
  /** What the server pushes for the call that rings the agent now. */
  async ringPush() {
    const ringing = async () => (await team.agent.get('/calls/live')).items.find((live: Json) => live.ring);
    const live = await until(ringing, () => 'Nothing rings the agent');
    return (ringPush(live, live.ring.expiresAt, new Date()) as Json).native;
  },

  customerDials: async () => void (call = await phone.dial(number.e164)),
  /** Gives the caller ID. */
  customerAnswers: async () => (call = (await phone.rings()).answer()).from,
  customerHangsUp: () => call.hangUp(),
  customerHearsAgent: async () => void (await call.hears(TONES.agent)),
  customerDoesNotHearAgent: async () => void (await call.doesNotHear(TONES.agent)),
  customerReceives: async (digits: string) => void (await call.receives(digits)),
  customerIsCutOff: () => call.ended(),
  async otherDeviceAnswers() {
    otherDevice = await openApp(team.agent);
    await otherDevice.accept();
  },
  phoneHearsCustomer: async () => void (await speaker.hears(TONES.caller)),

  offer(id: number) {
    const add = (samples: Int16Array) => sessions.get(id)?.audible && speaker.add(samples);
    const client = new MediaClient({ add } as unknown as Ear);
    sessions.set(id, { client, audible: false });
    return client.offer;
  },
  takeAnswer: (id: number, sdp: string) => sessions.get(id)?.client.accept(sdp),
  setAudio(id: number, microphone: 'off' | 'silent' | 'open', audible: boolean) {
    const session = sessions.get(id);
    if (!session) return;
    session.audible = audible;
    if (microphone === 'off') session.client.stop();
    else session.client.play(microphone === 'open' ? TONES.agent : null);
  },
  packetsReceived: (id: number) => sessions.get(id)?.client.received.length ?? 0,
  closeSession(id: number) {
    sessions.get(id)?.client.close();
    sessions.delete(id);
  },
};
export type World = typeof world;

process.on('message', async ({ id, name, values }: Json) => {
  try {
    process.send!({ id, result: await (world as Json)[name](...values) });
  } catch (error) {
    if (process.connected) process.send!({ id, error: String(error) });
  }
});
process.on('disconnect', () => {
  world.tidy();
  world.setOnline(false);
  void server.close().finally(() => process.exit());
});
process.send!({ id: 0 });
