// The embedded database behind the ordinary PostgreSQL driver, so that both give the same results and errors.
import { once } from 'node:events';
import { Duplex } from 'node:stream';
import { MessageChannel, Worker } from 'node:worker_threads';
import type { PoolConfig } from 'pg';
import type { Logger } from 'pino';
import { packageFile } from '../paths';
import { SettingError } from '../settings';
import { lockFolder } from './folder-lock';

/** A folder on disk, or memory that starts from a dump. */
export type EmbeddedStore = { folder: string } | { seedFile: string };

/** Stands in for the driver's TCP socket. The driver writes whole messages, a query's together. */
function connectTo(thread: Worker | undefined): Duplex {
  const { port1: near, port2: far } = new MessageChannel();
  const stream = new Duplex({
    read() {},
    writev(pieces, done) {
      // A copy of its own: posting a slice would clone the whole pooled buffer behind it.
      near.postMessage(new Uint8Array(Buffer.concat(pieces.map(({ chunk }) => chunk))));
      done();
    },
    final(done) {
      done();
      stream.destroy();
    },
    destroy(error, done) {
      near.close();
      done(error);
    },
  });
  near.on('message', (bytes: Uint8Array) => stream.push(Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length)));
  near.on('close', () => stream.destroy());
  if (thread) thread.postMessage(far, [far]);
  else far.close();
  return Object.assign(stream, {
    setNoDelay() {},
    ref() {},
    unref() {},
    connect: () => process.nextTick(() => stream.emit('connect')),
  });
}

const RESTART_PAUSE_MS = 1000;

function blameDataDir(error: Error): never {
  if (error instanceof SettingError) throw error;
  throw new SettingError(`DATA_DIR: the embedded database could not be opened (${error.message})`);
}

export async function startEmbedded(store: EmbeddedStore, log: Logger) {
  const unlock = 'folder' in store ? await lockFolder(store.folder).catch(blameDataDir) : undefined;
  let thread: Worker | undefined;
  let restart: NodeJS.Timeout | undefined;
  const spawn = () =>
    (thread = new Worker(packageFile('dist/database-thread.js'), { workerData: store, execArgv: [] }));

  /** Live calls go on without the database, so its failure must not end the process. */
  function watch(watched: Worker) {
    watched.on('error', (error) => log.error({ err: error }, 'The embedded database failed'));
    watched.on('exit', () => {
      if (thread !== watched) return;
      thread = undefined;
      log.error('The embedded database stopped, and will be started again. Is the disk full?');
      restart = setTimeout(() => watch(spawn()), RESTART_PAUSE_MS);
    });
  }

  const first = spawn();
  await once(first, 'message').catch(async (error: Error) => {
    await unlock?.();
    blameDataDir(error);
  });
  watch(first);

  // A pool of one is the mutex: a transaction holds the only connection, and other queries wait their turn.
  const config: PoolConfig = {
    stream: () => connectTo(thread),
    user: 'postgres',
    database: 'postgres',
    ssl: false,
    max: 1,
    idleTimeoutMillis: 0,
    connectionTimeoutMillis: 30_000,
  };
  return {
    config,
    async close() {
      clearTimeout(restart);
      const last = thread;
      thread = undefined;
      last?.postMessage('close');
      if (last) await new Promise((exited) => last.once('exit', exited));
      await unlock?.();
    },
  };
}
