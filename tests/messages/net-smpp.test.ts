// Texts against an SMSC that shares no code with ours.
import { spawn, spawnSync } from 'node:child_process';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { expect, onTestFinished, test } from 'vitest';
import { GSM_ALPHABET } from '@/shared/sms';
import { describeWith } from '@/tests/support/programs';
import { type Json, startTestServer } from '@/tests/support/server';
import { CUSTOMER, textingTeam } from './rig';

// The module installs no program, so its absence is reported under its own name.
const needed = spawnSync('perl', ['-MNet::SMPP', '-e1']).status === 0 ? 'perl' : 'Net::SMPP';

describeWith({ [needed]: 'libnet-smpp-perl' }, "Perl's Net::SMPP as the SMSC", () => {
  test('texts go out, are receipted, and come back unchanged', async () => {
    const perl = spawn('perl', [join(import.meta.dirname, 'smsc.pl')], { stdio: ['ignore', 'pipe', 'inherit'] });
    onTestFinished(() => void perl.kill());
    const lines: Json[] = [];
    createInterface(perl.stdout).on('line', (line) => lines.push(JSON.parse(line)));
    await expect.poll(() => lines.length).toBe(1);
    const server = await startTestServer({ env: { SMPP_URL: `smpp://office:s%40cret@127.0.0.1:${lines[0].port}` } });
    onTestFinished(server.close);
    const { number, text, reaches, bodies } = await textingTeam(server);
    await expect
      .poll(() => lines[1])
      .toEqual({ bind: { system_id: 'office', password: 's@cret', interface_version: 0x34 } });

    for (const [body, coding, segments] of [
      ['@ £ _ € Ö', 0, 1],
      [`${GSM_ALPHABET.replace('\x1b', '')}^{}\\[~]|€`, 0, 1],
      ['a'.repeat(161), 0, 2],
      ['€'.repeat(81), 0, 2],
      ['😀'.repeat(36), 8, 2],
      ['ж'.repeat(670), 8, 10],
    ] as const) {
      lines.length = 0;
      const message = await text(body);
      await reaches(message, 'delivered');
      await expect.poll(() => lines.map(({ part }) => part.text).join('')).toBe(body);
      const part = {
        data_coding: coding,
        source_addr: number.e164.slice(1),
        destination_addr: CUSTOMER.slice(1),
        dest_addr_ton: 1,
      };
      expect(lines).toMatchObject(Array(segments).fill({ part }));
      expect(message.segments).toBe(segments);
      await expect.poll(async () => (await bodies()).slice(-2)).toEqual([body, body]);
    }
  });
});
