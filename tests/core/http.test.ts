import { once } from 'node:events';
import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { type AddressInfo, createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { createInterface } from 'node:readline';
import { brotliCompressSync } from 'node:zlib';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { smtpMail } from '@/server/mail/smtp';
import { readSettings } from '@/server/settings';
import { startTestServer, type TestMember, type TestServer } from '../support/server';

const HASH = '0123456789abcdef0123456789abcdef';
const FILES = {
  'index.html': '<title>Page</title>',
  'index.html.br': brotliCompressSync('<title>Page</title>'),
  'worker.js': 'worker',
  [`js/index-${HASH}.js`]: 'script',
  [`js/index-${HASH}.js.br`]: brotliCompressSync('script'),
  [`assets/node_modules/icons/Icons.${HASH}.ttf`]: 'font',
  '../private.txt': 'private',
};

let server: TestServer;
let admin: TestMember;
let folder: string;
beforeAll(async () => {
  folder = await mkdtemp(join(tmpdir(), 'website-'));
  for (const [name, content] of Object.entries(FILES)) {
    await mkdir(dirname(join(folder, 'web', name)), { recursive: true });
    await writeFile(join(folder, 'web', name), content);
  }
  server = await startTestServer({ websiteFolder: join(folder, 'web') });
  ({ admin } = await server.team());
});
afterAll(() => server.close().then(() => rm(folder, { recursive: true })));

describe('input', () => {
  test('each bad field gets its own message', async () => {
    const { status, body } = await server.api.send('POST', '/auth/register', { email: 'nobody', password: 'short' });
    expect([status, body.error.code]).toEqual([400, 'invalid_input']);
    expect(body.error.fields).toEqual({
      name: 'name is required.',
      email: 'Enter an e-mail address such as name@example.com.',
      password: 'Use at least 8 characters.',
    });
  });

  test.each([
    ['name', 'a\u0000b'],
    ['name', 'a\ud83d'],
    ['name', JSON.parse('['.repeat(100) + ']'.repeat(100))],
    ['defaultCountry', 'ZZ'],
    ['timeZone', 'Europe/Nowhere'],
  ])('a bad %s is refused by name (%#)', async (field, value) => {
    const { status, body } = await admin.send('PATCH', '/workspace', { [field]: value });
    expect([status, Object.keys(body.error.fields)]).toEqual([400, [field]]);
  });

  test('emoji and quotes stay as typed, and no change is no error', async () => {
    const name = `O'Example "📞" <b>; --`;
    await admin.patch('/workspace', { name });
    expect(await admin.patch('/workspace', {})).toMatchObject({ name });
  });

  test.each([
    [400, 'invalid_json', 'application/json', '{"password":"secret'],
    [400, 'invalid_input', 'application/json', '[]'],
    [413, 'too_large', 'application/json', JSON.stringify({ email: 'x'.repeat(300_000) })],
    [415, 'not_json', 'application/x-www-form-urlencoded', 'email=a'],
  ])('a body can earn %i %s', async (status, code, type, body) => {
    const response = await fetch(`${server.url}/auth/login`, {
      method: 'POST',
      headers: { 'content-type': type },
      body,
    });
    expect([response.status, (await response.json()).error.code]).toEqual([status, code]);
  });

  test.each([
    [404, '/members/1'],
    [404, '/members/%00'],
    [400, '/members/%E0%A4%A'],
    [404, '/nothing'],
  ])('%i for %s, as JSON', async (status, path) => {
    expect(await admin.send('DELETE', path)).toMatchObject({
      status,
      body: { error: { message: expect.any(String) } },
    });
  });
});

describe('the website', () => {
  const get = (path: string, encoding = 'br') =>
    server.api.send('GET', path, undefined, { 'accept-encoding': encoding });

  test.each(['/', '/app'])('%s leads to it', async (path) => {
    expect((await get(path)).headers.get('location')).toBe('/app/');
  });

  test.each(['/app/', '/app/calls/1', '/app/reset?token=a.bc', '/app/dialer/tel:020.7946.0999'])(
    '%s is the page',
    async (path) => {
      for (const encoding of ['br', 'identity']) {
        const { body, headers } = await get(path, encoding);
        expect(String(body)).toBe(FILES['index.html']);
        expect(Object.fromEntries(headers)).toMatchObject({
          'cache-control': 'no-cache',
          'content-type': expect.stringMatching(/html/),
        });
      }
    },
  );

  test('hashed files are compressed and kept for good; others are checked each time', async () => {
    const script = await get(`/app/js/index-${HASH}.js`);
    expect([String(script.body), script.headers.get('content-encoding')]).toEqual(['script', 'br']);
    expect(script.headers.get('cache-control')).toContain('immutable');
    expect(String((await get(`/app/assets/node_modules/icons/Icons.${HASH}.ttf`)).body)).toBe('font');
    expect((await get('/app/worker.js')).headers.get('cache-control')).toBe('no-cache');
  });

  test.each(['/app/js/gone.js', '/app/..%2fprivate.txt'])('%s is not found', async (path) => {
    expect((await get(path)).status).toBe(404);
  });

  test('only its own scripts run, nothing frames it, and plain HTTP is left alone', async () => {
    const { headers } = await get('/app/');
    expect(headers.get('content-security-policy')).toMatch(/^default-src 'self';.*frame-ancestors 'none'/);
    expect(headers.get('content-security-policy')).not.toMatch(/upgrade-insecure|script-src/);
    expect([headers.get('referrer-policy'), headers.get('strict-transport-security')]).toEqual(['no-referrer', null]);
  });
});

test('mail goes out over SMTP, and a subject cannot add a header', async ({ onTestFinished }) => {
  const lines: string[] = [];
  const relay = createServer((peer) => {
    let inData = false;
    peer.write('220 ready\r\n');
    createInterface(peer).on('line', (line) => {
      lines.push(line);
      if (inData && line !== '.') return;
      inData = line === 'DATA';
      peer.write(inData ? '354 go on\r\n' : '250 ok\r\n');
    });
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void relay.close());
  const SMTP_URL = `smtp://127.0.0.1:${(relay.address() as AddressInfo).port}`;
  const mail = smtpMail(readSettings({ SMTP_URL, PUBLIC_URL: 'https://phone.example.com' }));
  await mail.send({ to: 'a@example.com', subject: 'Join\r\nBcc: b@example.com', text: 'Hello' });
  expect(lines).toEqual(expect.arrayContaining(['MAIL FROM:<no-reply@phone.example.com>', 'Hello']));
  expect(lines.filter((line) => /^(RCPT|Bcc)/.test(line))).toEqual(['RCPT TO:<a@example.com>']);
});
