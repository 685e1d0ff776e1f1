import { MINUTE, SECOND } from '@biogas/core';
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
import { button, expect, signIn } from './support/fixtures';

async function acknowledgeWithNote(page, note) {
  await button(page, /^With note/).click();
  await page.getByLabel('Note (optional)').fill(note);
  await button(page, 'Acknowledge').click();
}

async function acknowledgements({ admin, plant }) {
  const [{ id }] = await plant.alerts();
  return (await admin.get(`/alerts/${id}`)).timeline.filter(({ type }) => type === 'acknowledged');
}

test('check 10: with no network, a viewed plant opens on its cached dashboard, and Generate is disabled', async ({
  page,
  network,
}) => {
  await plantCard(page).click();
  await page.getByRole('tab', { name: 'Dashboard' }).click();
  await expect(page.getByText('98.8')).toBeVisible();
  await appFilesKept(page);

  network.cut();
  await page.goto(`${network.url}/app/`);
  await expect(offlineBanner(page)).toBeVisible();
  await plantCard(page).click();
  await expect(methaneRow(page)).toHaveAccessibleName(/97\s%, Last read/);
  await page.getByRole('tab', { name: 'Dashboard' }).click();
  await expect(page.getByText('98.8')).toBeVisible();

  await page.clock.fastForward(6 * MINUTE);
  await page.getByRole('tab', { name: 'Live' }).click();
  await expect(methaneRow(page)).toHaveAccessibleName(/97\s%, .*6 min/);
  await expect(page.getByText('This plant is not reporting')).toBeHidden();

  await openTab(page, 'Reports');
  await expect(button(page, 'Generate')).toBeDisabled();
  await reconnect(page, network);
  await expect(button(page, 'Generate')).toBeEnabled();
});

test('an acknowledgement made offline survives a reload, and a colleague sees it once', async ({
  page,
  browser,
  network,
  site,
}) => {
  await site.plant.send({ CH4: 95.5 });
  await expect(alertCard(page)).toBeVisible();
  const colleague = await browser.newPage();
  await signIn(colleague, site.admin);
  await alertCard(colleague)
    .getByText(/^Methane below/)
    .click();
  await appFilesKept(page);

  network.cut();
  await expect(offlineBanner(page)).toBeVisible();
  await acknowledgeWithNote(page, 'Membrane check');
  await expect(page.getByText('Waiting to send').last()).toBeVisible();
  await page.reload();
  await expect(page.getByText('Waiting to send').last()).toBeVisible();
  await expect(page.getByText('Acknowledged', { exact: true })).toHaveCount(0);
  expect(await acknowledgements(site)).toEqual([]);

  await reconnect(page, network);
  await expect(page.getByText('Waiting to send')).toHaveCount(0);
  await expect(colleague.getByText('Membrane check').last()).toBeVisible();
  expect(await acknowledgements(site)).toMatchObject([{ byName: 'Otto Operator', note: 'Membrane check' }]);
  await colleague.close();
});

test('a trip is one card and one tap, online and offline', async ({ page, network, site }) => {
  const { plant, admin } = site;
  const tags = ['Pressure', 'Flow', 'Purity'];
  for (const tag of tags) await plant.parameter(tag, { name: tag, alarmMin: 90, rangeAlerts: true });
  const trip = async (from) => {
    await plant.send({ Pressure: 80 }, from);
    await plant.send({ Flow: 95, Purity: 70 }, from + SECOND);
  };
  const card = page.getByRole('article');

  await trip(admin.server.now());
  await expect(card).toHaveCount(1);
  await expect(card).toContainText(/^2 critical1 warning.*Pressure below 90.*First critical, \d\d:\d\d:\d\d/);
  await button(page, 'Acknowledge all 3 new alerts').click();
  await expect(page.getByText('3 acknowledged, still out of range')).toBeVisible();
  const first = await plant.alerts();
  expect(first.map(({ ackByName }) => ackByName)).toEqual(Array(5).fill('Otto Operator'));

  for (const { id } of first) await admin.post(`/alerts/${id}/resolve`, {});
  await trip(admin.server.now() + 2 * SECOND);
  await expect(card).toContainText('Acknowledge all 3');
  network.cut();
  await expect(offlineBanner(page)).toBeVisible();
  await plant.send({ CH4: 95.5 });
  await button(page, 'Acknowledge all 3 at Northfield').click();
  await expect(page.getByText('1 acknowledgement to send')).toBeVisible();
  await reconnect(page, network);
  const stillOpen = async () => (await plant.alerts()).filter(({ state }) => state === 'open');
  await expect.poll(stillOpen).toMatchObject([{ parameterName: 'Methane' }]);
});

