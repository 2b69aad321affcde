// A real Redis on loopback, for the length of one test. It keeps nothing, so a restart empties it.
import { expect } from 'vitest';
import { freePorts, launch, scratchFolder } from './launch';

/** For `describeWith`. */
export const REDIS = { 'redis-server': 'redis-server' };

export async function startRedis() {
  const [port, folder] = [await freePorts(), scratchFolder('redis')];
  let running: ReturnType<typeof launch>;
  async function start() {
    running = launch('redis-server', ['--bind', '127.0.0.1', '--port', port, '--save', ''], folder);
    await expect.poll(running.output).toContain('Ready to accept');
  }
  await start();
  return { port, url: `redis://127.0.0.1:${port}`, start, stop: () => running.stop() };
}
