import { HOUR, MINUTE, SECOND } from '@biogas/core';
import {
  alertCard,
  appFilesKept,
  listen,
  methaneRow,
  offlineBanner,
  openTab,
  plantCard,
  reconnect,
  test,
} from './support/behindProxy';
import { button, client, expect } from './support/fixtures';

const shown = (page, text) => page.getByText(text).filter({ visible: true });

test(
  'values show their age from the moment of going offline, and until the app has caught up',
  { tag: '@appOnly' },
  async ({ page, network, site }) => {
    const hasSounded = await listen(page);
    await plantCard(page).click();
    await expect(methaneRow(page)).toHaveAccessibleName(/97\s%, In range/);
    network.cut();
    await expect(methaneRow(page)).toHaveAccessibleName(/97\s%, Last read \d+ s ago/);
    await expect(page.getByText('Online', { exact: true })).toHaveCount(0);

    await site.plant.send({ CH4: 95.5 });
    network.restore();
    network.stall(/^GET \/(plants|alerts)/);
    await page.waitForRequest(/\/alerts\?/);
    await page.clock.runFor(5 * SECOND);
    await expect(offlineBanner(page)).toBeVisible();
    await expect(methaneRow(page)).toHaveAccessibleName(/97\s%, Last read/);
    await page.clock.fastForward(2 * MINUTE);
    await expect(page.getByText('Alerts cannot reach you')).toBeVisible();
    expect(await hasSounded()).toBe(true);

    await reconnect(page, network);
    await expect(methaneRow(page)).toHaveAccessibleName(/95.5\s%, Below optimal/);
    await expect(button(page, /^New warning alert/)).toBeVisible();
  },
);

test('hours without signal: a plant is what it was, and an acknowledgement keeps the time of its tap', async ({
  page,
  server,
  network,
  site,
}) => {
  await server.advance(31 * MINUTE);
  await plantCard(page).click();
  await expect(page.getByText('This plant is not reporting')).toBeVisible();
  network.cut();
  const was = await page.getByText(/^This plant was offline at/).innerText();
  await button(page, 'Acknowledge the new alert').click();
  await expect(page.getByText('1 acknowledgement to send')).toBeVisible();
  const tappedAt = server.now();

  await server.advance(2 * HOUR);
  await page.clock.fastForward(2 * HOUR);
  await expect(page.getByText(/^This plant was offline at/)).toContainText(was.slice(-'00:00'.length));
  await expect(page.getByText('This plant is not reporting')).toBeHidden();

  await reconnect(page, network);
  await expect.poll(site.plant.alerts).toMatchObject([{ state: 'acknowledged' }]);
  const [{ id, ackAt, ackTappedAt }] = await site.plant.alerts();
  expect(Date.parse(ackAt) - tappedAt).toBeGreaterThanOrEqual(2 * HOUR);
  expect(Math.abs(Date.parse(ackTappedAt) - tappedAt)).toBeLessThan(MINUTE);
  await page.goto(`${network.url}/app/alerts/${id}`);
  await expect(page.getByText(/^Tapped at .*\d\d:\d\d, and sent later/)).toBeVisible();
});

test(
  'a screen that restarts while the server is down sounds, and a sign-out then is made once it is back',
  { tag: '@appOnly' },
  async ({ page, server, network }) => {
    const hasSounded = await listen(page);
    const { token } = await page.evaluate(() => JSON.parse(localStorage['biogas.credentials']));
    const status = async () => (await client(server, { authorization: `Bearer ${token}` }).try('GET', '/me')).status;
    await appFilesKept(page);
    network.cut();
    await page.reload();
    // This browser, unlike a control room's, needs a click before it plays sound.
    await offlineBanner(page).click();
    await page.clock.fastForward(2 * MINUTE);
    await button(page, 'Silence').click();
    expect(await hasSounded()).toBe(true);

    await openTab(page, 'Settings');
    const refused = page.waitForEvent('requestfailed', (request) => request.url().endsWith('/auth/sign-out'));
    await button(page, 'Sign out').click();
    await refused;
    expect(await status()).toBe(200);
    network.restore();
    await expect(async () => {
      await page.clock.fastForward(30 * SECOND);
      expect(await status()).toBe(401);
    }).toPass();
  },
);

test(
  'Sign-in mentions an acknowledgement that the end of a session left waiting',
  { tag: '@appOnly' },
  async ({ page, network, site }) => {
    await site.plant.send({ CH4: 95.5 });
    await expect(alertCard(page)).toBeVisible();
    network.cut();
    await button(page, 'Acknowledge the new alert').click();
    await site.operator.post('/me/password', { currentPassword: site.operator.password, password: 'another password' });
    await reconnect(page, network);
    await expect(page.getByText('1 acknowledgement is waiting to be sent')).toBeVisible();
  },
);

test('a backlog fills in the sparkline though it is under a minute old, and a chart that is open', async ({
  page,
  server,
  site,
}) => {
  await plantCard(page).click();
  await expect(methaneRow(page)).toBeVisible();
  const sparkline = () => methaneRow(page).locator('..').locator('svg').last().innerHTML();
  await expect.poll(sparkline).toContain('path');
  const before = await sparkline();
  await site.plant.send({ CH4: 99.5 }, server.now() - 40 * SECOND);
  await expect.poll(sparkline).not.toBe(before);

  await methaneRow(page).click();
  await expect(shown(page, '99.5').first()).toBeVisible();
  await site.plant.send({ CH4: 99.9 }, server.now() - 3 * HOUR);
  await expect(async () => {
    await page.clock.fastForward(10 * SECOND);
    await expect(shown(page, '99.9').first()).toBeVisible({ timeout: SECOND });
  }).toPass();
});
