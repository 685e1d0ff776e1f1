import { MINUTE } from '@biogas/core';
import { expect, it, onTestFinished, vi } from 'vitest';
import { runDemo } from '../src/demo/runDemo';
import { SIMULATED_PLANTS, simulateValues } from '../src/demo/simulatedPlants';
import { client, until } from './support';

it('serves three simulated plants to the accounts that it prints', async () => {
  const printed = vi.spyOn(console, 'log').mockImplementation(() => {});
  onTestFinished(() => printed.mockRestore());
  const demo = await runDemo({ PORT: '0', DATABASE_URL: 'postgres://127.0.0.1:1/never-touched' });
  onTestFinished(() => demo.stop());

  const accounts = [...printed.mock.calls.join('\n').matchAll(/(\w+) +(\S+@\S+) +password (\S+)/g)];
  expect(accounts.map(([, role]) => role)).toEqual(['admin', 'operator', 'viewer']);
  let member;
  for (const [, role, email, password] of accounts) {
    const { token } = await client(demo).post('/auth/sign-in', { email, password });
    member = client(demo, { authorization: `Bearer ${token}` });
    expect((await member.get('/me')).member.role).toBe(role);
    expect(await member.get('/plants')).toMatchObject(
      Array(3).fill({ status: 'online', name: expect.stringContaining('simulated') }),
    );
  }

  const alertsOf = async (name) => {
    const plant = (await member.get('/plants')).find((one) => one.name.startsWith(name));
    const { items } = await member.get(`/alerts?plantId=${plant.id}&state=open`);
    return items.filter(({ coveredBy }) => !coveredBy);
  };
  await until(async () => (await alertsOf('North Quay')).filter(({ needsAttention }) => needsAttention).length >= 6);
  expect(await alertsOf('Mill Brook')).toMatchObject([{ muted: true, needsAttention: false }]);
});

it('has a gas detector go off on the plant that is muted', () => {
  const muted = SIMULATED_PLANTS.find(({ service }) => service);
  expect(simulateValues(muted, 0).GD301).toBeLessThan(10);
  expect(simulateValues(muted, 4 * MINUTE).GD301).toBeGreaterThan(20);
});

it('has H2S pass its alarm limit within the first minute', () => {
  expect(simulateValues(SIMULATED_PLANTS[0], 0).AT104_H2S).toBeLessThan(2);
  expect(simulateValues(SIMULATED_PLANTS[0], 55_000).AT104_H2S).toBeGreaterThan(3);
});
