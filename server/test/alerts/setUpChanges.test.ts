import { MINUTE } from '@biogas/core';
import { describe, expect, it } from 'vitest';
import { night } from './night';
import { PRESSURE } from './pressure';

// Changes of set-up while something is wrong, judged by what reaches the phone.

describe('a value that is inside its limit, but within the deadband,', () => {
  it('opens nothing when its rule is raised to critical', async () => {
    const { admin, plant, pressure, post, woken } = await night({ fields: { rangeAlerts: false, deadband: 0.5 } });
    const rule = await plant.rule(pressure, { low: 12 });
    for (const value of [11.9, 12.3]) await post(value);
    await admin.patch(`/rules/${rule.id}`, { severity: 'critical' });
    await post(12.3);
    expect(woken()).toEqual([]);
    await post(11.9);
    expect(woken()).toHaveLength(1);
  });

  it('makes no news of the warning that a critical alert covered, until it is amber again', async () => {
    const { post, told } = await night({ fields: { deadband: 0.5 } });
    await post(0.5);
    for (const minutes of [1, 4, 4]) await post(12.3, minutes * MINUTE);
    expect(told()).toEqual([expect.stringMatching(/^Critical/)]);
    await post(11.9);
    expect(told().at(-1)).toMatch(/^Warning/);
  });
});

it('a silent sensor wakes someone once its rule is raised to critical', async () => {
  const { admin, plant, post, woken } = await night();
  const rule = await plant.rule(await plant.parameter('Q'));
  await post({ P: 14, Q: 97 });
  for (const minutes of [20, 15]) await post(14, minutes * MINUTE);
  await admin.patch(`/rules/${rule.id}`, { severity: 'critical' });
  await post(14);
  const alerts = (await plant.alerts()).map(({ kind, severity, resolution }) => `${kind} ${severity} ${resolution}`);
  expect(alerts.sort()).toEqual(['sensor_silent critical null', 'sensor_silent warning rule_changed']);
  expect(woken()).toHaveLength(1);
});

it.each([
  ['data_loss', {}],
  ['sensor_silent', { Q: 14 }],
])('a new tag that sends only bad readings raises %s', async (kind, others) => {
  const { admin, plant, pressure, post } = await night();
  await plant.parameter('Q', PRESSURE);
  await post({ P: 14, ...others });
  await admin.patch(`/parameters/${pressure.id}`, { tag: 'P2' });
  for (const minutes of [1, 19, 11]) await post({ P2: null, ...others }, minutes * MINUTE);
  expect(await plant.alerts()).toMatchObject([{ kind, state: 'open' }]);
});

it.each([
  [5, []],
  [0, [{ resolution: 'rule_changed' }]],
])('a value that a mended kind shows to be impossible keeps no alert (delay %d)', async (delayMin, log) => {
  const { admin, plant, post } = await night();
  const methane = await plant.parameter('Q');
  await plant.rule(methane, { severity: 'critical', delayMin });
  for (const Q of [97, -32768]) await post({ P: 14, Q });
  await admin.patch(`/parameters/${methane.id}`, { kind: 'ch4' });
  await post({ P: 14, Q: -32768 }, 6 * MINUTE);
  expect(await plant.alerts()).toMatchObject(log);
});
