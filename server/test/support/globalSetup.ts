import { bundleServer } from '../../../scripts/bundleServer.js';
import { startPostgresCluster } from '../../../scripts/postgresCluster.js';
import { ENGINE } from './storage';

export default async function setUp() {
  // Worker threads, and the tests that kill a real process, run from the bundle.
  await bundleServer();
  if (ENGINE === 'sqlite') return undefined;
  const cluster = await startPostgresCluster({ fsync: false });
  process.env.TEST_CLUSTER_URL = cluster.url;
  return cluster.stop;
}
