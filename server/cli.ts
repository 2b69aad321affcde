#!/usr/bin/env node
// The `cloud-phone` command.
import { existsSync, readFileSync } from 'node:fs';
import { setTimeout as delay } from 'node:timers/promises';
import { parseEnv } from 'node:util';
import { BackupError } from './backup/load';
import { createLog } from './log';
import { startServer } from './main';
import { readSettings, SettingError, type Settings } from './settings';
import { VERSION } from './version';

const HELP = `Cloud Phone System ${VERSION}

Usage: cloud-phone [command]

  (no command)   Serve the API and the website
  doctor         Check the settings and the services that they name
  backup FILE    Write the database and the recordings to FILE, also while serving
  restore FILE   Load a backup into a new DATA_DIR or an empty database
  --help         Show this text
  --version      Show the version

Settings come from the environment, or from a .env file in the current folder.
With none, it serves http://127.0.0.1:8080 on the sandbox carrier and keeps its data in ./data.`;

function loadSettings(): Settings {
  // Not process.loadEnvFile, which loses the first setting behind the byte-order mark that some editors write.
  const file = existsSync('.env') ? parseEnv(readFileSync('.env', 'utf8').replace(/^\ufeff/, '')) : {};
  return readSettings({ ...file, ...process.env });
}

const nextSignal = () => new Promise((heard) => process.once('SIGINT', heard).once('SIGTERM', heard));

async function serve(): Promise<void> {
  const settings = loadSettings();
  const stopAsked = nextSignal();
  const server = await startServer(settings);
  const { log, settings: running } = server.platform;
  // One request's stray failure must not end everyone's calls.
  process.on('unhandledRejection', (error) => log.error({ err: error }, 'A promise was rejected with nobody waiting'));

  console.log(`Cloud Phone System is ready. Open ${running.PUBLIC_URL}/app/`);
  if (running.PUBLIC_URL !== server.url) console.log(`It listens on ${server.url}`);
  if (running.sandbox) console.log(`No trunk is set, so calls go to the sandbox carrier: ${server.url}/sandbox`);
  if (server.firstAccountLink)
    console.log(`Create the first account with this one-time link: ${server.firstAccountLink}`);

  await stopAsked;
  console.log('Stopping once live calls have ended. Press Ctrl+C again to hang them up now.');
  await Promise.race([server.calls.drain(), delay(settings.DRAIN_SECONDS * 1000), nextSignal()]);
  await server.close();
}

async function copyData(command: 'backup' | 'restore', [file, ...extra]: string[]): Promise<number> {
  if (!file || extra.length > 0) {
    console.error(`Usage: cloud-phone ${command} FILE`);
    return 2;
  }
  const archive = await import('./backup/archive');
  await archive[command](loadSettings(), createLog('warn'), file);
  console.log(command === 'backup' ? `Wrote ${file}. It holds secrets: keep it private.` : `Restored ${file}.`);
  return 0;
}

async function run([command, ...rest]: string[]): Promise<number> {
  if (command === undefined) await serve();
  else if (command === '--help' || command === '-h') console.log(HELP);
  else if (command === '--version' || command === '-v') console.log(VERSION);
  else if (command === 'doctor') return (await (await import('./operations/doctor')).doctor(loadSettings())) ? 0 : 1;
  else if (command === 'backup' || command === 'restore') return copyData(command, rest);
  else {
    console.error(`Unknown command: ${[command, ...rest].join(' ')}\n\n${HELP}`);
    return 2;
  }
  return 0;
}

try {
  process.exit(await run(process.argv.slice(2)));
} catch (error) {
  // A failed system call, such as a folder that can't be written, says all that is needed in its message.
  const isPlain =
    error instanceof SettingError || error instanceof BackupError || (error instanceof Error && 'syscall' in error);
  console.error(isPlain ? error.message : error);
  process.exit(1);
}
