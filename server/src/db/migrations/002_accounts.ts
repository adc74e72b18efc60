import type { ColumnDefinitionBuilder as Column, Kysely } from 'kysely';

const required = (column: Column): Column => column.notNull();
const key = (column: Column): Column => column.notNull().primaryKey();
// Purging an account is one delete from `users`.
const owner = (column: Column): Column => column.notNull().references('users.uid').onDelete('cascade');

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  const statements = [
    schema
      .createTable('users')
      .addColumn('uid', 'text', key)
      .addColumn('email', 'text', (column) => column.notNull().unique())
      .addColumn('passwordHash', 'text', required)
      .addColumn('nickname', 'text', required)
      .addColumn('createdAt', 'bigint', required)
      .addColumn('deletionRequestedAt', 'bigint'),

    schema
      .createTable('sessions')
      .addColumn('tokenHash', 'text', key)
      .addColumn('uid', 'text', owner)
      .addColumn('expiresAt', 'bigint', required),
    schema.createIndex('sessionsByUser').on('sessions').column('uid'),

    schema
      .createTable('resetCodes')
      .addColumn('codeHash', 'text', key)
      .addColumn('uid', 'text', owner)
      .addColumn('expiresAt', 'bigint', required),

    schema
      .createTable('quotas')
      .addColumn('keyHash', 'text', key)
      .addColumn('used', 'integer', required)
      .addColumn('expiresAt', 'bigint', required),

    schema
      .createTable('vehicles')
      .addColumn('ownerId', 'text', owner)
      .addColumn('id', 'text', required)
      .addColumn('plate', 'text', required)
      .addColumn('plateType', 'text', required)
      .addColumn('energy', 'text', required)
      .addColumn('nonlocal', 'integer', required)
      .addColumn('truck', 'integer', required)
      .addColumn('createdAt', 'bigint', required)
      .addPrimaryKeyConstraint('vehiclesKey', ['ownerId', 'id'])
      .addUniqueConstraint('vehiclesPlateOnce', ['ownerId', 'plate']),

    schema
      .createTable('handoffs')
      .addColumn('uid', 'text', (column) => owner(column).primaryKey())
      .addColumn('stateHash', 'text', required)
      .addColumn('returnUrl', 'text', required)
      .addColumn('expiresAt', 'bigint', required),

    schema
      .createTable('officialLinks')
      .addColumn('uid', 'text', (column) => owner(column).primaryKey())
      .addColumn('accessToken', 'text', required)
      .addColumn('expiresAt', 'bigint', required),

    schema
      .createTable('applications')
      .addColumn('id', 'text', key)
      .addColumn('uid', 'text', owner)
      .addColumn('requestId', 'text', required)
      .addColumn('duplicateKey', 'text')
      .addColumn('vehicleId', 'text', required)
      .addColumn('plate', 'text', required)
      .addColumn('permitType', 'text', required)
      .addColumn('requestedStart', 'text', required)
      .addColumn('days', 'integer', required)
      .addColumn('simulated', 'integer', required)
      .addColumn('status', 'text', required)
      .addColumn('note', 'text')
      .addColumn('officialRef', 'text')
      .addColumn('validFrom', 'text')
      .addColumn('validTo', 'text')
      .addColumn('history', 'text', required)
      .addColumn('createdAt', 'bigint', required)
      .addColumn('lastCheckedAt', 'bigint', required)
      .addColumn('nextCheckAt', 'bigint')
      .addColumn('giveUpAt', 'bigint', required)
      .addColumn('unannounced', 'integer', required)
      .addColumn('reminderEnabled', 'integer', required)
      .addColumn('reminderLeadDays', 'integer', required)
      .addUniqueConstraint('applicationsRequestOnce', ['uid', 'requestId'])
      .addUniqueConstraint('applicationsAskedOnce', ['uid', 'duplicateKey']),
    schema.createIndex('applicationsByNextCheck').on('applications').column('nextCheckAt'),

    schema
      .createTable('comments')
      .addColumn('id', 'text', key)
      .addColumn('pointId', 'text', required)
      .addColumn('uid', 'text', owner)
      .addColumn('text', 'text', required)
      .addColumn('createdAt', 'bigint', required),
    schema.createIndex('commentsByPoint').on('comments').columns(['pointId', 'createdAt', 'id']),
    schema.createIndex('commentsByUser').on('comments').columns(['uid', 'pointId', 'createdAt', 'id']),

    schema
      .createTable('feedback')
      .addColumn('id', 'text', key)
      .addColumn('uid', 'text', owner)
      .addColumn('category', 'text', required)
      .addColumn('text', 'text', required)
      .addColumn('pointId', 'text')
      .addColumn('createdAt', 'bigint', required),
    schema.createIndex('feedbackByUser').on('feedback').column('uid'),

    schema.createTable('standInGrants').addColumn('tokenHash', 'text', key).addColumn('expiresAt', 'bigint', required),

    schema
      .createTable('standInFilings')
      .addColumn('ref', 'text', key)
      .addColumn('applicationId', 'text', (column) =>
        column.notNull().unique().references('applications.id').onDelete('cascade'),
      )
      .addColumn('status', 'text', required)
      .addColumn('validFrom', 'text', required)
      .addColumn('validTo', 'text', required),
  ];
  for (const statement of statements) await statement.execute();
}
