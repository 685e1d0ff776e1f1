import type { Kysely } from 'kysely';
import { childOf, key, required } from './columns';

export async function createNotificationTables({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable('pushes')
    .addColumn('alertId', 'text', childOf('alerts.id'))
    .addColumn('sessionId', 'text', childOf('sessions.id'))
    .addColumn('memberId', 'text', childOf('members.id'))
    .addColumn('trigger', 'text', required)
    .addColumn('reason', 'text', required)
    .addColumn('queuedAt', 'bigint', required)
    .addColumn('dueAt', 'bigint', required)
    .addColumn('failures', 'integer', required)
    .addPrimaryKeyConstraint('pushesKey', ['alertId', 'sessionId'])
    .execute();
  await schema.createIndex('pushesByTime').on('pushes').column('dueAt').execute();
  await schema.createIndex('pushesByDevice').on('pushes').columns(['sessionId', 'trigger']).execute();
  await schema
    .createTable('reminders')
    .addColumn('alertId', 'text', childOf('alerts.id'))
    .addColumn('memberId', 'text', childOf('members.id'))
    .addColumn('trigger', 'text', required)
    .addColumn('dueAt', 'bigint', required)
    .addPrimaryKeyConstraint('remindersKey', ['alertId', 'memberId'])
    .execute();
  await schema.createIndex('remindersByTime').on('reminders').column('dueAt').execute();
  await schema
    .createTable('pushTickets')
    .addColumn('id', 'text', key)
    .addColumn('sessionId', 'text', childOf('sessions.id'))
    .addColumn('sentAt', 'bigint', required)
    .addColumn('checkAt', 'bigint', required)
    .execute();
}
