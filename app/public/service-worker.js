// Keeps the web app's own files, so that a reload opens it with no network. It never touches the API.
const CACHE = 'app-files';
const HOME = self.registration.scope;
const PATIENCE_MS = 4000;

/** Stores the current build whole before letting go of the one before, then the files that a page has used. */
async function keep(usedFiles) {
  const cache = await caches.open(CACHE);
  const page = await fetch(HOME);
  const html = await page.clone().text();
  const linked = [...html.matchAll(/(?:src|href)="([^"]+)"/g)]
    .map(([, path]) => new URL(path, HOME).href)
    .filter((url) => url.startsWith(HOME));
  if (!page.ok || linked.length === 0) return;

  if (html !== (await (await cache.match(HOME))?.text())) {
    await cache.addAll([...new Set(linked)]);
    await cache.put(HOME, page);
    const outdated = (await cache.keys()).filter(({ url }) => url !== HOME && !linked.includes(url));
    await Promise.all(outdated.map((request) => cache.delete(request)));
  }
  await Promise.all(usedFiles.map(async (url) => (await cache.match(url)) ?? cache.add(url)));
}

/** The server's page wins when it comes in time, so that an upgrade shows at the next reload. */
async function openPage(request) {
  const kept = await caches.match(HOME, { ignoreVary: true });
  if (!kept) return fetch(request);
  const fresh = fetch(request).then(
    (page) => (page.status < 500 ? page : kept),
    () => kept,
  );
  return Promise.race([fresh, new Promise((resolve) => setTimeout(resolve, PATIENCE_MS, kept))]);
}

/** These files are named by their content, so a kept one is never out of date. */
async function openFile(request) {
  return (await caches.match(request, { ignoreVary: true })) ?? fetch(request);
}

self.addEventListener('install', () => self.skipWaiting());

// One at a time, so that clearing out an old build cannot remove what a later message has just stored.
let keeping = Promise.resolve();
self.addEventListener('message', (event) => {
  // With no network there is nothing new to keep.
  keeping = keeping.then(() => keep(event.data)).catch(() => {});
  event.waitUntil(keeping);
});

self.addEventListener('fetch', (event) => {
  const { request } = event;
  if (request.method !== 'GET' || !request.url.startsWith(HOME)) return;
  event.respondWith(request.mode === 'navigate' ? openPage(request) : openFile(request));
});
