// Redraws the PNG files from icon.svg: node app/assets/render.mjs /path/to/chromium
import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { chromium } from '@playwright/test';

const beside = (name) => fileURLToPath(new URL(name, import.meta.url));
const PICTURES = [
  ['icon.png', 1024, ''],
  ['favicon.png', 64, 'svg { border-radius: 22% }'],
  // Android crops an adaptive icon to its middle two thirds.
  ['mark.png', 1024, '#ground { display: none } svg { scale: 0.66 }'],
  ['notification.png', 96, '#ground, #pulse { display: none } #flame { fill: white } svg { scale: 1.2 }'],
];

const browser = await chromium.launch({ executablePath: process.argv[2] });
for (const [name, size, style] of PICTURES) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  await page.setContent(
    `<style>body { margin: 0 } svg { display: block } ${style}</style>${readFileSync(beside('icon.svg'))}`,
  );
  await page.screenshot({ path: beside(name), omitBackground: true });
}
await browser.close();
