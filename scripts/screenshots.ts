// Makes the pictures in docs/screenshots from the demo, whose data is simulated.
import { spawn } from 'node:child_process';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { MINUTE } from '@biogas/core';
import { type Browser, chromium, type Locator, type Page } from '@playwright/test';
import { DEMO_PASSWORD } from '../server/src/demo/seed';
import { ROOT } from './lib.js';
import { chromiumOptions } from './programs.js';
import { signInAt } from './signIn';

const PHONE = { width: 390, height: 844 };
const TIME_ZONE = 'Europe/Berlin';
/** Long enough for a chart or a snackbar to settle. */
const SETTLE_MS = 1000;

async function startDemo(): Promise<string> {
  const demo = spawn(process.execPath, [join(ROOT, 'server/dist/cli.js'), 'demo'], {
    env: { PORT: '0', TZ: TIME_ZONE, WEB_DIR: process.env.WEB_DIR },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  process.once('exit', () => demo.kill());
  for await (const line of createInterface(demo.stdout)) {
    const url = /The demo is at (\S+)\/app\//.exec(line)?.[1];
    if (url) return url;
  }
  throw new Error('The demo did not start');
}

/** Saves phone screens side by side as one picture. */
async function saveStrip(browser: Browser, name: string, screens: Buffer[]): Promise<void> {
  const page = await browser.newPage({ deviceScaleFactor: 1 });
  const images = screens.map((screen) => `<img src="data:image/png;base64,${screen.toString('base64')}">`);
  await page.setContent(`
    <style>
      main { display: flex; gap: 20px; width: max-content; padding: 20px; background: #F2F1EB }
      img { border: 1px solid #CAD3CA; border-radius: 20px }
    </style>
    <main>${images.join('')}</main>`);
  await page.locator('main').screenshot({ path: join(ROOT, `docs/screenshots/${name}.png`) });
  await page.close();
}

async function takeStrips(page: Page): Promise<Record<string, Buffer[]>> {
  const button = (name: RegExp): Locator => page.getByRole('button', { name });
  const tab = (name: RegExp): Locator => page.getByRole('tab', { name });
  const shown = (text: string): Locator => page.getByText(text).filter({ visible: true }).first();
  async function shoot(ready: Locator): Promise<Buffer> {
    await ready.waitFor();
    await page.waitForTimeout(SETTLE_MS);
    return page.screenshot();
  }

  // The demo's H₂S is critical within a minute, and its trip is already under way.
  await button(/^Acknowledge Hydrogen.* 3/).waitFor({ timeout: 2 * MINUTE });
  const dismiss = button(/^Dismiss/);
  do {
    await dismiss.click();
    await page.waitForTimeout(SETTLE_MS);
  } while (await dismiss.isVisible());
  const plants = await shoot(shown('Needs attention'));
  await button(/^Show map/).click();
  const map = await shoot(button(/^Zoom in/));
  await button(/^Show list/).click();

  await button(/^Alder Farm/).click();
  const live = await shoot(shown('Above alarm limit'));
  await tab(/^Dashboard/).click();
  const dashboard = await shoot(shown('Conversion efficiency'));
  await tab(/^History/).click();
  await page.getByRole('radio', { name: '7 d' }).click();
  await button(/^Compare plants/).click();
  await page.getByRole('checkbox', { name: /^Mill Brook/ }).click();
  await button(/^Done/).click();
  const history = await shoot(shown('Time in range'));

  await tab(/^Live/).click();
  await button(/^Mute alerts/).click();
  await button(/^What/).click();
  await page.getByRole('radio', { name: /^Hydrogen/ }).click();
  await page.getByRole('radio', { name: '4 h' }).click();
  await page.getByLabel('Reason').fill('Changing the carbon filter');
  const muting = await shoot(shown('Mute for 4 h'));
  await button(/^Cancel/).click();
  await button(/^Back/).click();
  await button(/^Mill Brook/).click();
  const muted = await shoot(shown('Whole plant muted'));

  await tab(/^Alerts/).click();
  const inbox = await shoot(button(/^Acknowledge all/));
  await page
    .getByRole('article', { name: /alerts at North Quay/ })
    .getByRole('button')
    .first()
    .click();
  const trip = await shoot(shown('Oldest first'));
  await button(/^Pressure/).click();
  const alert = await shoot(page.getByRole('img', { name: /^Chart of/ }));
  await button(/^Back/).click();
  await page.context().setOffline(true);
  await shown('You are offline').waitFor({ timeout: MINUTE });
  await page.getByLabel('Note (optional)').fill('Restarting the compressor');
  await button(/^Acknowledge all \d+$/).click();
  await shown('Waiting to send').waitFor();
  await button(/^Back/).click();
  const waiting = await shoot(shown('Waiting to send'));

  return {
    overview: [plants, live, alert, dashboard],
    acknowledging: [inbox, trip, waiting],
    muting: [muting, muted],
    comparing: [history, map],
  };
}

const url = await startDemo();
const browser = await chromium.launch(chromiumOptions());
const page = await browser.newPage({ viewport: PHONE, locale: 'en-GB', timezoneId: TIME_ZONE });
await signInAt(page, url, { email: 'operator@example.com', password: DEMO_PASSWORD });
for (const [name, screens] of Object.entries(await takeStrips(page))) await saveStrip(browser, name, screens);
await browser.close();
process.exit();
