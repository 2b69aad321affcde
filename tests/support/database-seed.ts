// A dump of the migrated, empty database. Starting from it is several times quicker than creating one.
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { mkdir, mkdtemp, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { PGlite } from '@electric-sql/pglite';
import { openDatabase } from '@/server/db/open';
import { startJobs } from '@/server/jobs/queue';
import { createLog } from '@/server/log';
import { packageFile } from '@/server/paths';

const CACHE = packageFile('node_modules/.cache/database-seeds');

export async function databaseSeed(): Promise<string> {
  const sources = readdirSync(packageFile('drizzle'), { recursive: true, encoding: 'utf8' })
    .filter((name) => /\.(sql|json)$/.test(name))
    .map((name) => `drizzle/${name}`);
  const hash = createHash('sha256');
  for (const path of [...sources, 'node_modules/@electric-sql/pglite/package.json'])
    hash.update(readFileSync(packageFile(path)));
  const seedFile = join(CACHE, `${hash.digest('hex').slice(0, 16)}.tar`);
  if (existsSync(seedFile)) return seedFile;

  await mkdir(CACHE, { recursive: true });
  const work = await mkdtemp(join(CACHE, 'work-'));
  const log = createLog('error');
  const database = await openDatabase({ DATA_DIR: work }, log);
  await (await startJobs(database.pool, log)).close();
  await database.close();
  const stopped = await PGlite.create(join(work, 'database'));
  await writeFile(join(work, 'seed.tar'), Buffer.from(await (await stopped.dumpDataDir('none')).arrayBuffer()));
  await stopped.close();
  await rename(join(work, 'seed.tar'), seedFile);
  await rm(work, { recursive: true });
  return seedFile;
}
