import { setTimeout as sleep } from 'node:timers/promises';
import { WebSocket } from 'ws';

/** Polls until `probe` gives something. */
export async function until(probe, timeoutMs = 15_000) {
  for (const end = Date.now() + timeoutMs; Date.now() < end; await sleep(10)) {
    const found = await probe();
    if (found) return found;
  }
  throw new Error(`Never happened: ${probe}`);
}

export async function subscribe(member, plantIds, valuesFor = undefined) {
  const socket = new WebSocket(`${member.server.url.replace('http', 'ws')}/live`, ['bearer', member.token]);
  const live = {
    socket,
    messages: [],
    closed: new Promise((resolve) => socket.on('close', resolve)),
    next: (matches) => until(() => live.messages.find(matches)),
    /** Everything of a type that the server has sent so far. The round trip makes sure that it has arrived. */
    async received(type) {
      await new Promise((resolve) => socket.once('pong', resolve).ping());
      return live.messages.filter((message) => message.type === type);
    },
  };
  socket.on('open', () => socket.send(JSON.stringify({ type: 'subscribe', plantIds, valuesFor })));
  socket.on('message', (data) => live.messages.push(JSON.parse(String(data))));
  await live.next(({ type }) => type === 'subscribed');
  return live;
}
