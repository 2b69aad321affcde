// Draws the app's icons and splash image from constants/logo.ts. Run: tsx scripts/draw-logo.ts /usr/bin/chromium
import { writeFile } from 'node:fs/promises';
import { chromium } from 'playwright-core';
import { LOGO } from '../constants/logo';
import { packageFile } from '../server/paths';

/** `margin` shrinks the mark into the part that a launcher's mask leaves. With no `corner` the ground is clear. */
function drawing({ corner, margin = 0 }: { corner?: number; margin?: number }): string {
  const side = 64 + 2 * margin;
  const ground =
    corner === undefined ? '' : `<rect width="${side}" height="${side}" rx="${corner}" fill="${LOGO.ground}"/>`;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${side} ${side}"><mask id="cloud"><path d="${LOGO.cloud}" fill="#fff"/><path d="${LOGO.voice}" stroke="#000" stroke-width="3.2" stroke-linecap="round"/></mask>${ground}<rect width="64" height="64" fill="#fff" mask="url(#cloud)" transform="translate(${margin} ${margin})"/></svg>\n`;
}

const ROUNDED = drawing({ corner: 16 });
const SQUARE = drawing({ corner: 0 });
const PICTURES: [path: string, pixels: number, svg: string][] = [
  ['assets/images/icon.png', 1024, SQUARE],
  ['assets/images/adaptive-icon.png', 1024, drawing({ margin: 14 })],
  ['assets/images/splash.png', 512, ROUNDED],
  ['assets/images/notification-icon.png', 96, drawing({})],
  ['public/icons/icon-192.png', 192, ROUNDED],
  ['public/icons/icon-512.png', 512, ROUNDED],
  ['public/icons/maskable-512.png', 512, drawing({ corner: 0, margin: 6 })],
  ['public/icons/touch-icon-180.png', 180, SQUARE],
];

const browser = await chromium.launch({ executablePath: process.argv[2] });
const page = await browser.newPage();
for (const [path, pixels, svg] of PICTURES) {
  await page.setViewportSize({ width: pixels, height: pixels });
  await page.setContent(`<body style="margin:0;line-height:0">${svg}</body>`);
  await page.screenshot({ path: packageFile(path), omitBackground: true });
}
await browser.close();
await writeFile(packageFile('public/icons/icon.svg'), ROUNDED);
