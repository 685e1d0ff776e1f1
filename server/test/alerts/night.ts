import { MINUTE, SECOND } from '@biogas/core';
import { onTestFinished } from 'vitest';
import { iso, ownServer, registerDevice, startPushService } from '../support';
import { pressurePlant } from './pressure';

/** `lead` is how far the gateway's clock is ahead of the server's. */
export async function night({ lead = 0, fields = {}, ...options } = {}) {
  const push = await startPushService();
  onTestFinished(() => push.stop());
  const server = await ownServer({ env: { PUSH_URL: push.url }, ...options });
  const scene = await pressurePlant(server, fields);
  const { admin, plant } = scene;
  await registerDevice(scene.operator);
  return {
    ...scene,
    server,
    push,
    told: () => push.sent.map(({ title }) => title),
    woken: () => push.sent.filter(({ title }) => /^Critical:/.test(title)).map(({ body }) => body),
    async post(values, ms = SECOND, skew = 0) {
      await server.advance(ms);
      await plant.send(typeof values === 'number' ? { P: values } : values, server.now() + lead + skew);
      await server.advance();
    },
    /** One value each `everyMs` after `from`. */
    async backlog(from, values, everyMs = MINUTE) {
      await plant.sendAll(values.map((P, step) => [from + lead + (step + 1) * everyMs, { P }]));
      await server.advance(2 * SECOND);
    },
    async setDelay(delayMin) {
      for (const { id } of await admin.get(`${plant.base}/rules`)) await admin.patch(`/rules/${id}`, { delayMin });
    },
    mute: (ms) => admin.post(`${plant.base}/mutes`, { until: iso(server.now() + ms), reason: 'Service' }),
  };
}

export const times = (count, value) => Array(count).fill(value);
