// In Chromium, NetInfo listens to an estimate of the link's speed in place of these events.
const EVENTS = ['online', 'offline'];

export function onNetworkChange(listener: () => void): () => void {
  EVENTS.forEach((event) => window.addEventListener(event, listener));
  return () => EVENTS.forEach((event) => window.removeEventListener(event, listener));
}
