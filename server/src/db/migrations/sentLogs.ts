import { type Kysely, sql } from 'kysely';
import { childOf, required } from './columns';

const DAY_MS = 86_400_000;
const REMINDER_MS = 600_000;

interface OldAlert {
  id: string;
  plantId: string;
  orgId: string;
  raisedAt: number;
  remindAt: number | null;
}

interface OldPush {
  alertId: string;
  sessionId: string;
  reason: string;
  queuedAt: number;
}

function groupBy<Row>(rows: Row[], keyOf: (row: Row) => string): Map<string, Row[]> {
  const groups = new Map<string, Row[]>();
  for (const row of rows) if (!groups.get(keyOf(row))?.push(row)) groups.set(keyOf(row), [row]);
  return groups;
}

/** A phone was sent each alert, unless its push is still in the outbox. The last reminder shows in the next one's time. */
function toEntry({ id, raisedAt, remindAt }: OldAlert, waiting: OldPush | undefined): object {
  const alerts = [`${id} ${raisedAt}`];
  if (!waiting) return { at: remindAt === null ? raisedAt : remindAt - REMINDER_MS, outcome: 'sent', alerts };
  if (waiting.reason === 'reminder') return { at: waiting.queuedAt - REMINDER_MS, outcome: 'sent', alerts };
  return { at: waiting.queuedAt, outcome: 'failed', alerts };
}

async function fillFromOutbox(db: Kysely<unknown>): Promise<void> {
  // A backlog's alert that was over before its first try was never to be pushed.
  const pushes = await sql<OldPush>`
    select "alertId", "sessionId", reason, "queuedAt" from pushes join alerts on alerts.id = "alertId"
    where not (reason = 'backlog' and failures = 0 and state = 'resolved')`.execute(db);
  const phones = await sql<{ id: string; orgId: string }>`
    select sessions.id, "orgId" from sessions join members on members.id = "userId"
    where "pushToken" is not null`.execute(db);
  const alerts = await sql<OldAlert>`
    select id, alerts."plantId", "orgId", "raisedAt",
      (select max("dueAt") from reminders where "alertId" = alerts.id) as "remindAt"
    from alerts
    join (select "plantId", max("raisedAt") as newest from alerts group by "plantId") as plant
      on plant."plantId" = alerts."plantId"
    where "raisedAt" is not null and (state <> 'resolved' or "raisedAt" > newest - ${sql.lit(DAY_MS)})`.execute(db);

  const waiting = new Map(pushes.rows.map((push) => [`${push.alertId} ${push.sessionId}`, push]));
  const phonesOf = groupBy(phones.rows, ({ orgId }) => orgId);
  for (const [plantId, ofPlant] of groupBy(alerts.rows, (alert) => alert.plantId)) {
    const logOf = (phone: { id: string }): object[] =>
      ofPlant.map((alert) => toEntry(alert, waiting.get(`${alert.id} ${phone.id}`)));
    const alike = groupBy(phonesOf.get(ofPlant[0]?.orgId ?? '') ?? [], (phone) => JSON.stringify(logOf(phone)));
    const logs = [...alike].map(([log, some]) => ({
      to: some.map(({ id }) => `push ${id}`),
      log: JSON.parse(log) as object,
    }));
    if (logs.length > 0) await sql`insert into "sentLogs" values (${plantId}, ${JSON.stringify(logs)})`.execute(db);
  }
}

/** A log of what was sent takes the place of the outbox and the reminders. */
export async function createSentLogs(db: Kysely<unknown>): Promise<void> {
  const { schema } = db;
  await schema
    .alterTable('members')
    .addColumn('onCall', 'integer', (column) => column.notNull().defaultTo(1))
    .execute();
  await schema.alterTable('members').addColumn('alertEmail', 'text').execute();
  await schema
    .alterTable('sessions')
    .addColumn('criticalAlerts', 'integer', (column) => column.notNull().defaultTo(0))
    .execute();
  await schema
    .createIndex('resolvedAlertsByRaising')
    .on('alerts')
    .columns(['plantId', 'raisedAt'])
    .where(sql<boolean>`state = 'resolved'`)
    .execute();
  await schema.createIndex('pushTicketsBySession').on('pushTickets').column('sessionId').execute();
  await schema
    .createTable('sentLogs')
    .addColumn('plantId', 'text', (column) => childOf('plants.id')(column).primaryKey())
    .addColumn('logs', 'text', required)
    .execute();
  await fillFromOutbox(db);
  await schema.dropTable('pushes').execute();
  await schema.dropTable('reminders').execute();
}
