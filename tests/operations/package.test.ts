// Installing needs the registry and minutes, so these run only when asked: PACKAGE_TESTS=tarball,git
import { execFile, spawn } from 'node:child_process';
import { readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { expect, onTestFinished, test } from 'vitest';
import { packageFile } from '@/server/paths';
import { talk } from '../calls/office';
import { scratchFolder } from '../support/launch';
import { outsidePhone, startTestCarrier } from '../support/outside-phone';
import { apiClient, PASSWORD, tokenIn, uniqueEmail } from '../support/server';
import { buyNumber, openApp } from '../support/test-app';
import { TONES } from '../support/tone';

const asked = (process.env.PACKAGE_TESTS ?? '').split(',');
const env = Object.fromEntries(Object.entries(process.env).filter(([name]) => !/^(npm_|NODE_ENV)/i.test(name)));
const npm = (cwd, ...args) => promisify(execFile)('npm', args, { cwd, env, maxBuffer: 1e8 });

const sources = {
  async tarball(folder) {
    await npm(packageFile(''), 'pack', '--pack-destination', folder);
    return join(
      folder,
      readdirSync(folder).find((name) => name.endsWith('.tgz'))!,
    );
  },
  git: async () => `git+file://${packageFile('')}`,
};

for (const [name, source] of Object.entries(sources)) {
  test.runIf(asked.includes(name))(
    `installed from ${name}, it serves the app and carries a call`,
    { timeout: 900_000 },
    async () => {
      const folder = scratchFolder('installed');
      writeFileSync(join(folder, 'package.json'), '{}');
      writeFileSync(join(folder, 'stock.csv'), 'number,monthly_cost,voice,sms\n+442079460100,4.00,yes,yes\n');
      await npm(folder, 'install', await source(folder));
      expect(readdirSync(join(folder, 'node_modules'))).not.toContain('react-native');

      const carrier = await startTestCarrier();
      const settings = { PATH: env.PATH, PORT: '0', NUMBER_STOCK: 'stock.csv', ...carrier.env };
      const server = spawn(join(folder, 'node_modules/.bin/cloud-phone'), { cwd: folder, env: settings });
      onTestFinished(() => (server.kill('SIGKILL'), carrier.close()));
      let output = '';
      for (const stream of [server.stdout, server.stderr]) stream.on('data', (text) => (output += text));
      await expect.poll(() => output, { timeout: 60_000 }).toContain('?token=');
      const url = /Open (\S+)\/app\//.exec(output)![1];

      const page = await (await fetch(`${url}/app/sign-in`)).text();
      expect((await fetch(url + /<script[^>]* src="([^"]+)"/.exec(page)![1])).headers.get('content-type')).toContain(
        'javascript',
      );
      const account = { name: 'Admin', email: uniqueEmail(), password: PASSWORD, invitation: tokenIn(output) };
      const admin = apiClient(url, (await apiClient(url).post('/auth/register', account)).token);
      await admin.post('/workspaces', { name: 'Example Ltd', defaultCountry: 'GB' });
      const [number, app, phone] = [await buyNumber(admin), await openApp(admin), outsidePhone(carrier)];
      onTestFinished(() => (app.close(), phone.close()));
      const caller = await phone.dial(number.e164);
      await app.accept();
      await talk(caller, TONES.caller, app, TONES.agent);
    },
  );
}
