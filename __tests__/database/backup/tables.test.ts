import { getTableName, sql } from 'drizzle-orm';
import { BACKUP_TABLE_NAMES, BACKUP_TABLES } from '@/database/backup/tables';
import { createFilledDevice, readAccountData } from '../../support/backup';
import { createSubscribedDevice } from '../../support/testDevice';

/** Queues and other state that describe one phone. */
const EXCLUDED_TABLE_NAMES = [
  '__drizzle_migrations',
  'cloud_photos',
  'file_deletions',
];

it('backs up or explicitly excludes every table', async () => {
  const { scope } = await createSubscribedDevice();

  const tables = scope.database.all<{ name: string }>(
    sql`SELECT name FROM sqlite_master WHERE type = 'table'`
  );

  expect(tables.map(({ name }) => name).sort()).toEqual(
    [
      ...Object.values(BACKUP_TABLES).map(getTableName),
      ...EXCLUDED_TABLE_NAMES,
    ].sort()
  );
});

it('has test data in every backed-up table', async () => {
  const { scope } = await createFilledDevice();

  const { pages } = await readAccountData(scope);

  expect(pages.map(page => page.tableName)).toEqual(BACKUP_TABLE_NAMES);
});
