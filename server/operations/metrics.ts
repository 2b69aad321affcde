// Prometheus metrics, on a loopback port of their own so that the reverse proxy never exposes them.
import { once } from 'node:events';
import { createServer } from 'node:http';
import { collectDefaultMetrics, Counter, Gauge, Registry } from 'prom-client';
import type { Calls } from '../calls';
import type { CallLog } from '../calls/contract';
import type { Trunk } from '../carrier/sip/contract';
import type { MediaEngine } from '../media/contract';
import { SettingError } from '../settings';

interface Sources {
  calls: Calls;
  callLog: CallLog;
  trunk: Trunk;
  media: MediaEngine;
}

export async function serveMetrics(port: number, { calls, callLog, trunk, media }: Sources) {
  const registry = new Registry();
  const registers = [registry];
  const gauge = (name: string, help: string, read: () => number) =>
    new Gauge({
      name: `cloud_phone_${name}`,
      help,
      registers,
      collect() {
        this.set(read());
      },
    });
  collectDefaultMetrics({ register: registry });
  gauge('live_calls', 'Calls that this server carries', () => calls.usage().calls);
  gauge('unwritten_calls', 'Calls that wait for the database', () => calls.usage().unwritten);
  gauge('rtp_ports', 'RTP ports in use', () => media.usage().ports);
  gauge('media_processes', 'Media processes running', () => media.usage().processIds.length);
  gauge('trunk_up', '0 when the trunk does not answer', () => Number(trunk.health().state !== 'down'));
  const states = new Counter({
    name: 'cloud_phone_call_states_total',
    help: 'Calls that reached each state',
    labelNames: ['direction', 'state'],
    registers,
  });
  callLog.onStateChange(({ direction, state }) => states.inc({ direction, state }));

  const server = createServer(async (request, response) => {
    if (request.url !== '/metrics') response.writeHead(404).end();
    else response.writeHead(200, { 'Content-Type': registry.contentType }).end(await registry.metrics());
  });
  await once(server.listen(port, '127.0.0.1'), 'listening').catch(({ code }) => {
    throw new SettingError(`METRICS_PORT: can't listen on ${port} (${code})`);
  });
  return { close: () => void server.close().closeAllConnections() };
}
