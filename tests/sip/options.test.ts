// The trunk's settings, as an operator writes them.
import { expect, test } from 'vitest';
import { trunkOptions } from '@/server/carrier/sip/trunk';
import { readSettings, SettingError } from '@/server/settings';
import { testTrunk } from './rig';

const read = (env: Record<string, string>) => trunkOptions(readSettings(env));

test.each([
  ['sip:Trunk.Example.com', { peer: { host: 'trunk.example.com', port: undefined }, transport: 'udp', port: 5060 }],
  ['sip://192.0.2.1:5080;transport=TCP', { peer: { host: '192.0.2.1', port: 5080 }, transport: 'tcp' }],
  ['sips:[2001:db8::1]:5061', { peer: { host: '2001:db8::1', port: 5061 }, transport: 'tls' }],
  ['sip:a%40b:p@ss:w;o?r%C3%A9d%@example.com', { credentials: { user: 'a@b', password: 'p@ss:w;o?réd%' } }],
])('%s is read', (SIP_TRUNK_URI, options) => {
  expect(read({ SIP_TRUNK_URI })).toMatchObject(options);
});

test.each([
  ['SIP_TRUNK_URI', 'example.com'],
  ['SIP_TRUNK_URI', 'sip:a:hunter2@example.com:70000'],
  ['SIP_TRUNK_URI', 'sip:a:hunter2@example.com;transport=ws'],
  ['SIP_TRUNK_URI', 'sips:example.com;transport=udp'],
  ['SIP_TRUNK_URI', 'sip::hunter2@example.com'],
  ['SIP_TRUNK_SOURCES', '192.0.2.1, 192.0.2.0/33'],
  ['SIP_TRUNK_SOURCES', '192.0.2.0/'],
  ['SIP_REGISTER', 'true'],
  ['SIP_TLS_CA', 'no-such-file.pem'],
  ['SIP_TLS_CA', 'package.json'],
])('%s=%s is refused by name, without the password', (name, value) => {
  const attempt = () => read({ SIP_TRUNK_URI: 'sip:example.com', [name]: value });
  expect(attempt).toThrow(SettingError);
  expect(attempt).toThrow(new RegExp(`^${name}: (?!.*hunter2)`));
});

test('the sandbox gets loopback and a free port', async () => {
  const { trunk } = await testTrunk(read({}));
  expect(trunk.localAddress).toBe('127.0.0.1');
  expect(trunk.localPort).toBeGreaterThan(5060);
});

test.each(['udp', 'tcp'] as const)('an address or %s port that we cannot have is named', async (transport) => {
  const { trunk } = await testTrunk({ transport });
  await expect(testTrunk({ transport, port: trunk.localPort })).rejects.toThrow(/^SIP_PORT: .* in use/);
  await expect(testTrunk({ transport, host: '192.0.2.1' })).rejects.toThrow(/^SIP_HOST: /);
  await expect(testTrunk({ transport, publicIp: '0.0.0.0' })).rejects.toThrow(/^PUBLIC_IP: /);
});

test('listening on every address still gives out the one that faces the carrier', async () => {
  const far = await testTrunk();
  const { trunk } = await testTrunk({ host: '0.0.0.0', peer: { host: '127.0.0.1', port: far.trunk.localPort } });
  expect(trunk.localAddress).toBe('127.0.0.1');
});
