// Starts the world in its child process, and calls its functions from the test.
import { fork } from 'node:child_process';
import type { World } from './world';

type Remote = {
  [Name in keyof World]: (...values: Parameters<World[Name]>) => Promise<Awaited<ReturnType<World[Name]>>>;
};

const child = fork('tests/phone-app/rig/world.ts', { execArgv: ['--import', 'tsx'] });
const waiting = new Map<number, { resolve(result: unknown): void; reject(error: Error): void }>();
const answerTo = (id: number) => new Promise((resolve, reject) => waiting.set(id, { resolve, reject }));
const started = answerTo(0);
let lastId = 0;

child.on('message', ({ id, result, error }: any) => {
  if (error) waiting.get(id)!.reject(new Error(error));
  else waiting.get(id)!.resolve(result);
  waiting.delete(id);
});
child.on('exit', (code) => code && waiting.forEach(({ reject }) => reject(new Error(`The world ended with ${code}`))));

async function ask(name: string, values: unknown[]) {
  await started;
  const id = ++lastId;
  if (child.connected) child.send({ id, name, values });
  return answerTo(id);
}

export const world = new Proxy({} as Remote, {
  get:
    (_, name: string) =>
    (...values: unknown[]) =>
      ask(name, values),
});

export const endWorld = () => child.disconnect();
