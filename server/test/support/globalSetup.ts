import { bundleServer } from '../../../scripts/bundleServer.js';

// Worker threads, and the tests that kill a real process, run from the bundle.
export const setup = bundleServer;
