// Reads the files that settings point to. A bad one stops the start with a message that names the setting.
import { readFileSync } from 'node:fs';
import type { z } from 'zod';
import { SettingError } from './settings';

export function readSettingFile<Value>(setting: string, path: string, parse: (text: string) => Value): Value {
  try {
    // Windows editors put a byte order mark first.
    return parse(readFileSync(path, 'utf8').replace(/^\uFEFF/, ''));
  } catch (error) {
    throw new SettingError(`${setting}: can't use ${path} (${(error as Error).message})`);
  }
}

export const readJsonSetting = <Schema extends z.ZodType>(setting: string, path: string, schema: Schema) =>
  readSettingFile(setting, path, (text): z.output<Schema> => {
    const parsed = schema.safeParse(JSON.parse(text));
    if (parsed.success) return parsed.data;
    throw new Error(parsed.error.issues.map((issue) => `${issue.path.join('.')} ${issue.message}`.trim()).join('; '));
  });
