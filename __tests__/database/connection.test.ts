import { drizzle } from 'drizzle-orm/expo-sqlite/driver';
import { migrate } from 'drizzle-orm/expo-sqlite/migrator';
import type { SQLiteDatabase } from 'expo-sqlite';
import { connectDatabase } from '@/database/connection';
import migrations from '@/database/migrations/migrations';
import { createTestDevice } from '../support/testDevice';

const INITIAL_ROWS = [
  `INSERT INTO grows (id, name, setting, photoperiod, medium, room, feed_strength_pct, disabled_products,
     watering_intervals, stage_plan, confirmed_stages, created_on)
   VALUES ('grow', 'Tent', 'indoor', 'photo', 'soil', '{}', 100, '[]', '{}', '{}', '[]', '2027-03-01')`,
  `INSERT INTO entries (id, grow_id, batch_id, type, logged_at, date, note)
   VALUES ('entry', 'grow', 'batch', 'note', 0, '2027-03-02', 'Sprouted')`,
];

/** The last statement of each migration after the first. */
const LAST_STATEMENTS = Object.entries(migrations.migrations)
  .slice(1)
  .map(([name, source]) => [
    name,
    source.split('--> statement-breakpoint').at(-1),
  ]);

/** A database with rows, on which only the first migration has run. */
async function createOutdatedDatabase() {
  const { databaseStorage } = (await createTestDevice()).adapters;
  const client = await databaseStorage.openDatabase('account');
  const database = drizzle(client as SQLiteDatabase);
  await migrate(database, {
    ...migrations,
    journal: { entries: migrations.journal.entries.slice(0, 1) },
  });
  INITIAL_ROWS.forEach(statement => database.run(statement));

  async function failMigration(statement: string | undefined) {
    databaseStorage.onStatement = source => {
      if (source === statement) throw new Error('database or disk is full');
    };
    await expect(connectDatabase(client)).rejects.toThrow();
    databaseStorage.onStatement = null;
  }
  const readContent = () =>
    ['sqlite_schema', '__drizzle_migrations', 'grows', 'entries'].map(table =>
      database.all(`SELECT * FROM ${table}`)
    );
  return { client, database, failMigration, readContent };
}

it.each(LAST_STATEMENTS)(
  'keeps the schema and rows when migration %s fails at its last statement',
  async (_name, statement) => {
    const { failMigration, readContent } = await createOutdatedDatabase();
    const expectedContent = readContent();

    await failMigration(statement);

    expect(readContent()).toEqual(expectedContent);
  }
);

it('migrates the stored rows on the attempt after a failed one', async () => {
  const { client, database, failMigration } = await createOutdatedDatabase();
  await failMigration(LAST_STATEMENTS[2]![1]);

  await connectDatabase(client);

  expect(
    database.all('SELECT note FROM entries LEFT JOIN photos USING (batch_id)')
  ).toEqual([{ note: 'Sprouted' }]);
});
