import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';

/** Files named `*.sqlite.test.ts` or `*.postgres.test.ts` run on that engine alone. */
export const ENGINE = process.env.TEST_ENGINE === 'postgres' ? 'postgres' : 'sqlite';

export async function runOnPostgres(url, statement) {
  const connection = new pg.Client(url);
  await connection.connect();
  return connection.query(statement).finally(() => connection.end());
}

/** The settings for an empty database. */
export async function newStorage(engine = ENGINE) {
  const DATA_DIR = mkdtempSync(join(tmpdir(), 'biogas-test-'));
  const cluster = engine === 'postgres' ? process.env.TEST_CLUSTER_URL : undefined;
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  if (cluster) await runOnPostgres(cluster, `create database ${name}`);
  return {
    settings: { DATA_DIR, DATABASE_URL: cluster && new URL(name, cluster).href },
    async remove() {
      rmSync(DATA_DIR, { recursive: true, force: true });
      if (cluster) await runOnPostgres(cluster, `drop database ${name} with (force)`);
    },
  };
}
