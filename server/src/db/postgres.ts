import { Socket } from 'node:net';
import { SECOND } from '@biogas/core';
import { Kysely, PostgresAdapter, PostgresDialect, PostgresIntrospector, PostgresQueryCompiler } from 'kysely';
import pg from 'pg';
import { BatchingDriver, type Link } from './batchingDriver';
import type { Writer } from './database';
import { DatabaseInUse } from './faults';
import { migrate } from './migrate';
import type { Queries } from './tables';

// Every bigint here is a time in milliseconds or a count, which a number holds exactly.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);

const READ_SILENCE_MS = 30 * SECOND;
const WRITE_SILENCE_MS = 10 * SECOND;
const KEEP_ALIVE_MS = SECOND;
const MOST_PREPARED = 500;
const LONGEST_PREPARED = 10000;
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

const APPLICATION = { application_name: 'biogas-monitor' };

// The query that meets a broken connection reports it. Unheard, an error event would end the process.
const ignore = (): void => {};

export function connectPostgres(connectionString: string, connections: number): Queries {
  const stream = (): Socket => socketThatGivesUp(READ_SILENCE_MS);
  const pool = new pg.Pool({ ...APPLICATION, connectionString, max: connections, stream });
  pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));
  return new Kysely({ dialect: new PostgresDialect({ pool }) });
}

function pipelinedLink(client: pg.Client, socket: Socket): Link {
  const names = new Map<string, string>();
  // Only inserts are prepared: the best plan for any other statement can depend on its values.
  function nameOf(sql: string): string | undefined {
    const isWorthIt = sql.startsWith('insert') && sql.length < LONGEST_PREPARED && names.size < MOST_PREPARED;
    if (isWorthIt && !names.has(sql)) names.set(sql, `insert${names.size}`);
    return names.get(sql);
  }
  return {
    async send(statements) {
      socket.cork();
      const answers = statements.map(({ sql, parameters }) =>
        client.query({ name: nameOf(sql), text: sql, values: [...parameters] }),
      );
      socket.uncork();
      const { command, rows = [], rowCount } = (await Promise.all(answers)).at(-1) ?? {};
      // This is how PostgreSQL answers a commit after a statement that failed.
      if (command === 'ROLLBACK' && statements.at(-1)?.sql === 'commit') throw new Error('The commit was rolled back');
      return { rows, numAffectedRows: BigInt(rowCount ?? 0) };
    },
    close: () => client.end(),
  };
}

/**
 * Becomes the database's one writer. The connection that writes is the one that holds the lock, and it is
 * never replaced, so nothing can be written once the lock has gone.
 */
export async function claimPostgres(connectionString: string): Promise<Writer> {
  const socket = socketThatGivesUp(WRITE_SILENCE_MS);
  const client = new pg.Client({ ...APPLICATION, connectionString, pipeline: true, stream: () => socket });
  const lost = new Promise<void>((resolve) => client.on('error', ignore).once('end', resolve));
  const queries: Queries = new Kysely({
    dialect: {
      createDriver: () => new BatchingDriver(pipelinedLink(client, socket), 'begin'),
      createAdapter: () => new PostgresAdapter(),
      createQueryCompiler: () => new PostgresQueryCompiler(),
      createIntrospector: (db) => new PostgresIntrospector(db),
    },
  });
  try {
    await client.connect();
    await client.query(WRITER_SETTINGS);
    const { rows } = await client.query('select pg_try_advisory_lock($1) as taken', [ACTIVE_SERVER_LOCK]);
    if (!rows[0].taken) throw new DatabaseInUse('Another server is active on this PostgreSQL database.');
    // A migration may rightly take long.
    socket.setTimeout(0);
    await migrate(queries, 'postgres');
    socket.setTimeout(WRITE_SILENCE_MS);
  } catch (error) {
    await client.end();
    throw error;
  }
  const keepAlive = startKeepAlive(client);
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

/** One query at a time, since further traffic would hold off the limit on silence. */
function startKeepAlive(client: pg.Client): NodeJS.Timeout {
  let isWaiting = false;
  return setInterval(() => {
    if (isWaiting) return;
    isWaiting = true;
    // It fails, and the connection is none the worse, if it falls within a transaction that has failed.
    const done = (): void => void (isWaiting = false);
    client.query('select 1').then(done, done);
  }, KEEP_ALIVE_MS);
}
