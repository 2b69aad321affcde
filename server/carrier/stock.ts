// The supply of numbers on a real trunk: the operator's stock file, read again whenever it changes.
import { unwatchFile, watchFile } from 'node:fs';
import { readFile } from 'node:fs/promises';
import type { Logger } from 'pino';
import type { AvailableNumber, NumberType } from '@/shared/model';
import { SettingError } from '../settings';
import { readStock } from './stock-file';

const CHECK_EVERY_MS = 1000;

/** Throws a `SettingError` that names each bad row. */
export async function loadStock(file: string): Promise<AvailableNumber[]> {
  try {
    return readStock(new TextDecoder().decode(await readFile(file)));
  } catch (error) {
    throw new SettingError(`NUMBER_STOCK: ${file}: ${(error as Error).message}`, { cause: error });
  }
}

export async function openStock(file: string, log: Logger) {
  let stock = await loadStock(file);
  let reading = Promise.resolve();

  async function reload(): Promise<void> {
    try {
      stock = await loadStock(file);
      log.info({ numbers: stock.length }, 'The stock file was read again');
    } catch (error) {
      log.error(
        `The changed stock file was not taken, and the last good one stays in use. ${(error as Error).message}`,
      );
    }
  }

  // Polling follows the path when an editor replaces the file, and works on network storage.
  const onChange = () => void (reading = reading.then(reload));
  watchFile(file, { interval: CHECK_EVERY_MS, persistent: false }, onChange);
  const find = (e164: string) => stock.find((number) => number.e164 === e164);

  return {
    list: (country: string, type: NumberType) =>
      stock.filter((number) => number.country === country && number.type === type),
    find,
    /** The carrier already routes every number in the file to us, so there is nothing to ask of it. */
    async provision(e164: string): Promise<string> {
      if (!find(e164)) throw new Error('That number is no longer on offer.');
      return `stock:${e164}`;
    },
    release: () => Promise.resolve(),
    close: () => unwatchFile(file, onChange),
  };
}
