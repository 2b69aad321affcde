// Only one process may open the embedded database, so a running server dumps it on request, over a private socket.
import { once } from 'node:events';
import { mkdir, rm } from 'node:fs/promises';
import { connect, createServer, type Socket } from 'node:net';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import type { Pool } from 'pg';
import type { Logger } from 'pino';
import { withShortPath } from '../db/short-path';
import { dumpDatabase } from './dump';

/** A dump holds the database's one connection, so a reader that stalls is cut off. */
const STALL_MS = 10_000;

const folderIn = (dataDir: string) => join(dataDir, 'backup');

export async function offerDumps(dataDir: string, pool: Pool, log: Logger) {
  const folder = folderIn(dataDir);
  await mkdir(folder, { recursive: true, mode: 0o700 });
  await rm(join(folder, 'socket'), { force: true });
  const server = createServer((reader) => {
    reader.setTimeout(STALL_MS, () => reader.destroy());
    pipeline(dumpDatabase(pool), reader).catch((error: unknown) => log.warn({ err: error }, 'A backup was broken off'));
  });
  await withShortPath(folder, (shortcut) => once(server.listen(join(shortcut, 'socket')), 'listening'));
  return { close: () => void server.close() };
}

export function requestDump(dataDir: string): Promise<Socket> {
  return withShortPath(folderIn(dataDir), async (shortcut) => {
    const socket = connect(join(shortcut, 'socket'));
    await once(socket, 'connect');
    return socket;
  });
}
