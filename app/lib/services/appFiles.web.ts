/** Has the service worker keep each of the app's files that this page loads. Browsers allow it over HTTPS and on loopback. */
export async function keepAppFiles(): Promise<void> {
  if (__DEV__ || !('serviceWorker' in navigator)) return;
  await navigator.serviceWorker.register(`${process.env.EXPO_BASE_URL}/service-worker.js`);
  const registration = await navigator.serviceWorker.ready;
  new PerformanceObserver((entries) => {
    const files = entries.getEntries().flatMap(({ name }) => (name.startsWith(registration.scope) ? name : []));
    if (files.length > 0) registration.active?.postMessage(files);
  }).observe({ type: 'resource', buffered: true });
}
