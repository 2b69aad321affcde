// `cloud-phone doctor`: tries each thing that going live needs, and says how to mend it. It is safe beside a running server.
import { constants, existsSync } from 'node:fs';
import { access, statfs } from 'node:fs/promises';
import { dirname } from 'node:path';
import { Redis } from 'ioredis';
import pg from 'pg';
import { loadStock } from '../carrier/stock';
import { readConnectors } from '../integrations/connectors';
import { smtpTransport } from '../mail/smtp';
import { checkPush } from '../push/check';
import type { Settings } from '../settings';
import { checkPorts, checkPublicUrl, checkSmpp, checkTrunk, checkTurn } from './network-checks';
import { type Finding, fine, missing } from './finding';

const LEAST_FREE_BYTES = 1e9;

async function checkFolders({ DATA_DIR, RECORDINGS_DIR }: Settings): Promise<Finding> {
  let least = Infinity;
  for (let folder of [DATA_DIR, RECORDINGS_DIR]) {
    while (!existsSync(folder)) folder = dirname(folder);
    await access(folder, constants.W_OK);
    const { bavail, bsize } = await statfs(folder);
    least = Math.min(least, bavail * bsize);
  }
  const free = `${(least / 1e9).toFixed(1)} GB free`;
  if (least < LEAST_FREE_BYTES) throw new Error(`Only ${free}`);
  return fine(free);
}

async function checkDatabase({ DATABASE_URL }: Settings): Promise<Finding> {
  if (!DATABASE_URL) return fine('Embedded, in DATA_DIR');
  const client = new pg.Client({ connectionString: DATABASE_URL, connectionTimeoutMillis: 5000 });
  await client.connect();
  const { rows } = await client
    .query(`select has_database_privilege(current_database(), 'create') as may`)
    .finally(() => client.end());
  if (!rows[0].may) throw new Error('Its user may not create tables');
  return fine('PostgreSQL answers');
}

async function checkRedis({ REDIS_URL }: Settings): Promise<Finding> {
  if (!REDIS_URL) return fine('Not needed for one server');
  const redis = new Redis(REDIS_URL, { retryStrategy: () => null, connectTimeout: 5000, commandTimeout: 5000 });
  await new Promise((ready, fail) => redis.once('ready', ready).on('error', fail)).finally(() => redis.disconnect());
  return fine('Redis answers');
}

async function checkStock({ NUMBER_STOCK, sandbox }: Settings): Promise<Finding> {
  if (!NUMBER_STOCK)
    return missing(
      `${sandbox ? 'Numbers come from the sandbox' : 'No number can be bought'}. List the carrier's in a file and set NUMBER_STOCK`,
    );
  return fine(`${(await loadStock(NUMBER_STOCK)).length} numbers`);
}

async function checkMail(settings: Settings): Promise<Finding> {
  if (!settings.SMTP_URL) return missing('Passwords cannot be reset by mail. Set SMTP_URL');
  await smtpTransport(settings).verify();
  return fine('The mail server accepts us');
}

async function checkPhonePush(settings: Settings): Promise<Finding> {
  const checks = await checkPush(settings);
  const broken = checks.filter(({ state }) => state === 'broken');
  if (broken.length > 0) throw new Error(broken.map(({ service, problem }) => `${service}: ${problem}`).join('; '));
  const unset = checks
    .filter(({ state }) => state === 'unconfigured')
    .map(({ service }) => (service === 'apns' ? 'the APNS_ settings' : 'FCM_SERVICE_ACCOUNT_FILE'));
  return unset.length > 0
    ? missing(`A closed phone app is not woken. Set ${unset.join(' and ')}`)
    : fine('Apple and Google accept the keys');
}

const CHECKS: [name: string, check: (settings: Settings) => Promise<Finding>, mend: string][] = [
  ['Folders', checkFolders, 'Give this user a writable DATA_DIR and RECORDINGS_DIR with room to grow'],
  ['Database', checkDatabase, 'Check DATABASE_URL, and make its user the owner of the database'],
  ['Redis', checkRedis, 'Check REDIS_URL, and that Redis runs'],
  ['Ports', checkPorts, 'Stop what holds the port, or change the setting'],
  ['Website and TLS', checkPublicUrl, 'Start the server, and put a reverse proxy with a certificate at PUBLIC_URL'],
  ['SIP trunk', checkTrunk, "Check SIP_TRUNK_URI, the firewall, and that the carrier allows this machine's address"],
  ['Numbers', checkStock, 'Mend the file that NUMBER_STOCK names'],
  ['Texts', checkSmpp, "Check SMPP_URL, and that the carrier allows this machine's address and a second bind"],
  ['Mail', checkMail, 'Check the host, port, user and password in SMTP_URL'],
  ['Push', checkPhonePush, 'Check the APNS_ settings and FCM_SERVICE_ACCOUNT_FILE'],
  ['TURN', checkTurn, 'Check that coturn runs at TURN_URL, and that TURN_SECRET is its static-auth-secret'],
  [
    'Connectors',
    async ({ CONNECTORS_FILE }) => fine(`${readConnectors(CONNECTORS_FILE).length} listed`),
    'Mend the file that CONNECTORS_FILE names',
  ],
];

/** Prints a line for each check. Gives false if anything that is set up does not work. */
export async function doctor(settings: Settings): Promise<boolean> {
  const findings = CHECKS.map(async ([name, check, mend]) => ({
    name,
    ...(await check(settings).catch((error: NodeJS.ErrnoException): Finding => ({
      state: 'FAIL',
      text: `${error.message || error.code}. ${mend}`,
    }))),
  }));
  for await (const { state, name, text } of findings) console.log(`${state.padEnd(6)}${name.padEnd(17)}${text}`);
  return (await Promise.all(findings)).every(({ state }) => state !== 'FAIL');
}
