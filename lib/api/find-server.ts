// Finds the phone system at an address as people type or paste it.
import axios from 'axios';
import type { Reply } from '@/shared/api';

/** Without a scheme HTTPS is meant: a password never falls back to plain HTTP by itself. */
export function readServerAddress(typed: string): string | null {
  const match = /^(?:(https?):\/\/)?([^\s/?#@:\\]+|\[[\da-f:]+\])(:\d{1,5})?(?:[/?#]\S*)?$/i.exec(typed.trim());
  return match && `${match[1] ?? 'https'}://${match[2]}${match[3] ?? ''}`.toLowerCase();
}

export async function findServer(typed: string): Promise<string> {
  const address = readServerAddress(typed);
  if (!address) throw new Error('Enter an address such as phone.example.com.');
  const answer = await axios
    .get<Partial<Reply<'GET /server'>> | null>(`${address}/server`, { timeout: 8000, validateStatus: null })
    .catch((cause: unknown) => {
      throw new Error(`Nothing answered at ${address}. Check the address and your connection.`, { cause });
    });
  if (answer.data?.product !== 'cloud-phone-system') throw new Error(`${address} is not a Cloud Phone System server.`);
  return address;
}
