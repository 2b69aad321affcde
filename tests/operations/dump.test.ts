import { expect, onTestFinished, test } from 'vitest';
import { dumpDatabase } from '@/server/backup/dump';
import { loadDump, readHeader } from '@/server/backup/load';
import { startTestServer } from '../support/server';

test(
  "a dump keeps each row on one line, and neither it nor a restore touches another program's table",
  { timeout: 180_000 },
  async () => {
    const server = await startTestServer();
    onTestFinished(server.close);
    const { admin } = await server.team();
    const pool = (server.platform.db as any).$client;
    const company = 'One\u2028Two\u2029Three';
    await admin.post('/contacts', { name: 'Contact A', phones: ['+447700900001'] });
    await pool.query('update contacts set company = $1', [company]);
    await pool.query('create table invoices as select 1 as total');

    let dump = '';
    for await (const part of dumpDatabase(pool)) dump += part;
    expect(dump).not.toMatch(/[\u2028\u2029]|table invoices/);

    const [header, ...lines] = dump.split('\n');
    const client = await pool.connect();
    await loadDump(client, readHeader(header), lines as any).finally(() => client.release());
    expect((await pool.query('select total from invoices')).rows).toEqual([{ total: 1 }]);
    expect((await pool.query('select company from contacts')).rows).toEqual([{ company }]);
  },
);
