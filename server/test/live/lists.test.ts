import { once } from 'node:events';
import { constants, deflateRawSync } from 'node:zlib';
import { expect, it, onTestFinished, vi } from 'vitest';
import { Sender, WebSocket } from 'ws';
import { newOrganisation, newPlant, sharedServer, subscribe, until } from '../support';

const server = sharedServer();

const open = ({ token }, options = {}) =>
  new WebSocket(`${server().url.replace('http', 'ws')}/live`, ['bearer', token], options);

async function subscribeToLists(member, plant, options) {
  const socket = open(member, options);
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
  ['compressed', {}, 0, 0.2],
  ['plain, to a client that cannot unpack', { perMessageDeflate: false }, 1, 1.1],
  ['plain, to a client with a small window', { perMessageDeflate: { serverMaxWindowBits: 9 } }, 1, 1.1],
  [
    'plain, through a proxy that blanks the offer',
    { perMessageDeflate: false, headers: { 'sec-websocket-extensions': '' } },
    1,
    1.1,
  ],
])('sends a trip in a few lists, %s, with the messages that others get singly', async (_, options, least, most) => {
  const admin = await newOrganisation(server());
  const plant = await newPlant(admin, { name: 'Süd 沼气 🌱' });
  const tags = Array.from({ length: 30 }, (_, index) => `T${index}`);
  for (const tag of tags) await plant.parameter(tag, { alarmMin: 90, rangeAlerts: true });
  const [single, heard] = [await subscribe(admin, [plant.id]), await subscribeToLists(admin, plant, options)];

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

it('answers each of a flood of large subscriptions, and hangs up where compression brings them all at once', async () => {
  const admin = await newOrganisation(server());
  const text = JSON.stringify({ type: 'subscribe', plantIds: ['x'.repeat(60_000)] });
  const plain = open(admin, { perMessageDeflate: false });
  let answers = 0;
  plain.on('message', (data) => (answers += Number(String(data).includes('subscribed'))));
  await once(plain, 'open');
  for (let sent = 0; sent < 50; sent++) plain.send(text);
  await expect.poll(() => answers, { timeout: 15_000 }).toBe(50);

  const busy = vi.spyOn(server().services.hub, 'subscribe').mockReturnValue(new Promise(() => {}));
  onTestFinished(() => busy.mockRestore());
  const compressed = open(admin);
  const [[{ socket: connection }]] = await Promise.all([once(compressed, 'upgrade'), once(compressed, 'open')]);
  const packed = deflateRawSync(text, { finishFlush: constants.Z_SYNC_FLUSH }).subarray(0, -4);
  const frame = Sender.frame(packed, { fin: true, opcode: 1, rsv1: true, mask: true });
  connection.write(Buffer.concat(Array(50).fill(frame).flat()));
  await once(compressed, 'close');
  expect(busy).toHaveBeenCalledTimes(8);
});
