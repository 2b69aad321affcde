import { execFile } from 'node:child_process';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { parseEnv, promisify } from 'node:util';
import { expect, test } from 'vitest';
import { packageFile } from '@/server/paths';
import { readSettings, settingNames } from '@/server/settings';
import { scratchFolder } from '../support/launch';

const read = (path) => readFileSync(packageFile(path), 'utf8');

test('the OpenAPI file is up to date, and its references resolve', async () => {
  const file = join(scratchFolder('openapi'), 'openapi.json');
  await promisify(execFile)(process.execPath, ['--import', 'tsx', 'scripts/write-openapi.ts', file], {
    cwd: packageFile(''),
  });
  const text = readFileSync(file, 'utf8');
  expect(text === read('docs/openapi.json'), 'Run `pnpm openapi`').toBe(true);
  const { schemas } = JSON.parse(text).components;
  expect([...text.matchAll(/components\/schemas\/([^"]+)/g)].filter(([, name]) => !schemas[name])).toEqual([]);
});

test('the settings page names every setting, and the example settings are valid', () => {
  expect(settingNames.filter((name) => !read('docs/settings.md').includes(`\`${name}\``))).toEqual([]);
  expect(readSettings(parseEnv(read('deploy/example.env')) as any)).toMatchObject({
    sandbox: false,
    OPEN_SIGNUP: false,
  });
});

test('every link between pages leads somewhere', () => {
  const pages = [
    'README.md',
    ...readdirSync(packageFile('docs')).flatMap((name) => (name.endsWith('.md') ? `docs/${name}` : [])),
  ];
  const targets = pages.flatMap((page) =>
    [...read(page).matchAll(/\]\((?!https?:)([^)#]+)/g)].map(([, link]) => join(dirname(page), link)),
  );
  expect(targets.filter((target) => !existsSync(packageFile(target)))).toEqual([]);
});
