// sipp as the carrier's end of the trunk, playing one of the scenarios in ./sipp.
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { freePorts, launch, scratchFolder } from './launch';

export const SIPP = { sipp: 'sip-tester' };

interface SippRun {
  scenario: 'caller' | 'callee' | 'demanding-caller' | 'demanding-callee';
  port: number;
  /** For a caller: the port to call, the number, and how many times. */
  target?: { port: number; number: string; calls: number };
  perSecond?: number;
  /** How long a caller stays on each call. */
  talkMs?: number;
  /** The percentage of messages that it drops, both sent and received. */
  loss?: number;
  transport?: 'udp' | 'tcp';
}

/** Resolves once it is started. `finished` gives its own count of the calls. */
export async function startSipp({ scenario, port, target, ...run }: SippRun) {
  const folder = scratchFolder('sipp');
  const media = await freePorts();
  const args = [
    ['-sf', join(import.meta.dirname, 'sipp', `${scenario}.xml`)],
    [
      '-i',
      '127.0.0.1',
      '-p',
      port,
      '-bind_local',
      '-mi',
      '127.0.0.1',
      '-mp',
      media,
      '-ci',
      '127.0.0.1',
      '-cp',
      media + 1,
    ],
    ['-t', run.transport === 'tcp' ? 't1' : 'u1', '-max_socket', 100, '-lost', run.loss ?? 0],
    // A repeated INVITE or ACK that crosses sipp's own repeat would count as a fault.
    run.loss ? ['-default_behaviors', 'all,-abortunexp'] : [],
    ['-max_invite_retrans', 7, '-max_non_invite_retrans', 10],
    ['-r', run.perSecond ?? 50, '-d', run.talkMs ?? 200, '-nostdin', '-trace_stat', '-stf', 'stats.csv'],
    target ? ['-m', target.calls, '-l', target.calls, '-s', target.number, `127.0.0.1:${target.port}`] : [],
  ];
  const sipp = launch('sipp', args.flat(), folder);
  return {
    async finished() {
      // A callee takes no more calls, and leaves when its last is over.
      if (!target) sipp.signal('SIGUSR1');
      await sipp.exited;
      const rows = readFileSync(join(folder, 'stats.csv'), 'utf8').trim().split('\n');
      const total = (name: string) => Number(rows.at(-1)!.split(';')[rows[0].split(';').indexOf(`${name}(C)`)]);
      return { completed: total('Completed'), failed: total('FailedCall') };
    },
  };
}
