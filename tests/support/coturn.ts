// coturn on loopback, taking credentials made from a shared secret.
import { once } from 'node:events';
import { connect } from 'node:net';
import { vi } from 'vitest';
import { freePorts, launch, scratchFolder } from './launch';

/** For `describeWith`. */
export const COTURN = { turnserver: 'coturn' };

/** Gives the server's settings for it. */
export async function startCoturn({ udp = false } = {}) {
  const [port, secret] = [await freePorts(), 'shared-secret'];
  const flags = [
    `-n -L 127.0.0.1 -E 127.0.0.1 -p ${port} ${udp ? '' : '--no-udp '}--no-tls --no-dtls --no-cli --allow-loopback-peers`,
    `--use-auth-secret --static-auth-secret=${secret} -r example.com -m 1 -l stdout --pidfile=pid --db=db`,
  ];
  launch('turnserver', flags.join(' ').split(' '), scratchFolder('coturn'));
  await vi.waitFor(
    async () => {
      const socket = connect(port, '127.0.0.1');
      await once(socket, 'connect');
      socket.destroy();
    },
    { timeout: 15_000 },
  );
  return { TURN_URL: `turn:127.0.0.1:${port}?transport=tcp`, TURN_SECRET: secret };
}
