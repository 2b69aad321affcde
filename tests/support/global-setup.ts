// Runs once before the suites: builds what they share.
import { bundleServer } from '@/scripts/bundle-server';
import { databaseSeed } from './database-seed';
import { startPostgres } from './postgres';

export default async function setUp() {
  await bundleServer();
  // Suites that each made it would replace the file under one another.
  await databaseSeed();
  if (process.env.TEST_DATABASE !== 'postgres') return;
  const postgres = await startPostgres();
  process.env.TEST_POSTGRES_URL = postgres.url;
  return postgres.close;
}