test('an acknowledgement whose reply was lost is sent again and counts once', async ({ page, network, site }) => {
  await site.plant.send({ CH4: 95.5 });
  network.loseReplies(/acknowledge$/);
  await acknowledgeWithNote(page, 'Membrane check');
  await expect.poll(() => acknowledgements(site)).toHaveLength(1);

  network.restore();
  const resent = page.waitForResponse(/acknowledge$/);
  await page.reload();
  expect((await resent).status()).toBe(200);
  await expect(page.getByText('Waiting to send')).toHaveCount(0);
  expect(await acknowledgements(site)).toHaveLength(1);
});

test('when a colleague was first, the sender is told who', async ({ page, network, site }) => {
  await site.plant.send({ CH4: 95.5 });
  await expect(alertCard(page)).toBeVisible();
  network.cut();
  await alertCard(page)
    .getByRole('button', { name: /^Acknowledge/ })
    .click();
  await expect(alertCard(page)).toContainText('Waiting to send');
  const [{ id }] = await site.plant.alerts();
  await site.admin.post(`/alerts/${id}/acknowledge`, {});

  await reconnect(page, network);
  await expect(page.getByText(/^Ada Admin acknowledged .* first/)).toBeVisible();
});

test(
  'a link that silently drops traffic shows the banner within 45 s, then reconnects',
  { tag: '@appOnly' },
  async ({ page, network, site }) => {
    await plantCard(page).click();
    await expect(methaneRow(page)).toHaveAccessibleName(/97\s%/);
    network.dropSilently();
    await site.plant.send({ CH4: 98.2 });

    await page.clock.fastForward(35 * SECOND);
    await expect(offlineBanner(page)).toBeVisible();
    await expect(page.getByText('Reconnecting…')).toBeVisible();
    await expect(methaneRow(page)).toHaveAccessibleName(/97\s%/);

    await reconnect(page, network);
    await expect(methaneRow(page)).toHaveAccessibleName(/98.2\s%/);
  },
);

test('an alert that opened while the socket was down is announced and sounded', async ({ page, network, site }) => {
  const hasSounded = await listen(page);
  await plantCard(page).click();
  network.cut();
  await expect(offlineBanner(page)).toBeVisible();
  await site.plant.send({ CH4: 95.5 });

  await reconnect(page, network);
  await expect(button(page, /^New warning alert at Northfield: Methane below 96/)).toBeVisible();
  await expect(methaneRow(page)).toHaveAccessibleName(/95.5\s%/);
  expect(await hasSounded()).toBe(true);
  await openTab(page, 'Alerts');
  await expect(alertCard(page)).toBeVisible();
});

test(
  'a page that has been offline for two minutes sounds until it is silenced',
  { tag: '@appOnly' },
  async ({ page, network }) => {
    const hasSounded = await listen(page);
    network.cut();
    await expect(offlineBanner(page)).toBeVisible();
    await page.clock.fastForward(MINUTE);
    expect(await hasSounded()).toBe(false);
    await page.clock.fastForward(MINUTE);
    await button(page, 'Silence').click();
    expect(await hasSounded()).toBe(true);
    await page.clock.fastForward(5 * MINUTE);
    expect(await hasSounded()).toBe(false);
    await expect(offlineBanner(page)).toBeVisible();
  },
);

test('a page whose session is ended from elsewhere sounds, and says so', async ({ page, site }) => {
  const hasSounded = await listen(page);
  await site.operator.post('/me/password', { currentPassword: site.operator.password, password: 'another password' });
  await expect(page.getByText(/^You were signed out/)).toBeVisible();
  expect(await hasSounded()).toBe(true);
  await button(page, 'Silence').click();
  await expect(button(page, 'Sign in')).toBeVisible();
});

// The browser itself times a call, so these 15 s cannot be skipped.
test('a slow call shows a spinner, then Retry', { tag: '@appOnly' }, async ({ page, network }) => {
  network.stall(/^GET .*\/parameters$/);
  await plantCard(page).click();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await expect(page.getByText('The server took too long to answer.')).toBeVisible({ timeout: 40 * SECOND });
  await expect(offlineBanner(page)).toBeHidden();

  network.restore();
  await button(page, 'Retry').click();
  await expect(methaneRow(page)).toHaveAccessibleName(/97\s%/);
});
