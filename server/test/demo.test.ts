import { expect, it, onTestFinished, vi } from 'vitest';
import { runDemo } from '../src/demo/runDemo';
import { SIMULATED_PLANTS, simulateValues } from '../src/demo/simulatedPlants';
import { client } from './support';

it('serves three simulated plants to the accounts that it prints', async () => {
  const printed = vi.spyOn(console, 'log').mockImplementation(() => {});
  const demo = await runDemo({ PORT: '0', DATABASE_URL: 'postgres://127.0.0.1:1/never-touched' });
  onTestFinished(() => demo.stop());

  const accounts = [...printed.mock.calls.join('\n').matchAll(/(\w+) +(\S+@\S+) +password (\S+)/g)];
  expect(accounts.map(([, role]) => role)).toEqual(['admin', 'operator', 'viewer']);
  for (const [, role, email, password] of accounts) {
    const { token } = await client(demo).post('/auth/sign-in', { email, password });
    const member = client(demo, { authorization: `Bearer ${token}` });
    expect((await member.get('/me')).member.role).toBe(role);
    expect(await member.get('/plants')).toMatchObject(
      Array(3).fill({ status: 'online', name: expect.stringContaining('simulated') }),
    );
  }
});

it('has H2S pass its alarm limit within the first minute', () => {
  expect(simulateValues(SIMULATED_PLANTS[0], 0).AT104_H2S).toBeLessThan(2);
  expect(simulateValues(SIMULATED_PLANTS[0], 55_000).AT104_H2S).toBeGreaterThan(3);
});
