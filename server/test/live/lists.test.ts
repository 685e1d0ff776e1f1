import { once } from 'node:events';
import { expect, it } from 'vitest';
import { WebSocket } from 'ws';
import { newOrganisation, newPlant, sharedServer, subscribe, until } from '../support';

const server = sharedServer();

async function subscribeToLists({ token }, plant, perMessageDeflate) {
  const socket = new WebSocket(`${server().url.replace('http', 'ws')}/live`, ['bearer', token], { perMessageDeflate });
  const frames = [];
  socket.on('message', (data) => frames.push(JSON.parse(String(data))));
  socket.on('open', () => socket.send(JSON.stringify({ type: 'subscribe', plantIds: [plant.id], lists: true })));
  const [{ socket: connection }] = await once(socket, 'upgrade');
  await until(() => frames.some(({ type }) => type === 'subscribed'));
  return async () => {
    socket.ping();
    await once(socket, 'pong');
    return { lists: frames.filter(Array.isArray), bytes: connection.bytesRead };
  };
}

it.each([
  ['compressed', true, 0, 0.2],
  ['plain, to a client that cannot unpack', false, 1, 1.1],
  ['plain, to a client with a small window', { serverMaxWindowBits: 9 }, 1, 1.1],
])('sends a trip in a few lists, %s, with the messages that others get singly', async (_, deflate, least, most) => {
  const admin = await newOrganisation(server());
  const plant = await newPlant(admin, { name: 'Süd 沼气 🌱' });
  const tags = Array.from({ length: 30 }, (_, index) => `T${index}`);
  for (const tag of tags) await plant.parameter(tag, { alarmMin: 90, rangeAlerts: true });
  const [single, heard] = [await subscribe(admin, [plant.id]), await subscribeToLists(admin, plant, deflate)];

  await plant.send({ T0: 97 }, server().now() - 1);
  await plant.send(Object.fromEntries(tags.map((tag) => [tag, 80])));

  const { lists, bytes } = await heard();
  expect(await single.received('alert')).toHaveLength(60);
  expect(lists.flat()).toEqual(single.messages.filter(({ plantId }) => plantId));
  expect(lists).toHaveLength(4);
  const share = bytes / Buffer.byteLength(JSON.stringify(lists));
  expect(share).toBeGreaterThan(least);
  expect(share).toBeLessThan(most);
});
