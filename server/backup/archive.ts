// `backup` and `restore`: one gzipped tar file with the database's dump and the recordings.
import { createReadStream, createWriteStream, existsSync } from 'node:fs';
import { cp, mkdir, mkdtemp, readdir, rename, rm, stat, symlink } from 'node:fs/promises';
import { dirname, join, resolve } from 'node:path';
import { createInterface } from 'node:readline';
import { pipeline } from 'node:stream/promises';
import type { Logger } from 'pino';
import { create, extract } from 'tar';
import { FolderInUseError } from '../db/folder-lock';
import { openDatabase } from '../db/open';
import type { Settings } from '../settings';
import { dumpDatabase, END } from './dump';
import { BackupError, loadDump, readHeader, requireUnused } from './load';
import { requestDump } from './socket';

const DUMP = 'database.txt';
const RECORDINGS = 'recordings';
/** A file this fresh may still grow, which an archive can't follow, so a copy of it is packed. */
const GROWING_MS = 120_000;

async function inScratch(parent: string, work: (scratch: string) => Promise<void>): Promise<void> {
  const scratch = await mkdtemp(join(parent, '.cloud-phone-'));
  await work(scratch).finally(() => rm(scratch, { recursive: true }));
}

async function writeDump(settings: Settings, log: Logger, file: string): Promise<void> {
  const database = await openDatabase(settings, log).catch((error: unknown) => {
    if (!(error instanceof FolderInUseError)) throw error;
  });
  const dump = database ? dumpDatabase(database.pool) : await requestDump(settings.DATA_DIR);
  await pipeline(dump, createWriteStream(file)).finally(() => database?.close());
  const { size } = await stat(file);
  const ending = `\n${END}\n`;
  const tail = await createReadStream(file, { start: Math.max(0, size - ending.length), encoding: 'utf8' }).toArray();
  if (tail.join('') !== ending) throw new BackupError('The server broke off the backup. Its log says why');
}

async function stageRecordings(from: string, to: string): Promise<void> {
  await mkdir(to);
  for (const name of existsSync(from) ? await readdir(from, { recursive: true }) : []) {
    if (!name.endsWith('.wav')) continue;
    const [source, staged] = [join(from, name), join(to, name)];
    await mkdir(dirname(staged), { recursive: true });
    try {
      const isGrowing = (await stat(source)).mtimeMs > Date.now() - GROWING_MS;
      await (isGrowing ? cp(source, staged) : symlink(source, staged));
    } catch (error) {
      // A voicemail that was too short is deleted as its call ends.
      if (existsSync(source)) throw error;
    }
  }
}

export async function backup(settings: Settings, log: Logger, file: string): Promise<void> {
  if (!settings.DATABASE_URL && !existsSync(join(settings.DATA_DIR, 'database'))) {
    throw new BackupError(`DATA_DIR: ${settings.DATA_DIR} holds no database. Run this with the server's settings`);
  }
  await inScratch(dirname(resolve(file)), async (scratch) => {
    // The database comes first, so that every recording it names is on disk already.
    await writeDump(settings, log, join(scratch, DUMP));
    await stageRecordings(settings.RECORDINGS_DIR, join(scratch, RECORDINGS));
    const packed = join(scratch, 'archive');
    const archive = create({ cwd: scratch, gzip: { level: 1 }, follow: true, portable: true, strict: true }, [
      DUMP,
      RECORDINGS,
    ]);
    await pipeline(archive, createWriteStream(packed, { mode: 0o600, flush: true }));
    await rename(packed, file);
  });
}

async function* linesOf(file: string): AsyncGenerator<string> {
  yield* createInterface({ input: createReadStream(file), crlfDelay: Infinity });
}

export async function restore(settings: Settings, log: Logger, file: string): Promise<void> {
  await mkdir(settings.DATA_DIR, { recursive: true, mode: 0o700 });
  await inScratch(settings.DATA_DIR, async (scratch) => {
    const unreadable = (cause: string) => new BackupError(`${file} is not a whole Cloud Phone backup (${cause})`);
    const filter = (_path: string, entry: object) =>
      'type' in entry && (entry.type === 'File' || entry.type === 'Directory');
    await extract({ file, cwd: scratch, strict: true, filter }).catch((error: Error) =>
      Promise.reject(unreadable(error.message)),
    );
    if (!existsSync(join(scratch, DUMP))) throw unreadable('it holds no database');
    const lines = linesOf(join(scratch, DUMP));
    const schema = readHeader((await lines.next()).value);

    const database = await openDatabase(settings, log);
    const client = await database.pool.connect();
    try {
      await requireUnused(client);
      await cp(join(scratch, RECORDINGS), settings.RECORDINGS_DIR, { recursive: true });
      await loadDump(client, schema, lines);
    } finally {
      client.release();
      await database.close();
    }
  });
}
