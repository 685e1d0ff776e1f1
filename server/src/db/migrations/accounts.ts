import type { Kysely } from 'kysely';
import { childOf, key, required, unique } from './columns';

export async function createAccountTables({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable('users')
    .addColumn('id', 'text', key)
    .addColumn('email', 'text', unique)
    .addColumn('name', 'text', required)
    .addColumn('passwordHash', 'text', required)
    .addColumn('createdAt', 'bigint', required)
    .execute();
  await schema
    .createTable('sessions')
    .addColumn('id', 'text', key)
    .addColumn('userId', 'text', childOf('users.id'))
    .addColumn('lastUsedAt', 'bigint', required)
    .addColumn('pushToken', 'text', (column) => column.unique())
    .addColumn('pushTokenAt', 'bigint')
    .execute();
  await schema.createIndex('sessionsByUser').on('sessions').column('userId').execute();
  await schema
    .createTable('organisations')
    .addColumn('id', 'text', key)
    .addColumn('name', 'text', required)
    .addColumn('timeZone', 'text', required)
    .addColumn('createdAt', 'bigint', required)
    .addColumn('deletionRequestedAt', 'bigint')
    .execute();
  await schema
    .createTable('members')
    .addColumn('id', 'text', (column) => childOf('users.id')(column).primaryKey())
    .addColumn('orgId', 'text', childOf('organisations.id'))
    .addColumn('role', 'text', required)
    .addColumn('plantIds', 'text', required)
    .addColumn('notifyLevel', 'text', required)
    .addColumn('quietStart', 'text')
    .addColumn('quietEnd', 'text')
    .execute();
  await schema.createIndex('membersByOrganisation').on('members').column('orgId').execute();
  await schema
    .createTable('invites')
    .addColumn('id', 'text', key)
    .addColumn('orgId', 'text', childOf('organisations.id'))
    .addColumn('email', 'text', required)
    .addColumn('role', 'text', required)
    .addColumn('plantIds', 'text', required)
    .addColumn('codeHash', 'text', unique)
    .addColumn('issuedBy', 'text', childOf('members.id'))
    .addColumn('expiresAt', 'bigint', required)
    .execute();
  await schema
    .createTable('resetCodes')
    .addColumn('userId', 'text', (column) => childOf('users.id')(column).primaryKey())
    .addColumn('codeHash', 'text', unique)
    .addColumn('issuedBy', 'text', (column) => column.references('members.id').onDelete('cascade'))
    .addColumn('expiresAt', 'bigint', required)
    .execute();
}
