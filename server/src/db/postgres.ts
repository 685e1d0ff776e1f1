import { Socket } from 'node:net';
import { SECOND } from '@biogas/core';
import { Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { Writer } from './database';
import { DatabaseInUse } from './faults';
import { migrate } from './migrate';
import type { Queries } from './tables';

// Every bigint here is a time in milliseconds or a count, which a number holds exactly.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);

const READ_SILENCE_MS = 30 * SECOND;
const WRITE_SILENCE_MS = 10 * SECOND;
const KEEP_ALIVE_MS = SECOND;
// "biogas" in ASCII. Advisory locks belong to one database, so others in the cluster are not affected.
const ACTIVE_SERVER_LOCK = 0x62696f676173;

// The time-outs make PostgreSQL free the lock of a server that has frozen or dropped off the network.
const WRITER_SETTINGS = `
  set idle_session_timeout = '8s';
  set idle_in_transaction_session_timeout = '8s';
  set tcp_user_timeout = '8s';
  select set_config('synchronous_commit', 'on', false) where current_setting('synchronous_commit') = 'off'`;

/** A network that drops packets reports nothing for many minutes, so silence ends the connection. */
function socketThatGivesUp(afterMs: number): Socket {
  const socket = new Socket();
  return socket.setTimeout(afterMs, () => socket.destroy(new Error('PostgreSQL did not answer')));
}

function newPool(options: pg.PoolConfig): pg.Pool {
  const pool = new pg.Pool({ application_name: 'biogas-monitor', ...options });
  // The query that meets a broken connection reports it. Unheard, these events would end the process.
  pool.on('error', () => {}).on('connect', (client) => client.on('error', () => {}));
  return pool;
}

const queriesOn = (pool: pg.Pool): Queries => new Kysely({ dialect: new PostgresDialect({ pool }) });

export function connectPostgres(connectionString: string, connections: number): Queries {
  return queriesOn(newPool({ connectionString, max: connections, stream: () => socketThatGivesUp(READ_SILENCE_MS) }));
}

/**
 * Becomes the database's one writer. The connection that writes is the one that holds the lock, and it is
 * never replaced, so nothing can be written once the lock has gone.
 */
export async function claimPostgres(connectionString: string): Promise<Writer> {
  let socket: Socket | undefined;
  let hasConnected = false;
  const pool = newPool({
    connectionString,
    max: 1,
    idleTimeoutMillis: 0,
    stream: () => (socket = socketThatGivesUp(WRITE_SILENCE_MS)),
    async onConnect(client) {
      if (hasConnected) throw new Error('This server has lost its lock on the database');
      hasConnected = true;
      await client.query(WRITER_SETTINGS);
      const { rows } = await client.query('select pg_try_advisory_lock($1) as taken', [ACTIVE_SERVER_LOCK]);
      if (!rows[0].taken) throw new DatabaseInUse('Another server is active on this PostgreSQL database.');
    },
  });
  const lost = new Promise<void>((resolve) => pool.once('connect', (client) => client.once('end', resolve)));
  const queries = queriesOn(pool);
  try {
    await pool.query('select 1');
    // A migration may rightly take long.
    socket?.setTimeout(0);
    await migrate(queries, 'postgres');
    socket?.setTimeout(WRITE_SILENCE_MS);
  } catch (error) {
    await pool.end();
    throw error;
  }
  const keepAlive = setInterval(() => pool.idleCount > 0 && pool.query('select 1').catch(() => {}), KEEP_ALIVE_MS);
  return {
    queries,
    lost,
    async release() {
      clearInterval(keepAlive);
      await queries.destroy();
      await lost;
    },
  };
}
