// A workspace on a server in another process, where Agent A and Agent B each have a number of their own.
import { expect, onTestFinished } from 'vitest';
import { readWav } from '@/server/media/wav';
import { talk } from '../calls/office';
import { outsidePhone, startTestCarrier } from '../support/outside-phone';
import { apiClient, peopleAt } from '../support/server';
import { startServerProcess } from '../support/server-process';
import { buyNumber, openApp } from '../support/test-app';
import { hasTone, TONES } from '../support/tone';

export const closing = <Thing extends { close(): unknown }>(thing: Thing) => (
  onTestFinished(() => void thing.close()),
  thing
);

export async function openBusiness(server, carrier, numberSettings = {}) {
  const { admin, manager, agents } = await peopleAt(server.url).team();
  const withNumber = async (agent) => ({
    ...agent,
    number: await buyNumber(admin, { assignees: [agent.id], ...numberSettings }, { sms: false }),
  });
  const [a, b] = [await withNumber(agents[0]), await withNumber(agents[1])];
  const phone = () => closing(outsidePhone(carrier));
  const app = async (member, on = server) => closing(await openApp(apiClient(on.url, member.token)));

  /** A call from outside, taken in the app and heard both ways. */
  async function talking(agent, agentApp?) {
    agentApp ??= await app(agent);
    const caller = await phone().dial(agent.number.e164);
    const { id } = await agentApp.accept();
    const heard = () => talk(caller, TONES.caller, agentApp, TONES.agent);
    await heard();
    return { id, caller, agentApp, heard };
  }

  /** Waits until the log shows the call like this, and gives it. */
  async function logged(id, expected, on = server) {
    const read = async () => (await apiClient(on.url, admin.token).send('GET', `/calls/${id}`)).body;
    await expect.poll(read, { timeout: 30_000, interval: 100 }).toMatchObject(expected);
    return read();
  }

  /** The tones in the last second of the call's recording or voicemail. */
  async function tonesIn(id, kind, on = server) {
    const { status, body } = await apiClient(on.url, admin.token).send('GET', `/calls/${id}/${kind}`);
    const samples = status === 200 ? readWav(body).slice(-8000) : new Int16Array();
    return [TONES.caller, TONES.agent].filter((hertz) => hasTone(samples, hertz));
  }

  return { admin, manager, a, b, phone, app, talking, logged, tonesIn };
}

export async function oneServer(env = {}, numberSettings = {}, wrapper: string[] = []) {
  const carrier = closing(await startTestCarrier());
  const server = await startServerProcess({ ...carrier.env, ...env }, wrapper);
  return { carrier, server, ...(await openBusiness(server, carrier, numberSettings)) };
}
