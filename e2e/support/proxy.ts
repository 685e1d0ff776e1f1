import { once } from 'node:events';
import { connect, createServer, type Socket } from 'node:net';

/** A TCP proxy on loopback that puts a bad network between the browser and a test's own server. */
export async function startProxy(serverUrl: string) {
  const sockets = new Set<Socket>();
  /** Connections that have lost bytes. As on a real link, they never work again and nobody is told. */
  const dead = new WeakSet<Socket>();
  let link: 'up' | 'cut' | 'silent' = 'up';
  let stalled: RegExp | null = null;
  let muted: RegExp | null = null;

  function join(browser: Socket) {
    const server = connect(Number(new URL(serverUrl).port), '127.0.0.1');
    let losesReply = false;
    for (const socket of [browser, server]) {
      sockets.add(socket);
      socket.on('error', () => socket.destroy());
      socket.on('close', () => sockets.delete(socket));
    }
    browser.on('close', () => server.destroy());
    server.on('close', () => dead.has(browser) || browser.end());
    browser.on('data', (bytes) => {
      const request = /^[A-Z]+ \S+(?= HTTP)/.exec(bytes.toString('latin1'))?.[0] ?? '';
      if (muted?.test(request)) losesReply = true;
      if (link === 'silent' || stalled?.test(request)) dead.add(browser);
      if (!dead.has(browser)) server.write(bytes);
    });
    server.on('data', (bytes) => {
      if (link === 'silent' || losesReply) dead.add(browser);
      if (!dead.has(browser)) browser.write(bytes);
    });
  }

  const proxy = createServer((browser) => (link === 'cut' ? browser.resetAndDestroy() : join(browser)));
  await once(proxy.listen(0, '127.0.0.1'), 'listening');

  function cut() {
    link = 'cut';
    sockets.forEach((socket) => socket.destroy());
  }

  return {
    url: `http://127.0.0.1:${proxy.address().port}`,
    /** Closes every connection and refuses new ones. */
    cut,
    /** Swallows all traffic and closes nothing. */
    dropSilently: () => void (link = 'silent'),
    /** Keeps requests such as `GET /plants` from ever reaching the server. */
    stall: (requests: RegExp) => void (stalled = requests),
    /** Lets such requests reach the server, and loses their answers. */
    loseReplies: (requests: RegExp) => void (muted = requests),
    restore() {
      link = 'up';
      stalled = muted = null;
    },
    async stop() {
      cut();
      await once(proxy.close(), 'close');
    },
  };
}
