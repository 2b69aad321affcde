// A newcomer's first call, played in namespaces that look like a computer on a LAN. See first-call.test.ts.
import { spawn } from 'node:child_process';
import { tmpdir } from 'node:os';
import { packageFile } from '@/server/paths';
import { openBrowser, pageHears } from '../support/browser';
import { apiClient } from '../support/clients';
import { ip, serveIsolated } from '../support/namespace';
import { buyNumber } from '../support/test-app';
import { TONES } from '../support/tone';
import { until } from '../support/until';

const url = 'http://127.0.0.1:8080';
const account = { email: 'admin@example.com', password: 'correct horse battery' };
/** What a person grants by pressing Allow. */
const permissions = ['microphone'];

await serveIsolated(async () => {
  ip('link add lan type veth peer name router');
  ip('address add 192.168.77.2/24 dev lan');
  for (const device of ['lan', 'router']) ip(`link set ${device} up`);
  ip('route add default via 192.168.77.1');

  const server = spawn(process.execPath, [packageFile('dist/cli.js')], { cwd: tmpdir(), env: {} });
  let output = '';
  for (const stream of [server.stdout, server.stderr]) stream.on('data', (data) => (output += data));
  const [agent, caller] = await Promise.all(
    [TONES.agent, TONES.caller].map((microphone) => openBrowser({ microphone, website: false, ordinary: true })),
  );
  await until(
    () => output.includes('is ready'),
    () => output,
    90_000,
  );

  const admin = apiClient(url, (await apiClient(url).post('/auth/register', { name: 'Admin', ...account })).token);
  await admin.post('/workspaces', { name: 'Example Ltd', defaultCountry: 'GB' });
  const number = await buyNumber(admin);
  const app = await agent.signIn({ url }, account, { permissions });
  const sandbox = await caller.open(`${url}/sandbox`, { permissions });
  const phone = sandbox.getByRole('article').first();
  await until(
    async () => (await admin.get('/me')).appReachable,
    () => 'The app did not connect',
  );

  await phone.getByLabel('Business number').fill(number.e164);
  await phone.getByRole('button', { name: 'Call', exact: true }).click();
  await app.getByRole('button', { name: 'Accept', exact: true }).click();
  await Promise.all([pageHears(app, TONES.caller), pageHears(sandbox, TONES.agent)]);
  const { items } = await admin.get('/calls/live');
  return { phases: items.map(({ phase }) => phase), errors: [...agent.errors, ...caller.errors] };
});
