import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { office } from '../calls/office';
import { COTURN, startCoturn } from '../support/coturn';
import { freePorts, scratchFolder } from '../support/launch';
import { startTestCarrier } from '../support/outside-phone';
import { describeWith } from '../support/programs';
import { startTestServer } from '../support/server';
import { cloudPhone } from './command';

async function diagnose(env) {
  const { code, output } = await cloudPhone(['doctor'], {
    DATA_DIR: scratchFolder('doctor'),
    PORT: String(await freePorts()),
    ...env,
  });
  const lines = output.trim().split('\n');
  return { code, line: (name) => lines.find((line) => line.slice(6).startsWith(name)) };
}

function stockFile(text) {
  const file = join(scratchFolder('doctor'), 'stock.csv');
  writeFileSync(file, `number,monthly_cost,voice,sms\n${text}\n`);
  return file;
}

test('with no settings it passes, and says what going live still needs', async () => {
  const { code, line } = await diagnose({});
  expect(code).toBe(0);
  for (const name of ['SIP trunk', 'Texts', 'Mail', 'Push', 'TURN', 'Website'])
    expect(line(name)).toMatch(/^note .* Set /);
});

test('it passes a trunk, an SMSC and a stock file that work', async () => {
  const [carrier, other] = [await startTestCarrier(), await startTestServer()];
  onTestFinished(() => Promise.all([carrier.close(), other.close()]));
  const { code, line } = await diagnose({
    ...carrier.env,
    SMPP_URL: other.sandbox!.smsc.url,
    NUMBER_STOCK: stockFile('+442079460100,4.00,yes,yes'),
  });
  expect(['SIP trunk', 'Texts', 'Numbers'].map((name) => line(name)?.slice(0, 2))).toEqual(['ok', 'ok', 'ok']);
  expect(code).toBe(0);
});

test('it fails each service that is down, naming the setting and no password', async () => {
  const dead = `127.0.0.1:${await freePorts()}`;
  const settings = {
    'SIP trunk': ['SIP_TRUNK_URI', `sip:user:hunter2@${dead}`],
    Texts: ['SMPP_URL', `smpp://user:hunter2@${dead}`],
    Mail: ['SMTP_URL', `smtp://user:hunter2@${dead}`],
    Database: ['DATABASE_URL', `postgres://user:hunter2@${dead}/phone`],
    Redis: ['REDIS_URL', `redis://user:hunter2@${dead}`],
    Website: ['PUBLIC_URL', `https://${dead}`],
    Numbers: ['NUMBER_STOCK', stockFile('4.42079E+11,4.00,yes,yes')],
  };
  const { code, line } = await diagnose({ ...Object.fromEntries(Object.values(settings)), SIP_PORT: '0' });
  expect(code).toBe(1);
  for (const [name, [setting]] of Object.entries(settings)) {
    expect(line(name)).toMatch(new RegExp(`^FAIL .*${setting}`));
    expect(line(name)).not.toContain('hunter2');
  }
});

describeWith(COTURN, 'doctor with coturn', () => {
  test('it tells the right TURN secret from a wrong one', async () => {
    const turn = await startCoturn({ udp: true });
    const [right, wrong] = await Promise.all([diagnose(turn), diagnose({ ...turn, TURN_SECRET: 'wrong' })]);
    expect([right.line('TURN'), wrong.line('TURN')]).toEqual([
      expect.stringMatching(/^ok/),
      expect.stringMatching(/^FAIL/),
    ]);
  });
});

test('metrics count a live call on their own port, and are not on the public one', async () => {
  const port = await freePorts();
  const server = await startTestServer({ env: { METRICS_PORT: String(port) } });
  onTestFinished(server.close);
  await (await office(server)).talking();
  const metrics = await (await fetch(`http://127.0.0.1:${port}/metrics`)).text();
  expect(metrics).toContain('cloud_phone_live_calls 1');
  expect(metrics).toContain('cloud_phone_call_states_total{direction="inbound",state="in_progress"} 1');
  expect((await fetch(`${server.url}/metrics`)).status).toBe(404);
});
