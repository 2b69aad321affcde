// The embedded database behind the ordinary PostgreSQL driver, so that both give the same results and errors.
import { once } from 'node:events';
import { Duplex } from 'node:stream';
import { MessageChannel, Worker } from 'node:worker_threads';
import type { PoolConfig } from 'pg';
import { packageFile } from '../paths';
import { lockFolder } from './folder-lock';

/** A folder on disk, or memory that starts empty or from a dump. */
export type EmbeddedStore = { folder: string } | { seedFile: string | null };

/** Stands in for the driver's TCP socket. The driver writes whole messages, a query's together. */
function connectTo(thread: Worker): Duplex {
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
  thread.postMessage(far, [far]);
  return Object.assign(stream, { setNoDelay() {}, ref() {}, unref() {}, connect: () => process.nextTick(() => stream.emit('connect')) });
}

export async function startEmbedded(store: EmbeddedStore): Promise<{ config: PoolConfig; close(): Promise<void> }> {
  const unlock = 'folder' in store ? await lockFolder(store.folder) : undefined;
  const thread = new Worker(packageFile('dist/database-thread.js'), { workerData: store, execArgv: [] });
  await once(thread, 'message').catch(async (error: unknown) => {
    await unlock?.();
    throw error;
  });
  return {
    // A pool of one is the mutex: a transaction holds the only connection, and other queries wait their turn.
    config: {
      stream: () => connectTo(thread),
      user: 'postgres',
      database: 'postgres',
      ssl: false,
      max: 1,
      idleTimeoutMillis: 0,
      connectionTimeoutMillis: 30_000,
    },
    async close() {
      thread.postMessage('close');
      await once(thread, 'message');
      await thread.terminate();
      await unlock?.();
    },
  };
}
