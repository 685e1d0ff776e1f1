import { setTimeout as sleep } from 'node:timers/promises';
import { DAY, floorTo, HOUR, MINUTE } from '@biogas/core';
import { expect, onTestFinished } from 'vitest';
import { iso, newWatchedPlant } from '../support';

const MESSAGES_PER_REQUEST = 10;
const EXCURSION_EVERY = 200;

/** In range, but for three readings in every two hundred. Quarters add up exactly. */
const valueAt = (index) => (index % EXCURSION_EVERY < 3 ? 90 : 97) + (index % 7) / 4;

/** A plant whose gateway works through a backlog of a reading a minute, and resends whatever gets no 200. */
export async function startGateway(admin) {
  const { plant, ch4 } = await newWatchedPlant(admin);
  const from = floorTo(admin.server.now() - 300 * DAY, HOUR);
  const tsAt = (index) => from + index * MINUTE;
  let stopping = false;
  let abandoned = false;
  onTestFinished(() => void (stopping = abandoned = true));

  const gateway = {
    plant,
    acknowledged: 0,
    /** Returns once its last request has been acknowledged. */
    async stop() {
      stopping = true;
      await sending;
    },
    /** Checks that `api` holds the first `count` readings, and one alert for each excursion among them. */
    async expectStored(api, count = gateway.acknowledged) {
      const values = Array.from({ length: count }, (_, index) => valueAt(index));
      expect(await gateway.statistics(api)).toMatchObject({
        count,
        min: values.reduce((a, b) => Math.min(a, b)),
        max: values.reduce((a, b) => Math.max(a, b)),
        mean: expect.closeTo(values.reduce((a, b) => a + b) / count, 9),
      });
      const { items } = await api.get(`/alerts?plantId=${plant.id}&limit=500`);
      const starts = values.flatMap((_, index) => (index % EXCURSION_EVERY === 0 ? [iso(tsAt(index))] : []));
      expect(items.map(({ startedAt }) => startedAt).reverse()).toEqual(starts);
    },
    async statistics(api) {
      const span = `from=${iso(from)}&to=${iso(from + 299 * DAY)}`;
      return (await api.get(`${plant.base}/readings?parameterId=${ch4.id}&${span}`)).stats;
    },
  };

  async function deliver(messages) {
    for (; !abandoned; await sleep(20)) {
      const answer = await plant.collector.try('POST', '/ingest', messages).catch(() => undefined);
      if (answer?.status !== 200) continue;
      // A request whose answer was lost has been stored whole, or not at all.
      expect([answer.body.accepted, answer.body.duplicates].sort()).toEqual([0, MESSAGES_PER_REQUEST]);
      gateway.acknowledged += MESSAGES_PER_REQUEST;
      return;
    }
  }

  const sending = (async () => {
    while (!stopping) {
      const indexes = Array.from({ length: MESSAGES_PER_REQUEST }, (_, offset) => gateway.acknowledged + offset);
      await deliver(indexes.map((index) => plant.message(tsAt(index), { CH4: valueAt(index) })));
      // Keeps the backlog within a page of alerts, however fast the machine is.
      await sleep(2);
    }
  })();
  return gateway;
}
