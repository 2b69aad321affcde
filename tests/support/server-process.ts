// The built `cloud-phone` in a process group of its own, on a real trunk, for tests that kill or starve it.
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, onTestFinished } from 'vitest';
import { packageFile } from '@/server/paths';
import { freePorts, launch, scratchFolder } from './launch';
import { startPostgres } from './postgres';
import { until } from './until';

const STOCK = ['+442079460100', '+442079460101', '+442079460102'];

export async function newPostgres() {
  const postgres = await startPostgres();
  onTestFinished(postgres.close);
  return postgres;
}

/** `wrapper` is a command that ends by running its arguments. A restart keeps the address and the data. */
export async function startServerProcess(settings: Record<string, string>, wrapper: string[] = []) {
  const [folder, port] = [scratchFolder('cloud-phone'), await freePorts()];
  const stock = join(folder, 'numbers.csv');
  writeFileSync(stock, ['number,monthly_cost,voice,sms', ...STOCK.map((e164) => `${e164},1.00,yes,no`)].join('\n'));
  const env = { PATH: process.env.PATH, PORT: String(port), OPEN_SIGNUP: 'true', NUMBER_STOCK: stock, ...settings };
  const [program, ...args] = [...wrapper, process.execPath, packageFile('dist/cli.js')];

  async function run() {
    const running = launch(program!, args, folder, env);
    await until(() => running.output().includes('is ready'), running.output, 60_000);
    return running;
  }

  const server = {
    url: `http://127.0.0.1:${port}`,
    process: await run(),
    start: async () => void (server.process = await run()),
    says: (text: string) => expect.poll(server.process.output).toContain(text),
    /** Resolves once none of its processes is left, so media processes must notice the parent's death themselves. */
    async kill(whom: 'the parent' | 'every process' = 'every process') {
      const { pid, exited } = server.process;
      process.kill(whom === 'the parent' ? pid : -pid, 'SIGKILL');
      await exited;
    },
  };
  return server;
}
