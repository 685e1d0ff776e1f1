import { test as base, expect } from '@playwright/test';
import { signInAt } from '../../scripts/signIn';
import { startTestServer } from '../../server/test/support/server';

export * from '../../server/test/support/builders';
export { client } from '../../server/test/support/client';
export { expect };

/** Each test has a real server of its own, and fails if a page throws or calls an outside host. */
export const test = base.extend({
  serverEnv: [{}, { option: true }],
  server: async ({ serverEnv }, use) => {
    const server = await startTestServer({ at: 'now', env: serverEnv });
    await use(server);
    await server.stop();
  },
  context: async ({ context }, use) => {
    const faults = [];
    context.on('weberror', (error) => faults.push(String(error.error())));
    context.on('request', (request) => {
      if (!/^(http:\/\/127\.0\.0\.1:|blob:|data:)/.test(request.url()))
        faults.push(`Outside request: ${request.url()}`);
    });
    await use(context);
    expect(faults).toEqual([]);
  },
});

/** `url` is where the browser finds the server, if that is through a proxy. */
export const signIn = (page, account, url = account.server.url) => signInAt(page, url, account);

export const button = (page, name) => page.getByRole('button', { name, exact: true });
