import type { PushDevice } from './pushTypes';

const NO_PUSH = 'Browsers get no push. While this page is open, it shows and sounds new alerts.';

const refuse = (): Promise<never> => Promise.reject(new Error(NO_PUSH));

export const pushDevice: PushDevice = {
  checkAbility: async () => ({ state: 'unavailable', reason: NO_PUSH }),
  openSettings: refuse,
  fetchToken: refuse,
  listen: () => () => undefined,
  listTray: async () => [],
  clearTray: async () => undefined,
};
