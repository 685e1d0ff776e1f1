import { afterAll, beforeAll, onTestFinished } from 'vitest';
import { startTestServer } from './server';

export * from './builders';
export * from './client';
export * from './pushService';
export * from './server';
export * from './socket';
export * from './storage';

/** A server for the running test alone. */
export async function ownServer(options?) {
  const server = await startTestServer(options);
  onTestFinished(() => server.stop());
  return server;
}

/** One server for a whole file, for tests that each make their own organisation. Call the result to get it. */
export function sharedServer(options?) {
  let server;
  beforeAll(async () => void (server = await startTestServer(options)));
  afterAll(() => server.stop());
  return () => server;
}
