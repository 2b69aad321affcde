// Adds Material Icons to constants/icons.ts as outlines, so that the app ships only the glyphs that it uses.
// Run: tsx scripts/add-icon.ts call-end mic-off
import { readFileSync, writeFileSync } from 'node:fs';
import opentype from 'opentype.js';
import { packageFile } from '../server/paths';

const SOURCE = packageFile('node_modules/@expo/vector-icons/build/vendor/react-native-vector-icons');
const TARGET = packageFile('constants/icons.ts');
const GRID = 512;

const font = opentype.loadSync(`${SOURCE}/Fonts/MaterialIcons.ttf`);
const codePoints: Record<string, number> = JSON.parse(readFileSync(`${SOURCE}/glyphmaps/MaterialIcons.json`, 'utf8'));

function entryFor(name: string): string {
  const codePoint = codePoints[name];
  if (codePoint === undefined) throw new Error(`Material Icons has no "${name}".`);
  return `  '${name}': '${font.getPath(String.fromCodePoint(codePoint), 0, GRID, GRID).toPathData(0)}',`;
}

const present = [...readFileSync(TARGET, 'utf8').matchAll(/^ {2}'([\w-]+)':/gm)].flatMap((match) => match[1] ?? []);
const names = [...new Set([...present, ...process.argv.slice(2)])].sort();

writeFileSync(
  TARGET,
  `// Outlines of Google's Material Icons (Apache License 2.0). Written by scripts/add-icon.ts.

export const ICON_GRID = ${GRID};

// prettier-ignore
export const ICONS = {
${names.map(entryFor).join('\n')}
};

export type IconName = keyof typeof ICONS;
`,
);
