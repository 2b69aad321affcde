// Cuts Inter down to the scripts that the app's users write, into assets/fonts. Run: tsx scripts/subset-fonts.ts
import { copyFile, readFile, writeFile } from 'node:fs/promises';
import subsetFont from 'subset-font';
import { packageFile } from '../server/paths';

const between = (first: number, last: number) =>
  String.fromCodePoint(...Array.from({ length: last - first + 1 }, (_, step) => first + step));

const ASCII = between(0x20, 0x7e);
// Other scripts are drawn by the system's own font.
const EUROPEAN = `${ASCII}${between(0xa0, 0x17f)}ȘșȚț${between(0x384, 0x3ce)}${between(0x400, 0x45f)}${between(0x2010, 0x2026)}€₪₦₩₱₺−→←✓★`;
const CUTS = {
  '300Light': ASCII,
  '400Regular': EUROPEAN,
  '500Medium': EUROPEAN,
  '600SemiBold': EUROPEAN,
  '700Bold': EUROPEAN,
};
const SOURCE = 'node_modules/@expo-google-fonts/inter';

for (const [cut, characters] of Object.entries(CUTS)) {
  const whole = await readFile(packageFile(`${SOURCE}/${cut}/Inter_${cut}.ttf`));
  await writeFile(packageFile(`assets/fonts/inter-${parseInt(cut)}.ttf`), await subsetFont(whole, characters));
}
await copyFile(packageFile(`${SOURCE}/LICENSE_FONT`), packageFile('assets/fonts/OFL.txt'));
